import { subHours } from "date-fns/subHours";
import { sql, type Expression, type SqlBool } from "kysely";
import type { Admin } from "../auth/principals.ts";
import { auditCommands } from "../commands/auditing.ts";
import {
  findCommandBlocker,
  findManagementBlocker,
  type CommandBlocker,
  type CommandTarget,
} from "../commands/availability.ts";
import { insertCommands } from "../commands/queue.ts";
import { listCommandTargets } from "../commands/targets.ts";
import { runTransaction, type Scope } from "../database/scope.ts";
import { assignGroup, assignPolicy } from "../devices/assignment.ts";
import { buildDeviceCondition } from "../devices/filter.ts";
import type { BulkOutcome, BulkRequest } from "./schemas.ts";

const MAX_NAMES_PER_REASON = 20;
/** Far longer than any client keeps retrying. */
const RETENTION_HOURS = 7 * 24;

type Action = BulkRequest["action"];

function buildSelectionCondition(orgId: string, selection: BulkRequest["selection"], now: Date): Expression<SqlBool> {
  return selection.type === "devices"
    ? sql`devices.org_id = ${orgId} AND devices.id = ANY(${selection.deviceIds})`
    : sql`${buildDeviceCondition(orgId, selection.filter, now)} AND devices.id <> ALL(${selection.excludedDeviceIds})`;
}

function findActionBlocker({ type }: Action, device: CommandTarget): CommandBlocker | null {
  if (type === "moveToGroup") return findManagementBlocker(device);
  return findCommandBlocker(type === "assignPolicy" ? "applyPolicy" : type, device);
}

/** Returns the IDs of the devices that the action changed. */
async function applyAction(transaction: Scope, admin: Admin, action: Action, deviceIds: string[]): Promise<string[]> {
  if (action.type === "assignPolicy") return assignPolicy(transaction, admin, deviceIds, action.policyId);
  if (action.type === "moveToGroup") return assignGroup(transaction, admin, deviceIds, action.groupId);
  const command = { orgId: admin.orgId, sender: admin, type: action.type, subject: null, payload: {} };
  await auditCommands(transaction, "command.requested", await insertCommands(transaction, deviceIds, command));
  return deviceIds;
}

async function executeRequest(
  transaction: Scope,
  admin: Admin,
  { selection, action }: BulkRequest,
): Promise<BulkOutcome> {
  const condition = buildSelectionCondition(admin.orgId, selection, transaction.now);
  const devices = await listCommandTargets(transaction, condition);
  const eligibleIds = devices.filter((device) => !findActionBlocker(action, device)).map(({ id }) => id);
  const changedIds = new Set(await applyAction(transaction, admin, action, eligibleIds));

  const skippedDevices = devices.filter(({ id }) => !changedIds.has(id));
  const devicesByReason = Map.groupBy(skippedDevices, (device) => findActionBlocker(action, device) ?? "unchanged");
  const skipped: BulkOutcome["skipped"] = [...devicesByReason].map(([reason, group]) => ({
    reason,
    count: group.length,
    deviceNames: group.slice(0, MAX_NAMES_PER_REASON).map(({ name }) => name),
  }));
  const missingCount = selection.type === "devices" ? new Set(selection.deviceIds).size - devices.length : 0;
  if (missingCount > 0) skipped.push({ reason: "not_found", count: missingCount, deviceNames: [] });
  return { appliedCount: changedIds.size, skipped };
}

/** Applies one action to many devices in one transaction. Repeating a request returns its first outcome. */
export function runBulkAction(scope: Scope, admin: Admin, request: BulkRequest): Promise<BulkOutcome> {
  const key = { orgId: admin.orgId, id: request.id };
  return runTransaction(scope, async (transaction) => {
    const { database, now } = transaction;
    // A concurrent repeat waits here until the first request commits, and then reads its outcome.
    const bulkAction = await database
      .insertInto("bulkActions")
      .values({ ...key, createdAt: now })
      .onConflict((conflict) => conflict.columns(["orgId", "id"]).doUpdateSet({ createdAt: now }))
      .returning("outcome")
      .executeTakeFirstOrThrow();
    if (bulkAction.outcome) return bulkAction.outcome;

    const outcome = await executeRequest(transaction, admin, request);
    await database
      .updateTable("bulkActions")
      .set({ outcome })
      .where(({ and }) => and(key))
      .execute();
    return outcome;
  });
}

export async function purgeBulkActions({ database, now }: Scope): Promise<void> {
  await database.deleteFrom("bulkActions").where("createdAt", "<=", subHours(now, RETENTION_HOURS)).execute();
}
