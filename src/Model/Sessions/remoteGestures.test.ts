import assert from "node:assert/strict";
import { test } from "node:test";
import * as fc from "fast-check";
import { createGestureInput, fitFrame } from "./remoteGestures.ts";

const DISPLAYED_SIZE = { width: 200, height: 400 };

test("a fitted frame keeps its proportions and touches two sides of the area", () => {
  const size = fc.record({ width: fc.integer({ min: 1, max: 4000 }), height: fc.integer({ min: 1, max: 4000 }) });
  fc.assert(
    fc.property(size, size, (frame, area) => {
      const { width, height } = fitFrame(frame, area);

      assert.ok(Math.abs(width / frame.width - height / frame.height) < 1e-9);
      assert.ok(Math.abs(Math.max(width / area.width, height / area.height) - 1) < 1e-9);
    }),
  );
});

test("a touch that barely moves is a tap where it began", () => {
  const touch = { from: { x: 50, y: 200 }, to: { x: 53, y: 204 }, durationMs: 80 };

  assert.deepEqual(createGestureInput(touch, DISPLAYED_SIZE, 0), {
    type: "tap",
    point: { x: 0.25, y: 0.5 },
    durationMs: 80,
    rotation: 0,
  });
});

test("a swipe that leaves the frame ends at its edge", () => {
  const touch = { from: { x: 100, y: 200 }, to: { x: 260, y: -30 }, durationMs: 250 };

  assert.deepEqual(createGestureInput(touch, DISPLAYED_SIZE, 0).to, { x: 1, y: 0 });
});

test("a very long press is shortened to the server's limit", () => {
  const touch = { from: { x: 1, y: 1 }, to: { x: 1, y: 1 }, durationMs: 9_000 };

  assert.equal(createGestureInput(touch, DISPLAYED_SIZE, 0).durationMs, 3_000);
});
