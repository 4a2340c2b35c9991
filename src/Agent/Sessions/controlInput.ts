import type { Schemas } from "../../Api/types.ts";
import type { Display, ScreenSharing, Stroke } from "../../Services/ScreenSharing.ts";
import { logFailure } from "../errors.ts";
import { createSerialExecutor } from "../serialExecutor.ts";

type ControlInput = Schemas["ControlInput"];

function convertToPixel(fraction: number, pixelCount: number): number {
  return Math.min(Math.floor(fraction * pixelCount), pixelCount - 1);
}

/** Returns null if the display has rotated since the gesture's frame: the points would hit something else. */
export function convertToStroke(gesture: Exclude<ControlInput, { type: "key" }>, display: Display): Stroke | null {
  if (gesture.rotation !== display.rotation) return null;
  const { from, to } = gesture.type === "tap" ? { from: gesture.point, to: gesture.point } : gesture;
  return {
    fromX: convertToPixel(from.x, display.width),
    fromY: convertToPixel(from.y, display.height),
    toX: convertToPixel(to.x, display.width),
    toY: convertToPixel(to.y, display.height),
    durationMs: gesture.durationMs,
  };
}

/** Returns a function that performs events one at a time until `signal` aborts. An overtaken event is dropped. */
export function createControlEventHandler(
  screenSharing: ScreenSharing,
  signal: AbortSignal,
): (event: Schemas["ControlEvent"]) => Promise<void> {
  const runSerially = createSerialExecutor();
  let lastSequence = 0;

  async function performInput(input: ControlInput): Promise<void> {
    if (signal.aborted) return;
    if (input.type === "key") return screenSharing.pressKey(input.key);
    const stroke = convertToStroke(input, await screenSharing.readDisplay());
    if (stroke) await screenSharing.performStroke(stroke);
  }

  return async ({ sequence, input }) => {
    if (sequence <= lastSequence) return;
    lastSequence = sequence;
    // The administrator sees that nothing happened and can try again, so a failure does not end the session.
    await runSerially(() => performInput(input)).catch(logFailure);
  };
}
