import assert from "node:assert/strict";
import { test } from "node:test";
import { filterEntries, getEntryIcon, sortEntries } from "./fileListing.ts";

const createFile = (name, fields) => ({ name, kind: "file", sizeBytes: 0, modifiedAt: 0, ...fields });
const listNames = (entries) => entries.map(({ name }) => name);
const sortNames = (entries, field, isDescending = false) => listNames(sortEntries(entries, { field, isDescending }));

test("sorts numbers by value and ignores letter case and accents", () => {
  const entries = ["scan 10", "Zone", "Scan 2", "école"].map((name) => createFile(name));

  assert.deepEqual(sortNames(entries, "name"), ["école", "Scan 2", "scan 10", "Zone"]);
});

for (const field of ["name", "size", "date"]) {
  test(`puts directories first in descending order of ${field}`, () => {
    const entries = [createFile("z", { sizeBytes: 9, modifiedAt: 9 }), createFile("a", { kind: "directory" })];

    assert.deepEqual(sortNames(entries, field, true), ["a", "z"]);
  });
}

test("orders entries of equal size by name", () => {
  const entries = [createFile("b"), createFile("large", { sizeBytes: 9 }), createFile("a")];

  assert.deepEqual(sortNames(entries, "size", true), ["large", "a", "b"]);
});

test("sorts by the time of modification", () => {
  assert.deepEqual(sortNames([createFile("a", { modifiedAt: 9 }), createFile("b")], "date"), ["b", "a"]);
});

test("filters by every word, in any order, case and accent", () => {
  const entries = [createFile("Café menu.pdf"), createFile("menu.txt")];

  assert.deepEqual(listNames(filterEntries(entries, " MENU  cafe ")), ["Café menu.pdf"]);
});

test("chooses the icon by an extension in any letter case", () => {
  assert.equal(getEntryIcon(createFile("SCAN.PDF")).icon, "file-pdf-box");
});
