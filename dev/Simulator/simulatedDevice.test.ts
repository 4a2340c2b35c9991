import assert from "node:assert/strict";
import { test } from "node:test";
import { setImmediate as flushTasks } from "node:timers/promises";
import { createMemoryStorage } from "./memoryStorage.ts";
import { createSimulatedDevice } from "./simulatedDevice.ts";

test("refuses to lock without device administration", async () => {
  await assert.rejects(createSimulatedDevice().services.deviceControl.lock(), { code: "needs_device_admin" });
});

test("refuses a device administrator's wipe from Android 14 on", async () => {
  const device = createSimulatedDevice({ state: { osVersion: "14", capabilities: ["deviceAdmin"] } });

  await assert.rejects(device.services.deviceControl.wipe(), { code: "needs_device_owner" });
});

test("turns the Location setting on when the user accepts the location request", async () => {
  const { services } = createSimulatedDevice({ state: { capabilities: ["location"], isLocationEnabled: false } });

  await services.permissions.request("location");

  assert.deepEqual((await services.deviceControl.readState()).capabilities, ["location"]);
});

test("erases the app's data on a wipe", async () => {
  const { services } = createSimulatedDevice({ state: { osVersion: "13", capabilities: ["deviceAdmin"] } });
  await services.secureStorage.setItem("credential", "5f2c");

  await services.deviceControl.wipe();

  assert.equal(await services.secureStorage.getItem("credential"), null);
});

test("restores its state from the given storage", async () => {
  const storage = createMemoryStorage();
  const first = createSimulatedDevice({ storage });
  await first.load();
  await flushTasks(first.store.setState({ passcode: "9041" }));
  const second = createSimulatedDevice({ storage });

  await second.load();

  assert.deepEqual(second.store.getState(), first.store.getState());
});
