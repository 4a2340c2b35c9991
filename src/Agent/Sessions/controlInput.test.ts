import assert from "node:assert/strict";
import { test } from "node:test";
import { convertToStroke, createControlEventHandler } from "./controlInput.ts";

const LANDSCAPE_DISPLAY = { width: 2400, height: 1080, rotation: 1 };
const SERVER_TIME = 100_000;

function createKeyRecorder(signal = new AbortController().signal) {
  const pressedKeys = [];
  const screenSharing = { pressKey: async (key) => void pressedKeys.push(key) };
  const handleEvent = createControlEventHandler(screenSharing, signal, () => SERVER_TIME);
  const sendKey = (sequence, key, sentAt = SERVER_TIME) =>
    handleEvent({ sequence, sentAt, input: { type: "key", key } });
  return { pressedKeys, sendKey };
}

test("scales a swipe to the display's pixels", () => {
  const swipe = { type: "swipe", from: { x: 0.25, y: 0.5 }, to: { x: 0.75, y: 0.25 }, durationMs: 200, rotation: 1 };

  assert.deepEqual(convertToStroke(swipe, LANDSCAPE_DISPLAY), {
    fromX: 600,
    fromY: 540,
    toX: 1800,
    toY: 270,
    durationMs: 200,
  });
});

test("clamps a point on the frame's edge to the display's last pixel", () => {
  const tap = { type: "tap", point: { x: 1, y: 1 }, durationMs: 50, rotation: 1 };

  assert.partialDeepStrictEqual(convertToStroke(tap, LANDSCAPE_DISPLAY), { toX: 2399, toY: 1079 });
});

test("drops a tap that was made before the display rotated", () => {
  const tap = { type: "tap", point: { x: 0.5, y: 0.5 }, durationMs: 50, rotation: 0 };

  assert.equal(convertToStroke(tap, LANDSCAPE_DISPLAY), null);
});

test("drops an event that arrives out of order", async () => {
  const { pressedKeys, sendKey } = createKeyRecorder();

  await Promise.all([sendKey(2, "home"), sendKey(1, "back")]);

  assert.deepEqual(pressedKeys, ["home"]);
});

test("drops an event that the server sent more than 5 s ago", async () => {
  const { pressedKeys, sendKey } = createKeyRecorder();

  await Promise.all([sendKey(1, "back", SERVER_TIME - 5_001), sendKey(2, "home", SERVER_TIME - 5_000)]);

  assert.deepEqual(pressedKeys, ["home"]);
});

test("drops waiting input when the session ends", async () => {
  const controller = new AbortController();
  const { pressedKeys, sendKey } = createKeyRecorder(controller.signal);

  const sending = sendKey(1, "home");
  controller.abort();
  await sending;

  assert.deepEqual(pressedKeys, []);
});
