import type { Selectable } from "kysely";
import { z } from "zod";
import type { Policies } from "../database/generatedTypes.ts";
import type { Scope } from "../database/scope.ts";
import { fetchPage, type Page, type PageQuery } from "../http/pagination.ts";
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

/** Serializes changes to one policy until the transaction ends. */
export function lockPolicy({ database }: Scope, orgId: string, policyId: string): Promise<PolicyRow> {
  return database
    .selectFrom("policies")
    .selectAll()
    .where("id", "=", policyId)
    .where("orgId", "=", orgId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(createNotFoundProblem);
}

export function listPolicies({ database }: Scope, orgId: string, query: PageQuery): Promise<Page<PolicyRow>> {
  const selection = database.selectFrom("policies").selectAll().where("orgId", "=", orgId);
  return fetchPage(selection, query, { direction: "asc", keySchemas: { name: z.string() } });
}

export function toPolicy({ kioskExitPinHash, ...policy }: PolicyRow): Policy {
  return { ...policy, hasKioskExitPin: kioskExitPinHash !== null };
}
