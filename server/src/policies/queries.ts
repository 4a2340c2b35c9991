import type { Selectable, SelectQueryBuilder } from "kysely";
import { z } from "zod";
import type { DB, Policies } from "../database/generatedTypes.ts";
import type { Scope } from "../database/scope.ts";
import { fetchPage, type Page, type PageQuery } from "../http/pagination.ts";
import { createNotFoundProblem } from "../http/problem.ts";
import type { Policy } from "./schemas.ts";

export type PolicyRow = Selectable<Policies>;

function selectPolicies({ database }: Scope, orgId: string): SelectQueryBuilder<DB, "policies", PolicyRow> {
  return database.selectFrom("policies").selectAll().where("orgId", "=", orgId);
}

export function getPolicy(scope: Scope, orgId: string, policyId: string): Promise<PolicyRow> {
  return selectPolicies(scope, orgId).where("id", "=", policyId).executeTakeFirstOrThrow(createNotFoundProblem);
}

/** Serializes changes to one policy until the transaction ends. */
export function lockPolicy(scope: Scope, orgId: string, policyId: string): Promise<PolicyRow> {
  return selectPolicies(scope, orgId)
    .where("id", "=", policyId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(createNotFoundProblem);
}

export function listPolicies(scope: Scope, orgId: string, query: PageQuery): Promise<Page<PolicyRow>> {
  return fetchPage(selectPolicies(scope, orgId), query, { direction: "asc", keySchemas: { name: z.string() } });
}

export function convertToPolicy({ kioskExitPinHash, ...policy }: PolicyRow): Policy {
  return { ...policy, hasKioskExitPin: kioskExitPinHash !== null };
}
