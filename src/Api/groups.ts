import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { readData } from "./client.ts";
import { invalidateTopic, type TopicKey } from "./Connection/invalidation.ts";
import { fetchAllPages } from "./pagination.ts";
import type { Schemas } from "./types.ts";
import { useApi } from "./Connection/useApi.ts";
import { useTopicMutation } from "./Connection/useTopicMutation.ts";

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
  return useTopicMutation(["groups"], (body) => readData(api.POST("/groups", { body })));
}

/** Devices and enrollment tokens carry the name of their group. */
async function invalidateGroupNames(queryClient: QueryClient): Promise<void> {
  void invalidateTopic(queryClient, "devices");
  void invalidateTopic(queryClient, "enrollmentTokens");
  await invalidateTopic(queryClient, "groups");
}

export function useRenameGroup(groupId: string): UseMutationResult<Schemas["Group"], Error, Schemas["GroupInput"]> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => readData(api.PATCH("/groups/{id}", { params: { path: { id: groupId } }, body })),
    onSuccess: () => invalidateGroupNames(queryClient),
  });
}

export function useDeleteGroup(groupId: string): UseMutationResult<unknown, Error, void> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => readData(api.DELETE("/groups/{id}", { params: { path: { id: groupId } } })),
    onSuccess: () => invalidateGroupNames(queryClient),
  });
}
