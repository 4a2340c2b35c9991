import { randomUUID } from "node:crypto";
import type { AgentCommand, AgentPolicy, AuditEntry, Violation } from "../../../src/Api/types.ts";
import { createPolicy } from "../fixtures.ts";
import { createPage, createProblem, defineRoute } from "../route.ts";

export const ENROLLMENT_CODE = "7K4MQ9XD";

/** What the stand-in tells the phone that runs the app as an agent. */
export type AgentRouteState = {
  policy: AgentPolicy;
  violations: Violation[];
  auditEntries: AuditEntry[];
  /** Delivered by the next check-in, once. */
  commands: AgentCommand[];
};

export function createAgentRouteState(policySettings: Partial<AgentPolicy> = {}): AgentRouteState {
  const policy = { ...createPolicy(), kioskExitPinHash: null, ...policySettings };
  const applyPolicy: AgentCommand = {
    id: randomUUID(),
    type: "applyPolicy",
    payload: { policy },
    state: "delivered",
    cancelRequested: false,
  };
  return { policy, violations: [], auditEntries: [], commands: [applyPolicy] };
}

export const agentRoutes = [
  defineRoute("post", "/enroll", ({ body }) => {
    if (body.code !== ENROLLMENT_CODE) throw createProblem(400, "token_invalid");
    return { deviceId: randomUUID(), deviceName: body.name, organizationName: "Field Ops" };
  }),

  defineRoute("post", "/agent/checkin", ({ standIn }) => {
    const { policy, violations, commands } = standIn.state.agent;
    return {
      commands: commands.splice(0),
      deviceName: "Pixel 8a",
      organizationName: "Field Ops",
      assignedPolicy: { id: policy.id, name: policy.name, version: policy.version },
      violations,
    };
  }),

  defineRoute("post", "/agent/commands/{id}/state", ({ body }) => ({ state: body.state, cancelRequested: false })),

  defineRoute("get", "/agent/audit", ({ standIn, query }) => createPage(standIn.state.agent.auditEntries, query)),
];
