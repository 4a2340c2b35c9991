import { DeviceError } from "../../Services/DeviceError.ts";
import type { ScreenSharing } from "../../Services/ScreenSharing.ts";

/** A few seconds of frames, so that the device reports the failure before the server's 20 s frame timeout. */
export const MAX_SKIPPED_FRAME_COUNT = 6;

/** Returns a `captureFrame` that skips a frame on an internal error of Android, and rejects only if the error persists. */
export function createFrameCapture(screenSharing: ScreenSharing): ScreenSharing["captureFrame"] {
  let failureCount = 0;

  return async () => {
    try {
      const frame = await screenSharing.captureFrame();
      if (frame) failureCount = 0;
      return frame;
    } catch (error) {
      failureCount += 1;
      const isInternalError = error instanceof DeviceError && error.code === "platform_error";
      if (!isInternalError || failureCount > MAX_SKIPPED_FRAME_COUNT) throw error;
      return null;
    }
  };
}
