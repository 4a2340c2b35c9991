import type { Clock } from "../../src/Services/Clock.ts";

type Timer = { dueAt: number; callback(): void };

export type ManualClock = Clock & {
  /** Moves time forward and calls the timers that become due, in order. */
  advance(durationMs: number): void;
  /** Returns the remaining delay of each pending timer in milliseconds, shortest first. */
  listPendingDelays(): number[];
};

export function createManualClock(startTime = Date.now()): ManualClock {
  const timers = new Set<Timer>();
  let currentTime = startTime;

  const sortTimers = (): Timer[] => [...timers].sort((first, second) => first.dueAt - second.dueAt);

  return {
    now: () => currentTime,
    schedule(delayMs, callback) {
      const timer = { dueAt: currentTime + delayMs, callback };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    advance(durationMs) {
      const endTime = currentTime + durationMs;
      for (let [timer] = sortTimers(); timer && timer.dueAt <= endTime; [timer] = sortTimers()) {
        timers.delete(timer);
        currentTime = timer.dueAt;
        timer.callback();
      }
      currentTime = endTime;
    },
    listPendingDelays: () => sortTimers().map(({ dueAt }) => dueAt - currentTime),
  };
}
