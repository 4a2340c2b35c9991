import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { readData } from "./client.ts";
import { invalidateTopic, type TopicKey } from "./invalidation.ts";
import { fetchAllPages } from "./pagination.ts";
import type { Schemas } from "./types.ts";
import { useApi } from "./useApi.ts";

export type GroupSummary = Schemas["GroupSummary"];

const GROUP_LIST_KEY = ["groups", "list"] satisfies TopicKey;

/** Every group, by name. */
export function useGroups(): UseQueryResult<GroupSummary[]> {
  const api = useApi();
  return useQuery({
    queryKey: GROUP_LIST_KEY,
    queryFn: () => fetchAllPages((query) => readData(api.GET("/groups", { params: { query } }))),
  });
}

export function useCreateGroup(): UseMutationResult<Schemas["Group"], Error, Schemas["GroupInput"]> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => readData(api.POST("/groups", { body })),
    onSuccess: () => invalidateTopic(queryClient, "groups"),
  });
}
