import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { ACCOUNT_KEY } from "./account.ts";
import { readData } from "./client.ts";
import type { TopicKey } from "./Connection/invalidation.ts";
import { fetchAllPages } from "./pagination.ts";
import type { Schemas } from "./types.ts";
import { useApi, useSession } from "./Connection/useApi.ts";
import { useTopicMutation } from "./Connection/useTopicMutation.ts";

export type Admin = Schemas["Admin"];
export type Invite = Schemas["Invite"];
export type ReceivedInvite = Schemas["ReceivedInvite"];

/** Every administrator, by address. */
export function useAdmins(): UseQueryResult<Admin[]> {
  const api = useApi();
  return useQuery({
    queryKey: ["admins", "list"] satisfies TopicKey,
    queryFn: () => fetchAllPages((query) => readData(api.GET("/admins", { params: { query } }))),
  });
}

/** Every invite that has not been accepted, by address. */
export function useInvites(): UseQueryResult<Invite[]> {
  const api = useApi();
  return useQuery({
    queryKey: ["admins", "invites"] satisfies TopicKey,
    queryFn: () => fetchAllPages((query) => readData(api.GET("/invites", { params: { query } }))),
  });
}

/** Takes the e-mail address. An address that is already invited gets its invite again, with a new expiry. */
export function useSendInvite(): UseMutationResult<Invite, Error, string> {
  const api = useApi();
  const { serverUrl } = useSession();
  return useTopicMutation(["admins"], (email) => readData(api.POST("/invites", { body: { email, serverUrl } })));
}

/** Takes the invite's ID. */
export function useRevokeInvite(): UseMutationResult<unknown, Error, string> {
  const api = useApi();
  return useTopicMutation(["admins"], (id) => api.DELETE("/invites/{id}", { params: { path: { id } } }));
}

/** Takes the administrator's ID. */
export function useRemoveAdmin(): UseMutationResult<unknown, Error, string> {
  const api = useApi();
  return useTopicMutation(["admins"], (id) => api.DELETE("/admins/{id}", { params: { path: { id } } }));
}

/** The invites that the signed-in user can accept, newest first. */
export function useReceivedInvites(): UseQueryResult<ReceivedInvite[]> {
  const api = useApi();
  return useQuery({
    queryKey: ["organization", "receivedInvites"] satisfies TopicKey,
    queryFn: async () => (await readData(api.GET("/account/invites"))).items,
    meta: { persist: false },
  });
}

/** Takes the invite's ID. */
export function useAcceptInvite(): UseMutationResult<unknown, Error, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id) => api.POST("/account/invites/{id}/accept", { params: { path: { id } } }),
    // Also after a failure: the user has joined if only the response was lost.
    onSettled: () => queryClient.invalidateQueries({ queryKey: ACCOUNT_KEY }),
  });
}
