import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { readData } from "./client.ts";
import { invalidateTopic, type TopicKey } from "./Connection/invalidation.ts";
import { concatenatePages, cursorPaging, fetchAllPages, flattenPages } from "./pagination.ts";
import type { Policy, Schemas } from "./types.ts";
import { useApi } from "./Connection/useApi.ts";

export type PolicyDetail = Schemas["PolicyDetail"];
export type PolicyInput = Schemas["PolicyInput"];
export type PolicySummary = Schemas["PolicySummary"];
export type PolicyVersion = Schemas["PolicyVersion"];
export type Rollout = Schemas["Rollout"];
export type RolloutDevice = Schemas["RolloutDevice"];
export type RolloutState = Schemas["RolloutState"];

const POLICY_LIST_KEY = ["policies", "list"] satisfies TopicKey;

/** Every policy, by name. */
export function usePolicies(): UseQueryResult<PolicySummary[]> {
  const api = useApi();
  return useQuery({
    queryKey: POLICY_LIST_KEY,
    queryFn: () => fetchAllPages((query) => readData(api.GET("/policies", { params: { query } }))),
  });
}

export function usePolicy(policyId: string): UseQueryResult<PolicyDetail> {
  const api = useApi();
  return useQuery({
    queryKey: ["policies", "detail", policyId] satisfies TopicKey,
    queryFn: () => readData(api.GET("/policies/{id}", { params: { path: { id: policyId } } })),
  });
}

const NO_MISSING_CAPABILITIES = { deviceAdmin: 0, deviceOwner: 0, location: 0, accessibility: 0 };

/** Returns the list's copy of a policy, without the detail's warnings, to show before that loads or while offline. */
export function useListedPolicy(policyId: string): { policy: PolicyDetail; updatedAt: number } | undefined {
  const list = useQueryClient().getQueryState<PolicySummary[]>(POLICY_LIST_KEY);
  const summary = list?.data?.find(({ id }) => id === policyId);
  if (!list || !summary) return undefined;
  const policy = { ...summary, missingCapabilityCounts: NO_MISSING_CAPABILITIES, deletionBlocker: null };
  return { policy, updatedAt: list.dataUpdatedAt };
}

/** Newest first. */
export function usePolicyVersions(policyId: string): UseInfiniteQueryResult<PolicyVersion[]> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: ["policies", "versions", policyId] satisfies TopicKey,
    queryFn: ({ pageParam }) =>
      readData(
        api.GET("/policies/{id}/versions", { params: { path: { id: policyId }, query: { cursor: pageParam } } }),
      ),
    ...cursorPaging,
    select: concatenatePages,
  });
}

export function useRolloutDevices(policyId: string, state: RolloutState): UseInfiniteQueryResult<RolloutDevice[]> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: ["policies", "rollout", policyId, state] satisfies TopicKey,
    queryFn: ({ pageParam }) =>
      readData(
        api.GET("/policies/{id}/devices", { params: { path: { id: policyId }, query: { state, cursor: pageParam } } }),
      ),
    ...cursorPaging,
    select: flattenPages,
  });
}

/** Invalidates after a failure too: a refusal means that the cached policy is out of date. */
function usePolicyMutation<Result, Variables>(
  mutationFn: (variables: Variables) => Promise<Result>,
): UseMutationResult<Result, Error, Variables> {
  const queryClient = useQueryClient();
  return useMutation({ mutationFn, onSettled: () => void invalidateTopic(queryClient, "policies") });
}

export function useCreatePolicy(): UseMutationResult<Policy, Error, PolicyInput> {
  const api = useApi();
  return usePolicyMutation((body) => readData(api.POST("/policies", { body })));
}

export function useUpdatePolicy(policyId: string): UseMutationResult<Policy, Error, Schemas["PolicyUpdate"]> {
  const api = useApi();
  return usePolicyMutation((body) => readData(api.PUT("/policies/{id}", { params: { path: { id: policyId } }, body })));
}

export function useDuplicatePolicy(policyId: string): UseMutationResult<Policy, Error, { name: string }> {
  const api = useApi();
  return usePolicyMutation((body) =>
    readData(api.POST("/policies/{id}/duplicate", { params: { path: { id: policyId } }, body })),
  );
}

export function useDeletePolicy(policyId: string): UseMutationResult<unknown, Error, void> {
  const api = useApi();
  return usePolicyMutation(() => readData(api.DELETE("/policies/{id}", { params: { path: { id: policyId } } })));
}
