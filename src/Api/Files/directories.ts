import { useMutation, useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { applyCommand, getRequestTarget, type FileCommand } from "../../Model/Files/fileOperation.ts";
import { isCommandOpen } from "../../Model/Commands/commandState.ts";
import { readData } from "../client.ts";
import type { Connection } from "../Connection/connection.ts";
import { invalidateByKey } from "../Connection/invalidation.ts";
import type { Schemas } from "../types.ts";
import { useConnection, useConsoleEvents } from "../Connection/useApi.ts";

type Directory = Schemas["Directory"];

/** No topic invalidates these keys: a listing can be large, so only the end of a `listDir` command refetches it. */
function getDirectoryKey(deviceId: string, path?: string): string[] {
  return path === undefined ? ["directories", deviceId] : ["directories", deviceId, path];
}

function updateCachedDirectory(
  { queryClient }: Connection,
  deviceId: string,
  path: string,
  getChanges: (directory: Directory) => Partial<Directory>,
): void {
  queryClient.setQueryData<Directory>(
    getDirectoryKey(deviceId, path),
    (directory) => directory && { ...directory, ...getChanges(directory) },
  );
}

/** Asks the device for a new listing. It resolves when the command is queued; an event announces the result. */
export async function requestListing(connection: Connection, deviceId: string, path: string): Promise<void> {
  const body = { id: connection.services.cryptography.createUuid(), type: "listDir", payload: { path } } as const;
  updateCachedDirectory(connection, deviceId, path, () => ({ isRefreshing: true, failure: null }));
  try {
    await connection.api.POST("/devices/{id}/commands", { params: { path: { id: deviceId } }, body });
  } catch (error) {
    updateCachedDirectory(connection, deviceId, path, () => ({ isRefreshing: false }));
    throw error;
  }
}

/** Shows the outcome of a succeeded `command` at once, ahead of the listing that confirms it. */
export function applyToCachedDirectory(connection: Connection, command: FileCommand): void {
  updateCachedDirectory(connection, command.deviceId, getRequestTarget(command).directoryPath, ({ listing }) => {
    if (listing === null) return {};
    const entries = applyCommand(listing.entries, command);
    return {
      listing: { ...listing, entries, totalCount: listing.totalCount + entries.length - listing.entries.length },
    };
  });
}

export type DirectoryQuery = {
  data: Directory | undefined;
  /** Why the server could not be asked. A refusal by the device is in `data.failure`. */
  error: Error | null;
  isRequesting: boolean;
  refreshListing(): Promise<unknown>;
};

/** Returns the last known listing of `path` at once, and asks the device for a new one. */
export function useDirectory(deviceId: string, path: string, isOffline: boolean): DirectoryQuery {
  const connection = useConnection();
  const request = useMutation({ mutationFn: (listedPath: string) => requestListing(connection, deviceId, listedPath) });
  const query = useQuery({
    queryKey: getDirectoryKey(deviceId, path),
    queryFn: () =>
      readData(connection.api.GET("/devices/{id}/directory", { params: { path: { id: deviceId }, query: { path } } })),
    // The server's answer includes the state of the request, so it is read after the request is queued.
    enabled: request.variables === path && !request.isPending,
    staleTime: Infinity,
    // Comparing 10,000 entries with their predecessors costs more than rendering the visible rows again.
    structuralSharing: false,
  });

  const { mutate } = request;
  useEffect(() => {
    if (!isOffline) mutate(path);
  }, [mutate, path, isOffline]);

  useConsoleEvents((event) => {
    if (event.name !== "command" || event.type !== "listDir" || isCommandOpen(event)) return;
    void invalidateByKey(connection.queryClient, getDirectoryKey(event.deviceId));
  });

  return {
    data: query.data,
    error: (request.variables === path ? request.error : null) ?? query.error,
    isRequesting: request.isPending || query.isFetching,
    refreshListing: () => Promise.allSettled([request.mutateAsync(path)]),
  };
}
