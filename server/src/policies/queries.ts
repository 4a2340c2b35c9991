import type { Selectable } from "kysely";
import type { Policies } from "../database/generatedTypes.ts";
import type { Scope } from "../database/scope.ts";
import { createNotFoundProblem } from "../http/problem.ts";
import type { Policy } from "./schemas.ts";

export type PolicyRow = Selectable<Policies>;

export function getPolicy({ database }: Scope, orgId: string, policyId: string): Promise<PolicyRow> {
  return database
    .selectFrom("policies")
    .selectAll()
    .where("id", "=", policyId)
    .where("orgId", "=", orgId)
    .executeTakeFirstOrThrow(createNotFoundProblem);
}

export function toPolicy({ kioskExitPinHash, ...policy }: PolicyRow): Policy {
  return { ...policy, hasKioskExitPin: kioskExitPinHash !== null };
}
