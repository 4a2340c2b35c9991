import assert from "node:assert/strict";
import { test } from "node:test";
import { countSelectedDevices, isDeviceSelected, toggleDevice } from "./deviceSelection.ts";

const allMatches = { type: "filter", filter: {}, excludedDeviceIds: [] };

test("deselecting the last picked device ends the selection", () => {
  assert.equal(toggleDevice(toggleDevice(null, "van7"), "van7"), null);
});

test("toggling a device among all matches excludes it", () => {
  assert.equal(isDeviceSelected(toggleDevice(allMatches, "van7"), "van7"), false);
});

test("all matches count the devices that are not loaded", () => {
  assert.equal(countSelectedDevices(toggleDevice(allMatches, "van7"), 10_000, [{ id: "van7" }]), 9_999);
});

test("an excluded device that no longer matches is not subtracted", () => {
  assert.equal(countSelectedDevices(toggleDevice(allMatches, "van7"), 1, [{ id: "van12" }]), 1);
});
