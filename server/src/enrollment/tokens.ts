import { addHours } from "date-fns/addHours";
import { subHours } from "date-fns/subHours";
import { sql, type SelectQueryBuilder } from "kysely";
import { z } from "zod";
import { recordAudit } from "../audit/record.ts";
import type { Admin } from "../auth/principals.ts";
import { hashSecret } from "../auth/secrets.ts";
import type { DB } from "../database/generatedTypes.ts";
import { runTransaction, type Scope } from "../database/scope.ts";
import { getGroup } from "../groups/queries.ts";
import { fetchPage, type Page, type PageQuery } from "../http/pagination.ts";
import { createNotFoundProblem, Problem } from "../http/problem.ts";
import { getPolicy } from "../policies/queries.ts";
import { generateEnrollmentCode } from "./codes.ts";
import type { EnrollmentToken, EnrollmentTokenRequest } from "./schemas.ts";
import { buildOpenTokenCondition, buildTokenStateExpression } from "./tokenState.ts";

const LIFETIME_HOURS = 24;
/** A used token is kept so that a device whose response was lost can still repeat its request. */
const RETENTION_HOURS = 30 * 24;

function selectTokens(
  { database, now }: Scope,
  orgId: string,
): SelectQueryBuilder<DB, "enrollmentTokens", EnrollmentToken> {
  return database
    .selectFrom("enrollmentTokens")
    .selectAll()
    .select([
      buildTokenStateExpression(now).as("state"),
      sql<string>`(SELECT name FROM policies WHERE id = enrollment_tokens.policy_id)`.as("policyName"),
      sql<number>`(SELECT version FROM policies WHERE id = enrollment_tokens.policy_id)`.as("policyVersion"),
      sql<string | null>`(SELECT name FROM groups WHERE id = enrollment_tokens.group_id)`.as("groupName"),
      sql<string | null>`(SELECT name FROM devices WHERE id = enrollment_tokens.device_id)`.as("deviceName"),
    ])
    .where("orgId", "=", orgId);
}

export function getEnrollmentToken(scope: Scope, orgId: string, tokenId: string): Promise<EnrollmentToken> {
  return selectTokens(scope, orgId).where("id", "=", tokenId).executeTakeFirstOrThrow(createNotFoundProblem);
}

export function listOpenEnrollmentTokens(
  scope: Scope,
  orgId: string,
  query: PageQuery,
): Promise<Page<EnrollmentToken>> {
  const selection = selectTokens(scope, orgId).where(buildOpenTokenCondition(scope.now));
  return fetchPage(selection, query, { direction: "desc", keySchemas: { createdAt: z.iso.datetime(), id: z.uuid() } });
}

export function issueEnrollmentToken(
  scope: Scope,
  admin: Admin,
  { policyId, groupId }: EnrollmentTokenRequest,
): Promise<EnrollmentToken & { code: string }> {
  const { orgId } = admin;
  return runTransaction(scope, async (transaction) => {
    const { database, now } = transaction;
    const policy = await getPolicy(transaction, orgId, policyId);
    const group = groupId ? await getGroup(transaction, orgId, groupId) : null;
    const code = generateEnrollmentCode();
    const { id } = await database
      .insertInto("enrollmentTokens")
      .values({
        orgId,
        codeHash: hashSecret(code),
        policyId,
        groupId: group?.id,
        creatorEmail: admin.email,
        createdAt: now,
        expiresAt: addHours(now, LIFETIME_HOURS),
      })
      .returning("id")
      .executeTakeFirstOrThrow();
    await recordAudit(transaction, { orgId, actor: admin, action: "token.created", detail: policy.name });
    transaction.publish({ kind: "change", orgId, topic: "enrollmentTokens" });
    return { ...(await getEnrollmentToken(transaction, orgId, id)), code };
  });
}

export function revokeEnrollmentToken(scope: Scope, admin: Admin, tokenId: string): Promise<void> {
  const { orgId } = admin;
  return runTransaction(scope, async (transaction) => {
    const { state } = await selectTokens(transaction, orgId)
      .where("id", "=", tokenId)
      .forUpdate()
      .executeTakeFirstOrThrow(createNotFoundProblem);
    if (state === "used") throw new Problem("token_already_used");
    if (state === "revoked") return;
    await transaction.database
      .updateTable("enrollmentTokens")
      .set({ revoked: true })
      .where("id", "=", tokenId)
      .execute();
    await recordAudit(transaction, { orgId, actor: admin, action: "token.revoked" });
    transaction.publish({ kind: "change", orgId, topic: "enrollmentTokens" });
  });
}

export async function purgeEnrollmentTokens({ database, now }: Scope): Promise<void> {
  await database.deleteFrom("enrollmentTokens").where("expiresAt", "<=", subHours(now, RETENTION_HOURS)).execute();
}
