import type { Coordinate } from "../Model/geodesy.ts";

/** `accuracyM` is the radius within which the true position lies with 68% confidence. */
export type LocationFix = Coordinate & { accuracyM: number };

export type LocationProvider = {
  /** Delivers a fix about every `intervalMs`, also in the background. Calling it again changes the interval. */
  startUpdates(intervalMs: number): Promise<void>;
  /** Does nothing if updates are not running. */
  stopUpdates(): Promise<void>;
  onFix(listener: (fix: LocationFix) => void): () => void;
  /** Measures a new fix. Rejects with a `DeviceError`. */
  getCurrentFix(): Promise<LocationFix>;
};
