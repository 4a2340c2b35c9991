import assert from "node:assert/strict";
import { test } from "node:test";
import * as fc from "fast-check";
import {
  listChangedFields,
  listConflictingFields,
  NEW_POLICY_INPUT,
  rebaseDraft,
  toPolicyInput,
} from "./policyDraft.ts";
import { POLICY_FIELD_NAMES } from "./policyFields.ts";

const base = { ...NEW_POLICY_INPUT, name: "Warehouse", geofenceIds: ["depot", "yard"] };

const inputArbitrary = fc
  .record({ passcodeMinLength: fc.nat(2), cameraAllowed: fc.boolean(), lockTimeoutSec: fc.constantFrom(30, 60) })
  .map((fields) => ({ ...base, ...fields }));

test("spaces around the name are no change", () => {
  assert.deepEqual(listChangedFields(base, { ...base, name: " Warehouse " }), []);
});

test("another order of geofences is no change", () => {
  assert.deepEqual(listChangedFields(base, { ...base, geofenceIds: ["yard", "depot"] }), []);
});

test("another order of kiosk apps is a change", () => {
  const before = { ...base, kioskPackages: ["com.android.chrome", "com.android.settings"] };
  const after = { ...base, kioskPackages: ["com.android.settings", "com.android.chrome"] };

  assert.deepEqual(listChangedFields(before, after), ["kioskPackages"]);
});

test("a new PIN is a change", () => {
  assert.deepEqual(listChangedFields(base, { ...base, kioskExitPinHash: "salt:digest" }), ["kioskExitPinHash"]);
});

test("the input of a saved policy has only the editable fields", () => {
  assert.deepEqual(toPolicyInput({ ...base, id: "policy", version: 4, hasKioskExitPin: true }), base);
});

test("rebasing takes a field from the draft only if the draft changed it", () => {
  fc.assert(
    fc.property(inputArbitrary, inputArbitrary, inputArbitrary, (start, draft, latest) => {
      const rebased = rebaseDraft(start, draft, latest);
      for (const name of POLICY_FIELD_NAMES) {
        assert.equal(rebased[name], draft[name] === start[name] ? latest[name] : draft[name]);
      }
    }),
  );
});

test("a field conflicts only if both sides changed it to different values", () => {
  const draft = { ...base, passcodeMinLength: 8, cameraAllowed: false, remoteControl: true };
  const latest = { ...base, passcodeMinLength: 6, cameraAllowed: false, lockTimeoutSec: 30 };

  assert.deepEqual(listConflictingFields(base, draft, latest), ["passcodeMinLength"]);
});
