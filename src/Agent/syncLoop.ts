import { computeBackoffDelay, type Backoff } from "../Model/backoff.ts";
import { MINUTE_MS, SECOND_MS } from "../Model/timeUnits.ts";
import type { Clock } from "../Services/Clock.ts";
import type { TaskTracker } from "./taskTracker.ts";

/** A reconnect also starts a pass, so long delays only matter while the server itself is failing. */
const RETRY_BACKOFF: Backoff = { firstDelayMs: 2 * SECOND_MS, maxDelayMs: 5 * MINUTE_MS };

export type SyncLoop = {
  /** Resolves when a pass that started after this call has ended. Calls during a pass share the next one. */
  requestPass(): Promise<void>;
  /** Runs a pass after a delay that grows until the agent gets all its work done without a failure. */
  scheduleRetry(): void;
  /** Runs a scheduled retry at once. */
  expediteRetry(): void;
};

export type SyncLoopOptions = {
  clock: Clock;
  tasks: TaskTracker;
  signal: AbortSignal;
  /** Must not reject. */
  runPass(): Promise<void>;
};

export function createSyncLoop({ clock, tasks, signal, runPass }: SyncLoopOptions): SyncLoop {
  let latestPass = Promise.resolve();
  let isLatestPassWaiting = false;
  let failureCount = 0;
  let cancelRetryTimer: (() => void) | null = null;

  function cancelRetry(): void {
    cancelRetryTimer?.();
    cancelRetryTimer = null;
  }

  async function startPass(): Promise<void> {
    isLatestPassWaiting = false;
    cancelRetry();
    if (!signal.aborted) await runPass();
  }

  function requestPass(): Promise<void> {
    if (!isLatestPassWaiting) {
      isLatestPassWaiting = true;
      latestPass = tasks.track(latestPass.then(startPass));
    }
    return latestPass;
  }

  signal.addEventListener("abort", cancelRetry);
  tasks.onIdle(() => {
    if (cancelRetryTimer === null) failureCount = 0;
  });

  return {
    requestPass,
    scheduleRetry() {
      if (cancelRetryTimer !== null || signal.aborted) return;
      failureCount += 1;
      cancelRetryTimer = clock.schedule(computeBackoffDelay(RETRY_BACKOFF, failureCount), requestPass);
    },
    expediteRetry() {
      if (cancelRetryTimer !== null) void requestPass();
    },
  };
}
