import { sql } from "kysely";
import type { Scope } from "../database/scope.ts";
import { createValidationProblem } from "../http/problem.ts";
import { getPolicy, type PolicyRow } from "../policies/queries.ts";
import type { AgentPolicy } from "../policies/schemas.ts";

function rejectGeofenceIds(message: string): never {
  throw createValidationProblem([{ field: "geofenceIds", message }]);
}

/** Checks a policy's `geofenceIds` and keeps those geofences from changing until the transaction ends. */
export async function assertGeofencesAttachable(
  { database }: Scope,
  { orgId, id, geofenceIds }: { orgId: string; id?: string; geofenceIds: string[] },
): Promise<void> {
  if (geofenceIds.length === 0) return;
  const geofences = await database
    .selectFrom("geofences")
    .select("altPolicyId")
    .where("orgId", "=", orgId)
    .where("id", "in", geofenceIds)
    .forShare()
    .execute();
  if (geofences.length < geofenceIds.length) rejectGeofenceIds("must name existing geofences, each once");
  if (geofences.some(({ altPolicyId }) => altPolicyId === id)) {
    rejectGeofenceIds("must not include a geofence whose alternate policy is this policy");
  }
}

/** Locks and returns the policies to which any of `geofenceIds` is attached. */
export function lockPoliciesWithGeofences(
  { database }: Scope,
  orgId: string,
  geofenceIds: string[],
): Promise<PolicyRow[]> {
  return database
    .selectFrom("policies")
    .selectAll()
    .where("orgId", "=", orgId)
    .where(sql<boolean>`geofence_ids && ${geofenceIds}::uuid[]`)
    .orderBy("id")
    .forNoKeyUpdate()
    .execute();
}

export async function listGeofenceIdsWithAlternate({ database }: Scope, policyId: string): Promise<string[]> {
  const geofences = await database.selectFrom("geofences").select("id").where("altPolicyId", "=", policyId).execute();
  return geofences.map((geofence) => geofence.id);
}

/** The geofences in the policy's order, with their alternate policies, so that the device needs no server to act. */
export async function listAgentGeofences(scope: Scope, policy: PolicyRow): Promise<AgentPolicy["geofences"]> {
  if (policy.geofenceIds.length === 0) return [];
  const geofences = await scope.database
    .selectFrom("geofences")
    .selectAll()
    .where("id", "in", policy.geofenceIds)
    .orderBy(sql`array_position(${policy.geofenceIds}::uuid[], id)`)
    .execute();
  return Promise.all(
    geofences.map(async (geofence) => ({
      ...geofence,
      altPolicy: geofence.altPolicyId ? await getPolicy(scope, policy.orgId, geofence.altPolicyId) : null,
    })),
  );
}
