import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useFileOperationRunner } from "../../../Api/Files/fileOperations.ts";
import { describeUploadProblem } from "../../../Api/Files/operationFailures.ts";
import { useToast } from "../../../Components/useToast.ts";
import { findConflictingEntry, type FileEntry } from "../../../Model/Files/fileListing.ts";
import {
  getRequestedName,
  getRequestTarget,
  resolveConflict,
  type FileOperation,
  type FileRequest,
} from "../../../Model/Files/fileOperation.ts";
import { describeSizeProblem } from "../../../Model/Files/fileSize.ts";
import { joinPath } from "../../../Model/Files/storagePath.ts";
import type { LocalFile } from "../../../Services/FilePicker.ts";
import { useServices } from "../../../Services/ServicesContext.ts";

/** A request that waits for the administrator to choose Replace or Keep both. */
export type NameConflict = {
  request: FileRequest;
  /** Absent if the device reported the conflict and the listing does not show the entry. */
  existingEntry?: FileEntry;
  localFile: LocalFile | null;
  canReplace: boolean;
  sendRequest(request: FileRequest): void;
};

export type ConflictChoice = "replace" | "keepBoth" | "cancel";

export type FileActions = {
  createDirectory(name: string): void;
  renameEntry(entry: FileEntry, newName: string): void;
  deleteEntries(entries: FileEntry[]): void;
  downloadFiles(entries: FileEntry[]): void;
  pickAndUpload(): void;
  isPicking: boolean;
  retryOperation(operation: FileOperation): void;
  conflicts: NameConflict[];
  /** Applies `choice` to the first conflict, or to all. */
  resolveConflicts(choice: ConflictChoice, appliesToAll: boolean): void;
};

/** The actions in the directory at `directoryPath`, whose last known content is `entries`. */
export function useFileActions(deviceId: string, directoryPath: string, entries: FileEntry[]): FileActions {
  const { filePicker } = useServices();
  const runner = useFileOperationRunner();
  const toast = useToast();
  const [conflicts, setConflicts] = useState<NameConflict[]>([]);

  const findExistingEntry = (request: FileRequest) => {
    const location = getRequestTarget(request);
    if (location.directoryPath !== directoryPath) return undefined;
    const otherEntries = request.type === "rename" ? entries.filter(({ name }) => name !== location.name) : entries;
    return findConflictingEntry(otherEntries, getRequestedName(request));
  };

  const askAboutConflict = (
    request: FileRequest,
    localFile: LocalFile | null,
    sendRequest: NameConflict["sendRequest"],
  ) => {
    const existingEntry = findExistingEntry(request);
    const renamedEntry =
      request.type === "rename" ? findConflictingEntry(entries, getRequestTarget(request).name) : null;
    const isNewEntryFile = request.type === "upload" || renamedEntry?.kind === "file";
    const canReplace = isNewEntryFile && existingEntry?.kind !== "directory";
    setConflicts((earlierConflicts) => [
      ...earlierConflicts,
      { request, existingEntry, localFile, canReplace, sendRequest },
    ]);
  };

  const startUnlessConflicting = (request: FileRequest, localFile: LocalFile | null = null) => {
    const sendRequest = (finalRequest: FileRequest) =>
      runner.startOperation({ deviceId, request: finalRequest, localFile, totalBytes: localFile?.sizeBytes ?? 0 });
    if (findExistingEntry(request)) askAboutConflict(request, localFile, sendRequest);
    else sendRequest(request);
  };

  const uploadFile = (localFile: LocalFile) => {
    const request = { type: "upload", payload: { directoryPath, name: localFile.name } } as const;
    const problem = describeUploadProblem(localFile);
    if (problem === null) startUnlessConflicting(request, localFile);
    else runner.addRefusedOperation({ deviceId, request }, problem);
  };

  const downloadFile = ({ name, sizeBytes }: FileEntry) => {
    const request = { type: "download", payload: { path: joinPath(directoryPath, name) } } as const;
    if (runner.isDownloading(deviceId, request.payload.path)) return;
    const problem = describeSizeProblem(sizeBytes);
    if (problem === null) runner.startOperation({ deviceId, request, totalBytes: sizeBytes });
    else runner.addRefusedOperation({ deviceId, request }, problem);
  };

  const filePicking = useMutation({
    mutationFn: () => filePicker.pickFiles({ allowsMultiple: true }),
    onSuccess: (files) => files.forEach(uploadFile),
    onError: () => toast.showError("Couldn’t open the file picker. Try again."),
  });

  return {
    createDirectory: (name) => startUnlessConflicting({ type: "mkdir", payload: { directoryPath, name } }),
    renameEntry: ({ name }, newName) =>
      startUnlessConflicting({ type: "rename", payload: { path: joinPath(directoryPath, name), newName } }),
    deleteEntries(deletedEntries) {
      for (const { name, kind } of deletedEntries) {
        runner.startOperation({
          deviceId,
          request: { type: "delete", payload: { path: joinPath(directoryPath, name), kind } },
        });
      }
    },
    downloadFiles: (files) => files.forEach(downloadFile),
    pickAndUpload: () => filePicking.mutate(),
    isPicking: filePicking.isPending,
    retryOperation(operation) {
      if (operation.failure?.recovery !== "resolveConflict") return runner.retryOperation(operation);
      askAboutConflict(operation.request, operation.localFile, (request) => runner.retryOperation(operation, request));
    },
    conflicts,
    resolveConflicts(choice, appliesToAll) {
      const resolvedConflicts = appliesToAll ? conflicts : conflicts.slice(0, 1);
      setConflicts(conflicts.slice(resolvedConflicts.length));
      if (choice === "cancel") return;
      for (const { request, canReplace, sendRequest } of resolvedConflicts) {
        sendRequest(resolveConflict(request, canReplace ? choice : "keepBoth"));
      }
    },
  };
}
