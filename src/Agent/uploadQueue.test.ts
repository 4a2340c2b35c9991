import assert from "node:assert/strict";
import { test } from "node:test";
import { createMemoryStorage } from "../../dev/Simulator/memoryStorage.ts";
import { ApiError, NetworkError } from "../Api/errors.ts";
import { createPersistedStore } from "./persistedStore.ts";
import { createUploadQueue } from "./uploadQueue.ts";

async function openQueue({ storage = createMemoryStorage(), errors = [], values = [] }) {
  const { signal } = new AbortController();
  const store = createPersistedStore({ storage, key: "points", initialState: { items: [] }, signal });
  await store.load();
  const batches = [];
  const queue = createUploadQueue(
    { createStore: () => store, runInBackground: () => undefined },
    {
      name: "points",
      maxLength: 3,
      batchSize: 2,
      async sendBatch(items) {
        if (errors.length > 0) throw errors.shift();
        batches.push(items.map(({ value }) => value));
      },
    },
  );
  for (const value of values) await queue.addItem({ value });
  return { ...queue, batches, storage };
}

test("sends after a restart what it could not send before", async () => {
  const first = await openQueue({ values: [1], errors: [new NetworkError("unreachable", "Offline")] });
  await assert.rejects(first.flushItems());
  const second = await openQueue({ storage: first.storage });

  await second.flushItems();

  assert.deepEqual(second.batches, [[1]]);
});

test("drops the oldest items beyond its maximum length", async () => {
  const queue = await openQueue({ values: [1, 2, 3, 4] });

  await queue.flushItems();

  assert.deepEqual(queue.batches, [[2, 3], [4]]);
});

test("continues after a batch that the server refuses permanently", async (context) => {
  context.mock.method(console, "warn", () => undefined);
  const refusal = new ApiError({ status: 400, code: "invalid_request", title: "Not valid" });
  const queue = await openQueue({ values: [1, 2, 3], errors: [refusal] });

  await queue.flushItems();

  assert.deepEqual(queue.batches, [[3]]);
});
