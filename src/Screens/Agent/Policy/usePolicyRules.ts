import { selectEnforcedPolicy } from "../../../Agent/agentState.ts";
import type { AgentPolicy } from "../../../Api/types.ts";
import { listPolicyRules, type PolicyRule } from "../../../Model/Policies/policyRules.ts";
import { useAgentState } from "../AgentContext.ts";

/** The policy that the device enforces now, which is null before the first one is applied, and its rules. */
export function usePolicyRules(): { policy: AgentPolicy | null; rules: PolicyRule[] } {
  const state = useAgentState();
  const policy = selectEnforcedPolicy(state);
  return { policy, rules: policy ? listPolicyRules(policy, state) : [] };
}
