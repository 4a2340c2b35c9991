import { subHours } from "date-fns/subHours";
import { recordAudit } from "../audit/record.ts";
import type { Admin } from "../auth/principals.ts";
import { closeCommands } from "../commands/closing.ts";
import { getCommandTarget } from "../commands/targets.ts";
import { runTransaction, type Scope } from "../database/scope.ts";
import { Problem } from "../http/problem.ts";
import { lockDevice, type DeviceRow } from "./queries.ts";

const RETENTION_HOURS = 30 * 24;
/** Bounds the transaction, which also deletes each device's commands. The next run takes the rest. */
const PURGE_BATCH_SIZE = 500;

/** Ends management. From now on the device's requests get `device_retired`, on which the agent unenrolls. */
export function retireDevice(scope: Scope, admin: Admin, deviceId: string): Promise<void> {
  const { orgId } = admin;
  return runTransaction(scope, async (transaction) => {
    const device = await lockDevice(transaction, orgId, deviceId);
    if (device.managementState === "retired") return;
    // Retiring would release a lost phone with its data.
    if ((await getCommandTarget(transaction, device)).hasOpenWipe) throw new Problem("wipe_in_progress");

    await transaction.database
      .updateTable("devices")
      .set({ managementState: "retired", retiredAt: transaction.now })
      .where("id", "=", deviceId)
      .execute();
    await closeCommands(transaction, "cancelled", admin, (where) => where("deviceId", "=", deviceId));
    await recordAudit(transaction, { orgId, actor: admin, action: "device.retired", deviceId });
    transaction.publish({ kind: "change", orgId, topic: "devices", deviceId });
    transaction.publish({ kind: "change", orgId, topic: "policies" });
    transaction.publish({ kind: "wakeDevice", deviceId });
    transaction.publish({ kind: "disconnectDevice", deviceId });
  });
}

/** Records the first time that a retired device is told so. */
export function recordRetirementDelivery(scope: Scope, { id: deviceId, orgId }: DeviceRow): Promise<void> {
  return runTransaction(scope, async (transaction) => {
    const { numUpdatedRows } = await transaction.database
      .updateTable("devices")
      .set({ retirementDeliveredAt: transaction.now })
      .where("id", "=", deviceId)
      .where("retirementDeliveredAt", "is", null)
      .executeTakeFirst();
    if (numUpdatedRows === 0n) return;
    await recordAudit(transaction, { orgId, actor: "device", action: "device.released", deviceId });
    transaction.publish({ kind: "change", orgId, topic: "devices", deviceId });
  });
}

export async function isCredentialRetired({ database }: Scope, secretHash: string): Promise<boolean> {
  const rows = await database
    .selectFrom("retiredCredentials")
    .selectAll()
    .where("secretHash", "=", secretHash)
    .execute();
  return rows.length > 0;
}

/** Deletes the records of devices that were retired 30 days ago, keeping only their credential hashes. */
export function purgeRetiredDevices(scope: Scope): Promise<void> {
  return runTransaction(scope, async (transaction) => {
    const { database, now } = transaction;
    const devices = await database
      .selectFrom("devices")
      .select(["id", "orgId", "secretHash"])
      .where("retiredAt", "<=", subHours(now, RETENTION_HOURS))
      .limit(PURGE_BATCH_SIZE)
      .forUpdate()
      .skipLocked()
      .execute();
    if (devices.length === 0) return;

    await recordAudit(
      transaction,
      devices.map(({ id, orgId }) => ({ orgId, actor: "system", action: "device.purged", deviceId: id })),
    );
    const credentials = devices.map(({ secretHash }) => ({ secretHash }));
    const deviceIds = devices.map(({ id }) => id);
    await database.insertInto("retiredCredentials").values(credentials).execute();
    await database.deleteFrom("commands").where("deviceId", "in", deviceIds).execute();
    await database.deleteFrom("devices").where("id", "in", deviceIds).execute();
    for (const { orgId } of devices) transaction.publish({ kind: "change", orgId, topic: "devices" });
  });
}
