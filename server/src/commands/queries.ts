import type { Selectable } from "kysely";
import { z } from "zod";
import type { Commands } from "../database/generatedTypes.ts";
import type { Scope } from "../database/scope.ts";
import { fetchPage, type Page, type PageQuery } from "../http/pagination.ts";
import { Problem } from "../http/problem.ts";

export type CommandRow = Selectable<Commands>;

/** The columns that auditing and publishing need; payloads and results can be large. */
export const SUMMARY_COLUMNS = [
  "id",
  "orgId",
  "deviceId",
  "adminId",
  "adminEmail",
  "isInteractive",
  "type",
  "subject",
  "state",
] as const;

export type CommandSummary = Pick<CommandRow, (typeof SUMMARY_COLUMNS)[number]>;

export function findCommand({ database }: Scope, orgId: string, commandId: string): Promise<CommandRow | undefined> {
  return database
    .selectFrom("commands")
    .selectAll()
    .where("id", "=", commandId)
    .where("orgId", "=", orgId)
    .executeTakeFirst();
}

export async function getCommand(scope: Scope, orgId: string, commandId: string): Promise<CommandRow> {
  const command = await findCommand(scope, orgId, commandId);
  if (!command) throw new Problem("not_found");
  return command;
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

/** Newest first. Directory listings are left out, because they would outnumber every other command. */
export function listCommandHistory({ database }: Scope, deviceId: string, query: PageQuery): Promise<Page<CommandRow>> {
  const selection = database
    .selectFrom("commands")
    .selectAll()
    .where("deviceId", "=", deviceId)
    .where("type", "<>", "listDir");
  return fetchPage(selection, query, { direction: "desc", keySchemas: { sequence: z.int() } });
}
