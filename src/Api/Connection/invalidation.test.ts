import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { setImmediate } from "node:timers/promises";
import { InfiniteQueryObserver, QueryClient, QueryObserver } from "@tanstack/react-query";
import { invalidateTopic, repeatUnfinishedRefetches } from "./invalidation.ts";

const [FIRST_ID, SECOND_ID] = [randomUUID(), randomUUID()];
const KEYS = [
  ["devices", "list"],
  ["devices", FIRST_ID],
  ["devices", SECOND_ID],
  ["commands", FIRST_ID],
];

async function listInvalidatedKeys(topic, deviceId?) {
  const queryClient = new QueryClient();
  for (const key of KEYS) queryClient.setQueryData(key, "data");
  await invalidateTopic(queryClient, topic, deviceId);
  return KEYS.filter((key) => queryClient.getQueryState(key)!.isInvalidated);
}

/** An observed query with its first fetch in flight. The test resolves each fetch. */
function observeQuery() {
  const queryClient = new QueryClient();
  const resolvers = [];
  const queryFn = () => new Promise((resolve) => resolvers.push(resolve));
  const observer = new QueryObserver(queryClient, { queryKey: ["devices", "list"], queryFn });
  observer.subscribe(() => undefined);
  return { queryClient, observer, resolvers };
}

/** An observed list with its first page loaded. Each page holds the value of `server.version` at its request. */
async function observeList() {
  const queryClient = new QueryClient();
  repeatUnfinishedRefetches(queryClient);
  const server = { version: 1, requestCount: 0, isFailing: false };
  const observer = new InfiniteQueryObserver(queryClient, {
    queryKey: ["devices", "list"],
    async queryFn() {
      server.requestCount += 1;
      if (server.isFailing) throw new Error("Status 500");
      return server.version;
    },
    retry: false,
    initialPageParam: 0,
    getNextPageParam: (_page, pages) => pages.length,
  });
  observer.subscribe(() => undefined);
  await setImmediate();
  return { queryClient, observer, server };
}

test("a change of one device invalidates its queries and the lists of the topic", async () => {
  assert.deepEqual(await listInvalidatedKeys("devices", FIRST_ID), KEYS.slice(0, 2));
});

test("a change without a device invalidates the whole topic", async () => {
  assert.deepEqual(await listInvalidatedKeys("devices"), KEYS.slice(0, 3));
});

test("a fetch in flight delivers its data although events keep arriving", async () => {
  const { queryClient, observer, resolvers } = observeQuery();
  for (let count = 0; count < 5; count += 1) void invalidateTopic(queryClient, "devices");

  resolvers[0]("first");
  await setImmediate();

  assert.equal(observer.getCurrentResult().data, "first");
});

test("any number of events during a fetch causes exactly one more fetch", async () => {
  const { queryClient, observer, resolvers } = observeQuery();
  for (let count = 0; count < 100; count += 1) void invalidateTopic(queryClient, "devices");

  resolvers[0]("outdated");
  await setImmediate();
  resolvers[1]("current");
  await setImmediate();

  assert.deepEqual([observer.getCurrentResult().data, resolvers.length], ["current", 2]);
});

test("an invalidation that joins an earlier one resolves only with the current data", async () => {
  const { queryClient, observer, resolvers } = observeQuery();
  void invalidateTopic(queryClient, "devices");

  const dataOnResolve = invalidateTopic(queryClient, "devices").then(() => observer.getCurrentResult().data);
  await setImmediate();
  resolvers[0]("outdated");
  await setImmediate();
  resolvers[1]("current");

  assert.equal(await dataOnResolve, "current");
});

for (const eventCount of [1, 2]) {
  test(`loading the next page during a refetch (event count ${eventCount}) leaves no page outdated`, async () => {
    const { queryClient, observer, server } = await observeList();
    server.version = 2;
    for (let count = 0; count < eventCount; count += 1) void invalidateTopic(queryClient, "devices");

    await observer.fetchNextPage();
    await setImmediate();

    assert.deepEqual(observer.getCurrentResult().data.pages, [2, 2]);
  });
}

test("loading the next page after a failed refetch leaves no page outdated", async () => {
  const { queryClient, observer, server } = await observeList();
  Object.assign(server, { version: 2, isFailing: true });
  await invalidateTopic(queryClient, "devices");
  server.isFailing = false;

  await observer.fetchNextPage();
  await setImmediate();

  assert.deepEqual(observer.getCurrentResult().data.pages, [2, 2]);
});

test("loading the next page of a current list refetches nothing", async () => {
  const { observer, server } = await observeList();

  await observer.fetchNextPage();
  await setImmediate();

  assert.equal(server.requestCount, 2);
});
