import type { SqlBool } from "kysely";
import { runTransaction, type Scope } from "../database/scope.ts";
import type { DeviceRow } from "../devices/queries.ts";
import { recordCrossings } from "../geofences/crossings.ts";
import { getRetentionThreshold } from "./retention.ts";
import type { LocationReport } from "./schemas.ts";

/** Uses only the age that the device's clock gives, so that a clock that is wrong by days changes nothing. */
function convertToServerTime(deviceTimeMs: number, report: LocationReport, now: Date): Date {
  const ageMs = Math.max(0, report.deviceTimeMs - deviceTimeMs);
  return new Date(Math.max(0, now.getTime() - ageMs));
}

function getReportingState(
  { database }: Scope,
  device: DeviceRow,
): Promise<{ intervalMin: number; hasPoints: SqlBool }> {
  return database
    .selectFrom("policies")
    .select(({ exists, selectFrom }) => [
      "locationIntervalMin as intervalMin",
      exists(selectFrom("locationPoints").select("deviceId").where("deviceId", "=", device.id)).as("hasPoints"),
    ])
    .where("id", "=", device.policyId)
    .executeTakeFirstOrThrow();
}

/** Points are discarded while the assigned policy has reporting off. Crossings have happened and are always audited. */
export function storeLocationReport(scope: Scope, device: DeviceRow, report: LocationReport): Promise<void> {
  const { now } = scope;
  const points = report.points
    .map(({ deviceTimeMs, ...point }) => ({
      ...point,
      deviceId: device.id,
      recordedAt: convertToServerTime(deviceTimeMs, report, now),
    }))
    .filter(({ recordedAt }) => recordedAt > getRetentionThreshold(now));
  const crossings = report.crossings.map(({ deviceTimeMs, ...crossing }) => ({
    ...crossing,
    occurredAt: convertToServerTime(deviceTimeMs, report, now),
  }));

  return runTransaction(scope, async (transaction) => {
    const { intervalMin, hasPoints } = await getReportingState(transaction, device);
    if (intervalMin > 0 && points.length > 0) {
      await transaction.database
        .insertInto("locationPoints")
        .values(points)
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    }
    // An open map polls for routine reports; publishing each would make it reload the whole fleet continuously.
    if (!hasPoints || crossings.length > 0) {
      transaction.publish({ kind: "change", orgId: device.orgId, topic: "locations", deviceId: device.id });
    }
    await recordCrossings(transaction, device, crossings);
  });
}
