import { isDeepStrictEqual } from "node:util";
import { recordAudit } from "../audit/record.ts";
import { deliverCommands } from "../commands/delivery.ts";
import { runTransaction, type Scope } from "../database/scope.ts";
import type { Violation } from "../devices/capabilities.ts";
import type { DeviceRow } from "../devices/queries.ts";
import { getOfflineThreshold } from "../devices/status.ts";
import { restoreSupersededDevice } from "../enrollment/supersession.ts";
import { findViolations, isPolicyApplied } from "../policies/compliance.ts";
import type { PolicyRow } from "../policies/queries.ts";
import { isPolicyRetryDue, queuePolicy } from "../policies/rollout.ts";
import type { CheckInRequest, CheckInResponse } from "./schemas.ts";

/** Consoles are told at once when one of these changes. Battery and last-seen time wait for their next refresh. */
const ANNOUNCED_FIELDS = [
  "violations",
  "capabilities",
  "appliedPolicyId",
  "appliedPolicyVersion",
  "passcodeStatus",
  "kioskActive",
  "activeGeofenceId",
  "osVersion",
  "patchDate",
] as const;

type DeviceState = CheckInRequest & { violations: Violation[]; lastSeenAt: Date };

/** Every device is briefly out of date in every rollout, and `applyPolicy` is audited by itself. */
function listAuditedViolations(violations: Violation[]): Violation[] {
  return violations.filter((violation) => violation !== "policy");
}

async function storeState(scope: Scope, device: DeviceRow, state: DeviceState): Promise<void> {
  const { id: deviceId, orgId } = device;
  const updateDevice = ({ database }: Scope): Promise<unknown> =>
    database.updateTable("devices").set(state).where("id", "=", deviceId).execute();

  const violations = listAuditedViolations(state.violations);
  if (isDeepStrictEqual(violations, listAuditedViolations(device.violations))) {
    await updateDevice(scope);
  } else {
    await runTransaction(scope, async (transaction) => {
      await updateDevice(transaction);
      const action = violations.length === 0 ? "compliance.met" : "compliance.violated";
      await recordAudit(transaction, { orgId, actor: "system", action, deviceId, detail: violations.join(",") });
    });
  }

  const wasActive = device.lastSeenAt !== null && device.lastSeenAt >= getOfflineThreshold(scope.now);
  if (!wasActive || ANNOUNCED_FIELDS.some((field) => !isDeepStrictEqual(device[field], state[field]))) {
    scope.publish({ kind: "change", orgId, topic: "devices", deviceId });
    // Rollout counts derive from the same fields.
    scope.publish({ kind: "change", orgId, topic: "policies" });
  }
}

function getAssignedPolicy({ database }: Scope, device: DeviceRow): Promise<PolicyRow & { organizationName: string }> {
  return database
    .selectFrom("policies")
    .innerJoin("organizations", "organizations.id", "policies.orgId")
    .selectAll("policies")
    .select("organizations.name as organizationName")
    .where("policies.id", "=", device.policyId)
    .executeTakeFirstOrThrow();
}

export async function checkIn(scope: Scope, device: DeviceRow, report: CheckInRequest): Promise<CheckInResponse> {
  if (device.supersededAt) await restoreSupersededDevice(scope, device);
  const policy = await getAssignedPolicy(scope, device);
  const violations = findViolations(policy, report, scope.now);
  await storeState(scope, device, { ...report, violations, lastSeenAt: scope.now });

  let commands = await deliverCommands(scope, device);
  const needsPolicy =
    device.managementState === "enrolled" &&
    !isPolicyApplied(policy, report) &&
    !commands.some(({ type }) => type === "applyPolicy" || type === "wipe");
  if (needsPolicy && (await isPolicyRetryDue(scope, policy, device.id))) {
    await runTransaction(scope, (transaction) => queuePolicy(transaction, policy, null, [device.id]));
    commands = await deliverCommands(scope, device);
  }
  return {
    commands,
    deviceName: device.name,
    organizationName: policy.organizationName,
    assignedPolicy: policy,
    violations,
  };
}
