import type { Clock } from "../Services/Clock.ts";

export type TaskTracker = {
  track<Result>(task: Promise<Result>): Promise<Result>;
  /** Resolves when no tracked task is running, or after `timeoutMs`. */
  waitUntilIdle(timeoutMs: number): Promise<void>;
  /** Calls `listener` whenever the last running task ends. */
  onIdle(listener: () => void): void;
};

/** Knows whether the agent has work in progress, which decides when the device may sleep. */
export function createTaskTracker(clock: Clock): TaskTracker {
  const idleListeners = new Set<() => void>();
  let runningCount = 0;

  return {
    track(task) {
      runningCount += 1;
      return task.finally(() => {
        runningCount -= 1;
        if (runningCount === 0) for (const listener of [...idleListeners]) listener();
      });
    },
    waitUntilIdle(timeoutMs) {
      if (runningCount === 0) return Promise.resolve();
      return new Promise((resolve) => {
        const cancelTimeout = clock.schedule(timeoutMs, finishWaiting);
        idleListeners.add(finishWaiting);

        function finishWaiting(): void {
          cancelTimeout();
          idleListeners.delete(finishWaiting);
          resolve();
        }
      });
    },
    onIdle: (listener) => void idleListeners.add(listener),
  };
}
