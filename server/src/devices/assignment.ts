import { sql } from "kysely";
import { recordAudit } from "../audit/record.ts";
import type { Admin } from "../auth/principals.ts";
import type { Scope } from "../database/scope.ts";
import { getGroup } from "../groups/queries.ts";
import { getPolicy } from "../policies/queries.ts";
import { queuePolicy } from "../policies/rollout.ts";
import { publishDeviceChanges } from "./changes.ts";

/** Moves the devices to `groupId`, or out of any group if it is null. Returns the IDs of those that changed. */
export async function assignGroup(
  transaction: Scope,
  admin: Admin,
  deviceIds: string[],
  groupId: string | null,
): Promise<string[]> {
  const { orgId } = admin;
  const detail = groupId ? (await getGroup(transaction, orgId, groupId)).name : "";
  const devices = await transaction.database
    .updateTable("devices")
    .set({ groupId })
    .where("orgId", "=", orgId)
    .where(sql<boolean>`id = ANY(${deviceIds})`)
    .where("groupId", "is distinct from", groupId)
    .returning("id")
    .execute();
  const changedIds = devices.map(({ id }) => id);
  await recordAudit(
    transaction,
    changedIds.map((deviceId) => ({ orgId, actor: admin, action: "device.groupChanged", deviceId, detail })),
  );
  publishDeviceChanges(transaction, orgId, "devices", changedIds);
  transaction.publish({ kind: "change", orgId, topic: "groups" });
  return changedIds;
}

/** Assigns `policyId` and sends it to the devices. Returns the IDs of those that changed. */
export async function assignPolicy(
  transaction: Scope,
  admin: Admin,
  deviceIds: string[],
  policyId: string,
): Promise<string[]> {
  const { orgId } = admin;
  const policy = await getPolicy(transaction, orgId, policyId);
  const devices = await transaction.database
    .updateTable("devices")
    .set({ policyId })
    .where("orgId", "=", orgId)
    .where(sql<boolean>`id = ANY(${deviceIds})`)
    .where("policyId", "<>", policyId)
    .returning("id")
    .execute();
  const changedIds = devices.map(({ id }) => id);
  await queuePolicy(transaction, policy, admin, changedIds);
  await recordAudit(
    transaction,
    changedIds.map((deviceId) => ({
      orgId,
      actor: admin,
      action: "device.policyChanged",
      deviceId,
      detail: policy.name,
    })),
  );
  publishDeviceChanges(transaction, orgId, "devices", changedIds);
  transaction.publish({ kind: "change", orgId, topic: "policies" });
  return changedIds;
}
