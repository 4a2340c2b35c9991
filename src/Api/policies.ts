import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { readData } from "./client.ts";
import type { TopicKey } from "./invalidation.ts";
import { fetchAllPages } from "./pagination.ts";
import type { Schemas } from "./types.ts";
import { useApi } from "./useApi.ts";

const POLICY_LIST_KEY = ["policies", "list"] satisfies TopicKey;

/** Every policy, by name. */
export function usePolicies(): UseQueryResult<Schemas["PolicySummary"][]> {
  const api = useApi();
  return useQuery({
    queryKey: POLICY_LIST_KEY,
    queryFn: () => fetchAllPages((query) => readData(api.GET("/policies", { params: { query } }))),
  });
}
