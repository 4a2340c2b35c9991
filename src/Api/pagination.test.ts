import assert from "node:assert/strict";
import { test } from "node:test";
import { fetchAllPages, flattenPages } from "./pagination.ts";

test("follows the cursor to the last page", async () => {
  const items = await fetchAllPages(async ({ cursor }) =>
    cursor === "second" ? { items: [3], nextCursor: null } : { items: [1, 2], nextCursor: "second" },
  );

  assert.deepEqual(items, [1, 2, 3]);
});

test("lists an item that is on two pages once", () => {
  const pages = [{ items: [{ id: 1 }, { id: 2 }] }, { items: [{ id: 2 }, { id: 3 }] }];

  assert.deepEqual(flattenPages({ pages }), [{ id: 1 }, { id: 2 }, { id: 3 }]);
});
