import { MINUTE_MS, SECOND_MS } from "../../Model/timeUnits.ts";
import { probeServer, type Connection } from "./connection.ts";
import { invalidateAllTopics } from "./invalidation.ts";

/** Short, so that one lost request does not disable the console's actions for long. */
const FIRST_PROBE_DELAY_MS = SECOND_MS;
const MAX_PROBE_DELAY_MS = 15 * SECOND_MS;
/** A failure this soon after a recovery keeps the delay: a route that always fails must not cause a refetch loop. */
const DELAY_RESET_INTERVAL_MS = MINUTE_MS;

/** Probes an unreachable server until it answers, and then refetches. Returns a function that stops monitoring. */
export function startOnlineMonitor(connection: Connection): () => void {
  const { services, onlineStore, queryClient } = connection;
  let cancelProbe: (() => void) | undefined;
  let probeDelayMs = FIRST_PROBE_DELAY_MS;
  let recoveredAt = services.clock.now();

  function scheduleProbe(): void {
    cancelProbe = services.clock.schedule(probeDelayMs, () => {
      probeDelayMs = Math.min(probeDelayMs * 2, MAX_PROBE_DELAY_MS);
      scheduleProbe();
      void probeServer(connection);
    });
  }

  function startProbing(): void {
    if (services.clock.now() - recoveredAt >= DELAY_RESET_INTERVAL_MS) probeDelayMs = FIRST_PROBE_DELAY_MS;
    scheduleProbe();
  }

  function stopProbing(): void {
    cancelProbe?.();
    recoveredAt = services.clock.now();
  }

  if (onlineStore.getState().isOffline) startProbing();
  const unsubscribeFromStore = onlineStore.subscribe(({ isOffline }, previousState) => {
    if (isOffline === previousState.isOffline) return;
    if (isOffline) return startProbing();
    stopProbing();
    void invalidateAllTopics(queryClient);
  });
  // Probing continues without a network, because a forwarded loopback port needs none.
  const unsubscribeFromNetwork = services.network.onConnectivityChange((isConnected) => {
    probeDelayMs = FIRST_PROBE_DELAY_MS;
    if (!isConnected) onlineStore.setState({ isOffline: true });
    else if (onlineStore.getState().isOffline) void probeServer(connection);
  });

  return () => {
    stopProbing();
    unsubscribeFromStore();
    unsubscribeFromNetwork();
  };
}
