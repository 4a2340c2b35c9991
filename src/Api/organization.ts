import type { UseMutationResult } from "@tanstack/react-query";
import { readData } from "./client.ts";
import type { Schemas } from "./types.ts";
import { useApi } from "./Connection/useApi.ts";
import { useTopicMutation } from "./Connection/useTopicMutation.ts";

/** Only the owner may call it. The mutation stays pending until the account holds the change. */
export function useUpdateOrganization(): UseMutationResult<
  Schemas["Organization"],
  Error,
  Schemas["OrganizationUpdate"]
> {
  const api = useApi();
  return useTopicMutation(["organization"], (body) => readData(api.PATCH("/organization", { body })));
}
