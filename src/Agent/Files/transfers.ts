import { assertFileSize } from "../../Api/fileStore.ts";
import type { CommandOfType, Schemas } from "../../Api/types.ts";
import { PARTIAL_FILE_NAME } from "../../Model/Files/fileName.ts";
import { getParentPath, joinPath } from "../../Model/Files/storagePath.ts";
import { DeviceError } from "../../Services/DeviceError.ts";
import type { SharedStorage } from "../../Services/SharedStorage.ts";
import type { FeatureContext } from "../AgentFeature.ts";
import type { CommandExecution } from "../Commands/CommandHandler.ts";
import type { PersistedStore } from "../persistedStore.ts";
import { fetchCommandFile, storeCommandFile } from "./commandFile.ts";
import { requireEntry, resolveAccessiblePath, resolveTarget, type NewEntry } from "./pathResolution.ts";
import type { EntryResult } from "./storageOperations.ts";

/** Where the latest upload wrote its partial file, which remains if the process ends during the write. */
export type UploadState = { partialPath: string | null };

type UploadStore = PersistedStore<UploadState>;

export async function removePartialFile(storage: SharedStorage, uploadStore: UploadStore): Promise<void> {
  const { partialPath } = uploadStore.getState();
  if (partialPath === null) return;
  await uploadStore.save({ partialPath: null });
  await storage.remove(partialPath);
}

/** The file appears complete or not at all, and one that it replaces stays intact until then. */
async function commitFile(
  storage: SharedStorage,
  uploadStore: UploadStore,
  fileUri: string,
  newEntry: NewEntry,
  signal: AbortSignal,
): Promise<string> {
  const { path, shouldReplace } = await resolveTarget(storage, newEntry);
  const partialPath = joinPath(getParentPath(path), PARTIAL_FILE_NAME);
  await uploadStore.save({ partialPath });
  // A link of that name would redirect the write.
  await storage.remove(partialPath);
  try {
    await storage.importFile(fileUri, partialPath);
    if (signal.aborted) throw new Error(`The upload to "${path}" was stopped.`);
    await storage.move(partialPath, path, shouldReplace);
    return path;
  } catch (error) {
    await storage.remove(partialPath);
    throw error;
  }
}

/** Executes `upload`: from the server into shared storage. */
export async function receiveFile(
  context: FeatureContext,
  uploadStore: UploadStore,
  payload: CommandOfType<"upload">["payload"],
  execution: CommandExecution,
): Promise<EntryResult> {
  const { sharedStorage, fileTransfer } = context.services;
  const newEntry = { ...payload, kind: "file" } as const;
  // These checks only avoid a transfer that would fail; `commitFile` resolves the target again after it.
  await resolveTarget(sharedStorage, newEntry);
  const { freeBytes } = await sharedStorage.readSpace();
  if (payload.sizeBytes > freeBytes) {
    throw new DeviceError("storage_full", `The file has ${payload.sizeBytes} bytes; ${freeBytes} are free.`);
  }

  const fileUri = await fetchCommandFile(context, execution, payload);
  try {
    const path = await commitFile(sharedStorage, uploadStore, fileUri, newEntry, execution.signal);
    return { entry: await requireEntry(sharedStorage, path) };
  } finally {
    await fileTransfer.deleteTemporaryFile(fileUri);
  }
}

/** Executes `download`: from shared storage to the server. */
export async function sendFile(
  context: FeatureContext,
  payload: CommandOfType<"download">["payload"],
  execution: CommandExecution,
): Promise<Schemas["StoredFile"]> {
  const { sharedStorage, fileTransfer } = context.services;
  const path = await resolveAccessiblePath(sharedStorage, payload.path);
  const { sizeBytes } = await requireEntry(sharedStorage, path, "file");
  assertFileSize(sizeBytes);

  // A copy is sent, because a file that an app is still writing, such as a log, would never match its digest.
  const fileUri = await fileTransfer.reserveTemporaryFile(execution.commandId);
  try {
    await sharedStorage.exportFile(path, fileUri);
    return await storeCommandFile(context, execution, fileUri, sizeBytes);
  } finally {
    await fileTransfer.deleteTemporaryFile(fileUri);
  }
}
