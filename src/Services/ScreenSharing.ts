import type { Schemas } from "../Api/types.ts";

/** The size in pixels as the display is held now, and its rotation in quarter turns. */
export type Display = { width: number; height: number; rotation: number };

/** In display pixels. A tap starts and ends at the same point. */
export type Stroke = { fromX: number; fromY: number; toX: number; toY: number; durationMs: number };

export type NavigationKey = Extract<Schemas["ControlInput"], { type: "key" }>["key"];

/** The device's side of a remote session. It needs `accessibility` and works while the app is in the background. */
export type ScreenSharing = {
  /** Opens the app above whatever is showing, for the consent prompt. */
  bringAppToFront(): Promise<void>;
  /** Undoes `bringAppToFront`, unless the app was in front already. */
  restorePreviousApp(): Promise<void>;

  /** Shows "Screen is being viewed" above every app. Capture and input are refused while it is hidden. */
  showBanner(): Promise<void>;
  hideBanner(): Promise<void>;
  /** Calls `listener` when the device user presses Stop on the banner. Returns a function that unsubscribes. */
  onStopRequest(listener: () => void): () => void;

  /**
   * Returns null if the previous capture was too recent for this version of Android, and a frame without an image for
   * protected content. Any other failure rejects.
   */
  captureFrame(): Promise<Schemas["Frame"] | null>;
  readDisplay(): Promise<Display>;
  /** Resolves when the stroke is over. */
  performStroke(stroke: Stroke): Promise<void>;
  pressKey(key: NavigationKey): Promise<void>;
};
