import { createContext, use, useEffect, useEffectEvent } from "react";
import { useStore } from "zustand";
import { OFFLINE_REASON } from "../../Model/Commands/commandBlockers.ts";
import type { ApiClient } from "../client.ts";
import type { Connection, ConsoleEvent } from "./connection.ts";
import type { Session } from "./sessionStore.ts";

export const ConnectionContext = createContext<Connection | null>(null);

export function useConnection(): Connection {
  const connection = use(ConnectionContext);
  if (connection === null) throw new Error("useConnection requires a ConnectionProvider.");
  return connection;
}

/** The client of the signed-in administrator. */
export function useApi(): ApiClient {
  return useConnection().api;
}

export function useSession(): Session {
  return useConnection().session;
}

/** True from the loss of the network, or a request without an answer, until the server answers again. */
export function useIsOffline(): boolean {
  return useStore(useConnection().onlineStore, (state) => state.isOffline);
}

/** The `disabledReason` of a control that needs the server. */
export function useOfflineReason(): string | null {
  return useIsOffline() ? OFFLINE_REASON : null;
}

/** Calls `listener` for each console event. Queries need no listener: events already invalidate them. */
export function useConsoleEvents(listener: (event: ConsoleEvent) => void): void {
  const { eventListeners } = useConnection();
  const handleEvent = useEffectEvent(listener);
  useEffect(() => {
    const forwardEvent = (event: ConsoleEvent) => handleEvent(event);
    eventListeners.add(forwardEvent);
    return () => void eventListeners.delete(forwardEvent);
  }, [eventListeners]);
}
