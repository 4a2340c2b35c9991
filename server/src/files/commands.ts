import { posix } from "node:path";
import { addHours } from "date-fns/addHours";
import { z } from "zod";
import { defineCommand, emptySchema } from "../commands/definition.ts";
import { deleteOlderListings, deleteWaitingListings } from "./listings.ts";
import { assertNoDownloadNeeds } from "./openDownloads.ts";
import {
  conflictResolutionSchema,
  fileEntrySchema,
  fileKindSchema,
  listingSchema,
  pathSchema,
  storedFileSchema,
} from "./schemas.ts";
import { expireTransferCopy, retainFile, UNUSED_FILE_RETENTION_HOURS } from "./store.ts";

const onConflict = conflictResolutionSchema.default("fail");
const targetSchema = z.object({ path: pathSchema });
const newEntrySchema = z.object({ directoryPath: pathSchema, name: pathSchema, onConflict });
const entryResultSchema = z.object({ entry: fileEntrySchema });

function joinPath(directoryPath: string, name: string): string {
  return directoryPath === "" ? name : `${directoryPath}/${name}`;
}

const listDirCommand = defineCommand({
  type: "listDir",
  requestSchema: targetSchema,
  payloadSchema: targetSchema,
  // A copy, because a result is nullable and that would make the named schema nullable in OpenAPI.
  resultSchema: z.object(listingSchema.shape),
  async prepare(transaction, { admin, device, request }) {
    await deleteWaitingListings(transaction, device.id, admin.id, request.path);
    return { subject: null, payload: request };
  },
  async onStateReported(transaction, command) {
    if (command.finishedAt) await deleteOlderListings(transaction, command, command.payload.path);
  },
});

const mkdirCommand = defineCommand({
  type: "mkdir",
  requestSchema: newEntrySchema,
  payloadSchema: newEntrySchema,
  resultSchema: entryResultSchema,
  prepare: async (_transaction, { request }) => ({
    subject: joinPath(request.directoryPath, request.name),
    payload: request,
  }),
  describeOutcome: ({ directoryPath }, { entry }) => joinPath(directoryPath, entry.name),
});

const renameSchema = targetSchema.extend({ newName: pathSchema, onConflict });

const renameCommand = defineCommand({
  type: "rename",
  requestSchema: renameSchema,
  payloadSchema: renameSchema,
  resultSchema: entryResultSchema,
  async prepare(transaction, { device, request }) {
    const { path, newName } = request;
    const replacedPaths = request.onConflict === "replace" ? [posix.join(posix.dirname(path), newName)] : [];
    await assertNoDownloadNeeds(transaction, device.id, [path, ...replacedPaths]);
    return { subject: `${path} → ${newName}`, payload: request };
  },
  describeOutcome: ({ path }, { entry }) => `${path} → ${entry.name}`,
});

const deleteSchema = targetSchema.extend({
  // The agent compares it, so that a confirmation for one file never deletes a directory that took its name.
  kind: fileKindSchema,
});

const deleteCommand = defineCommand({
  type: "delete",
  requestSchema: deleteSchema,
  payloadSchema: deleteSchema,
  resultSchema: emptySchema,
  async prepare(transaction, { device, request }) {
    await assertNoDownloadNeeds(transaction, device.id, [request.path]);
    return { subject: request.path, payload: request };
  },
});

const uploadRequestSchema = newEntrySchema.extend({ fileId: z.uuid() });
const digestShape = storedFileSchema.pick({ sizeBytes: true, sha256: true }).shape;

const uploadCommand = defineCommand({
  type: "upload",
  requestSchema: uploadRequestSchema,
  payloadSchema: uploadRequestSchema.extend(digestShape),
  resultSchema: entryResultSchema,
  isInterruptible: true,
  async prepare(transaction, { device, request }) {
    const path = joinPath(request.directoryPath, request.name);
    if (request.onConflict === "replace") await assertNoDownloadNeeds(transaction, device.id, [path]);
    const expiresAt = addHours(transaction.now, UNUSED_FILE_RETENTION_HOURS);
    const { id: fileId, sizeBytes, sha256 } = await retainFile(transaction, device.orgId, request.fileId, expiresAt);
    return { subject: path, payload: { ...request, fileId, sizeBytes, sha256 } };
  },
  describeOutcome: ({ directoryPath }, { entry }) => joinPath(directoryPath, entry.name),
  // After a failure the copy stays until it expires, so that Retry need not send it again.
  async onStateReported(transaction, { state, payload }) {
    if (state === "succeeded" || state === "cancelled") await expireTransferCopy(transaction, "id", payload.fileId);
  },
});

const downloadCommand = defineCommand({
  type: "download",
  requestSchema: targetSchema,
  payloadSchema: targetSchema,
  resultSchema: z.object({ ...digestShape, expiresAt: z.iso.datetime() }),
  isInterruptible: true,
  prepare: async (_transaction, { request }) => ({ subject: request.path, payload: request }),
  async onStateReported(transaction, { id, state }) {
    if (state === "failed" || state === "cancelled") await expireTransferCopy(transaction, "commandId", id);
  },
});

export const fileCommands = [
  listDirCommand,
  mkdirCommand,
  renameCommand,
  deleteCommand,
  uploadCommand,
  downloadCommand,
];
