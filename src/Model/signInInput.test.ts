import assert from "node:assert/strict";
import { test } from "node:test";
import { extractSignInCode, normalizeEmail, validateEmail } from "./signInInput.ts";

for (const [input, code] of [
  ["04", "04"],
  ["042 917", "042917"],
  ["0429175", "042917"],
  ["０４２９１７", "042917"],
  ["٠٤٢۹۱۷", "042917"],
  ["Valid for 10 minutes: 042917.", "042917"],
]) {
  test(`extracts ${code} from ${JSON.stringify(input)}`, () => {
    assert.equal(extractSignInCode(input), code);
  });
}

test("accepts an e-mail address with capitals and surrounding spaces", () => {
  assert.equal(validateEmail(" IT@FieldOps.example "), null);
});

test("rejects an e-mail address without a top-level domain", () => {
  assert.match(validateEmail("it@fieldops"), /complete address/);
});

test("removes the invisible characters of a copied e-mail address", () => {
  assert.equal(normalizeEmail("\u2066it@fieldops.example\u200B\u2069"), "it@fieldops.example");
});
