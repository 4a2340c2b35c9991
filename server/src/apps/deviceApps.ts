import { subHours } from "date-fns/subHours";
import { sql } from "kysely";
import type { CommandRow } from "../commands/queries.ts";
import type { Scope } from "../database/scope.ts";
import type { DeviceRow } from "../devices/queries.ts";
import { readInventory } from "./inventory.ts";
import type { DeviceApp, InstalledApp } from "./schemas.ts";

/** How long the outcome of a command stays beside its app. The command history keeps it afterwards. */
const OUTCOME_VISIBILITY_HOURS = 24;

type DeviceApps = { apps: DeviceApp[]; reportedAt: Date | null; commands: CommandRow[] };

/** Adds to each app whether it is managed and whether the catalog has a newer version. */
async function compareWithCatalog(scope: Scope, orgId: string, apps: InstalledApp[]): Promise<DeviceApp[]> {
  const rows = await scope.database
    .selectFrom("catalogApps")
    .select(["id as catalogAppId", "packageName", "versionCode", "versionName"])
    .where("orgId", "=", orgId)
    .where(sql<boolean>`package_name = ANY(${apps.map(({ packageName }) => packageName)})`)
    .execute();
  const catalogAppsByPackage = new Map(rows.map((row) => [row.packageName, row]));

  return apps.map((app) => {
    const catalogApp = catalogAppsByPackage.get(app.packageName);
    // The catalog's version code is editable and may exceed the APK's. Such a version must be offered only once.
    const currentVersionCode = Math.max(app.versionCode, app.catalogVersionCode ?? 0);
    const update = catalogApp && catalogApp.versionCode > currentVersionCode ? catalogApp : null;
    return { ...app, managed: app.catalogVersionCode !== null, update };
  });
}

/** Returns the latest command for each package, if it is open or finished recently. */
function listLatestAppCommands({ database, now }: Scope, deviceId: string): Promise<CommandRow[]> {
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

export async function readDeviceApps(scope: Scope, device: DeviceRow): Promise<DeviceApps> {
  // An agent sends its inventory before its result, so in this order no success is returned without its effect.
  const commands = await listLatestAppCommands(scope, device.id);
  const { apps, reportedAt } = await readInventory(scope, device.id);
  return { apps: await compareWithCatalog(scope, device.orgId, apps), reportedAt, commands };
}
