import { subHours } from "date-fns/subHours";
import { sql } from "kysely";
import type { CommandRow } from "../commands/queries.ts";
import { runTransaction, type Scope } from "../database/scope.ts";
import type { DeviceRow } from "../devices/queries.ts";
import { addReportedApps } from "./reportedApps.ts";
import type { DeviceApp, InstalledApp } from "./schemas.ts";

/** How long the outcome of a command stays beside its app. The command history keeps it afterwards. */
const OUTCOME_VISIBILITY_HOURS = 24;

type DeviceReference = Pick<DeviceRow, "id" | "orgId">;

export type Inventory = { apps: InstalledApp[]; reportedAt: Date | null };

export function storeInventory(scope: Scope, { id, orgId }: DeviceReference, apps: InstalledApp[]): Promise<void> {
  const inventory = { apps: JSON.stringify(apps), reportedAt: scope.now };
  return runTransaction(scope, async (transaction) => {
    await transaction.database
      .insertInto("appInventories")
      .values({ deviceId: id, ...inventory })
      .onConflict((conflict) => conflict.column("deviceId").doUpdateSet(inventory))
      .execute();
    await addReportedApps(transaction, orgId, apps);
    transaction.publish({ kind: "change", orgId, topic: "deviceApps", deviceId: id });
  });
}

export async function readInventory({ database }: Scope, deviceId: string): Promise<Inventory> {
  const inventory = await database
    .selectFrom("appInventories")
    .select([sql<InstalledApp[]>`apps`.as("apps"), "reportedAt"])
    .where("deviceId", "=", deviceId)
    .executeTakeFirst();
  return inventory ?? { apps: [], reportedAt: null };
}

/** Adds to each app whether it is managed and whether the catalog has a newer version. */
export async function compareWithCatalog(scope: Scope, orgId: string, apps: InstalledApp[]): Promise<DeviceApp[]> {
  const rows = await scope.database
    .selectFrom("catalogApps")
    .select(["id as catalogAppId", "packageName", "versionCode", "versionName"])
    .where("orgId", "=", orgId)
    .where(sql<boolean>`package_name = ANY(${apps.map(({ packageName }) => packageName)})`)
    .execute();
  const catalog = new Map(rows.map((row) => [row.packageName, row]));

  return apps.map((app) => {
    const catalogApp = catalog.get(app.packageName);
    // The catalog's version code is editable and may exceed the APK's. Such a version must be offered only once.
    const currentVersionCode = Math.max(app.versionCode, app.catalogVersionCode ?? 0);
    const update = catalogApp && catalogApp.versionCode > currentVersionCode ? catalogApp : null;
    return { ...app, managed: app.catalogVersionCode !== null, update };
  });
}

/** Returns the latest command for each package, if it is open or finished recently. */
export function listLatestAppCommands({ database, now }: Scope, deviceId: string): Promise<CommandRow[]> {
  const packageName = sql<string>`payload ->> 'packageName'`;
  return database
    .selectFrom("commands")
    .selectAll()
    .distinctOn(packageName)
    .where("deviceId", "=", deviceId)
    .where("type", "in", ["installApp", "uninstallApp", "setAppConfig"])
    .where((where) => where("finishedAt", "is", null).or("finishedAt", ">", subHours(now, OUTCOME_VISIBILITY_HOURS)))
    .orderBy(packageName)
    .orderBy("sequence", "desc")
    .execute();
}
