import assert from "node:assert/strict";
import { test } from "node:test";
import { compactEnrollmentCode, validateEnrollmentCode } from "./enrollmentCode.ts";

for (const typedCode of [
  "7k4m q9xd",
  " 7K4M-Q9XD\n",
  "7K4M–Q9XD",
  "７Ｋ４Ｍ　Ｑ９ＸＤ",
  "\u202A7K4M Q9XD\u202C",
  "٧K٤M Q٩XD",
]) {
  test(`compacts ${JSON.stringify(typedCode)}`, () => {
    assert.equal(compactEnrollmentCode(typedCode), "7K4MQ9XD");
  });
}

test("states the length of a short token", () => {
  assert.equal(validateEnrollmentCode("7K4M Q9X"), "A token has 8 characters; this one has 7.");
});

test("rejects letters of another script", () => {
  assert.equal(validateEnrollmentCode("7К4М Q9XD"), "A token has only digits and the letters A to Z.");
});
