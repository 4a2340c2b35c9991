import type { Selectable } from "kysely";
import type { Policies } from "../database/generatedTypes.ts";
import type { Scope } from "../database/scope.ts";
import {
  createPage,
  decodeCursor,
  getNameSortKey,
  nameSortKeySchema,
  type Page,
  type PageQuery,
} from "../http/pagination.ts";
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

export async function listPolicies(
  { database }: Scope,
  orgId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<PolicyRow>> {
  let selection = database.selectFrom("policies").selectAll().where("orgId", "=", orgId);
  if (cursor) selection = selection.where("name", ">", decodeCursor(cursor, nameSortKeySchema)[0]);
  const rows = await selection
    .orderBy("name")
    .limit(limit + 1)
    .execute();
  return createPage(rows, limit, getNameSortKey);
}

export function toPolicy({ kioskExitPinHash, ...policy }: PolicyRow): Policy {
  return { ...policy, hasKioskExitPin: kioskExitPinHash !== null };
}
