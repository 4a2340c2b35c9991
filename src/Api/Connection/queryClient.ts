import { QueryClient } from "@tanstack/react-query";
import { DAY_MS, SECOND_MS } from "../../Model/timeUnits.ts";
import { repeatUnfinishedRefetches } from "./invalidation.ts";

declare module "@tanstack/react-query" {
  // Module augmentation requires an interface.
  interface Register {
    queryMeta: {
      /** False keeps a query out of the stored cache. */
      persist?: boolean;
      /** Defaults to 0. When the stored cache is full, queries with a lower value are left out first. */
      storagePriority?: number;
      /** Returns the part of the query's data that is stored. */
      selectStoredData?(data: unknown): unknown;
    };
  }
}

/** Events invalidate what changes, so this only limits how often reopening a screen refetches it. */
const STALE_TIME_MS = 30 * SECOND_MS;

/** How long data that no screen shows stays available for offline use. */
const CACHE_LIFETIME_MS = 7 * DAY_MS;

export function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      // "always" fails at once while offline. The default would pause, and a paused Wipe would be sent hours later.
      mutations: { networkMode: "always" },
      queries: { networkMode: "always", retry: false, staleTime: STALE_TIME_MS, gcTime: CACHE_LIFETIME_MS },
    },
  });
  repeatUnfinishedRefetches(queryClient);
  return queryClient;
}
