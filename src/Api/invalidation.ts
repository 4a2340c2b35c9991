import type { Query, QueryClient, QueryKey } from "@tanstack/react-query";
import type { Schemas } from "./types.ts";

export type Topic = Schemas["Topic"];

/**
 * Every query key starts with the topic whose events invalidate it. The key of a query about one device is
 * `[topic, deviceId, ...]`; any other ID follows a label, as in `["policies", "detail", policyId]`.
 */
export type TopicKey = readonly [Topic, ...unknown[]];

const UUID_PATTERN = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;

const queriesAwaitingRefetch = new WeakSet<Query>();

function isAboutAnotherDevice({ queryKey: [, scope] }: Query, deviceId: string): boolean {
  return typeof scope === "string" && scope !== deviceId && UUID_PATTERN.test(scope);
}

function isFetchingNextPage({ state }: Query): boolean {
  return state.fetchStatus === "fetching" && state.fetchMeta?.fetchMore !== undefined;
}

/**
 * Cancelling a fetch in flight would starve the query under a steady stream of events, and joining it would miss a
 * change made after the server read the data. So one more fetch follows it, however many events arrive meanwhile.
 */
async function invalidateQuery(queryClient: QueryClient, query: Query): Promise<void> {
  if (query.state.fetchStatus === "fetching") {
    if (queriesAwaitingRefetch.has(query)) return;
    queriesAwaitingRefetch.add(query);
    do {
      await Promise.allSettled([query.promise]);
    } while (isFetchingNextPage(query));
    queriesAwaitingRefetch.delete(query);
  }
  await queryClient.invalidateQueries({ predicate: (candidate) => candidate === query }, { cancelRefetch: false });
}

async function invalidateEach(queryClient: QueryClient, queries: Query[]): Promise<void> {
  await Promise.all(queries.map((query) => invalidateQuery(queryClient, query)));
}

/** Invalidates the queries of `topic`; with `deviceId`, the queries about other devices stay valid. */
export function invalidateTopic(queryClient: QueryClient, topic: Topic, deviceId?: string): Promise<void> {
  const queries = queryClient.getQueryCache().findAll({
    queryKey: [topic],
    predicate: (query) => deviceId === undefined || !isAboutAnotherDevice(query, deviceId),
  });
  return invalidateEach(queryClient, queries);
}

/** For queries that no topic covers. */
export function invalidateByKey(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  return invalidateEach(queryClient, queryClient.getQueryCache().findAll({ queryKey }));
}

export function invalidateAllTopics(queryClient: QueryClient): Promise<void> {
  return invalidateEach(queryClient, queryClient.getQueryCache().getAll());
}

/** Loading a list's next page cancels its refetch and marks the earlier pages as fresh, so the refetch is repeated. */
export function repeatCancelledRefetches(queryClient: QueryClient): void {
  const refetchingQueries = new WeakSet<Query>();
  queryClient.getQueryCache().subscribe(({ query }) => {
    if (query.state.fetchStatus !== "fetching") refetchingQueries.delete(query);
    else if (!isFetchingNextPage(query)) refetchingQueries.add(query);
    else if (refetchingQueries.delete(query)) void invalidateQuery(queryClient, query);
  });
}
