import assert from "node:assert/strict";
import { test } from "node:test";
import { matchesDeviceName, validateDeviceName } from "./deviceName.ts";

test("a typed name matches despite letter case, spacing and a curly apostrophe", () => {
  assert.equal(matchesDeviceName("  driver’s  VAN 7 ", "Driver's van 7"), true);
});

test("a prefix of the name does not match", () => {
  assert.equal(matchesDeviceName("Van 7", "Van 71"), false);
});

test("refuses an empty name", () => {
  assert.equal(validateDeviceName(""), "Enter a name.");
});

test("accepts a name of the maximum length", () => {
  assert.equal(validateDeviceName("x".repeat(60)), null);
});

test("states the limit for a longer name", () => {
  assert.equal(validateDeviceName("x".repeat(61)), "Use at most 60 characters.");
});

test("matches a name whose invisible characters cannot be typed", () => {
  assert.equal(matchesDeviceName("Van 7", "\u200EVan 7"), true);
});
