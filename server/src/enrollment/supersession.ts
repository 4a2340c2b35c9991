import { recordAudit } from "../audit/record.ts";
import type { Scope } from "../database/scope.ts";
import { runWithUniqueName } from "../devices/names.ts";
import { lockDevice, type DeviceRow } from "../devices/queries.ts";

/**
 * Hides the organization's earlier records of `hardwareId`. The ID is self-reported, so their credentials and
 * commands stay valid: claiming a lost phone's ID must not release that phone.
 */
export async function supersedeDevices(transaction: Scope, orgId: string, hardwareId: string): Promise<void> {
  const devices = await transaction.database
    .updateTable("devices")
    .set({ supersededAt: transaction.now })
    .where("orgId", "=", orgId)
    .where("hardwareId", "=", hardwareId)
    .where("supersededAt", "is", null)
    .returning("id")
    .execute();
  await recordAudit(
    transaction,
    devices.map(({ id }) => ({ orgId, actor: "system", action: "device.superseded", deviceId: id })),
  );
}

/** Shows a superseded record again, because its credential checked in. */
export function restoreSupersededDevice(scope: Scope, { id: deviceId, orgId, name }: DeviceRow): Promise<void> {
  return runWithUniqueName(scope, { orgId, name }, async (transaction, uniqueName) => {
    const device = await lockDevice(transaction, orgId, deviceId);
    if (!device.supersededAt) return;
    await transaction.database
      .updateTable("devices")
      .set({ name: uniqueName, supersededAt: null })
      .where("id", "=", deviceId)
      .execute();
    await recordAudit(transaction, { orgId, actor: "device", action: "device.returned", deviceId });
    transaction.publish({ kind: "change", orgId, topic: "devices" });
  });
}
