import { sql } from "kysely";
import type { CommandRow } from "../commands/queries.ts";
import type { Scope } from "../database/scope.ts";
import type { DeviceRow } from "../devices/queries.ts";
import { createNotFoundProblem } from "../http/problem.ts";
import { createFileExpiredProblem, type StoredFileRow } from "./store.ts";

/** Bounds the response. Later commands appear as these finish. */
const MAX_OPEN_COMMANDS = 500;

/** Oldest first, without directory listings. */
export function listOpenFileCommands({ database }: Scope, deviceId: string, adminId: string): Promise<CommandRow[]> {
  return database
    .selectFrom("commands")
    .selectAll()
    .where(({ and }) => and({ deviceId, adminId, finishedAt: null }))
    .where("type", "in", ["mkdir", "rename", "delete", "upload", "download"])
    .orderBy("sequence")
    .limit(MAX_OPEN_COMMANDS)
    .execute();
}

/** Returns the file that a download command fetched. Success is what the audit records, so it is required. */
export async function getFetchedFile(
  { database, now }: Scope,
  orgId: string,
  commandId: string,
): Promise<StoredFileRow> {
  await database
    .selectFrom("commands")
    .select("id")
    .where(({ and }) => and({ id: commandId, orgId, type: "download", state: "succeeded" }))
    .executeTakeFirstOrThrow(createNotFoundProblem);
  return database
    .selectFrom("storedFiles")
    .selectAll()
    .where(({ and }) => and({ commandId, isComplete: true }))
    .where("expiresAt", ">", now)
    .executeTakeFirstOrThrow(createFileExpiredProblem);
}

/** Returns the file that a running command of `device` names in `payload.fileId`. */
export function getPayloadFile({ database }: Scope, device: DeviceRow, commandId: string): Promise<StoredFileRow> {
  return database
    .selectFrom("commands")
    .innerJoin("storedFiles", (join) => join.on("storedFiles.id", "=", sql<string>`(payload ->> 'fileId')::uuid`))
    .selectAll("storedFiles")
    .where("commands.id", "=", commandId)
    .where("deviceId", "=", device.id)
    .where("state", "=", "running")
    .where("storedFiles.orgId", "=", device.orgId)
    .executeTakeFirstOrThrow(createNotFoundProblem);
}

export async function assertRunningDownload({ database }: Scope, deviceId: string, commandId: string): Promise<void> {
  await database
    .selectFrom("commands")
    .select("id")
    .where(({ and }) => and({ id: commandId, deviceId, type: "download", state: "running" }))
    .executeTakeFirstOrThrow(createNotFoundProblem);
}
