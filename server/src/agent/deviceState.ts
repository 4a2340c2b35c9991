import { isDeepStrictEqual } from "node:util";
import { recordAudit, type AuditInput } from "../audit/record.ts";
import { runTransaction, type Scope } from "../database/scope.ts";
import { updateRows } from "../database/updateRows.ts";
import type { Violation } from "../devices/capabilities.ts";
import type { DeviceRow } from "../devices/queries.ts";
import { getOfflineThreshold } from "../devices/status.ts";
import type { CheckInRequest } from "./schemas.ts";

/** Consoles are told at once when one of these changes. Battery and last-seen time wait for their next refresh. */
const PUBLISHED_FIELDS = [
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

export type StateChange = { device: DeviceRow; state: CheckInRequest & { violations: Violation[] } };

/**
 * Every device is briefly out of date in every rollout, so `policy` is not audited. Nor does it end the earlier
 * violations, because the device has yet to check itself against the new policy.
 */
function listAuditedViolations({ device, state }: StateChange): Violation[] {
  if (isDeepStrictEqual(state.violations, ["policy"])) return device.auditedViolations;
  return state.violations.filter((violation) => violation !== "policy");
}

/** Audits a new violation and the end of the last one. A device that fixes one of several is still non-compliant. */
function listAuditEntries(change: StateChange): AuditInput[] {
  const { device } = change;
  const previousViolations = device.auditedViolations;
  const violations = listAuditedViolations(change);
  const entry = { orgId: device.orgId, actor: "system", deviceId: device.id } as const;
  if (violations.some((violation) => !previousViolations.includes(violation))) {
    return [{ ...entry, action: "compliance.violated", detail: violations.join(",") }];
  }
  return violations.length === 0 && previousViolations.length > 0 ? [{ ...entry, action: "compliance.met" }] : [];
}

function publishStateChange(scope: Scope, { device, state }: StateChange): void {
  const wasActive = device.lastSeenAt !== null && device.lastSeenAt >= getOfflineThreshold(scope.now);
  if (wasActive && PUBLISHED_FIELDS.every((field) => isDeepStrictEqual(device[field], state[field]))) return;
  scope.publish({ kind: "change", orgId: device.orgId, topic: "devices", deviceId: device.id });
  // Rollout counts derive from the same fields.
  scope.publish({ kind: "change", orgId: device.orgId, topic: "policies" });
}

/** Stores what the devices reported, and audits each change of compliance. */
export async function storeDeviceStates(scope: Scope, changes: StateChange[]): Promise<void> {
  const rows = changes.map(({ device, state }) => ({
    id: device.id,
    ...state,
    auditedViolations: listAuditedViolations({ device, state }),
    pushToken: state.pushToken ?? device.pushToken,
    lastSeenAt: scope.now,
  }));
  const auditEntries = changes.flatMap(listAuditEntries);
  if (auditEntries.length === 0) {
    await updateRows(scope, "devices", rows);
  } else {
    await runTransaction(scope, async (transaction) => {
      await updateRows(transaction, "devices", rows);
      await recordAudit(transaction, auditEntries);
    });
  }
  for (const change of changes) publishStateChange(scope, change);
}
