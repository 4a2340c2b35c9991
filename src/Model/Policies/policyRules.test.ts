import assert from "node:assert/strict";
import { test } from "node:test";
import { listPolicyRules } from "./policyRules.ts";

const PERMISSIVE_POLICY = {
  passcodeMinLength: 0,
  cameraAllowed: true,
  usbTransferAllowed: true,
  lockTimeoutSec: 120,
  maxPatchAgeDays: 0,
  kioskMode: "off",
  kioskPackages: [],
  locationIntervalMin: 0,
  remoteControl: false,
  geofenceIds: [],
};

function listRules(settings, { capabilities = ["deviceAdmin", "deviceOwner"], violations = [] } = {}) {
  return listPolicyRules({ ...PERMISSIVE_POLICY, ...settings }, { capabilities, violations });
}

test("lists only the lock timeout for a policy that restricts nothing else", () => {
  assert.deepEqual(
    listRules({}).map((rule) => rule.text),
    ["The screen locks after 2 minutes without use"],
  );
});

test("marks a rule as in effect when the device has its capability", () => {
  assert.equal(listRules({ cameraAllowed: false }).at(-1).status, "inEffect");
});

test("marks a rule as not enforced when the device lacks its capability", () => {
  const rule = listRules({ cameraAllowed: false }, { capabilities: ["deviceAdmin"] }).at(-1);
  assert.partialDeepStrictEqual(rule, { status: "notEnforced", missingCapability: "deviceOwner" });
});

test("marks a violated rule as not met", () => {
  assert.equal(listRules({ passcodeMinLength: 8 }, { violations: ["passcode"] })[0].status, "notMet");
});

test("omits geofences while location reporting is off", () => {
  assert.equal(listRules({ geofenceIds: ["a"] }).length, 1);
});
