import type { Schemas } from "../../Api/types.ts";
import { createSerialExecutor } from "../../Model/serialExecutor.ts";
import type { Display, ScreenSharing, Stroke } from "../../Services/ScreenSharing.ts";
import { logFailure } from "../errors.ts";

type ControlInput = Schemas["ControlInput"];

/** A stalled connection delivers its backlog at once, when the screen is no longer the one that the input was for. */
const MAX_EVENT_AGE_MS = 5_000;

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

/**
 * Returns a function that performs events one at a time until `signal` aborts. A reordered or late event is dropped.
 * `estimateServerTime` returns null while the server's time is unknown.
 */
export function createControlEventHandler(
  screenSharing: ScreenSharing,
  signal: AbortSignal,
  estimateServerTime: () => number | null,
): (event: Schemas["ControlEvent"]) => Promise<void> {
  const runSerially = createSerialExecutor();
  let lastSequence = 0;

  async function performInput({ sentAt, input }: Schemas["ControlEvent"]): Promise<void> {
    const ageMs = (estimateServerTime() ?? sentAt) - sentAt;
    if (signal.aborted || ageMs > MAX_EVENT_AGE_MS) return;
    if (input.type === "key") return screenSharing.pressKey(input.key);
    const stroke = convertToStroke(input, await screenSharing.readDisplay());
    if (stroke) await screenSharing.performStroke(stroke);
  }

  return async (event) => {
    if (event.sequence <= lastSequence) return;
    lastSequence = event.sequence;
    // The administrator sees that nothing happened and can try again, so a failure does not end the session.
    await runSerially(() => performInput(event)).catch(logFailure);
  };
}
