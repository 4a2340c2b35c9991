import assert from "node:assert/strict";
import { test } from "node:test";
import { matchesDeviceName, validateDeviceName } from "./deviceName.ts";

test("a typed name matches despite letter case, spacing and a curly apostrophe", () => {
  assert.equal(matchesDeviceName("  driver’s  VAN 7 ", "Driver's van 7"), true);
});

test("a prefix of the name does not match", () => {
  assert.equal(matchesDeviceName("Van 7", "Van 71"), false);
});

test("an empty name and an overlong name each have their message", () => {
  const messages = ["", "x".repeat(60), "x".repeat(61)].map(validateDeviceName);
  assert.deepEqual(messages, ["Enter a name.", null, "Use at most 60 characters."]);
});

test("matches a name whose invisible characters cannot be typed", () => {
  assert.equal(matchesDeviceName("Van 7", "\u200EVan 7"), true);
});
