import { sql } from "kysely";
import { runTransaction, type Scope } from "../database/scope.ts";
import type { DeviceRow } from "../devices/queries.ts";
import { addReportedApps } from "./reportedApps.ts";
import type { InstalledApp } from "./schemas.ts";

export type Inventory = { apps: InstalledApp[]; reportedAt: Date | null };

export function storeInventory(scope: Scope, { id, orgId }: DeviceRow, apps: InstalledApp[]): Promise<void> {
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
