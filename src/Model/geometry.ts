export type Point = { x: number; y: number };
export type Size = { width: number; height: number };

/** A worklet, because the map's camera also calls it on the UI thread. */
export function clampNumber(value: number, minimum: number, maximum: number): number {
  "worklet";
  return Math.min(Math.max(value, minimum), maximum);
}
