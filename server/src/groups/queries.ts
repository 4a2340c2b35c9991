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
  const counts = database
    .selectFrom("devices")
    .select(({ fn }) => ["groupId", fn.countAll().as("deviceCount")])
    .where("orgId", "=", orgId)
    .where("supersededAt", "is", null)
    .groupBy("groupId");
  const selection = database
    .selectFrom("groups")
    .leftJoin(counts.as("counts"), "counts.groupId", "groups.id")
    .select(["id", "name", sql<number>`coalesce(device_count, 0)`.as("deviceCount")])
    .where("orgId", "=", orgId);
  return fetchPage(selection, query, { direction: "asc", keySchemas: { name: z.string() } });
}
