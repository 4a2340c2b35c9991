import { createStore, type StoreApi } from "zustand/vanilla";
import type { Schemas } from "../../../src/Api/types.ts";
import { DeviceError } from "../../../src/Services/DeviceError.ts";
import type { ScreenSharing } from "../../../src/Services/ScreenSharing.ts";
import type { DeviceStore } from "../deviceState.ts";
import { admitPlatformCall } from "../platformCall.ts";
import { renderJpeg } from "./canvas.ts";
import { applyKey, applySwipe, applyTap, INITIAL_DESKTOP, type Desktop, type Size } from "./desktop.ts";
import { drawDesktop } from "./desktopShapes.ts";

/** In dp, at rotation 0. */
const NATURAL_SIZES = { phone: { width: 360, height: 780 }, tablet: { width: 800, height: 500 } };
/** Pixels to a dp. They differ, as on a phone, so that input which ignores the frame's scaling misses. */
const DISPLAY_DENSITY = 3;
const FRAME_DENSITY = 1.5;

type ScreenState = {
  desktop: Desktop;
  rotation: number;
  /** The app in front forbids screenshots. */
  isSecure: boolean;
  isBannerVisible: boolean;
  /** The app was opened for the consent prompt and has not gone back yet. */
  isAppBroughtToFront: boolean;
  captureCount: number;
};

export type SimulatedScreen = {
  store: StoreApi<ScreenState>;
  screenSharing: ScreenSharing;
  /** Presses Stop on the banner. */
  pressStop(): void;
};

export function createSimulatedScreen(deviceStore: DeviceStore): SimulatedScreen {
  const store = createStore<ScreenState>(() => ({
    desktop: INITIAL_DESKTOP,
    rotation: 0,
    isSecure: false,
    isBannerVisible: false,
    isAppBroughtToFront: false,
    captureCount: 0,
  }));
  const stopListeners = new Set<() => void>();
  // Encoding costs tens of milliseconds, so an unchanged screen is encoded once.
  let lastRendering = { key: "", jpegBase64: "" };

  function getSize(): Size {
    const { width, height } = NATURAL_SIZES[deviceStore.getState().formFactor];
    return store.getState().rotation % 2 === 0 ? { width, height } : { width: height, height: width };
  }

  function renderFrame(): Schemas["Frame"] {
    const { desktop, rotation, isSecure } = store.getState();
    const size = getSize();
    const [width, height] = [size.width * FRAME_DENSITY, size.height * FRAME_DENSITY];
    if (isSecure) return { jpegBase64: null, width, height, rotation };
    const key = JSON.stringify([desktop, size]);
    if (key !== lastRendering.key) {
      lastRendering = { key, jpegBase64: renderJpeg(drawDesktop(desktop, size), width, height, FRAME_DENSITY) };
    }
    return { jpegBase64: lastRendering.jpegBase64, width, height, rotation };
  }

  async function admitSharingCall(functionName: string): Promise<void> {
    await admitPlatformCall(deviceStore, functionName, "accessibility");
    if (!store.getState().isBannerVisible)
      throw new DeviceError("platform_error", "The session banner is not showing.");
  }

  const screenSharing: ScreenSharing = {
    async bringAppToFront() {
      await admitPlatformCall(deviceStore, "bringAppToFront", "accessibility");
      store.setState({ isAppBroughtToFront: true });
    },
    restorePreviousApp: async () => store.setState({ isAppBroughtToFront: false }),
    async showBanner() {
      await admitPlatformCall(deviceStore, "showBanner", "accessibility");
      store.setState({ isBannerVisible: true });
    },
    hideBanner: async () => store.setState({ isBannerVisible: false }),
    onStopRequest(listener) {
      stopListeners.add(listener);
      return () => void stopListeners.delete(listener);
    },
    async captureFrame() {
      await admitSharingCall("captureFrame");
      store.setState(({ captureCount }) => ({ captureCount: captureCount + 1 }));
      return renderFrame();
    },
    async readDisplay() {
      await admitSharingCall("readDisplay");
      const { width, height } = getSize();
      return { width: width * DISPLAY_DENSITY, height: height * DISPLAY_DENSITY, rotation: store.getState().rotation };
    },
    async performStroke({ fromX, fromY, toX, toY }) {
      await admitSharingCall("performStroke");
      store.setState(({ desktop }) => ({
        desktop:
          fromX === toX && fromY === toY
            ? applyTap(desktop, getSize(), fromX / DISPLAY_DENSITY, fromY / DISPLAY_DENSITY)
            : applySwipe(desktop, getSize(), (toY - fromY) / DISPLAY_DENSITY),
      }));
    },
    async pressKey(key) {
      await admitSharingCall("pressKey");
      store.setState(({ desktop }) => ({ desktop: applyKey(desktop, key) }));
    },
  };

  return {
    store,
    screenSharing,
    pressStop() {
      store.setState({ isBannerVisible: false });
      for (const listener of stopListeners) listener();
    },
  };
}
