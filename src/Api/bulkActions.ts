import { useMutation, useQueryClient, type UseMutationResult } from "@tanstack/react-query";
import { readData } from "./client.ts";
import { invalidateTopic, type Topic } from "./Connection/invalidation.ts";
import type { Schemas } from "./types.ts";
import { useApi } from "./Connection/useApi.ts";

export type BulkOutcome = Schemas["BulkOutcome"];
export type DeviceSelection = Schemas["DeviceSelection"];

const AFFECTED_TOPICS: Topic[] = ["devices", "commands", "policies", "groups"];

/** Retry with the same `id`: the server then returns the first outcome and changes nothing again. */
export function useBulkAction(): UseMutationResult<BulkOutcome, Error, Schemas["BulkRequest"]> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => readData(api.POST("/bulk-actions", { body })),
    onSuccess: () => {
      for (const topic of AFFECTED_TOPICS) void invalidateTopic(queryClient, topic);
    },
  });
}
