import assert from "node:assert/strict";
import { test } from "node:test";
import { NEW_POLICY_INPUT } from "./policyDraft.ts";
import { listEnforcementWarnings } from "./policyRequirements.ts";

const counts = { deviceAdmin: 0, deviceOwner: 2, location: 1, accessibility: 1 };

test("settings that need the same capability share one warning", () => {
  const input = { ...NEW_POLICY_INPUT, passcodeMinLength: 8, cameraAllowed: false };

  assert.deepEqual(listEnforcementWarnings(input, counts), [
    "Without full management, 2 assigned devices can’t enforce the passcode length and hardware rules.",
  ]);
});

test("a setting that is off has no warning", () => {
  assert.deepEqual(listEnforcementWarnings(NEW_POLICY_INPUT, counts), []);
});
