import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type QueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from "@tanstack/react-query";
import type { CommandDraft } from "../Model/Commands/commandRepeat.ts";
import { readData } from "./client.ts";
import { NetworkError } from "./errors.ts";
import { invalidateTopic, type TopicKey } from "./Connection/invalidation.ts";
import { cursorPaging, flattenPages } from "./pagination.ts";
import type { Command } from "./types.ts";
import { useApi, useConnection } from "./Connection/useApi.ts";

/** A device's commands, newest first, without directory listings. */
export function useCommandHistory(deviceId: string): UseInfiniteQueryResult<Command[]> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: ["commands", deviceId, "history"] satisfies TopicKey,
    queryFn: ({ pageParam }) =>
      readData(api.GET("/devices/{id}/commands", { params: { path: { id: deviceId }, query: { cursor: pageParam } } })),
    ...cursorPaging,
    select: flattenPages,
  });
}

/** A wipe also changes which commands its device accepts. */
async function invalidateCommand(queryClient: QueryClient, { deviceId, type }: Command): Promise<void> {
  await Promise.all([
    invalidateTopic(queryClient, "commands", deviceId),
    type === "wipe" && invalidateTopic(queryClient, "devices", deviceId),
  ]);
}

/** The mutation stays pending until the history holds the command, so its control never looks idle in between. */
export function useSendCommand(deviceId: string): UseMutationResult<Command, Error, CommandDraft> {
  const { api, services } = useConnection();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn(draft) {
      const body = { ...draft, id: services.cryptography.createUuid() };
      const postCommand = () =>
        readData(api.POST("/devices/{id}/commands", { params: { path: { id: deviceId } }, body }));
      // Only the response may have been lost. The second attempt has the same ID, so it cannot queue a second command.
      return postCommand().catch((error: unknown) =>
        error instanceof NetworkError && error.reason === "unreachable" ? postCommand() : Promise.reject(error),
      );
    },
    onSuccess: (command) => invalidateCommand(queryClient, command),
  });
}

/** Takes the command's ID. */
export function useCancelCommand(): UseMutationResult<Command, Error, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (commandId) => readData(api.POST("/commands/{id}/cancel", { params: { path: { id: commandId } } })),
    onSuccess: (command) => invalidateCommand(queryClient, command),
  });
}
