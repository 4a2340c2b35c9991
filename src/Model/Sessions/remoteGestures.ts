import type { Schemas } from "../../Api/types.ts";
import { clampNumber, type Point, type Size } from "../geometry.ts";

/** A finger that moves less than this, in dp, taps. Android's own touch slop is the same. */
const TOUCH_SLOP = 8;
/** Shorter strokes are ignored by some apps; longer ones would hold up the input behind them. */
const MIN_DURATION_MS = 40;
const MAX_DURATION_MS = 3_000;

/** One touch on the displayed frame, in dp from its top left corner. */
export type FrameTouch = { from: Point; to: Point; durationMs: number };

/** Returns the largest size with the proportions of `frame` that fits in `area`. */
export function fitFrame(frame: Size, area: Size): Size {
  const scale = Math.min(area.width / frame.width, area.height / frame.height);
  return { width: frame.width * scale, height: frame.height * scale };
}

/** A swipe that leaves the frame ends at its edge. */
export function createGestureInput(touch: FrameTouch, displayedSize: Size, rotation: number): Schemas["ControlInput"] {
  const { from, to } = touch;
  const durationMs = Math.round(clampNumber(touch.durationMs, MIN_DURATION_MS, MAX_DURATION_MS));
  const normalizePoint = ({ x, y }: Point): Point => ({
    x: clampNumber(x / displayedSize.width, 0, 1),
    y: clampNumber(y / displayedSize.height, 0, 1),
  });
  return Math.hypot(to.x - from.x, to.y - from.y) < TOUCH_SLOP
    ? { type: "tap", point: normalizePoint(from), durationMs, rotation }
    : { type: "swipe", from: normalizePoint(from), to: normalizePoint(to), durationMs, rotation };
}
