import type * as Location from "expo-location";
import { DeviceError } from "../DeviceError.ts";
import type { LocationProvider, MeasuredFix } from "../LocationProvider.ts";

export const LOCATION_TASK_NAME = "tetherline-location";

/** Stands for an unknown accuracy. It is large enough never to decide a geofence crossing nearby. */
const UNKNOWN_ACCURACY_M = 10_000;

export type LocationModule = Pick<
  typeof Location,
  | "Accuracy"
  | "getBackgroundPermissionsAsync"
  | "getCurrentPositionAsync"
  | "hasServicesEnabledAsync"
  | "hasStartedLocationUpdatesAsync"
  | "startLocationUpdatesAsync"
  | "stopLocationUpdatesAsync"
>;

export type LocationTaskData = { locations: Location.LocationObject[] };

export type AndroidLocationProvider = LocationProvider & {
  /** The body of the background task named `LOCATION_TASK_NAME`. */
  deliverLocations(data: LocationTaskData): void;
};

function convertToFix({ coords, timestamp }: Location.LocationObject): MeasuredFix {
  // Android reports 0 when a fix has no accuracy.
  const accuracyM = coords.accuracy || UNKNOWN_ACCURACY_M;
  return { lat: coords.latitude, lng: coords.longitude, accuracyM, measuredAtMs: timestamp };
}

export function createAndroidLocationProvider(location: LocationModule): AndroidLocationProvider {
  const listeners = new Set<(fix: MeasuredFix) => void>();

  async function assertLocationCapability(): Promise<void> {
    if (!(await location.getBackgroundPermissionsAsync()).granted) {
      throw new DeviceError("needs_location", "ACCESS_BACKGROUND_LOCATION is not granted.");
    }
    if (!(await location.hasServicesEnabledAsync())) {
      throw new DeviceError("needs_location", "The Location setting is off.");
    }
  }

  return {
    async startUpdates(intervalMs) {
      // With the Location setting off, expo-location would resolve and never request updates.
      await assertLocationCapability();
      // No `foregroundService` option: the agent has its own, and expo-location refuses to start one in the background.
      await location.startLocationUpdatesAsync(LOCATION_TASK_NAME, {
        accuracy: location.Accuracy.High,
        timeInterval: intervalMs,
        distanceInterval: 0,
      });
    },
    async stopUpdates() {
      if (await location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME)) {
        await location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
      }
    },
    onFix(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async getCurrentFix() {
      await assertLocationCapability();
      // `timeInterval` is the greatest age of a cached fix that Android may return.
      const options = { accuracy: location.Accuracy.High, timeInterval: 0, mayShowUserSettingsDialog: false };
      return location.getCurrentPositionAsync(options).then(convertToFix, (error: unknown) => {
        throw new DeviceError("location_unavailable", String(error));
      });
    },
    deliverLocations({ locations }) {
      // The agent dates a fix by its arrival, so the earlier fixes of a batch would get a wrong time.
      const latest = locations.at(-1);
      if (latest) for (const listener of listeners) listener(convertToFix(latest));
    },
  };
}
