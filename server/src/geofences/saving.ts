import { isDeepStrictEqual } from "node:util";
import { recordAudit } from "../audit/record.ts";
import type { Admin } from "../auth/principals.ts";
import { runTransaction, type Scope } from "../database/scope.ts";
import { createNotFoundProblem, createValidationProblem } from "../http/problem.ts";
import { savePolicyVersion } from "../policies/saving.ts";
import { lockPoliciesWithGeofences } from "./policyLinks.ts";
import { geofenceInputSchema, type Geofence, type GeofenceInput } from "./schemas.ts";

function rejectAlternatePolicy(message: string): never {
  throw createValidationProblem([{ field: "altPolicyId", message }]);
}

async function assertValidAlternatePolicy({ database }: Scope, orgId: string, input: GeofenceInput): Promise<void> {
  if ((input.action === "altPolicy") !== (input.altPolicyId !== null)) {
    rejectAlternatePolicy("must be set if and only if action is altPolicy");
  }
  if (input.altPolicyId === null) return;
  const policy = await database
    .selectFrom("policies")
    .select("id")
    .where("id", "=", input.altPolicyId)
    .where("orgId", "=", orgId)
    .executeTakeFirst();
  if (!policy) rejectAlternatePolicy("must be an existing policy");
}

function lockGeofence({ database }: Scope, orgId: string, geofenceId: string): Promise<Geofence> {
  return database
    .selectFrom("geofences")
    .selectAll()
    .where("id", "=", geofenceId)
    .where("orgId", "=", orgId)
    .forUpdate()
    .executeTakeFirstOrThrow(createNotFoundProblem);
}

async function recordGeofenceChange(
  transaction: Scope,
  admin: Admin,
  action: "geofence.created" | "geofence.updated" | "geofence.deleted",
  name: string,
): Promise<void> {
  await recordAudit(transaction, { orgId: admin.orgId, actor: admin, action, detail: name });
  transaction.publish({ kind: "change", orgId: admin.orgId, topic: "geofences" });
  // Whether a policy can be deleted depends on the geofences that switch to it.
  transaction.publish({ kind: "change", orgId: admin.orgId, topic: "policies" });
}

export function createGeofence(scope: Scope, admin: Admin, input: GeofenceInput): Promise<Geofence> {
  return runTransaction(scope, async (transaction) => {
    await assertValidAlternatePolicy(transaction, admin.orgId, input);
    const geofence = await transaction.database
      .insertInto("geofences")
      .values({ ...input, orgId: admin.orgId })
      .returningAll()
      .executeTakeFirstOrThrow();
    await recordGeofenceChange(transaction, admin, "geofence.created", geofence.name);
    return geofence;
  });
}

/** Devices hold geofences inside their policy, so each policy that uses this one gets a new version. */
export function updateGeofence(scope: Scope, admin: Admin, id: string, input: GeofenceInput): Promise<Geofence> {
  return runTransaction(scope, async (transaction) => {
    const currentGeofence = await lockGeofence(transaction, admin.orgId, id);
    if (isDeepStrictEqual(geofenceInputSchema.parse(currentGeofence), input)) return currentGeofence;
    await assertValidAlternatePolicy(transaction, admin.orgId, input);
    const policies = await lockPoliciesWithGeofences(transaction, admin.orgId, [id]);
    if (policies.some((policy) => policy.id === input.altPolicyId)) {
      rejectAlternatePolicy("must not be a policy that uses this geofence");
    }
    await transaction.database.updateTable("geofences").set(input).where("id", "=", id).execute();
    await recordGeofenceChange(transaction, admin, "geofence.updated", input.name);
    for (const policy of policies) await savePolicyVersion(transaction, admin, policy, {});
    return { id, ...input };
  });
}

/** Each policy that uses the geofence gets a new version without it. */
export function deleteGeofence(scope: Scope, admin: Admin, id: string): Promise<void> {
  return runTransaction(scope, async (transaction) => {
    const geofence = await lockGeofence(transaction, admin.orgId, id);
    await transaction.database.deleteFrom("geofences").where("id", "=", id).execute();
    await recordGeofenceChange(transaction, admin, "geofence.deleted", geofence.name);
    for (const policy of await lockPoliciesWithGeofences(transaction, admin.orgId, [id])) {
      const geofenceIds = policy.geofenceIds.filter((geofenceId) => geofenceId !== id);
      await savePolicyVersion(transaction, admin, policy, { geofenceIds });
    }
  });
}
