import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useServices } from "../Services/ServicesContext.ts";
import { readData } from "./client.ts";
import { invalidateTopic, type TopicKey } from "./Connection/invalidation.ts";
import { addTokenSecret, readTokenSecrets, removeTokenSecrets, type TokenSecret } from "./issuedTokenStorage.ts";
import { fetchAllPages } from "./pagination.ts";
import type { Schemas } from "./types.ts";
import { useApi, useSession } from "./Connection/useApi.ts";

export type EnrollmentToken = Schemas["EnrollmentToken"];
export type TokenAssignment = Pick<EnrollmentToken, "policyId" | "groupId">;

const OPEN_TOKENS_KEY = ["enrollmentTokens", "open"] satisfies TopicKey;
const getTokenKey = (tokenId: string): TopicKey => ["enrollmentTokens", "detail", tokenId];
const getSecretKey = (tokenId: string): TopicKey => ["enrollmentTokens", "secret", tokenId];

/** The open tokens, newest first. Fetching them also removes the stored codes of tokens that have closed. */
export function useOpenEnrollmentTokens(): UseQueryResult<EnrollmentToken[]> {
  const api = useApi();
  const { secureStorage } = useServices();
  return useQuery({
    queryKey: OPEN_TOKENS_KEY,
    async queryFn() {
      // Read first: a token that is created during the request is missing from the response, yet open.
      const storedIds = Object.keys(await readTokenSecrets(secureStorage));
      const tokens = await fetchAllPages((query) => readData(api.GET("/enrollment-tokens", { params: { query } })));
      const closedIds = storedIds.filter((id) => !tokens.some((token) => token.id === id));
      if (closedIds.length > 0) await removeTokenSecrets(secureStorage, closedIds);
      return tokens;
    },
  });
}

export function useEnrollmentToken(tokenId: string): UseQueryResult<EnrollmentToken> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: getTokenKey(tokenId),
    queryFn: () => readData(api.GET("/enrollment-tokens/{id}", { params: { path: { id: tokenId } } })),
    initialData: () => queryClient.getQueryData<EnrollmentToken[]>(OPEN_TOKENS_KEY)?.find(({ id }) => id === tokenId),
    initialDataUpdatedAt: () => queryClient.getQueryState(OPEN_TOKENS_KEY)?.dataUpdatedAt,
  });
}

/** The code of a token that this phone created, or null. */
export function useTokenSecret(tokenId: string): UseQueryResult<TokenSecret | null> {
  const { secureStorage } = useServices();
  return useQuery({
    queryKey: getSecretKey(tokenId),
    queryFn: async () => (await readTokenSecrets(secureStorage))[tokenId] ?? null,
    // A code never changes, and it must not reach the unencrypted cache.
    staleTime: "static",
    meta: { persist: false },
  });
}

export function useCreateEnrollmentToken(): UseMutationResult<EnrollmentToken, Error, TokenAssignment> {
  const api = useApi();
  const { serverUrl } = useSession();
  const { secureStorage } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn({ policyId, groupId }) {
      const issuedToken = await readData(api.POST("/enrollment-tokens", { body: { policyId, groupId, serverUrl } }));
      const { code, provisioningQrPayload, deviceAdminComponent, ...token } = issuedToken;
      await addTokenSecret(secureStorage, token.id, { code, provisioningQrPayload, deviceAdminComponent });
      return token;
    },
    onSuccess(token) {
      void invalidateTopic(queryClient, "enrollmentTokens");
      queryClient.setQueryData(getTokenKey(token.id), token);
    },
  });
}

export function useRevokeEnrollmentToken(): UseMutationResult<void, Error, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(tokenId) {
      await api.POST("/enrollment-tokens/{id}/revoke", { params: { path: { id: tokenId } } });
    },
    onSettled: () => invalidateTopic(queryClient, "enrollmentTokens"),
  });
}
