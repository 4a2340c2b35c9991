import { randomUUID } from "node:crypto";
import {
  createEnrollmentToken,
  createGroup,
  createPolicy,
  createPolicyInput,
  sendCommand,
} from "../support/factories.ts";

export const unscopedOperations = [
  "signOut",
  "createOrganization",
  "updateOrganization",
  "createGroup",
  "createPolicy",
  // events/streams.test.ts checks that events stay within one organization and one device.
  "streamAgentEvents",
  "streamConsoleEvents",
];

export const cases = {
  getAccount: ({ owner }) => ({ privateText: owner.orgId }),

  createEnrollmentToken: ({ owner }) => ({ body: { policyId: owner.policyId } }),
  listEnrollmentTokens: async ({ owner }) => ({ privateText: (await createEnrollmentToken(owner)).id }),
  getEnrollmentToken: async ({ owner }) => ({ params: await createEnrollmentToken(owner) }),
  revokeEnrollmentToken: async ({ owner }) => ({ params: await createEnrollmentToken(owner) }),

  listDevices: ({ device }) => ({ privateText: device.id }),
  countDevices: ({ owner }) => ({ query: { policyId: owner.policyId }, privateText: '"total":1' }),
  getDevice: ({ device }) => ({ params: device }),
  updateDevice: ({ device }) => ({ params: device, body: { name: "Van 7" } }),
  retireDevice: ({ device }) => ({ params: device }),
  runBulkAction: ({ device }) => ({
    body: { id: randomUUID(), selection: { type: "devices", deviceIds: [device.id] }, action: { type: "lock" } },
    privateText: '"appliedCount":1',
  }),

  sendCommand: ({ device }) => ({ params: device, body: { id: randomUUID(), type: "lock", payload: {} } }),
  listCommands: ({ device }) => ({ params: device }),
  getCommand: async ({ owner, device }) => ({ params: await sendCommand(owner, device, "lock") }),
  cancelCommand: async ({ owner, device }) => ({ params: await sendCommand(owner, device, "lock") }),

  listPolicies: ({ owner }) => ({ privateText: owner.policyId }),
  getPolicy: ({ owner }) => ({ params: { id: owner.policyId } }),
  updatePolicy: ({ owner }) => ({ params: { id: owner.policyId }, body: createPolicyInput({ version: 1 }) }),
  duplicatePolicy: ({ owner }) => ({ params: { id: owner.policyId }, body: { name: "Copy" } }),
  deletePolicy: async ({ owner }) => ({ params: await createPolicy(owner) }),
  listPolicyVersions: ({ owner }) => ({ params: { id: owner.policyId } }),
  listRolloutDevices: ({ owner }) => ({ params: { id: owner.policyId }, query: { state: "applied" } }),

  listGroups: async ({ owner }) => ({ privateText: (await createGroup(owner)).id }),
  renameGroup: async ({ owner }) => ({ params: await createGroup(owner), body: { name: "Yard" } }),
  deleteGroup: async ({ owner }) => ({ params: await createGroup(owner) }),

  checkIn: async ({ owner, device }) => ({
    body: device.state,
    privateText: (await sendCommand(owner, device, "lock")).id,
  }),
  reportCommandState: async ({ owner, device }) => ({
    params: await sendCommand(owner, device, "lock"),
    body: { state: "running" },
  }),
  listAudit: ({ device }) => ({ query: { deviceId: device.id }, privateText: device.id }),
  listDeviceAudit: ({ device }) => ({ privateText: device.id }),
};
