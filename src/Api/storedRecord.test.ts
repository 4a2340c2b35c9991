import assert from "node:assert/strict";
import { test } from "node:test";
import { createMemoryStorage } from "../../dev/Simulator/memoryStorage.ts";
import { createStoredRecord } from "./storedRecord.ts";

const counts = createStoredRecord("counts");

test("concurrent updates keep each other's entries", async () => {
  const storage = createMemoryStorage();

  await Promise.all(["first", "second"].map((name) => counts.update(storage, (record) => ({ ...record, [name]: 1 }))));

  assert.deepEqual(await counts.read(storage), { first: 1, second: 1 });
});

test("an update in progress does not bring back a removed record", async () => {
  const storage = createMemoryStorage();

  await Promise.all([counts.update(storage, () => ({ first: 1 })), counts.remove(storage)]);

  assert.equal(await storage.getItem("counts"), null);
});
