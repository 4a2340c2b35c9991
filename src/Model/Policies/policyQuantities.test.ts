import assert from "node:assert/strict";
import { test } from "node:test";
import { parseQuantity, POLICY_QUANTITIES } from "./policyQuantities.ts";

const [SECONDS, MINUTES] = POLICY_QUANTITIES.lockTimeoutSec.units;

for (const text of ["1.5", "1,5", " 1.50 ", "１．５", "١.٥"]) {
  test(`reads "${text}" minutes as 90 seconds`, () => {
    assert.deepEqual(parseQuantity("lockTimeoutSec", text, MINUTES), { value: 90 });
  });
}

for (const text of ["15", "1800"]) {
  test(`accepts the limit of ${text} seconds`, () => {
    assert.deepEqual(parseQuantity("lockTimeoutSec", text, SECONDS), { value: Number(text) });
  });
}

for (const text of ["14", "1801", "-30"]) {
  test(`names the field and its range for ${text} seconds`, () => {
    const error = "Screen lock timeout must be from 15 seconds to 30 minutes.";
    assert.deepEqual(parseQuantity("lockTimeoutSec", text, SECONDS), { error });
  });
}

for (const text of ["", "two", "1e2", "1,000"]) {
  test(`asks for a number instead of "${text}"`, () => {
    assert.deepEqual(parseQuantity("lockTimeoutSec", text, SECONDS), { error: "Enter a number, such as 45." });
  });
}

test("refuses a location interval between off and 5 minutes", () => {
  const [minutes] = POLICY_QUANTITIES.locationIntervalMin.units;
  const error = "Location reporting must be from 5 minutes to 4 hours.";

  assert.deepEqual(parseQuantity("locationIntervalMin", "4", minutes), { error });
});
