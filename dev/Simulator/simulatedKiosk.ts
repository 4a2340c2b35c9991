import { DeviceError } from "../../src/Services/DeviceError.ts";
import type { Kiosk } from "../../src/Services/Kiosk.ts";
import { findPackage } from "./Apps/simulatedPackages.ts";
import type { DeviceStore } from "./deviceState.ts";
import { admitPlatformCall } from "./platformCall.ts";

/** Closes the foreground app, as the device user's press of Home does. */
export function pressHome(store: DeviceStore): void {
  store.setState(({ homePressCount }) => ({ foregroundPackage: null, homePressCount: homePressCount + 1 }));
}

export function createSimulatedKiosk(store: DeviceStore): Kiosk {
  /** As on Android, an app that leaves the allowlist is closed. */
  function setAllowlist(lockTaskPackages: string[] | null): void {
    const { foregroundPackage } = store.getState();
    const isStillAllowed = foregroundPackage !== null && lockTaskPackages?.includes(foregroundPackage);
    store.setState({ lockTaskPackages, foregroundPackage: isStillAllowed ? foregroundPackage : null });
  }

  return {
    async startLockTask(packageNames) {
      await admitPlatformCall(store, "startLockTask", "deviceOwner");
      setAllowlist(packageNames);
    },
    async stopLockTask() {
      await admitPlatformCall(store, "stopLockTask", "deviceOwner");
      setAllowlist(null);
    },
    async openApp(packageName) {
      await admitPlatformCall(store, "openApp");
      const isAllowed = store.getState().lockTaskPackages?.includes(packageName) ?? true;
      if (!isAllowed || !findPackage(store, packageName)?.isLaunchable) {
        throw new DeviceError("platform_error", `The package ${packageName} is missing or not allowed.`);
      }
      store.setState({ foregroundPackage: packageName });
    },
    readAppIcon: () => Promise.reject(new DeviceError("platform_error", "A simulated app has no icon.")),
    onHomePress: (listener) =>
      store.subscribe(({ homePressCount, lockTaskPackages }, previous) => {
        if (homePressCount !== previous.homePressCount && lockTaskPackages !== null) listener();
      }),
  };
}
