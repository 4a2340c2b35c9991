import type { Selectable } from "kysely";
import type { Groups } from "../database/generatedTypes.ts";
import type { Scope } from "../database/scope.ts";
import { createNotFoundProblem } from "../http/problem.ts";

export function getGroup({ database }: Scope, orgId: string, groupId: string): Promise<Selectable<Groups>> {
  return database
    .selectFrom("groups")
    .selectAll()
    .where("id", "=", groupId)
    .where("orgId", "=", orgId)
    .executeTakeFirstOrThrow(createNotFoundProblem);
}
