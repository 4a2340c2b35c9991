export type Clock = {
  /** Milliseconds since the Unix epoch. The device's clock may be wrong, so it never decides expiry. */
  now(): number;
  /** Calls `callback` once after `delayMs` and returns a function that cancels the call. */
  schedule(delayMs: number, callback: () => void): () => void;
};
