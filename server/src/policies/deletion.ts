import { recordAudit } from "../audit/record.ts";
import type { Admin } from "../auth/principals.ts";
import { closeCommands } from "../commands/closing.ts";
import { runTransaction, type Scope } from "../database/scope.ts";
import { isManagedExpression } from "../devices/status.ts";
import { buildOpenTokenCondition } from "../enrollment/tokenState.ts";
import { listGeofenceIdsWithAlternate } from "../geofences/policyLinks.ts";
import { Problem } from "../http/problem.ts";
import { getPolicy, type PolicyRow } from "./queries.ts";
import type { DeletionBlocker } from "./statusSchemas.ts";

async function findOldestOtherPolicyId({ database }: Scope, policy: PolicyRow): Promise<string | undefined> {
  const otherPolicy = await database
    .selectFrom("policies")
    .select("id")
    .where("orgId", "=", policy.orgId)
    .where("id", "<>", policy.id)
    .orderBy("createdAt")
    .limit(1)
    .executeTakeFirst();
  return otherPolicy?.id;
}

export async function findDeletionBlocker(scope: Scope, policy: PolicyRow): Promise<DeletionBlocker | null> {
  const { hasDevices, hasOpenTokens } = await scope.database
    .selectNoFrom(({ exists, selectFrom }) => [
      exists(selectFrom("devices").select("id").where("policyId", "=", policy.id).where(isManagedExpression)).as(
        "hasDevices",
      ),
      exists(
        selectFrom("enrollmentTokens")
          .select("id")
          .where("orgId", "=", policy.orgId)
          .where("policyId", "=", policy.id)
          .where(buildOpenTokenCondition(scope.now)),
      ).as("hasOpenTokens"),
    ])
    .executeTakeFirstOrThrow();
  if (hasDevices) return "assigned_devices";
  if (hasOpenTokens) return "open_tokens";
  if ((await listGeofenceIdsWithAlternate(scope, policy.id)).length > 0) return "alternate_of_geofence";
  return (await findOldestOtherPolicyId(scope, policy)) ? null : "last_policy";
}

export function deletePolicy(scope: Scope, admin: Admin, policyId: string): Promise<void> {
  const { orgId } = admin;
  return runTransaction(scope, async (transaction) => {
    const { database } = transaction;
    // Locking all of the organization's policies blocks new assignments and the deletion of the only other one.
    await database.selectFrom("policies").select("id").where("orgId", "=", orgId).orderBy("id").forUpdate().execute();
    const policy = await getPolicy(transaction, orgId, policyId);
    const blocker = await findDeletionBlocker(transaction, policy);
    if (blocker) throw new Problem("policy_in_use", { detail: `The policy cannot be deleted: ${blocker}.` });

    // Only retired, wiped and superseded records still refer to the policy, and every record needs one.
    await database
      .updateTable("devices")
      .set({ policyId: await findOldestOtherPolicyId(transaction, policy) })
      .where("policyId", "=", policyId)
      .execute();
    await closeCommands(transaction, "cancelled", null, (where) =>
      where("type", "=", "applyPolicy").and("payload", "@>", { policyId: policy.id }),
    );
    await database.deleteFrom("policies").where("id", "=", policyId).execute();
    await recordAudit(transaction, { orgId, actor: admin, action: "policy.deleted", detail: policy.name });
    transaction.publish({ kind: "change", orgId, topic: "policies" });
  });
}
