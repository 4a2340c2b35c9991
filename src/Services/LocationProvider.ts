import type { Coordinate } from "../Model/geodesy.ts";

/** `accuracyM` is the radius within which the true position lies with 68% confidence. */
export type LocationFix = Coordinate & { accuracyM: number };

/** `measuredAtMs` may come from the satellites' clock, so it is comparable only with that of another fix. */
export type MeasuredFix = LocationFix & { measuredAtMs: number };

export type LocationProvider = {
  /**
   * Delivers a fix about every `intervalMs`, also in the background. Calling it again changes the interval. Rejects
   * while the device's Location setting is off.
   */
  startUpdates(intervalMs: number): Promise<void>;
  /** Does nothing if updates are not running. */
  stopUpdates(): Promise<void>;
  onFix(listener: (fix: MeasuredFix) => void): () => void;
  /** Measures a new fix. Rejects with a `DeviceError`. */
  getCurrentFix(): Promise<MeasuredFix>;
};
