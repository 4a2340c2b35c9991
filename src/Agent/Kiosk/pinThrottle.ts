import { HOUR_MS, SECOND_MS } from "../../Model/timeUnits.ts";

/** Enough for typing errors. */
const UNTHROTTLED_ATTEMPT_COUNT = 5;
const FIRST_DELAY_MS = 30 * SECOND_MS;
/** At this delay, trying every 4-digit PIN takes more than a year. */
const MAX_DELAY_MS = HOUR_MS;

/** The wrong PINs since the last correct one. `lastFailureAt` is on the device's clock. */
export type PinFailures = { failureCount: number; lastFailureAt: number };

export const NO_FAILURES: PinFailures = { failureCount: 0, lastFailureAt: 0 };

/** Returns the time until the next attempt is allowed. The delay doubles with each further failure. */
export function getRemainingDelayMs({ failureCount, lastFailureAt }: PinFailures, now: number): number {
  if (failureCount < UNTHROTTLED_ATTEMPT_COUNT) return 0;
  const delayMs = Math.min(FIRST_DELAY_MS * 2 ** (failureCount - UNTHROTTLED_ATTEMPT_COUNT), MAX_DELAY_MS);
  const elapsedMs = Math.max(0, now - lastFailureAt);
  return Math.max(0, delayMs - elapsedMs);
}
