import { useStore } from "zustand";
import type { ConsentPrompt } from "../../../Agent/Sessions/consentPrompt.ts";
import { useAgent } from "../AgentContext.ts";

/** Returns the request for a remote session that the device user has to answer, or null. */
export function useConsentPrompt(): ConsentPrompt | null {
  return useStore(useAgent().features.remoteSessions.promptStore, (state) => state.prompt);
}
