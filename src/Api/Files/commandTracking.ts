import { queryOptions, QueryObserver, type UseQueryOptions } from "@tanstack/react-query";
import { isCommandOpen } from "../../Model/Commands/commandState.ts";
import type { FileCommand } from "../../Model/Files/fileOperation.ts";
import { readData } from "../client.ts";
import type { Connection, ConsoleEvent } from "../Connection/connection.ts";
import { hasProblemCode } from "../errors.ts";
import type { TopicKey } from "../Connection/invalidation.ts";

/** The administrator's open file commands on a device. One request serves every operation that is waiting. */
export function createOpenCommandsQuery({ api }: Connection, deviceId: string): UseQueryOptions<FileCommand[]> {
  return queryOptions<FileCommand[]>({
    queryKey: ["commands", deviceId, "openFileCommands"] satisfies TopicKey,
    async queryFn() {
      const { items } = await readData(api.GET("/devices/{id}/file-commands", { params: { path: { id: deviceId } } }));
      return items as FileCommand[];
    },
    staleTime: 0,
    meta: { persist: false },
  });
}

/** Calls `onUpdate` with each state of `command` while it is open, and resolves with its final state. */
export function waitForCommand(
  connection: Connection,
  command: FileCommand,
  onUpdate: (command: FileCommand) => void,
): Promise<FileCommand> {
  if (!isCommandOpen(command)) return Promise.resolve(command);
  const { api, queryClient, eventListeners } = connection;
  const { id, deviceId } = command;
  onUpdate(command);

  return new Promise((resolve, reject) => {
    function stopListening(): void {
      unsubscribeFromList();
      eventListeners.delete(handleEvent);
    }

    async function checkOutcome(): Promise<void> {
      try {
        const latest = await readData(api.GET("/commands/{id}", { params: { path: { id } } }));
        if (isCommandOpen(latest)) return;
        stopListening();
        resolve(latest as FileCommand);
      } catch (error) {
        // After any other failure, the refetch of the list on reconnection checks again.
        if (!hasProblemCode(error, "not_found")) return;
        stopListening();
        reject(error);
      }
    }

    // The event is the fast path. The list also covers progress, and events that were lost with the connection.
    function handleEvent(event: ConsoleEvent): void {
      if (event.name === "command" && event.id === id && !isCommandOpen(event)) void checkOutcome();
    }

    const listObserver = new QueryObserver(queryClient, createOpenCommandsQuery(connection, deviceId));
    const unsubscribeFromList = listObserver.subscribe(({ data, isSuccess, isFetching }) => {
      if (!isSuccess || isFetching) return;
      const openCommand = data.find((candidate) => candidate.id === id);
      if (openCommand) onUpdate(openCommand);
      else void checkOutcome();
    });
    eventListeners.add(handleEvent);
  });
}
