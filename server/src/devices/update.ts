import { recordAudit } from "../audit/record.ts";
import type { Admin } from "../auth/principals.ts";
import { findManagementBlocker } from "../commands/availability.ts";
import { assertCommandAvailable } from "../commands/targets.ts";
import { runTransaction, type Scope } from "../database/scope.ts";
import { Problem } from "../http/problem.ts";
import { assignGroup, assignPolicy } from "./assignment.ts";
import { lockDevice, type DeviceRow } from "./queries.ts";
import type { DeviceUpdate } from "./schemas.ts";

async function renameDevice(transaction: Scope, admin: Admin, device: DeviceRow, name: string): Promise<void> {
  const { id: deviceId, orgId } = device;
  await transaction.database.updateTable("devices").set({ name }).where("id", "=", deviceId).execute();
  await recordAudit(transaction, { orgId, actor: admin, action: "device.renamed", deviceId, detail: device.name });
  // Topic-wide, because the device's position in the list changes.
  transaction.publish({ kind: "change", orgId, topic: "devices" });
}

export function updateDevice(scope: Scope, admin: Admin, deviceId: string, update: DeviceUpdate): Promise<void> {
  const { name, groupId, policyId } = update;
  return runTransaction(scope, async (transaction) => {
    const device = await lockDevice(transaction, admin.orgId, deviceId);
    const blocker = findManagementBlocker(device);
    if (blocker) throw new Problem(blocker);
    if (name !== undefined && name !== device.name) await renameDevice(transaction, admin, device, name);
    if (groupId !== undefined) await assignGroup(transaction, admin, [deviceId], groupId);
    if (policyId !== undefined && policyId !== device.policyId) {
      await assertCommandAvailable(transaction, "applyPolicy", device);
      await assignPolicy(transaction, admin, [deviceId], policyId);
    }
  });
}
