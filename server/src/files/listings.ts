import { sql } from "kysely";
import type { CommandRow } from "../commands/queries.ts";
import type { Scope } from "../database/scope.ts";
import type { Directory } from "./schemas.ts";

const listedPath = sql<string>`payload ->> 'path'`;

/** Browsing an unreachable device would otherwise queue one command for every visit to a directory. */
export async function deleteWaitingListings(
  { database }: Scope,
  deviceId: string,
  adminId: string,
  path: string,
): Promise<void> {
  await database
    .deleteFrom("commands")
    .where("deviceId", "=", deviceId)
    .where("type", "=", "listDir")
    .where(listedPath, "=", path)
    .where("adminId", "=", adminId)
    .where("state", "=", "queued")
    .execute();
}

/** Keeps the latest listing of a path. A failure replaces it only if it proves that the listing is obsolete. */
export async function deleteOlderListings({ database }: Scope, command: CommandRow, path: string): Promise<void> {
  const isListingObsolete = command.state === "succeeded" || command.errorCode === "path_not_found";
  await database
    .deleteFrom("commands")
    .where("deviceId", "=", command.deviceId)
    .where("type", "=", "listDir")
    .where(listedPath, "=", path)
    .where("sequence", "<", command.sequence)
    .where("finishedAt", "is not", null)
    .$if(!isListingObsolete, (deletion) => deletion.where("state", "<>", "succeeded"))
    .execute();
}

export async function readDirectory(
  { database }: Scope,
  deviceId: string,
  adminId: string,
  path: string,
): Promise<Directory> {
  const commands = await database
    .selectFrom("commands")
    .select(["adminId", "state", "errorCode", "finishedAt"])
    .select(sql<Directory["listing"]>`result`.as("listing"))
    .where("deviceId", "=", deviceId)
    .where("type", "=", "listDir")
    .where(listedPath, "=", path)
    .where("state", "<>", "cancelled")
    .orderBy("sequence", "desc")
    .execute();
  const latestSuccess = commands.find(({ state }) => state === "succeeded");
  const latestFinished = commands.find(({ finishedAt }) => finishedAt !== null);
  return {
    listing: latestSuccess?.listing ?? null,
    listedAt: latestSuccess?.finishedAt ?? null,
    failure: latestFinished && latestFinished !== latestSuccess ? latestFinished : null,
    isRefreshing: commands.some((command) => command.finishedAt === null && command.adminId === adminId),
  };
}
