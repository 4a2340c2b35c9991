import assert from "node:assert/strict";
import { test } from "node:test";
import { dehydrate, QueryClient } from "@tanstack/react-query";
import { MAX_CACHE_BYTES, serializeCache } from "./queryPersistence.ts";

function serializeClient(queryClient) {
  const clientState = dehydrate(queryClient, { shouldDehydrateQuery: () => true });
  return serializeCache({ buster: "", timestamp: 0, clientState });
}

function readStoredQueries(queryClient) {
  return JSON.parse(serializeClient(queryClient)).clientState.queries;
}

/** An old account and 40 newer lists of 90 kB each, in characters of three bytes. */
function createOversizedClient() {
  const queryClient = new QueryClient();
  queryClient.setQueryData(["organization", "account"], "請".repeat(30_000), { updatedAt: 1 });
  for (let index = 0; index < 40; index += 1) {
    queryClient.setQueryData(["devices", index], "請".repeat(30_000), { updatedAt: 100 + index });
  }
  return queryClient;
}

test("limits the stored cache by bytes", () => {
  assert.ok(Buffer.byteLength(serializeClient(createOversizedClient())) <= MAX_CACHE_BYTES + 1000);
});

test("keeps the account and then the most recent data", () => {
  const keys = readStoredQueries(createOversizedClient()).map((query) => query.queryKey);

  assert.deepEqual(keys.slice(0, 2), [
    ["organization", "account"],
    ["devices", 39],
  ]);
});

test("stores only the first pages of a long list", () => {
  const queryClient = new QueryClient();
  const pages = Array.from({ length: 30 }, (_, index) => index);
  queryClient.setQueryData(["devices", "list"], { pages, pageParams: pages });

  assert.deepEqual(readStoredQueries(queryClient)[0].state.data, { pages: [0, 1, 2, 3], pageParams: [0, 1, 2, 3] });
});

test("stores the last response and its time after a failed refetch", async () => {
  const queryClient = new QueryClient();
  queryClient.setQueryData(["devices", "list"], "cached", { updatedAt: 5 });
  await queryClient.prefetchQuery({
    queryKey: ["devices", "list"],
    queryFn: () => Promise.reject(new Error("Offline")),
  });

  const { status, data, dataUpdatedAt } = readStoredQueries(queryClient)[0].state;

  assert.deepEqual({ status, data, dataUpdatedAt }, { status: "success", data: "cached", dataUpdatedAt: 5 });
});

test("a large query of low priority displaces no older one", async () => {
  const queryClient = new QueryClient();
  queryClient.setQueryData(["devices", "list"], "x".repeat(200_000), { updatedAt: 1 });
  await queryClient.prefetchQuery({
    queryKey: ["locations", "fleet"],
    queryFn: () => "x".repeat(900_000),
    meta: { storagePriority: -1 },
  });

  assert.deepEqual(
    readStoredQueries(queryClient).map((query) => query.queryKey),
    [["devices", "list"]],
  );
});
