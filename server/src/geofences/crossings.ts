import { describeDelay } from "../audit/delay.ts";
import { recordAudit } from "../audit/record.ts";
import type { Scope } from "../database/scope.ts";
import type { DeviceRow } from "../devices/queries.ts";
import type { CrossingOutcome, GeofenceStatus } from "./schemas.ts";

type Crossing = NonNullable<GeofenceStatus["latestAlert"]>;

/** An action that failed needs an administrator as much as an alert does. */
export const ALERT_OUTCOMES: CrossingOutcome[] = ["alerted", "lockFailed", "policyFailed"];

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
