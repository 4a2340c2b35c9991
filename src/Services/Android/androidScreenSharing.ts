import type { ScreenSharingModule } from "../../../modules/device-agent/src/ScreenSharingModule.ts";
import type { ScreenSharing } from "../ScreenSharing.ts";
import { callNative } from "./callNative.ts";

export function createAndroidScreenSharing(native: ScreenSharingModule): ScreenSharing {
  return {
    bringAppToFront: () => callNative(() => native.bringAppToFront()),
    restorePreviousApp: () => callNative(() => native.restorePreviousApp()),
    showBanner: () => callNative(() => native.showBanner()),
    hideBanner: () => callNative(() => native.hideBanner()),
    onStopRequest(listener) {
      const subscription = native.addListener("onStopRequest", listener);
      return () => subscription.remove();
    },
    captureFrame: () => callNative(() => native.captureFrame()),
    readDisplay: () => callNative(() => native.readDisplay()),
    performStroke: ({ fromX, fromY, toX, toY, durationMs }) =>
      callNative(() => native.performStroke(fromX, fromY, toX, toY, durationMs)),
    pressKey: (key) => callNative(() => native.pressKey(key)),
  };
}
