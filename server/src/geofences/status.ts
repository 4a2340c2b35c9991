import { sql } from "kysely";
import { recordAudit } from "../audit/record.ts";
import type { Admin } from "../auth/principals.ts";
import { runTransaction, type Scope } from "../database/scope.ts";
import { getDevice } from "../devices/queries.ts";
import { createNotFoundProblem } from "../http/problem.ts";
import { ALERT_OUTCOMES } from "./crossings.ts";
import type { GeofenceStatus } from "./schemas.ts";

export async function getGeofenceStatus(scope: Scope, orgId: string, deviceId: string): Promise<GeofenceStatus> {
  const { database } = scope;
  const device = await getDevice(scope, orgId, deviceId);
  // A device that is retired or wiped never reports that it has lifted the policy.
  const activeGeofenceId = device.managementState === "enrolled" ? device.activeGeofenceId : null;
  const alternatePolicy = await database
    .selectFrom("geofences")
    .innerJoin("policies", "policies.id", "geofences.altPolicyId")
    .select(["policies.id as policyId", "policies.name as policyName", "passcodeMinLength"])
    .select(["geofences.name as geofenceName", "trigger"])
    .where("geofences.id", "=", activeGeofenceId)
    .where("geofences.orgId", "=", orgId)
    .executeTakeFirst();
  const latestAlert = await database
    .selectFrom("geofenceCrossings")
    .selectAll()
    .select(sql<number>`count(*) OVER ()`.as("alertCount"))
    .where("deviceId", "=", deviceId)
    .where("outcome", "in", ALERT_OUTCOMES)
    .where("dismissedAt", "is", null)
    .orderBy("occurredAt", "desc")
    .limit(1)
    .executeTakeFirst();
  return {
    alternatePolicy: alternatePolicy ?? null,
    latestAlert: latestAlert ?? null,
    alertCount: latestAlert?.alertCount ?? 0,
  };
}

/** Dismisses the alert `alertId` and the earlier ones. One that arrives meanwhile stays. */
export function dismissAlerts(scope: Scope, admin: Admin, deviceId: string, alertId: string): Promise<void> {
  const { orgId } = admin;
  return runTransaction(scope, async (transaction) => {
    const { database, now } = transaction;
    await getDevice(transaction, orgId, deviceId);
    const alert = await database
      .selectFrom("geofenceCrossings")
      .select("occurredAt")
      .where("deviceId", "=", deviceId)
      .where("id", "=", alertId)
      .executeTakeFirstOrThrow(createNotFoundProblem);
    const { numUpdatedRows } = await database
      .updateTable("geofenceCrossings")
      .set({ dismissedAt: now })
      .where("deviceId", "=", deviceId)
      .where("occurredAt", "<=", alert.occurredAt)
      .where("dismissedAt", "is", null)
      .executeTakeFirst();
    if (numUpdatedRows === 0n) return;
    await recordAudit(transaction, { orgId, actor: admin, action: "geofence.alertDismissed", deviceId });
    transaction.publish({ kind: "change", orgId, topic: "devices", deviceId });
  });
}
