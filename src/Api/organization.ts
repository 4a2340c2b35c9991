import { useMutation, useQueryClient, type UseMutationResult } from "@tanstack/react-query";
import { readData } from "./client.ts";
import { invalidateTopic } from "./invalidation.ts";
import type { Schemas } from "./types.ts";
import { useApi } from "./useApi.ts";

/** Only the owner may call it. The mutation stays pending until the account holds the change. */
export function useUpdateOrganization(): UseMutationResult<
  Schemas["Organization"],
  Error,
  Schemas["OrganizationUpdate"]
> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => readData(api.PATCH("/organization", { body })),
    onSuccess: () => invalidateTopic(queryClient, "organization"),
  });
}
