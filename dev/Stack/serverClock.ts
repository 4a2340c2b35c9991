import type { Clock } from "../../server/src/context.ts";

export type ServerClock = Clock & {
  advance(durationMs: number): void;
  isAdvanced(): boolean;
  /** Undoes every `advance`. */
  reset(): void;
};

/** Follows the system time, plus whatever `advance` has added. */
export function createOffsetClock(): ServerClock {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    advance(durationMs) {
      offsetMs += durationMs;
    },
    isAdvanced: () => offsetMs !== 0,
    reset() {
      offsetMs = 0;
    },
  };
}
