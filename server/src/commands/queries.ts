import type { Selectable } from "kysely";
import { z } from "zod";
import type { Commands } from "../database/generatedTypes.ts";
import type { Scope } from "../database/scope.ts";
import { createPage, decodeCursor, type Page, type PageQuery } from "../http/pagination.ts";

export type CommandRow = Selectable<Commands>;

export function findCommand({ database }: Scope, orgId: string, commandId: string): Promise<CommandRow | undefined> {
  return database
    .selectFrom("commands")
    .selectAll()
    .where("id", "=", commandId)
    .where("orgId", "=", orgId)
    .executeTakeFirst();
}

export async function findLatestWipe({ database }: Scope, deviceId: string): Promise<CommandRow | null> {
  const wipe = await database
    .selectFrom("commands")
    .selectAll()
    .where("deviceId", "=", deviceId)
    .where("type", "=", "wipe")
    .orderBy("sequence", "desc")
    .limit(1)
    .executeTakeFirst();
  return wipe ?? null;
}

/** Newest first. Directory listings are left out, because browsing would bury every other command. */
export async function listCommandHistory(
  { database }: Scope,
  deviceId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<CommandRow>> {
  let selection = database
    .selectFrom("commands")
    .selectAll()
    .where("deviceId", "=", deviceId)
    .where("type", "<>", "listDir");
  if (cursor) selection = selection.where("sequence", "<", decodeCursor(cursor, z.int()));
  const rows = await selection
    .orderBy("sequence", "desc")
    .limit(limit + 1)
    .execute();
  return createPage(rows, limit, (row) => row.sequence);
}
