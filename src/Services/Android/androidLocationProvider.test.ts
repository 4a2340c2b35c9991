import assert from "node:assert/strict";
import { mock, test } from "node:test";
import { createAndroidLocationProvider, LOCATION_TASK_NAME } from "./androidLocationProvider.ts";

const createLocation = (latitude, accuracy = 8) => ({ coords: { latitude, longitude: 5.12, accuracy }, timestamp: 7 });

function createProvider(overrides = {}) {
  const module = {
    Accuracy: { High: 4 },
    getBackgroundPermissionsAsync: async () => ({ granted: true }),
    getCurrentPositionAsync: async () => createLocation(52),
    hasServicesEnabledAsync: async () => true,
    hasStartedLocationUpdatesAsync: async () => false,
    startLocationUpdatesAsync: mock.fn(async () => undefined),
    stopLocationUpdatesAsync: mock.fn(async () => undefined),
    ...overrides,
  };
  return { module, provider: createAndroidLocationProvider(module) };
}

test("requests updates at the interval, also for a device that does not move", async () => {
  const { module, provider } = createProvider();
  await provider.startUpdates(300_000);
  const expectedOptions = { accuracy: 4, timeInterval: 300_000, distanceInterval: 0 };
  assert.deepEqual(module.startLocationUpdatesAsync.mock.calls[0].arguments, [LOCATION_TASK_NAME, expectedOptions]);
});

test("refuses to start updates while the Location setting is off", async () => {
  const { provider } = createProvider({ hasServicesEnabledAsync: async () => false });
  await assert.rejects(provider.startUpdates(300_000), { code: "needs_location" });
});

test("refuses to measure a fix while the Location setting is off", async () => {
  const { provider } = createProvider({ hasServicesEnabledAsync: async () => false });
  await assert.rejects(provider.getCurrentFix(), { code: "needs_location" });
});

test("does not stop a task that was never started", async () => {
  const { module, provider } = createProvider();
  await provider.stopUpdates();
  assert.equal(module.stopLocationUpdatesAsync.mock.callCount(), 0);
});

test("delivers the latest fix of a batch", () => {
  const { provider } = createProvider();
  const fixes = [];
  provider.onFix((fix) => fixes.push(fix));
  provider.deliverLocations({ locations: [createLocation(51), createLocation(52)] });
  assert.deepEqual(fixes, [{ lat: 52, lng: 5.12, accuracyM: 8, measuredAtMs: 7 }]);
});

test("replaces a missing accuracy with a large radius", async () => {
  const { provider } = createProvider({ getCurrentPositionAsync: async () => createLocation(52, 0) });
  assert.equal((await provider.getCurrentFix()).accuracyM, 10_000);
});

test("rejects with needs_location without the background permission", async () => {
  const { provider } = createProvider({ getBackgroundPermissionsAsync: async () => ({ granted: false }) });
  await assert.rejects(provider.getCurrentFix(), { code: "needs_location" });
});

test("rejects with location_unavailable when Android returns no fix", async () => {
  const { provider } = createProvider({ getCurrentPositionAsync: () => Promise.reject(new Error("Unavailable")) });
  await assert.rejects(provider.getCurrentFix(), { code: "location_unavailable" });
});
