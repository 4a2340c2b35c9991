import assert from "node:assert/strict";
import { test } from "node:test";
import { simulatedCryptography } from "../../../dev/Simulator/simulatedCryptography.ts";
import { constraints } from "../../Api/constraints.ts";
import { hashPin, normalizePin, validatePin, verifyPin } from "./kioskPin.ts";

test("a hash has the format that the server accepts", async () => {
  assert.match(
    await hashPin(simulatedCryptography, "4071"),
    new RegExp(constraints.PolicyInput.kioskExitPinHash.pattern),
  );
});

test("two hashes of one PIN differ", async () => {
  assert.notEqual(await hashPin(simulatedCryptography, "4071"), await hashPin(simulatedCryptography, "4071"));
});

test("only the exact PIN matches its hash", async () => {
  const pinHash = await hashPin(simulatedCryptography, "04071");
  const results = await Promise.all(
    ["04071", "4071", "04072"].map((pin) => verifyPin(simulatedCryptography, pin, pinHash)),
  );
  assert.deepEqual(results, [true, false, false]);
});

test("a PIN typed with separators or in another script becomes plain digits", () => {
  assert.deepEqual(["40 71", "40-71", "٤٠٧١", "４０７１"].map(normalizePin), ["4071", "4071", "4071", "4071"]);
});

test("an invalid PIN gets a message that names the cause", () => {
  assert.deepEqual(["40a1", "407", "1234567890123", "4071"].map(validatePin), [
    "Use digits only.",
    "Use 4 to 12 digits.",
    "Use 4 to 12 digits.",
    null,
  ]);
});
