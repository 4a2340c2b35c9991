import type { Coordinate } from "../Model/Location/geodesy.ts";

/** `accuracyM` is the radius within which the true position lies with 68% confidence. */
export type LocationFix = Coordinate & { accuracyM: number };

/** `measuredAtMs` may come from the satellites' clock, so it is comparable only with that of another fix. */
export type MeasuredFix = LocationFix & { measuredAtMs: number };

export type LocationProvider = {
  /**
   * Delivers a fix about every `intervalMs`, also in the background. Calling it again changes the interval.
   * Requires `location`, which is the permission together with the device's Location setting.
   */
  startUpdates(intervalMs: number): Promise<void>;
  /** Does nothing if updates are not running. */
  stopUpdates(): Promise<void>;
  onFix(listener: (fix: MeasuredFix) => void): () => void;
  /** Measures a new fix. Requires `location` and rejects with a `DeviceError`. */
  getCurrentFix(): Promise<MeasuredFix>;
};
