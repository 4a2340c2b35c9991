import assert from "node:assert/strict";
import { test } from "node:test";
import { formatByteSize, formatCount, formatList, joinDetails } from "./formatText.ts";

test("a count uses the singular only for one", () => {
  const texts = [0, 1, 1200].map((count) => formatCount(count, "device"));
  assert.deepEqual(texts, ["0 devices", "1 device", "1,200 devices"]);
});

test("a byte size has a decimal only below ten", () => {
  assert.deepEqual([0, 318_000, 2_400_000, 27_300_000].map(formatByteSize), ["0 bytes", "318 kB", "2.4 MB", "27 MB"]);
});

test("a byte size that rounds to 1,000 takes the next unit", () => {
  assert.equal(formatByteSize(999_700), "1 MB");
});

test("a list joins its last item with and", () => {
  assert.deepEqual([[], ["a"], ["a", "b", "c"]].map(formatList), ["", "a", "a, b and c"]);
});

test("details leave out absent parts", () => {
  assert.equal(joinDetails("Pixel 8a", null, false, "Delivery"), "Pixel 8a · Delivery");
});
