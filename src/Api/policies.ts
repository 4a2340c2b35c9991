import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { readData } from "./client.ts";
import type { TopicKey } from "./invalidation.ts";
import { fetchAllPages } from "./pagination.ts";
import type { Policy } from "./types.ts";
import { useApi } from "./useApi.ts";

const POLICY_LIST_KEY = ["policies", "list"] satisfies TopicKey;

/** Every policy, by name. */
export function usePolicies(): UseQueryResult<Policy[]> {
  const api = useApi();
  return useQuery({
    queryKey: POLICY_LIST_KEY,
    queryFn: () => fetchAllPages((query) => readData(api.GET("/policies", { params: { query } }))),
  });
}
