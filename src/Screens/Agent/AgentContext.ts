import { createContext, use } from "react";
import { useStore } from "zustand";
import type { Agent } from "../../Agent/agent.ts";
import type { AgentState } from "../../Agent/agentState.ts";

export const AgentContext = createContext<Agent | null>(null);

export function useAgent(): Agent {
  const agent = use(AgentContext);
  if (agent === null) throw new Error("useAgent requires an AgentContext provider.");
  return agent;
}

export function useAgentState(): AgentState {
  return useStore(useAgent().store);
}

/** An enrolled or provisioned device shows Agent mode whatever the settings say, up to its retirement notice. */
function isAgentModeLocked({ enrollment, capabilities, provisioningError, retiredBy }: AgentState): boolean {
  return (
    enrollment !== null || capabilities.includes("deviceOwner") || provisioningError !== null || retiredBy !== null
  );
}

export function useIsAgentModeLocked(): boolean {
  return useStore(useAgent().store, isAgentModeLocked);
}

export function useOrganizationName(): string {
  return useStore(useAgent().store, (state) => state.enrollment?.organizationName ?? "Your organization");
}
