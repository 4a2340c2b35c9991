import { sql } from "kysely";
import type { Scope } from "../database/scope.ts";
import { isManagedExpression } from "../devices/status.ts";
import type { InstalledApp } from "./schemas.ts";

/** Makes the launchable apps of one inventory searchable at once. */
export async function addReportedApps({ database }: Scope, orgId: string, apps: InstalledApp[]): Promise<void> {
  const rows = apps
    .filter(({ isLaunchable }) => isLaunchable)
    .map(({ packageName, label }) => ({ orgId, packageName, label: label || packageName }))
    // Devices that insert in the same order cannot deadlock.
    .sort((first, second) => first.packageName.localeCompare(second.packageName));
  if (rows.length === 0) return;
  await database
    .insertInto("reportedApps")
    .values(rows)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/**
 * Makes `reported_apps` match the inventories of the managed devices. It also inserts, because an agent reports only
 * changes: nothing else would restore the apps of a device that is managed again, or one reported during the deletion.
 */
export async function rebuildReportedApps({ database }: Scope): Promise<void> {
  await sql`
    WITH installed_apps AS (
      SELECT org_id, "packageName" AS package_name, max(label) AS label
      FROM devices
      JOIN app_inventories ON device_id = devices.id
      CROSS JOIN jsonb_to_recordset(apps) AS app ("packageName" text, label text, "isLaunchable" boolean)
      WHERE ${isManagedExpression} AND "isLaunchable"
      GROUP BY org_id, "packageName"
    ), deletion AS (
      DELETE FROM reported_apps WHERE NOT EXISTS (
        SELECT FROM installed_apps
        WHERE org_id = reported_apps.org_id AND package_name = reported_apps.package_name
      )
    )
    INSERT INTO reported_apps (org_id, package_name, label)
    SELECT org_id, package_name, coalesce(nullif(label, ''), package_name) FROM installed_apps
    ON CONFLICT DO NOTHING`.execute(database);
}
