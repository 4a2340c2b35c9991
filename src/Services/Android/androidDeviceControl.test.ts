import assert from "node:assert/strict";
import { describe, mock, test } from "node:test";
import { createFakeNativeModule, createNativeError } from "../../../dev/fakeNativeModule.ts";
import { createAndroidDeviceControl } from "./androidDeviceControl.ts";

const HARDWARE = { deviceName: "Van 4", manufacturer: "Google", modelName: "Pixel 8", isTablet: false };
const STATUS = {
  batteryLevel: 80,
  batteryScale: 100,
  hasBattery: true,
  isPluggedIn: true,
  osVersion: "15",
  securityPatch: "2026-11-05",
  capabilities: ["deviceAdmin"],
};

function readIdentity(hardware) {
  const native = createFakeNativeModule({ readHardwareId: async () => "9774d56d682e549c" });
  return createAndroidDeviceControl(native, { ...HARDWARE, ...hardware }).readIdentity();
}

function readState(status) {
  const native = createFakeNativeModule({ readStatus: async () => ({ ...STATUS, ...status }) });
  return createAndroidDeviceControl(native, HARDWARE).readState();
}

describe("identity", () => {
  test("combines the hardware ID with the vendor's names", async () => {
    assert.deepEqual(await readIdentity({}), {
      hardwareId: "9774d56d682e549c",
      name: "Van 4",
      model: "Google Pixel 8",
      formFactor: "phone",
    });
  });

  test("capitalizes a lowercase manufacturer", async () => {
    const { model } = await readIdentity({ manufacturer: "samsung", modelName: "SM-G736B" });

    assert.equal(model, "Samsung SM-G736B");
  });

  test("does not repeat a manufacturer that starts the model name", async () => {
    const { model } = await readIdentity({ manufacturer: "OnePlus", modelName: "ONEPLUS A6013" });

    assert.equal(model, "ONEPLUS A6013");
  });

  test("names a device with a blank name after its model", async () => {
    assert.equal((await readIdentity({ deviceName: " " })).name, "Google Pixel 8");
  });

  test("has a model when the vendor reports none", async () => {
    assert.equal((await readIdentity({ manufacturer: null, modelName: null })).model, "Android device");
  });

  test("reports a tablet", async () => {
    assert.equal((await readIdentity({ isTablet: true })).formFactor, "tablet");
  });
});

describe("state", () => {
  test("reports what Android reports", async () => {
    assert.deepEqual(await readState({}), {
      batteryPct: 80,
      isCharging: true,
      osVersion: "15",
      patchDate: "2026-11-05",
      capabilities: ["deviceAdmin"],
    });
  });

  test("converts a battery scale other than 100", async () => {
    assert.equal((await readState({ batteryLevel: 128, batteryScale: 255 })).batteryPct, 50);
  });

  test("limits a battery level above its scale", async () => {
    assert.equal((await readState({ batteryLevel: 104 })).batteryPct, 100);
  });

  test("reports a device without a battery as full", async () => {
    assert.equal((await readState({ hasBattery: false, batteryLevel: 0 })).batteryPct, 100);
  });

  for (const securityPatch of ["", "2026-02-30", "2026-1-5", "November 2026"]) {
    test(`reports no patch date for "${securityPatch}"`, async () => {
      assert.equal((await readState({ securityPatch })).patchDate, null);
    });
  }
});

describe("native calls", () => {
  const CALLS = [
    ["readPasscodeState"],
    ["lock"],
    ["startRinging", 60_000],
    ["stopRinging"],
    ["reboot"],
    ["wipe"],
    ["setPasscodeMinLength", 8],
    ["setCameraAllowed", false],
    ["setUsbTransferAllowed", false],
    ["setLockTimeout", 300],
    ["releaseAdministration"],
    ["readProvisioningExtras"],
    ["clearProvisioningExtras"],
  ];

  for (const [name, ...args] of CALLS) {
    test(`${name} calls the Kotlin function of that name`, async () => {
      const native = createFakeNativeModule({ [name]: async () => null });

      await createAndroidDeviceControl(native, HARDWARE)[name](...args);

      assert.deepEqual(native.calls, [[name, ...args]]);
    });

    test(`${name} rejects with a DeviceError`, async () => {
      const error = createNativeError("ERR_UNEXPECTED", "java.lang.SecurityException");
      const native = createFakeNativeModule({ [name]: () => Promise.reject(error) });

      await assert.rejects(createAndroidDeviceControl(native, HARDWARE)[name](...args), { name: "DeviceError" });
    });
  }
});

describe("events", () => {
  test("reports the start and the end of ringing", () => {
    const native = createFakeNativeModule({});
    const ringingStates = [];
    createAndroidDeviceControl(native, HARDWARE).onRingingChange((isRinging) => ringingStates.push(isRinging));

    native.emit("onRingingChange", { isRinging: true });
    native.emit("onRingingChange", { isRinging: false });

    assert.deepEqual(ringingStates, [true, false]);
  });

  test("reports state changes until the listener unsubscribes", () => {
    const native = createFakeNativeModule({});
    const listener = mock.fn();
    const unsubscribe = createAndroidDeviceControl(native, HARDWARE).onStateChange(listener);

    native.emit("onStateChange");
    unsubscribe();
    native.emit("onStateChange");

    assert.equal(listener.mock.callCount(), 1);
  });
});
