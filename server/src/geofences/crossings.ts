import { sql } from "kysely";
import { describeDelay } from "../audit/delay.ts";
import { recordAudit } from "../audit/record.ts";
import type { Admin } from "../auth/principals.ts";
import { runTransaction, type Scope } from "../database/scope.ts";
import { getDevice, type DeviceRow } from "../devices/queries.ts";
import { createNotFoundProblem } from "../http/problem.ts";
import type { CrossingOutcome, GeofenceStatus } from "./schemas.ts";

type Crossing = NonNullable<GeofenceStatus["latestAlert"]>;

/** An action that failed needs an administrator as much as an alert does. */
const ALERT_OUTCOMES: CrossingOutcome[] = ["alerted", "lockFailed", "policyFailed"];

function describeCrossing({ direction, geofenceName, outcome, occurredAt }: Crossing, now: Date): string {
  if (outcome === "policyWithdrawn") return geofenceName;
  const movement = `${direction === "enter" ? "entered" : "left"} ${geofenceName}`;
  return `${movement} ${describeDelay(occurredAt, now)}`.trimEnd();
}

/** Stores and audits the crossings that were not reported before. */
export async function recordCrossings(transaction: Scope, device: DeviceRow, crossings: Crossing[]): Promise<void> {
  if (crossings.length === 0) return;
  const { id: deviceId, orgId } = device;
  const newCrossings = await transaction.database
    .insertInto("geofenceCrossings")
    .values(crossings.map((crossing) => ({ ...crossing, deviceId, receivedAt: transaction.now })))
    .onConflict((conflict) => conflict.doNothing())
    .returning(["id", "geofenceName", "direction", "outcome", "occurredAt"])
    .execute();
  await recordAudit(
    transaction,
    newCrossings.map((crossing) => ({
      orgId,
      deviceId,
      actor: "device",
      action: `geofence.${crossing.outcome}`,
      detail: describeCrossing(crossing, transaction.now),
    })),
  );

  // A device that was offline may report many at once. One notice is enough, since its screen shows their number.
  const alert = newCrossings.findLast(({ outcome }) => ALERT_OUTCOMES.includes(outcome));
  if (!alert) return;
  const { id, geofenceName, direction, outcome } = alert;
  const event = { id, geofenceName, direction, outcome, deviceId, deviceName: device.name };
  transaction.publish({ kind: "geofenceAlert", orgId, event });
  transaction.publish({ kind: "change", orgId, topic: "devices", deviceId });
}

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
