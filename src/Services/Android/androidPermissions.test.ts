import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { createFakeNativeModule } from "../../../dev/fakeNativeModule.ts";
import { createAndroidPermissions } from "./androidPermissions.ts";

const NOTIFICATIONS = "android.permission.POST_NOTIFICATIONS";
const FINE = "android.permission.ACCESS_FINE_LOCATION";
const COARSE = "android.permission.ACCESS_COARSE_LOCATION";
const BACKGROUND = "android.permission.ACCESS_BACKGROUND_LOCATION";

/** `results` holds Android's answer for each runtime permission. */
function createPermissions({ results = {}, capabilities = [] } = {}) {
  const openedScreens = [];
  const prompts = [];
  const native = createFakeNativeModule({ openScreen: async (screen) => openedScreens.push(screen) });
  const runtimePermissions = {
    async request(permission) {
      prompts.push([permission]);
      return results[permission];
    },
    async requestMultiple(permissions) {
      prompts.push(permissions);
      return results;
    },
  };
  const deviceControl = { readState: async () => ({ capabilities }) };
  return { permissions: createAndroidPermissions(native, runtimePermissions, deviceControl), openedScreens, prompts };
}

describe("notifications", () => {
  test("opens no settings after the user allows them", async () => {
    const { permissions, openedScreens } = createPermissions({
      results: { [NOTIFICATIONS]: "granted" },
      capabilities: ["notifications"],
    });

    await permissions.request("notifications");

    assert.deepEqual(openedScreens, []);
  });

  test("accepts a refusal", async () => {
    const { permissions, openedScreens } = createPermissions({ results: { [NOTIFICATIONS]: "denied" } });

    await permissions.request("notifications");

    assert.deepEqual(openedScreens, []);
  });

  test("opens the settings when Android shows no prompt", async () => {
    const { permissions, openedScreens } = createPermissions({ results: { [NOTIFICATIONS]: "never_ask_again" } });

    await permissions.request("notifications");

    assert.deepEqual(openedScreens, ["notifications"]);
  });
});

describe("location", () => {
  test("asks for background access in a second request", async () => {
    const { permissions, prompts } = createPermissions({ results: { [FINE]: "granted", [BACKGROUND]: "granted" } });

    await permissions.request("location");

    assert.deepEqual(prompts, [[FINE, COARSE], [BACKGROUND]]);
  });

  test("opens the Location setting when the permissions do not yield the capability", async () => {
    const { permissions, openedScreens } = createPermissions({
      results: { [FINE]: "granted", [BACKGROUND]: "granted" },
    });

    await permissions.request("location");

    assert.deepEqual(openedScreens, ["location"]);
  });

  test("opens no settings while the Location setting is on", async () => {
    const { permissions, openedScreens } = createPermissions({
      results: { [FINE]: "granted", [BACKGROUND]: "granted" },
      capabilities: ["location"],
    });

    await permissions.request("location");

    assert.deepEqual(openedScreens, []);
  });

  test("does not ask for background access after only approximate location was allowed", async () => {
    const { permissions, prompts } = createPermissions({ results: { [FINE]: "denied", [COARSE]: "granted" } });

    await permissions.request("location");

    assert.deepEqual(prompts, [[FINE, COARSE]]);
  });

  test("opens App info when foreground access is blocked", async () => {
    const { permissions, openedScreens } = createPermissions({ results: { [FINE]: "never_ask_again" } });

    await permissions.request("location");

    assert.deepEqual(openedScreens, ["appInfo"]);
  });

  test("opens App info when background access is blocked", async () => {
    const { permissions, openedScreens } = createPermissions({
      results: { [FINE]: "granted", [BACKGROUND]: "never_ask_again" },
    });

    await permissions.request("location");

    assert.deepEqual(openedScreens, ["appInfo"]);
  });
});

describe("system screens", () => {
  for (const permission of ["allFiles", "accessibility", "deviceAdmin"]) {
    test(`requests ${permission} on its own screen`, async () => {
      const { permissions, openedScreens } = createPermissions();

      await permissions.request(permission);

      assert.deepEqual(openedScreens, [permission]);
    });
  }

  test("requests the battery-optimization exemption on its own screen", async () => {
    const { permissions, openedScreens } = createPermissions();

    await permissions.requestBatteryOptimizationExemption();

    assert.deepEqual(openedScreens, ["batteryOptimization"]);
  });
});
