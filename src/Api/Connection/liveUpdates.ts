import { MINUTE_MS } from "../../Model/timeUnits.ts";
import { probeServer, type Connection, type ConsoleEvent } from "./connection.ts";
import { connectEventStream, type ServerEvent } from "./eventStream.ts";
import { invalidateAllTopics, invalidateTopic } from "./invalidation.ts";

/** A new battery level or last-seen time sends no event, and both are shown to the minute at best. */
const DEVICE_REFRESH_INTERVAL_MS = MINUTE_MS;

function handleEvent({ queryClient, eventListeners }: Connection, { name, data }: ServerEvent): void {
  const event = { name, ...(data as object) } as ConsoleEvent;
  if (event.name === "change") {
    for (const { topic, deviceId } of event.changes) void invalidateTopic(queryClient, topic, deviceId);
  }
  if (event.name === "command") void invalidateTopic(queryClient, "commands", event.deviceId);
  for (const listener of eventListeners) listener(event);
}

/** Keeps the connection's queries current until the returned function is called. */
export function startLiveUpdates(connection: Connection): () => void {
  const { session, services, queryClient, onlineStore } = connection;
  const disconnect = connectEventStream({
    url: `${session.serverUrl}/events`,
    token: session.token,
    services,
    onConnect() {
      onlineStore.setState({ isOffline: false });
      void invalidateAllTopics(queryClient);
    },
    onEvent: (event) => handleEvent(connection, event),
    // A request tells a stopped server and a revoked token from a proxy that only closed the stream.
    onDisconnect: () => void probeServer(connection),
  });

  function refreshDevices(): void {
    cancelRefresh = services.clock.schedule(DEVICE_REFRESH_INTERVAL_MS, refreshDevices);
    void invalidateTopic(queryClient, "devices");
  }
  let cancelRefresh = services.clock.schedule(DEVICE_REFRESH_INTERVAL_MS, refreshDevices);

  return () => {
    disconnect();
    cancelRefresh();
  };
}
