import assert from "node:assert/strict";
import { test } from "node:test";
import { DeviceError } from "../../Services/DeviceError.ts";
import { createFrameCapture, MAX_SKIPPED_FRAME_COUNT } from "./frameCapture.ts";

const FRAME = { jpegBase64: "/9j/", width: 540, height: 1170, rotation: 0 };
const INTERNAL_ERROR = new DeviceError("platform_error", "takeScreenshot failed with errorCode 1.");
const TOLERATED_ERRORS = Array(MAX_SKIPPED_FRAME_COUNT).fill(INTERNAL_ERROR);

/** Captures once for each of Android's `outcomes` and returns the last result. */
async function captureFrames(outcomes) {
  const remainingOutcomes = [...outcomes];
  const captureFrame = createFrameCapture({
    async captureFrame() {
      const outcome = remainingOutcomes.shift();
      if (outcome instanceof Error) throw outcome;
      return outcome;
    },
  });
  while (remainingOutcomes.length > 1) await captureFrame();
  return captureFrame();
}

test("skips the frames of a transient internal error", async () => {
  assert.equal(await captureFrames(TOLERATED_ERRORS), null);
});

test("rejects when an internal error persists", async () => {
  await assert.rejects(captureFrames([...TOLERATED_ERRORS, INTERNAL_ERROR]), INTERNAL_ERROR);
});

test("resets the failure count after a frame", async () => {
  assert.equal(await captureFrames([...TOLERATED_ERRORS, FRAME, INTERNAL_ERROR]), null);
});

test("keeps the failure count after a rate-limited capture", async () => {
  await assert.rejects(captureFrames([...TOLERATED_ERRORS, null, INTERNAL_ERROR]), INTERNAL_ERROR);
});

test("rejects at once when the accessibility service is off", async () => {
  const error = new DeviceError("needs_accessibility", "The accessibility service is not running.");

  await assert.rejects(captureFrames([error]), error);
});
