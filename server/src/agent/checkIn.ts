import { deliverCommands } from "../commands/delivery.ts";
import type { AgentCommand } from "../commands/schemas.ts";
import { runTransaction, type Scope } from "../database/scope.ts";
import { lockDevice, type DeviceRow } from "../devices/queries.ts";
import { restoreSupersededDevice } from "../enrollment/supersession.ts";
import { Problem } from "../http/problem.ts";
import { findViolations, isPolicyApplied } from "../policies/compliance.ts";
import type { PolicyRow } from "../policies/queries.ts";
import { isPolicyRetryDue, queuePolicy } from "../policies/rollout.ts";
import { storeDeviceStates, type StateChange } from "./deviceState.ts";
import type { CheckInRequest, CheckInResponse } from "./schemas.ts";

export type CheckInInput = { device: DeviceRow; report: CheckInRequest };

type Evaluation = StateChange & { policy: PolicyRow & { organizationName: string } };

async function evaluateReports({ database, now }: Scope, inputs: CheckInInput[]): Promise<Evaluation[]> {
  const policies = await database
    .selectFrom("policies")
    .innerJoin("organizations", "organizations.id", "policies.orgId")
    .selectAll("policies")
    .select("organizations.name as organizationName")
    .where("policies.id", "in", [...new Set(inputs.map(({ device }) => device.policyId))])
    .execute();
  return inputs.map(({ device, report }) => {
    const policy = policies.find(({ id }) => id === device.policyId);
    if (!policy) throw new Problem("conflict");
    return { device, policy, state: { ...report, violations: findViolations(policy, report, now) } };
  });
}

/** Adds `applyPolicy` for a device that is out of date and has none open, so that it converges after a failure or expiry. */
async function addPolicyIfDue(
  scope: Scope,
  { device, policy, state }: Evaluation,
  commands: AgentCommand[],
): Promise<AgentCommand[]> {
  const needsPolicy =
    device.managementState === "enrolled" &&
    !isPolicyApplied(policy, state) &&
    !commands.some(({ type }) => type === "applyPolicy" || type === "wipe");
  if (!needsPolicy || !(await isPolicyRetryDue(scope, policy, device.id))) return commands;
  await runTransaction(scope, async (transaction) => {
    // An administrator may have assigned another policy since the request began, and its command must stay.
    const { policyId } = await lockDevice(transaction, device.orgId, device.id);
    if (policyId === policy.id) await queuePolicy(transaction, policy, null, [device.id]);
  });
  return (await deliverCommands(scope, [device.id])).get(device.id) ?? [];
}

/** Returns a response per input. The number of statements does not grow with the number of routine check-ins. */
export async function checkInDevices(scope: Scope, inputs: CheckInInput[]): Promise<CheckInResponse[]> {
  for (const { device } of inputs) {
    if (device.supersededAt) await restoreSupersededDevice(scope, device);
  }
  const evaluations = await evaluateReports(scope, inputs);
  await storeDeviceStates(scope, evaluations);
  const commandsByDevice = await deliverCommands(
    scope,
    inputs.map(({ device }) => device.id),
  );

  return Promise.all(
    evaluations.map(async (evaluation) => ({
      commands: await addPolicyIfDue(scope, evaluation, commandsByDevice.get(evaluation.device.id) ?? []),
      deviceName: evaluation.device.name,
      organizationName: evaluation.policy.organizationName,
      assignedPolicy: evaluation.policy,
      violations: evaluation.state.violations,
    })),
  );
}
