import type { QueryClient } from "@tanstack/react-query";
import { createStore, type StoreApi } from "zustand";
import type { Services } from "../../Services/Services.ts";
import { createApiClient, type ApiClient } from "../client.ts";
import { removeAllDrafts } from "../draftStorage.ts";
import { hasProblemCode, NetworkError } from "../errors.ts";
import { removeAllTokenSecrets } from "../issuedTokenStorage.ts";
import { createQueryClient } from "./queryClient.ts";
import { QUERY_CACHE_KEY } from "./queryPersistence.ts";
import { isCurrentSession, useSessionStore, type Session } from "./sessionStore.ts";
import type { Schemas } from "../types.ts";

export type ConsoleEvent =
  | ({ name: "change" } & Schemas["ChangeEvent"])
  | ({ name: "command" } & Schemas["CommandEvent"])
  | ({ name: "geofenceAlert" } & Schemas["GeofenceAlertEvent"]);

/** A request without an answer or the loss of the network sets `isOffline`, and any answer clears it. */
type OnlineState = { isOffline: boolean };

/** Everything that lives as long as one console session. */
export type Connection = {
  session: Session;
  services: Services;
  api: ApiClient;
  queryClient: QueryClient;
  onlineStore: StoreApi<OnlineState>;
  eventListeners: Set<(event: ConsoleEvent) => void>;
};

/** Forgets the session and everything stored for it. A late failure of an earlier session changes nothing. */
export async function endSession({ session, services }: Connection, reason: "signedOut" | "rejected"): Promise<void> {
  if (!isCurrentSession(session)) return;
  useSessionStore.setState({ session: null, wasRejected: reason === "rejected" });
  await Promise.all([
    services.storage.removeItem(QUERY_CACHE_KEY),
    removeAllTokenSecrets(services.secureStorage),
    // After a rejection, unsaved drafts wait for the next sign-in.
    reason === "signedOut" && removeAllDrafts(services.secureStorage),
  ]);
}

export function createConnection(session: Session, services: Services): Connection {
  const connection: Connection = {
    session,
    services,
    api: createApiClient({ serverUrl: session.serverUrl, token: session.token, services }),
    queryClient: createQueryClient(),
    onlineStore: createStore<OnlineState>(() => ({ isOffline: false })),
    eventListeners: new Set(),
  };
  connection.api.use({
    onResponse() {
      connection.onlineStore.setState({ isOffline: false });
    },
    async onError({ error }) {
      connection.onlineStore.setState({ isOffline: error instanceof NetworkError });
      if (hasProblemCode(error, "unauthorized")) await endSession(connection, "rejected");
    },
  });
  return connection;
}

/** Sends a request only for its effect on the online state and the session. */
export async function probeServer({ api }: Connection): Promise<void> {
  await Promise.allSettled([api.GET("/account")]);
}
