import assert from "node:assert/strict";
import { test } from "node:test";
import * as fc from "fast-check";
import { createNumberedName, describeNameProblem, findNameProblem, isSameName } from "./fileName.ts";

const validName = fc.string({ unit: "grapheme", size: "max", maxLength: 90 }).filter((name) => !findNameProblem(name));

for (const name of ["Счёт & 請求 #2 50%.pdf", ".nomedia", "it's 📦.txt", "a".repeat(255)]) {
  test(`accepts ${name.slice(0, 30)}`, () => assert.equal(describeNameProblem(name), null));
}

for (const [name, message] of [
  [" ", "Enter a name."],
  ["..", "The name “..” is reserved. Choose another one."],
  ["Q1: a/b: c?", "Android doesn’t allow “:”, “/” and “?” in a name."],
  ["a\nb", "The name has a line break or another invisible character. Type it again."],
  ["a".repeat(256), "The name is too long. Shorten it by 1 character."],
  ["請".repeat(90), "The name is too long. Shorten it by 5 characters."],
]) {
  test(`says: ${message}`, () => assert.equal(describeNameProblem(name), message));
}

test("refuses a forbidden character anywhere in a name", () => {
  fc.assert(
    fc.property(validName, fc.constantFrom(...'"*/:<>?\\|'), validName, (before, character, after) => {
      return findNameProblem(before + character + after) === "forbiddenCharacter";
    }),
  );
});

test("compares names without letter case and accent composition", () => {
  assert.equal(isSameName("CAFE\u0301.txt", "café.TXT"), true);
});

for (const [name, kind, expected] of [
  ["report.pdf", "file", "report (2).pdf"],
  ["logs.tar.gz", "file", "logs (2).tar.gz"],
  [".nomedia", "file", ".nomedia (2)"],
  ["v1.2", "directory", "v1.2 (2)"],
]) {
  test(`numbers the ${kind} ${name} as ${expected}`, () => assert.equal(createNumberedName(name, kind, 2), expected));
}

test("a numbered name is valid whenever the original is", () => {
  fc.assert(
    fc.property(validName, fc.integer({ min: 1, max: 9999 }), (name, copyNumber) => {
      return findNameProblem(createNumberedName(name, "file", copyNumber)) === null;
    }),
    { examples: [[`${"請".repeat(83)}.pdf`, 1000]] },
  );
});
