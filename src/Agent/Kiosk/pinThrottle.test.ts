import assert from "node:assert/strict";
import { test } from "node:test";
import { getRemainingDelayMs } from "./pinThrottle.ts";

const getDelaySec = (failureCount, now = 0) => getRemainingDelayMs({ failureCount, lastFailureAt: 0 }, now) / 1000;

test("the delay starts at the fifth failure", () => {
  assert.deepEqual([getDelaySec(4), getDelaySec(5)], [0, 30]);
});

test("the delay doubles with each further failure", () => {
  assert.deepEqual([getDelaySec(6), getDelaySec(7)], [60, 120]);
});

test("the delay is at most an hour", () => {
  assert.deepEqual([getDelaySec(12), getDelaySec(5000)], [3600, 3600]);
});

test("the delay runs from the last failure", () => {
  assert.deepEqual([getDelaySec(5, 10_000), getDelaySec(5, 31_000)], [20, 0]);
});

test("a clock that was set back does not lengthen the remaining delay", () => {
  assert.equal(getDelaySec(5, -86_400_000), 30);
});
