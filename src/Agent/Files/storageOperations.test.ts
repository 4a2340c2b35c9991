import assert from "node:assert/strict";
import { beforeEach, describe, test } from "node:test";
import * as fc from "fast-check";
import { STORAGE_MOUNT_PATH } from "../../../dev/Simulator/Files/fileTree.ts";
import { createSimulatedDevice } from "../../../dev/Simulator/simulatedDevice.ts";
import { createDirectory, deleteEntry, listDirectory, renameEntry } from "./storageOperations.ts";

let device, tree, storage;

beforeEach(() => {
  device = createSimulatedDevice({ state: { capabilities: ["allFiles"] } });
  tree = device.fileTree;
  storage = device.services.sharedStorage;
  tree.addFile("Documents/a.txt", "first");
  tree.addFile("Documents/b.txt", "second");
  tree.addFile("Documents/Old/c.txt", "third");
  tree.addFile("Android/data/app/secret.db", "private");
  tree.addLink("outside", "/data/system");
  tree.addLink("private", `${STORAGE_MOUNT_PATH}/Android/data`);
  tree.addLink("top", STORAGE_MOUNT_PATH);
  tree.addLink("shortcut", `${STORAGE_MOUNT_PATH}/Documents`);
});

const rename = (name, newName, onConflict) => renameEntry(storage, { path: `Documents/${name}`, newName, onConflict });

describe("paths", () => {
  const forbiddenPrefix = fc.mixedCase(
    fc.constantFrom(
      "..",
      "Documents/../..",
      "/sdcard",
      "Android/data",
      "Android/obb",
      "outside",
      "private",
      "top/Android/data",
    ),
  );
  const forbiddenPath = fc
    .tuple(forbiddenPrefix, fc.array(fc.constantFrom("app", "secret.db", "..", "x"), { maxLength: 3 }))
    .map((parts) => parts.flat().join("/"));

  for (const [name, operation] of Object.entries({
    listing: (path) => listDirectory(storage, { path }),
    creating: (path) => createDirectory(storage, { directoryPath: path, name: "x" }),
    renaming: (path) => renameEntry(storage, { path, newName: "x" }),
    deleting: (path) => deleteEntry(storage, { path, kind: "directory" }),
  })) {
    test(`${name} refuses every path that leads out of shared storage or into private files`, () =>
      fc.assert(
        fc.asyncProperty(forbiddenPath, (path) => assert.rejects(operation(path), { code: "path_not_accessible" })),
      ));
  }

  test("follows a link that stays inside", async () => {
    assert.equal((await listDirectory(storage, { path: "shortcut" })).totalCount, 3);
  });

  test("deletes a link and not its target", async () => {
    await deleteEntry(storage, { path: "shortcut", kind: "directory" });

    assert.deepEqual([tree.findNode("shortcut"), tree.readText("Documents/a.txt")], [undefined, "first"]);
  });

  test("refuses to delete or rename the root", async () => {
    await assert.rejects(deleteEntry(storage, { path: "", kind: "directory" }), { code: "storage_root_protected" });
    await assert.rejects(renameEntry(storage, { path: "", newName: "x" }), { code: "storage_root_protected" });
  });

  test("refuses to delete the directory that holds private files, also through a link", async () => {
    await assert.rejects(deleteEntry(storage, { path: "top/android", kind: "directory" }), {
      code: "path_not_accessible",
    });
  });

  test("names the missing permission", async () => {
    device.store.setState({ capabilities: [] });

    await assert.rejects(listDirectory(storage, { path: "" }), { code: "needs_all_files" });
  });
});

describe("listing", () => {
  test("reports the full count of a listing that it cuts", async () => {
    for (let number = 0; number < 20_001; number++) tree.addFile(`Pictures/${number}`, 0);

    const { entries, totalCount } = await listDirectory(storage, { path: "Pictures" });

    assert.deepEqual([entries.length, totalCount], [20_000, 20_001]);
  });

  test("reports a directory that has vanished", async () => {
    await assert.rejects(listDirectory(storage, { path: "Gone" }), { code: "path_not_found" });
  });
});

describe("creating a directory", () => {
  for (const [name, code] of [
    ["a:b", "name_invalid"],
    ["../up", "name_invalid"],
    ["ё".repeat(128), "name_too_long"],
    ["OLD", "name_conflict"],
  ]) {
    test(`refuses ${name.slice(0, 8)} with ${code}`, async () => {
      await assert.rejects(createDirectory(storage, { directoryPath: "Documents", name }), { code });
    });
  }

  test("keeps both under the first free number", async () => {
    tree.addDirectory("Documents/Old (1)");

    const { entry } = await createDirectory(storage, {
      directoryPath: "Documents",
      name: "Old",
      onConflict: "keepBoth",
    });

    assert.equal(entry.name, "Old (2)");
  });
});

describe("renaming", () => {
  for (const newName of ["b.txt", "B.TXT"]) {
    test(`overwrites nothing when ${newName} exists and Replace was not chosen`, async () => {
      await assert.rejects(rename("a.txt", newName), { code: "name_conflict" });

      assert.deepEqual([tree.readText("Documents/a.txt"), tree.readText("Documents/b.txt")], ["first", "second"]);
    });
  }

  test("replaces a file when Replace was chosen", async () => {
    await rename("a.txt", "b.txt", "replace");

    assert.deepEqual([tree.listNames("Documents"), tree.readText("Documents/b.txt")], [["Old", "b.txt"], "first"]);
  });

  test("never replaces a directory", async () => {
    await assert.rejects(rename("a.txt", "Old", "replace"), { code: "name_conflict" });
  });

  test("changes only the letter case", async () => {
    await rename("a.txt", "A.txt");

    assert.deepEqual(tree.listNames("Documents"), ["A.txt", "Old", "b.txt"]);
  });

  test("reports a file that has vanished", async () => {
    await assert.rejects(rename("gone.txt", "x.txt"), { code: "path_not_found" });
  });
});

describe("deleting", () => {
  test("deletes a directory with its contents", async () => {
    await deleteEntry(storage, { path: "Documents/Old", kind: "directory" });

    assert.deepEqual(tree.listNames("Documents"), ["a.txt", "b.txt"]);
  });

  test("keeps a directory that took the name of the file to delete", async () => {
    await assert.rejects(deleteEntry(storage, { path: "Documents/Old", kind: "file" }), { code: "path_not_found" });
  });
});
