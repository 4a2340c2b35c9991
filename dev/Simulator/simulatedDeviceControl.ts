import type { Clock } from "../../src/Services/Clock.ts";
import type { DeviceControl } from "../../src/Services/DeviceControl.ts";
import { DeviceError } from "../../src/Services/DeviceError.ts";
import { listCapabilities, type DeviceStore, type Restrictions } from "./deviceState.ts";
import { ratePasscode } from "./passcode.ts";
import { admitPlatformCall } from "./platformCall.ts";

/** From this Android version on, only a device owner can wipe. */
const OWNER_ONLY_WIPE_VERSION = 14;

export type PowerControl = { reboot(): void; wipe(): Promise<void> };

export function createSimulatedDeviceControl(store: DeviceStore, clock: Clock, power: PowerControl): DeviceControl {
  let cancelRingTimer = (): void => undefined;
  store.subscribe(({ isRinging, isPoweredOn }) => {
    if (!isRinging || !isPoweredOn) cancelRingTimer();
  });

  async function setRestriction(
    functionName: keyof DeviceControl,
    privilege: "deviceAdmin" | "deviceOwner",
    change: Partial<Restrictions>,
  ): Promise<void> {
    await admitPlatformCall(store, functionName, privilege);
    store.setState(({ restrictions }) => ({ restrictions: { ...restrictions, ...change } }));
  }

  return {
    async readIdentity() {
      const { hardwareId, name, model, formFactor } = store.getState();
      return { hardwareId, name, model, formFactor };
    },
    async readState() {
      const state = store.getState();
      const { batteryPct, isCharging, osVersion, patchDate } = state;
      return { batteryPct, isCharging, osVersion, patchDate, capabilities: listCapabilities(state) };
    },
    async readPasscodeState() {
      const { passcode, capabilities, restrictions } = store.getState();
      const meetsMinimum = (passcode?.length ?? 0) >= restrictions.passcodeMinLength;
      return {
        complexity: ratePasscode(passcode),
        meetsMinimum: capabilities.includes("deviceOwner") ? meetsMinimum : null,
      };
    },
    onStateChange: (listener) =>
      store.subscribe((state, previous) => {
        const changedFields = ["capabilities", "isLocationEnabled", "passcode", "patchDate", "osVersion"] as const;
        if (changedFields.some((field) => state[field] !== previous[field])) listener();
      }),

    async lock() {
      await admitPlatformCall(store, "lock", "deviceAdmin");
      store.setState({ isLocked: true });
    },
    async startRinging(durationMs) {
      await admitPlatformCall(store, "startRinging");
      cancelRingTimer();
      cancelRingTimer = clock.schedule(durationMs, () => store.setState({ isRinging: false }));
      store.setState({ isRinging: true });
    },
    stopRinging: async () => store.setState({ isRinging: false }),
    onRingingChange: (listener) =>
      store.subscribe(({ isRinging }, previous) => {
        if (isRinging !== previous.isRinging) listener(isRinging);
      }),
    async reboot() {
      await admitPlatformCall(store, "reboot", "deviceOwner");
      if (store.getState().isInCall) throw new DeviceError("call_in_progress", "reboot is refused during a call.");
      power.reboot();
    },
    async wipe() {
      const needsOwner = Number.parseInt(store.getState().osVersion) >= OWNER_ONLY_WIPE_VERSION;
      await admitPlatformCall(store, "wipe", needsOwner ? "deviceOwner" : "deviceAdmin");
      await power.wipe();
    },

    setPasscodeMinLength: (passcodeMinLength) =>
      setRestriction("setPasscodeMinLength", "deviceOwner", { passcodeMinLength }),
    setCameraAllowed: (cameraAllowed) => setRestriction("setCameraAllowed", "deviceOwner", { cameraAllowed }),
    setUsbTransferAllowed: (usbTransferAllowed) =>
      setRestriction("setUsbTransferAllowed", "deviceOwner", { usbTransferAllowed }),
    setLockTimeout: (lockTimeoutSec) => setRestriction("setLockTimeout", "deviceAdmin", { lockTimeoutSec }),
    // As on Android, a restriction that was not lifted first stays.
    async releaseAdministration() {
      await admitPlatformCall(store, "releaseAdministration");
      store.setState(({ capabilities }) => ({
        capabilities: capabilities.filter((capability) => capability !== "deviceAdmin" && capability !== "deviceOwner"),
      }));
    },

    readProvisioningExtras: async () => store.getState().provisioningExtras,
    clearProvisioningExtras: async () => store.setState({ provisioningExtras: null }),
  };
}
