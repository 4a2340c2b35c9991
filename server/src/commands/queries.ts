import type { Selectable } from "kysely";
import { z } from "zod";
import type { Commands } from "../database/generatedTypes.ts";
import type { Scope } from "../database/scope.ts";
import { fetchPage, type Page, type PageQuery } from "../http/pagination.ts";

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
export function listCommandHistory({ database }: Scope, deviceId: string, query: PageQuery): Promise<Page<CommandRow>> {
  const selection = database
    .selectFrom("commands")
    .selectAll()
    .where("deviceId", "=", deviceId)
    .where("type", "<>", "listDir");
  return fetchPage(selection, query, { direction: "desc", keySchemas: { sequence: z.int() } });
}
