import { MINUTE_MS } from "../../Model/timeUnits.ts";
import type { AgentFeature, FeatureContext } from "../AgentFeature.ts";
import { TRANSFER_TIMEOUT_MS } from "./commandFile.ts";
import { createDirectory, deleteEntry, listDirectory, renameEntry } from "./storageOperations.ts";
import { receiveFile, removePartialFile, sendFile, type UploadState } from "./transfers.ts";

/** Android's FUSE layer is slow in directories with tens of thousands of entries. */
const OPERATION_TIMEOUT_MS = 2 * MINUTE_MS;
/** Deleting a large directory visits every file in it. */
const DELETION_TIMEOUT_MS = 10 * MINUTE_MS;

export function createFileManagement(context: FeatureContext): AgentFeature {
  const { sharedStorage } = context.services;
  const uploadStore = context.createStore<UploadState>("files", { partialPath: null });
  return {
    async onStart() {
      const { capabilities } = context.agentStore.getState();
      if (capabilities.includes("allFiles")) await removePartialFile(sharedStorage, uploadStore);
    },
    commandHandlers: {
      listDir: {
        timeoutMs: OPERATION_TIMEOUT_MS,
        isResultTransient: true,
        execute: (payload) => listDirectory(sharedStorage, payload),
      },
      mkdir: {
        queue: "files",
        timeoutMs: OPERATION_TIMEOUT_MS,
        execute: (payload) => createDirectory(sharedStorage, payload),
      },
      rename: {
        queue: "files",
        timeoutMs: OPERATION_TIMEOUT_MS,
        execute: (payload) => renameEntry(sharedStorage, payload),
      },
      delete: {
        queue: "files",
        timeoutMs: DELETION_TIMEOUT_MS,
        execute: (payload) => deleteEntry(sharedStorage, payload),
      },
      upload: {
        queue: "files",
        timeoutMs: TRANSFER_TIMEOUT_MS,
        execute: (payload, execution) => receiveFile(context, uploadStore, payload, execution),
      },
      download: {
        queue: "downloads",
        timeoutMs: TRANSFER_TIMEOUT_MS,
        execute: (payload, execution) => sendFile(context, payload, execution),
      },
    },
  };
}
