import { startAgentRunner, type AgentRunner } from "../Simulator/agentRunner.ts";
import { ALL_CAPABILITIES } from "../Simulator/deviceState.ts";
import {
  createSimulatedDevice,
  type SimulatedDevice,
  type SimulatedDeviceOptions,
} from "../Simulator/simulatedDevice.ts";
import type { AdminClient } from "./adminClient.ts";

export type Assignment = { groupId?: string; policyId?: string };

/** A simulated device whose real agent runs in this process. */
export type RunningDevice = SimulatedDevice & { runner: AgentRunner };

export type ManagedDevice = RunningDevice & { id: string };

/** The device is fully managed unless `options.state` lists its capabilities. */
export async function startDevice(options: SimulatedDeviceOptions): Promise<RunningDevice> {
  const device = createSimulatedDevice({ ...options, state: { capabilities: ALL_CAPABILITIES, ...options.state } });
  return { ...device, runner: await startAgentRunner(device) };
}

/** Enrolls `device` with a new token, and resolves with its ID once it has applied its policy and checked in. */
export async function enrollRunningDevice(
  admin: AdminClient,
  device: RunningDevice,
  assignment: Assignment,
): Promise<string> {
  const { code } = await admin.createEnrollmentToken(assignment);
  const agent = device.runner.getAgent();
  await agent.enroll({ serverUrl: admin.serverUrl, code });
  await agent.finishSetup();
  await agent.waitUntilIdle();
  await agent.synchronize();
  const { enrollment } = agent.store.getState();
  if (!enrollment) throw new Error(`${device.store.getState().name} has no enrollment after enrolling.`);
  return enrollment.deviceId;
}
