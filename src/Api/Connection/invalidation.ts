import type { Query, QueryClient, QueryFilters, QueryKey } from "@tanstack/react-query";
import type { Schemas } from "../types.ts";

export type Topic = Schemas["Topic"];

/**
 * Every query key starts with the topic whose events invalidate it. The key of a query about one device is
 * `[topic, deviceId, ...]`; any other ID follows a label, as in `["policies", "detail", policyId]`.
 */
export type TopicKey = readonly [Topic, ...unknown[]];

const UUID_PATTERN = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;

/** The invalidation of each query that waits for its fetch in flight. */
const deferredInvalidations = new WeakMap<Query, Promise<void>>();

function isAboutAnotherDevice({ queryKey: [, scope] }: Query, deviceId: string): boolean {
  return typeof scope === "string" && scope !== deviceId && UUID_PATTERN.test(scope);
}

function isFetchingNextPage({ state }: Query): boolean {
  return state.fetchStatus === "fetching" && state.fetchMeta?.fetchMore !== undefined;
}

async function waitForFetchAndInvalidate(queryClient: QueryClient, query: Query): Promise<void> {
  do {
    await Promise.allSettled([query.promise]);
  } while (isFetchingNextPage(query));
  deferredInvalidations.delete(query);
  await queryClient.invalidateQueries({ predicate: (candidate) => candidate === query }, { cancelRefetch: false });
}

/**
 * Cancelling a fetch in flight would starve the query under a steady stream of events, and joining it would miss a
 * change made after the server read the data. So one more fetch follows it, however many events arrive meanwhile.
 */
function deferInvalidation(queryClient: QueryClient, query: Query): Promise<void> {
  const invalidation = deferredInvalidations.get(query) ?? waitForFetchAndInvalidate(queryClient, query);
  deferredInvalidations.set(query, invalidation);
  return invalidation;
}

/** Resolves once each mounted query that matches `filters` has finished a fetch that started after this call. */
async function invalidateMatches(queryClient: QueryClient, filters: QueryFilters): Promise<void> {
  const fetchingQueries = queryClient.getQueryCache().findAll({ ...filters, fetchStatus: "fetching" });
  await Promise.all([
    ...fetchingQueries.map((query) => deferInvalidation(queryClient, query)),
    queryClient.invalidateQueries({ ...filters, fetchStatus: "idle" }),
  ]);
}

/** Invalidates the queries of `topic`; with `deviceId`, the queries about other devices stay valid. */
export function invalidateTopic(queryClient: QueryClient, topic: Topic, deviceId?: string): Promise<void> {
  return invalidateMatches(queryClient, {
    queryKey: [topic],
    predicate: (query) => deviceId === undefined || !isAboutAnotherDevice(query, deviceId),
  });
}

/** For queries that no topic covers. */
export function invalidateByKey(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  return invalidateMatches(queryClient, { queryKey });
}

export function invalidateAllTopics(queryClient: QueryClient): Promise<void> {
  return invalidateMatches(queryClient, {});
}

/** A list's next page marks its earlier pages as fresh, so a refetch that it cancels, or that failed, is repeated. */
export function repeatUnfinishedRefetches(queryClient: QueryClient): void {
  const refetchingQueries = new WeakSet<Query>();
  queryClient.getQueryCache().subscribe(({ query }) => {
    if (query.state.fetchStatus !== "fetching") refetchingQueries.delete(query);
    else if (!isFetchingNextPage(query)) refetchingQueries.add(query);
    else if (refetchingQueries.delete(query) || query.state.isInvalidated) void deferInvalidation(queryClient, query);
  });
}
