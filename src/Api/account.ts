import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { createContext, use } from "react";
import { readData } from "./client.ts";
import { endSession } from "./Connection/connection.ts";
import type { TopicKey } from "./Connection/invalidation.ts";
import type { Schemas } from "./types.ts";
import { useApi, useConnection } from "./Connection/useApi.ts";

export type Account = Schemas["Account"];
export type Membership = NonNullable<Account["membership"]>;

export const ACCOUNT_KEY = ["organization", "account"] satisfies TopicKey;

export const MembershipContext = createContext<Membership | null>(null);

export function useAccount(): UseQueryResult<Account> {
  const api = useApi();
  return useQuery({ queryKey: ACCOUNT_KEY, queryFn: () => readData(api.GET("/account")) });
}

/** The administrator's ID, role and organization. Every screen of the console stack has them. */
export function useMembership(): Membership {
  const membership = use(MembershipContext);
  if (membership === null) throw new Error("useMembership requires a MembershipContext provider.");
  return membership;
}

export function useCreateOrganization(): UseMutationResult<
  Schemas["Organization"],
  Error,
  Schemas["OrganizationInput"]
> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => readData(api.POST("/organizations", { body })),
    // Also after a failure: the organization exists if only the response was lost.
    onSettled: () => queryClient.invalidateQueries({ queryKey: ACCOUNT_KEY }),
  });
}

/** Signs out at once, also offline. A token that the server could not revoke expires unused. */
export function useSignOut(): () => void {
  const connection = useConnection();
  return () => {
    void endSession(connection, "signedOut");
    void Promise.allSettled([connection.api.POST("/auth/sign-out")]);
  };
}
