import { subHours } from "date-fns/subHours";
import { sql, type RawBuilder } from "kysely";
import type { DeviceStatus } from "./schemas.ts";

/** Eight missed polls. */
const OFFLINE_AFTER_HOURS = 2;

/** A device last seen before the returned time is offline. */
export function getOfflineThreshold(now: Date): Date {
  return subHours(now, OFFLINE_AFTER_HOURS);
}

/** Status is derived on reading, so that no job has to mark devices offline. */
export function buildStatusExpression(now: Date): RawBuilder<DeviceStatus> {
  return sql`CASE
    WHEN devices.management_state <> 'enrolled' THEN devices.management_state::text
    WHEN devices.last_seen_at IS NULL THEN 'pending'
    WHEN devices.last_seen_at < ${getOfflineThreshold(now)} THEN 'offline'
    ELSE 'active'
  END`;
}

/** Null for a device that has not checked in or is no longer managed. */
export const compliantExpression = sql<boolean | null>`CASE
  WHEN devices.management_state = 'enrolled' AND devices.last_seen_at IS NOT NULL THEN devices.violations = '{}'
END`;

/** True for a record that still takes commands and policies. */
export const isManagedExpression = sql<boolean>`(devices.management_state = 'enrolled' AND devices.superseded_at IS NULL)`;
