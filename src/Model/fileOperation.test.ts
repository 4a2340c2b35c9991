import assert from "node:assert/strict";
import { test } from "node:test";
import { wouldBreakDownload } from "./fileOperation.ts";

const createDownload = (phase) => ({ request: { type: "download", payload: { path: "Reports/a.pdf" } }, phase });
const createDeletion = (path) => ({ type: "delete", payload: { path } });
const createUpload = (onConflict) => ({
  type: "upload",
  payload: { directoryPath: "Reports", name: "A.pdf", onConflict },
});
const createRename = (path, newName, onConflict) => ({ type: "rename", payload: { path, newName, onConflict } });

for (const [description, change, expected] of [
  ["deleting its file", createDeletion("Reports/a.pdf"), true],
  ["deleting its directory", createDeletion("Reports"), true],
  ["deleting a directory with a shorter name", createDeletion("Report"), false],
  ["renaming its directory", createRename("Reports", "Old"), true],
  ["renaming another file over it", createRename("Reports/b.pdf", "a.pdf", "replace"), true],
  ["an upload that replaces it in another letter case", createUpload("replace"), true],
  ["an upload that keeps both", createUpload("keepBoth"), false],
]) {
  test(`a queued download is ${expected ? "broken" : "unaffected"} by ${description}`, () => {
    assert.equal(wouldBreakDownload(change, createDownload("queued")), expected);
  });
}

test("a download that has reached the server no longer needs its file", () => {
  assert.equal(wouldBreakDownload(createDeletion("Reports/a.pdf"), createDownload("receiving")), false);
});
