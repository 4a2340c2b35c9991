import { subHours } from "date-fns/subHours";
import { sql } from "kysely";
import type { Scope } from "../database/scope.ts";

const RETENTION_HOURS = 30 * 24;
/** Bounds one statement. 10,000 devices at the shortest interval add 20,000 points between two runs. */
const PURGE_BATCH_SIZE = 20_000;

/** A point recorded at or before the returned time is deleted. */
export function getRetentionThreshold(now: Date): Date {
  return subHours(now, RETENTION_HOURS);
}

export async function purgeLocations({ database, now }: Scope): Promise<void> {
  const threshold = getRetentionThreshold(now);
  let deletedCount: number;
  do {
    const { numAffectedRows } = await sql`
      DELETE FROM location_points WHERE ctid = ANY(ARRAY(
        SELECT ctid FROM location_points WHERE recorded_at <= ${threshold}
        LIMIT ${PURGE_BATCH_SIZE} FOR UPDATE SKIP LOCKED
      ))`.execute(database);
    deletedCount = Number(numAffectedRows);
  } while (deletedCount === PURGE_BATCH_SIZE);
  await database.deleteFrom("geofenceCrossings").where("receivedAt", "<=", threshold).execute();
}
