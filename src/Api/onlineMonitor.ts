import { SECOND_MS } from "../Model/formatTime.ts";
import { isOffline, probeServer, type Connection } from "./connection.ts";
import { invalidateAllTopics } from "./invalidation.ts";

/** Short, so that one lost request does not disable the console's actions for long. */
const FIRST_PROBE_DELAY_MS = SECOND_MS;
const MAX_PROBE_DELAY_MS = 15 * SECOND_MS;

/** Probes an unreachable server until it answers, and then refetches. Returns a function that stops monitoring. */
export function startOnlineMonitor(connection: Connection): () => void {
  const { services, onlineStore, queryClient } = connection;
  let cancelProbe: (() => void) | undefined;
  // It grows across recoveries too: a route that always times out must not cause a tight refetch loop.
  let probeDelayMs = FIRST_PROBE_DELAY_MS;

  function scheduleProbe(): void {
    cancelProbe = services.clock.schedule(probeDelayMs, () => {
      probeDelayMs = Math.min(probeDelayMs * 2, MAX_PROBE_DELAY_MS);
      scheduleProbe();
      void probeServer(connection);
    });
  }

  const unsubscribeFromStore = onlineStore.subscribe((state, previousState) => {
    if (state.isReachable !== previousState.isReachable) {
      cancelProbe?.();
      if (!state.isReachable) scheduleProbe();
    }
    if (isOffline(previousState) && !isOffline(state)) void invalidateAllTopics(queryClient);
  });
  const unsubscribeFromNetwork = services.network.onConnectivityChange((isConnected) => {
    probeDelayMs = FIRST_PROBE_DELAY_MS;
    onlineStore.setState({ isConnected });
    if (isConnected && !onlineStore.getState().isReachable) void probeServer(connection);
  });
  if (!onlineStore.getState().isReachable) scheduleProbe();

  return () => {
    cancelProbe?.();
    unsubscribeFromStore();
    unsubscribeFromNetwork();
  };
}
