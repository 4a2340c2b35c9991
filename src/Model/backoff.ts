export type Backoff = { firstDelayMs: number; maxDelayMs: number };

/**
 * Returns the delay after `failureCount` consecutive failures. It doubles up to `maxDelayMs`, and its upper half is
 * random, so that a fleet does not return all at once after an outage.
 */
export function computeBackoffDelay({ firstDelayMs, maxDelayMs }: Backoff, failureCount: number): number {
  const limitMs = Math.min(firstDelayMs * 2 ** (failureCount - 1), maxDelayMs);
  return Math.round((limitMs * (1 + Math.random())) / 2);
}
