import { z } from "zod";
import { defineCommand, emptySchema } from "../commands/definition.ts";
import { listAgentGeofences } from "../geofences/policyLinks.ts";
import { getPolicy } from "./queries.ts";
import { describePolicyVersion, supersedePolicyCommands } from "./rollout.ts";
import { agentPolicySchema } from "./schemas.ts";

/** The stored payload only names the version. The settings, with the PIN hash, are attached on delivery. */
export const applyPolicyCommand = defineCommand({
  type: "applyPolicy",
  requestSchema: emptySchema,
  payloadSchema: z.object({ policyId: z.uuid(), version: z.int() }),
  agentPayloadSchema: z.object({ policy: agentPolicySchema }),
  resultSchema: emptySchema,
  async prepare(transaction, { device }) {
    const policy = await getPolicy(transaction, device.orgId, device.policyId);
    await supersedePolicyCommands(transaction, [device.id]);
    return { subject: describePolicyVersion(policy), payload: { policyId: policy.id, version: policy.version } };
  },
  async createAgentPayload(scope, { orgId }, { policyId }) {
    const policy = await getPolicy(scope, orgId, policyId);
    return { policy: { ...policy, geofences: await listAgentGeofences(scope, policy) } };
  },
  async onStateReported(transaction, { orgId, state }) {
    if (state === "failed") transaction.publish({ kind: "change", orgId, topic: "policies" });
  },
});
