import { isMatch } from "date-fns/isMatch";
import type { DeviceControlModule, DeviceStatus } from "../../../modules/device-agent/src/DeviceControlModule.ts";
import { capitalizeFirst } from "../../Model/Text/formatText.ts";
import { clampNumber } from "../../Model/geometry.ts";
import type { DeviceControl, DeviceState } from "../DeviceControl.ts";
import { callNative } from "./callNative.ts";

/** The constants of expo-device, which are null where the vendor reports nothing. */
export type Hardware = {
  deviceName: string | null;
  manufacturer: string | null;
  modelName: string | null;
  isTablet: boolean;
};

export function createAndroidDeviceControl(native: DeviceControlModule, hardware: Hardware): DeviceControl {
  return {
    async readIdentity() {
      const model = formatModel(hardware);
      return {
        hardwareId: await callNative(() => native.readHardwareId()),
        name: hardware.deviceName?.trim() || model,
        model,
        formFactor: hardware.isTablet ? "tablet" : "phone",
      };
    },
    readState: async () => convertStatus(await callNative(() => native.readStatus())),
    readPasscodeState: () => callNative(() => native.readPasscodeState()),
    onStateChange(listener) {
      const subscription = native.addListener("onStateChange", () => listener());
      return () => subscription.remove();
    },

    lock: () => callNative(() => native.lock()),
    startRinging: (durationMs) => callNative(() => native.startRinging(durationMs)),
    stopRinging: () => callNative(() => native.stopRinging()),
    onRingingChange(listener) {
      const subscription = native.addListener("onRingingChange", ({ isRinging }) => listener(isRinging));
      return () => subscription.remove();
    },
    reboot: () => callNative(() => native.reboot()),
    wipe: () => callNative(() => native.wipe()),

    setPasscodeMinLength: (length) => callNative(() => native.setPasscodeMinLength(length)),
    setCameraAllowed: (isAllowed) => callNative(() => native.setCameraAllowed(isAllowed)),
    setUsbTransferAllowed: (isAllowed) => callNative(() => native.setUsbTransferAllowed(isAllowed)),
    setLockTimeout: (timeoutSec) => callNative(() => native.setLockTimeout(timeoutSec)),
    releaseAdministration: () => callNative(() => native.releaseAdministration()),

    readProvisioningExtras: () => callNative(() => native.readProvisioningExtras()),
    clearProvisioningExtras: () => callNative(() => native.clearProvisioningExtras()),
  };
}

/** Some vendors start the model name with their own, and some write their own in lowercase. */
function formatModel(hardware: Hardware): string {
  const manufacturer = hardware.manufacturer?.trim() ?? "";
  const modelName = hardware.modelName?.trim() || "Android device";
  if (modelName.toLowerCase().startsWith(manufacturer.toLowerCase())) return modelName;
  return `${capitalizeFirst(manufacturer)} ${modelName}`;
}

function convertStatus(status: DeviceStatus): DeviceState {
  return {
    batteryPct: computeBatteryPct(status),
    isCharging: status.isPluggedIn,
    osVersion: status.osVersion,
    patchDate: parsePatchDate(status.securityPatch),
    capabilities: status.capabilities,
  };
}

/** A mains-powered kiosk counts as full, so that the console does not warn about its battery. */
function computeBatteryPct({ hasBattery, batteryLevel, batteryScale }: DeviceStatus): number {
  if (!hasBattery || batteryScale <= 0) return 100;
  return clampNumber(Math.round((100 * batteryLevel) / batteryScale), 0, 100);
}

function parsePatchDate(securityPatch: string): string | null {
  // isMatch checks the calendar but also accepts unpadded fields, which the server rejects.
  const isValid = /^\d{4}-\d{2}-\d{2}$/.test(securityPatch) && isMatch(securityPatch, "yyyy-MM-dd");
  return isValid ? securityPatch : null;
}
