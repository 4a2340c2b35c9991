import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import type { DehydratedState, InfiniteData } from "@tanstack/react-query";
import type { PersistedClient, PersistQueryClientOptions } from "@tanstack/react-query-persist-client";
import type { KeyValueStorage } from "../../Services/KeyValueStorage.ts";
import { isCurrentSession, type Session } from "./sessionStore.ts";

export const QUERY_CACHE_KEY = "console.queries";

/** Incrementing it discards every stored response, so prefer `upgradeQuery` when one of them changes shape. */
const CACHE_VERSION = 1;
/** Half of the 2 MB that Android can read from one AsyncStorage row. */
export const MAX_CACHE_BYTES = 1_000_000;
/** A restored list refetches each of its pages in sequence. */
const MAX_STORED_PAGE_COUNT = 4;
/** Serializing blocks the JavaScript thread, and a rollout changes the cache continuously. */
const WRITE_INTERVAL_MS = 2000;

type StoredQuery = DehydratedState["queries"][number];

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === "object" && data !== null && "pageParams" in data;
}

function limitPages(data: unknown): unknown {
  if (!isInfiniteData(data)) return data;
  return {
    pages: data.pages.slice(0, MAX_STORED_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, MAX_STORED_PAGE_COUNT),
  };
}

/** Stores the last good response of a query, also when its latest refetch failed. */
function keepLastResponse(query: StoredQuery): StoredQuery {
  const data = (query.meta?.selectStoredData ?? limitPages)(query.state.data);
  return { ...query, state: { ...query.state, data, status: "success", error: null, fetchFailureReason: null } };
}

/** The console cannot open offline without the account, so its topic has the highest priority. */
function getPriority({ queryKey, meta }: StoredQuery): number {
  return queryKey[0] === "organization" ? 1 : (meta?.storagePriority ?? 0);
}

function comparePriority(first: StoredQuery, second: StoredQuery): number {
  return getPriority(second) - getPriority(first) || second.state.dataUpdatedAt - first.state.dataUpdatedAt;
}

export function serializeCache(client: PersistedClient): string {
  const encoder = new TextEncoder();
  const queries: StoredQuery[] = [];
  let remainingBytes = MAX_CACHE_BYTES;
  for (const query of client.clientState.queries.map(keepLastResponse).sort(comparePriority)) {
    const byteCount = encoder.encode(JSON.stringify(query)).length;
    if (byteCount > remainingBytes) continue;
    remainingBytes -= byteCount;
    queries.push(query);
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

/** An earlier build stored the fleet's locations as a plain list. */
function upgradeQuery(query: StoredQuery): StoredQuery {
  const [topic, scope] = query.queryKey;
  const { data } = query.state;
  if (topic !== "locations" || scope !== "fleet" || !Array.isArray(data)) return query;
  return { ...query, state: { ...query.state, data: { items: data, totalCount: data.length } } };
}

function deserializeCache(json: string): PersistedClient {
  const client = JSON.parse(json) as PersistedClient;
  return { ...client, clientState: { mutations: [], queries: client.clientState.queries.map(upgradeQuery) } };
}

export function createPersistOptions(
  session: Session,
  storage: KeyValueStorage,
): Omit<PersistQueryClientOptions, "queryClient"> {
  const persister = createAsyncStoragePersister({
    key: QUERY_CACHE_KEY,
    throttleTime: WRITE_INTERVAL_MS,
    serialize: serializeCache,
    deserialize: deserializeCache,
    storage: {
      getItem: (key) => storage.getItem(key),
      removeItem: (key) => storage.removeItem(key),
      // A throttled write can come after sign-out has removed the cache.
      setItem: async (key, value) => (isCurrentSession(session) ? storage.setItem(key, value) : undefined),
    },
  });
  return {
    persister,
    buster: `${CACHE_VERSION}:${session.id}`,
    // Every screen shows the age of its data, so old data is better than none.
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => query.state.data !== undefined && query.meta?.persist !== false,
    },
  };
}
