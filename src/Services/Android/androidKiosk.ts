import type { KioskModule } from "../../../modules/device-agent/src/KioskModule.ts";
import type { Kiosk } from "../Kiosk.ts";
import { callNative } from "./callNative.ts";

export function createAndroidKiosk(native: KioskModule): Kiosk {
  return {
    startLockTask: (packageNames) => callNative(() => native.startLockTask(packageNames)),
    stopLockTask: () => callNative(() => native.stopLockTask()),
    openApp: (packageName) => callNative(() => native.openApp(packageName)),
    readAppIcon: (packageName) => callNative(() => native.readAppIcon(packageName)),
    onHomePress(listener) {
      const subscription = native.addListener("onHomePress", () => listener());
      return () => subscription.remove();
    },
  };
}
