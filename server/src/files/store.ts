import type { IncomingMessage } from "node:http";
import { addHours } from "date-fns/addHours";
import { sql, type Selectable } from "kysely";
import type { Context } from "../context.ts";
import type { StoredFiles } from "../database/generatedTypes.ts";
import type { Scope } from "../database/scope.ts";
import { Problem } from "../http/problem.ts";
import { assertFileSize, deleteContent, writeContent } from "./content.ts";
import type { FileDigest, StoredFile } from "./schemas.ts";

/** How long a file that nothing uses is kept. It exceeds the request timeout, so no upload is purged as it arrives. */
export const UNUSED_FILE_RETENTION_HOURS = 2;
/** Bounds one run of the job. The next run takes the rest. */
const PURGE_BATCH_SIZE = 1000;

export type StoredFileRow = Selectable<StoredFiles>;

export type NewFile = FileDigest & { orgId: string; commandId?: string; retentionHours: number };

/** A command uses a file by naming it in `payload.fileId`. The file outlives its expiry while the command is open. */
const isUsedByOpenCommand = sql<boolean>`EXISTS (
  SELECT FROM commands WHERE finished_at IS NULL AND payload ->> 'fileId' = stored_files.id::text
)`;

export function createFileExpiredProblem(): Problem {
  return new Problem("file_expired");
}

/** The content goes first, so that a failure leaves a row for the next purge and no orphan on disk. Never rejects. */
async function deleteFile({ database }: Scope, { config, logger }: Context, fileId: string): Promise<void> {
  try {
    await deleteContent(config, fileId);
    await database.deleteFrom("storedFiles").where("id", "=", fileId).execute();
  } catch (error) {
    logger.error({ fileId, reason: String(error) }, "Deleting a stored file failed");
  }
}

/** Stores the body of `request`. No database connection is held while it streams. */
export async function storeFile(
  scope: Scope,
  context: Context,
  request: IncomingMessage,
  { orgId, commandId, sizeBytes, sha256, retentionHours }: NewFile,
): Promise<StoredFile> {
  const { database, now } = scope;
  assertFileSize(Math.max(sizeBytes, Number(request.headers["content-length"] ?? 0)));
  const { id } = await database
    .insertInto("storedFiles")
    .values({
      orgId,
      commandId,
      sizeBytes,
      sha256,
      createdAt: now,
      expiresAt: addHours(now, UNUSED_FILE_RETENTION_HOURS),
    })
    .onConflict((conflict) => conflict.column("commandId").doNothing())
    .returning("id")
    .executeTakeFirstOrThrow(() => new Problem("conflict", { detail: `Command ${commandId} already has a file.` }));

  try {
    await writeContent(context.config, id, request, { sizeBytes, sha256 });
  } catch (error) {
    await deleteFile(scope, context, id);
    throw error;
  }
  const expiresAt = addHours(context.clock.now(), retentionHours);
  await database.updateTable("storedFiles").set({ isComplete: true, expiresAt }).where("id", "=", id).execute();
  return { id, sizeBytes, sha256, expiresAt };
}

/** Returns a file of the organization and keeps it until `expiresAt`, or indefinitely if either expiry is null. */
export function retainFile(
  { database, now }: Scope,
  orgId: string,
  fileId: string,
  expiresAt: Date | null,
): Promise<StoredFileRow> {
  return database
    .updateTable("storedFiles")
    .set({ expiresAt: sql`CASE WHEN expires_at IS NOT NULL THEN ${expiresAt}::timestamptz END` })
    .where("id", "=", fileId)
    .where("orgId", "=", orgId)
    .where("isComplete", "=", true)
    .where((where) => where("expiresAt", "is", null).or("expiresAt", ">", now).or(isUsedByOpenCommand))
    .returningAll()
    .executeTakeFirstOrThrow(createFileExpiredProblem);
}

/** Makes a file expire now, even one that was kept indefinitely. Open commands can still fetch it. */
export async function releaseFile({ database, now }: Scope, fileId: string): Promise<void> {
  await database.updateTable("storedFiles").set({ expiresAt: now }).where("id", "=", fileId).execute();
}

/** Like `releaseFile`, but leaves a file alone that another feature keeps indefinitely. */
export async function expireTransferCopy(
  { database, now }: Scope,
  column: "id" | "commandId",
  value: string,
): Promise<void> {
  await database
    .updateTable("storedFiles")
    .set({ expiresAt: now })
    .where(column, "=", value)
    .where("expiresAt", "is not", null)
    .execute();
}

/** Removes expired files and what interrupted uploads left behind. */
export async function purgeFiles(scope: Scope, context: Context): Promise<void> {
  const { database, now } = scope;
  const expiredFileIds = database
    .selectFrom("storedFiles")
    .select("id")
    .where("expiresAt", "<=", now)
    .where((where) => where.not(isUsedByOpenCommand))
    .limit(PURGE_BATCH_SIZE)
    .forUpdate()
    .skipLocked();
  // Marked first, so that nothing retains a file whose content is being deleted.
  const files = await database
    .updateTable("storedFiles")
    .set({ isComplete: false })
    .where("id", "in", expiredFileIds)
    .returning("id")
    .execute();
  for (const { id } of files) await deleteFile(scope, context, id);
}
