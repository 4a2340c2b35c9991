import type { CommandOfType } from "../../Api/types.ts";
import type { LocalFile } from "../../Services/FilePicker.ts";
import type { FileEntry } from "./fileListing.ts";
import { isSameName } from "./fileName.ts";
import { getBaseName, getParentPath } from "./storagePath.ts";

export type FileCommand = CommandOfType<"mkdir" | "rename" | "delete" | "upload" | "download">;

type RequestOfType<Type extends FileCommand["type"]> = Pick<CommandOfType<Type>, "type" | "payload">;

/** `fileId` is known once the file has reached the server. */
export type UploadRequest = { type: "upload"; payload: RequestOfType<"mkdir">["payload"] & { fileId?: string } };

export type FileRequest =
  | RequestOfType<"mkdir">
  | RequestOfType<"rename">
  | RequestOfType<"delete">
  | RequestOfType<"download">
  | UploadRequest;

export type FileFailure = {
  message: string;
  /** `resume` repeats the same command ID, `restart` sends a new command, and `resolveConflict` needs a choice first. */
  recovery: "resume" | "restart" | "resolveConflict" | "none";
};

type FileOperationPhase =
  | "pending" // behind this phone's earlier operations
  | "sending" // the file goes from the phone to the server
  | "submitting" // the command goes to the server
  | "queued"
  | "waiting" // queued for longer than a connected device takes to start
  | "running"
  | "stopping"
  | "receiving" // the file comes from the server to the phone
  | "ready" // the downloaded file is on the phone
  | "failed";

/** One change or transfer, from the tap until its outcome. `id` is also its command's ID. */
export type FileOperation = {
  id: string;
  deviceId: string;
  request: FileRequest;
  phase: FileOperationPhase;
  transferredBytes: number;
  totalBytes: number;
  /** The file that was picked, or the one that was downloaded. */
  localFile: LocalFile | null;
  failure: FileFailure | null;
};

export function isTransfer({ request }: FileOperation): boolean {
  return request.type === "upload" || request.type === "download";
}

export function isInProgress({ phase }: FileOperation): boolean {
  return phase !== "ready" && phase !== "failed";
}

/** True while no open command exists, so that stopping the operation needs no server. */
export function isRunningLocally({ phase }: FileOperation): boolean {
  return phase === "pending" || phase === "sending" || phase === "receiving";
}

/** The device cannot stop a change that it has started, only a transfer. */
export function canCancelOperation(operation: FileOperation): boolean {
  if (operation.phase === "running") return isTransfer(operation);
  return isRunningLocally(operation) || operation.phase === "queued" || operation.phase === "waiting";
}

/** Returns the directory and the name of the entry that `request` acts on or creates. */
export function getRequestTarget({ payload }: FileRequest): { directoryPath: string; name: string } {
  return "path" in payload ? { directoryPath: getParentPath(payload.path), name: getBaseName(payload.path) } : payload;
}

/** Returns the name that `request` gives to an entry. */
export function getRequestedName(request: FileRequest): string {
  return request.type === "rename" ? request.payload.newName : getRequestTarget(request).name;
}

export function resolveConflict(request: FileRequest, onConflict: "replace" | "keepBoth"): FileRequest {
  if (request.type === "delete" || request.type === "download") return request;
  return { ...request, payload: { ...request.payload, onConflict } } as FileRequest;
}

/** Returns `entries` as they are after `command` succeeded, to show until the next listing arrives. */
export function applyCommand(entries: FileEntry[], command: FileCommand): FileEntry[] {
  if (command.type === "download") return entries;
  const newEntries = command.type !== "delete" && command.result ? [command.result.entry] : [];
  const removedName = "path" in command.payload ? getBaseName(command.payload.path) : null;
  const keptEntries = entries.filter(
    ({ name }) => name !== removedName && !newEntries.some((entry) => isSameName(entry.name, name)),
  );
  return [...keptEntries, ...newEntries];
}

export type FileRow = { entry: FileEntry; operation?: FileOperation };

/**
 * Puts each change on the row of its entry. A change without one, such as a new directory or the failed deletion of
 * a file that has vanished, gets a row between the directories and the files.
 */
export function createFileRows(sortedEntries: FileEntry[], changes: FileOperation[]): FileRow[] {
  const unmatchedChanges = new Map(changes.map((operation) => [getRequestTarget(operation.request).name, operation]));
  const rows = sortedEntries.map((entry): FileRow => {
    const operation = unmatchedChanges.get(entry.name);
    unmatchedChanges.delete(entry.name);
    return { entry, operation };
  });
  const extraRows = [...unmatchedChanges].map(([name, operation]): FileRow => {
    const kind = operation.request.type === "mkdir" ? "directory" : "file";
    return { entry: { name, kind, sizeBytes: 0, modifiedAt: 0 }, operation };
  });
  rows.splice(sortedEntries.filter(({ kind }) => kind === "directory").length, 0, ...extraRows);
  return rows;
}
