import { sql, type Selectable } from "kysely";
import { z } from "zod";
import type { Groups } from "../database/generatedTypes.ts";
import type { Scope } from "../database/scope.ts";
import { fetchPage, type Page, type PageQuery } from "../http/pagination.ts";
import { createNotFoundProblem } from "../http/problem.ts";
import type { GroupSummary } from "./schemas.ts";

export function getGroup({ database }: Scope, orgId: string, groupId: string): Promise<Selectable<Groups>> {
  return database
    .selectFrom("groups")
    .selectAll()
    .where("id", "=", groupId)
    .where("orgId", "=", orgId)
    .executeTakeFirstOrThrow(createNotFoundProblem);
}

export function listGroups({ database }: Scope, orgId: string, query: PageQuery): Promise<Page<GroupSummary>> {
  const deviceCount = sql<number>`(SELECT count(*) FROM devices WHERE group_id = groups.id AND superseded_at IS NULL)`;
  const selection = database
    .selectFrom("groups")
    .select(["id", "name", deviceCount.as("deviceCount")])
    .where("orgId", "=", orgId);
  return fetchPage(selection, query, { direction: "asc", keySchemas: { name: z.string() } });
}
