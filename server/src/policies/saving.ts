import { recordAudit } from "../audit/record.ts";
import type { Admin } from "../auth/principals.ts";
import { hasOpenWipeExpression } from "../commands/targets.ts";
import { runTransaction, type Scope } from "../database/scope.ts";
import { isManagedExpression } from "../devices/status.ts";
import {
  assertGeofencesAttachable,
  listGeofenceIdsWithAlternate,
  lockPoliciesWithGeofences,
} from "../geofences/policyLinks.ts";
import { Problem } from "../http/problem.ts";
import { getPolicy, lockPolicy, type PolicyRow } from "./queries.ts";
import { describePolicyVersion, queuePolicy } from "./rollout.ts";
import { assertConsistentSettings } from "./rules.ts";
import { policySettingsSchema, type PolicyInput, type PolicyUpdate } from "./schemas.ts";
import { insertPolicy, recordPolicyVersion } from "./versions.ts";

export function createPolicy(scope: Scope, admin: Admin, input: PolicyInput): Promise<PolicyRow> {
  const { orgId } = admin;
  const { kioskExitPinHash = null, ...settings } = input;
  return runTransaction(scope, async (transaction) => {
    assertConsistentSettings(settings, kioskExitPinHash);
    await assertGeofencesAttachable(transaction, { ...settings, orgId });
    const policy = await insertPolicy(transaction, admin, settings, kioskExitPinHash);
    await recordAudit(transaction, { orgId, actor: admin, action: "policy.created", detail: policy.name });
    transaction.publish({ kind: "change", orgId, topic: "policies" });
    return policy;
  });
}

/** Copies the PIN hash too, which a console cannot read. */
export async function duplicatePolicy(scope: Scope, admin: Admin, policyId: string, name: string): Promise<PolicyRow> {
  const source = await getPolicy(scope, admin.orgId, policyId);
  const settings = policySettingsSchema.parse(source);
  return createPolicy(scope, admin, { ...settings, name, kioskExitPinHash: source.kioskExitPinHash });
}

/** Stores `changes` as the next version of `currentPolicy`, which must be locked, and sends it to the assigned devices. */
export async function savePolicyVersion(
  transaction: Scope,
  admin: Admin,
  currentPolicy: PolicyRow,
  changes: Partial<PolicyInput>,
): Promise<PolicyRow> {
  const { database, now } = transaction;
  const { id, orgId } = currentPolicy;
  const kioskExitPinHash = changes.kioskExitPinHash ?? currentPolicy.kioskExitPinHash;
  assertConsistentSettings({ ...currentPolicy, ...changes }, kioskExitPinHash);
  await assertGeofencesAttachable(transaction, { ...currentPolicy, ...changes });
  const policy = await database
    .updateTable("policies")
    .set({ ...changes, kioskExitPinHash, version: currentPolicy.version + 1, updatedAt: now })
    .where("id", "=", id)
    .returningAll()
    .executeTakeFirstOrThrow();
  await recordPolicyVersion(transaction, admin, policy, kioskExitPinHash !== currentPolicy.kioskExitPinHash);

  const devices = await database
    .selectFrom("devices")
    .select("id")
    .where("policyId", "=", id)
    .where(isManagedExpression)
    .where(({ not }) => not(hasOpenWipeExpression))
    .execute();
  await queuePolicy(
    transaction,
    policy,
    admin,
    devices.map((device) => device.id),
  );
  await recordAudit(transaction, {
    orgId,
    actor: admin,
    action: "policy.updated",
    detail: describePolicyVersion(policy),
  });
  transaction.publish({ kind: "change", orgId, topic: "policies" });
  transaction.publish({ kind: "change", orgId, topic: "devices" });
  return policy;
}

export function updatePolicy(scope: Scope, admin: Admin, policyId: string, update: PolicyUpdate): Promise<PolicyRow> {
  const { version, ...changes } = update;
  return runTransaction(scope, async (transaction) => {
    const currentPolicy = await lockPolicy(transaction, admin.orgId, policyId);
    if (currentPolicy.version !== version) {
      throw new Problem("policy_version_conflict", {
        detail: `version is ${version}; the policy has ${currentPolicy.version}.`,
      });
    }
    const policy = await savePolicyVersion(transaction, admin, currentPolicy, changes);
    // Devices hold an alternate policy inside the policy whose geofence switches to it.
    const geofenceIds = await listGeofenceIdsWithAlternate(transaction, policyId);
    for (const dependentPolicy of await lockPoliciesWithGeofences(transaction, admin.orgId, geofenceIds)) {
      await savePolicyVersion(transaction, admin, dependentPolicy, {});
    }
    return policy;
  });
}
