import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from "@tanstack/react-query";
import { readData } from "./client.ts";
import type { TopicKey } from "./Connection/invalidation.ts";
import { cursorPaging, flattenPages } from "./pagination.ts";
import type { Schemas } from "./types.ts";
import { useApi } from "./Connection/useApi.ts";
import { useTopicMutation } from "./Connection/useTopicMutation.ts";

export type CatalogApp = Schemas["CatalogApp"];

/** The catalog by label. The previous search's results stay while the next ones load. */
export function useCatalog(search: string | undefined): UseInfiniteQueryResult<CatalogApp[]> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: ["catalog", "list", { search }] satisfies TopicKey,
    queryFn: ({ pageParam }) =>
      readData(api.GET("/catalog-apps", { params: { query: { search, cursor: pageParam } } })),
    ...cursorPaging,
    select: flattenPages,
    placeholderData: keepPreviousData,
    meta: { persist: search === undefined },
  });
}

export type CatalogChange =
  { id?: undefined; input: Schemas["CatalogAppInput"] } | { id: string; update: Schemas["CatalogAppUpdate"] };

/** Adds an app, or with `id` changes one. */
export function useSaveCatalogApp(): UseMutationResult<CatalogApp, Error, CatalogChange> {
  const api = useApi();
  return useTopicMutation(["catalog"], (change: CatalogChange) =>
    change.id === undefined
      ? readData(api.POST("/catalog-apps", { body: change.input }))
      : readData(api.PATCH("/catalog-apps/{id}", { params: { path: { id: change.id } }, body: change.update })),
  );
}

/** Takes the app's ID. */
export function useRemoveCatalogApp(): UseMutationResult<unknown, Error, string> {
  const api = useApi();
  return useTopicMutation(["catalog"], (id: string) => api.DELETE("/catalog-apps/{id}", { params: { path: { id } } }));
}
