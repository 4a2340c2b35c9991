import type { Clock } from "../../server/src/context.ts";

export type ServerClock = Clock & {
  advance(durationMs: number): void;
  isAdvanced(): boolean;
  /** Undoes every `advance`. */
  reset(): void;
};

/** Follows the system time, plus whatever `advance` has added. */
export function createOffsetClock(getBaseTimeMs: () => number = Date.now): ServerClock {
  let offsetMs = 0;
  return {
    now: () => new Date(getBaseTimeMs() + offsetMs),
    advance(durationMs) {
      offsetMs += durationMs;
    },
    isAdvanced: () => offsetMs !== 0,
    reset() {
      offsetMs = 0;
    },
  };
}

/** Stands still between calls of `advance`. */
export function createManualClock(startTimeMs: number = Date.now()): ServerClock {
  return createOffsetClock(() => startTimeMs);
}
