import assert from "node:assert/strict";
import { test } from "node:test";
import { determinePasscodeStatus } from "./passcodeStatus.ts";

const CASES = [
  ["none", null, 0, "sufficient"],
  ["none", true, 4, "insufficient"],
  ["low", true, 8, "sufficient"],
  ["high", false, 12, "insufficient"],
  ["low", null, 4, "unverifiable"],
  ["medium", null, 4, "sufficient"],
  ["medium", null, 7, "unverifiable"],
  ["medium", null, 8, "insufficient"],
  ["high", null, 6, "sufficient"],
  ["high", null, 8, "unverifiable"],
];

for (const [complexity, meetsMinimum, minLength, expected] of CASES) {
  test(`complexity ${complexity} with meetsMinimum ${meetsMinimum} is ${expected} for a minimum of ${minLength}`, () => {
    assert.equal(determinePasscodeStatus({ complexity, meetsMinimum }, minLength), expected);
  });
}
