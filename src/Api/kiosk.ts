import {
  keepPreviousData,
  useInfiniteQuery,
  useQueries,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { readData } from "./client.ts";
import type { TopicKey } from "./Connection/invalidation.ts";
import { concatenatePages, cursorPaging } from "./pagination.ts";
import type { Schemas } from "./types.ts";
import { useApi } from "./Connection/useApi.ts";

export type KnownApp = Schemas["KnownApp"];

export function useKioskStatus(deviceId: string): UseQueryResult<Schemas["KioskStatus"]> {
  const api = useApi();
  return useQuery({
    queryKey: ["devices", deviceId, "kiosk"] satisfies TopicKey,
    queryFn: () => readData(api.GET("/devices/{id}/kiosk", { params: { path: { id: deviceId } } })),
  });
}

/** The catalog's apps and those that devices have reported, by label. */
export function useKnownApps(search: string | undefined): UseInfiniteQueryResult<KnownApp[]> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: ["catalog", "knownApps", search] satisfies TopicKey,
    queryFn: ({ pageParam }) => readData(api.GET("/known-apps", { params: { query: { search, cursor: pageParam } } })),
    ...cursorPaging,
    select: concatenatePages,
    placeholderData: keepPreviousData,
    // No event announces an app that a device newly reports.
    staleTime: 0,
    meta: { persist: !search },
  });
}

/** Labels by package name. A package that is not known, or not loaded yet, has none. */
export function useAppLabels(packageNames: string[]): Record<string, string> {
  const api = useApi();
  return useQueries({
    queries: [...new Set(packageNames)].map((packageName) => ({
      queryKey: ["catalog", "knownApp", packageName] satisfies TopicKey,
      async queryFn() {
        const { items } = await readData(api.GET("/known-apps", { params: { query: { search: packageName } } }));
        return items.find((app) => app.packageName === packageName) ?? null;
      },
    })),
    combine: (results) =>
      Object.fromEntries(results.flatMap(({ data }) => (data ? [[data.packageName, data.label]] : []))),
  });
}
