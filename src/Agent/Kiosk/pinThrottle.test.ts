import assert from "node:assert/strict";
import { test } from "node:test";
import { getRemainingDelayMs } from "./pinThrottle.ts";

const getDelaySec = (failureCount, now = 0) => getRemainingDelayMs({ failureCount, lastFailureAt: 0 }, now) / 1000;

test("the delay starts at the fifth failure and doubles up to an hour", () => {
  assert.deepEqual(
    [4, 5, 6, 7, 12, 5000].map((failureCount) => getDelaySec(failureCount)),
    [0, 30, 60, 120, 3600, 3600],
  );
});

test("the delay runs from the last failure", () => {
  assert.deepEqual([getDelaySec(5, 10_000), getDelaySec(5, 31_000)], [20, 0]);
});

test("a clock that was set back does not lengthen the remaining delay", () => {
  assert.equal(getDelaySec(5, -86_400_000), 30);
});
