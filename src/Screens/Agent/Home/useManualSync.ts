import { useState } from "react";
import { useToast } from "../../../Components/useToast.ts";
import { useAgent } from "../AgentContext.ts";

/** A check-in that the device user asked for. Unlike the automatic ones, it shows progress and a confirmation. */
export function useManualSync(): { isSyncing: boolean; syncNow(): Promise<void> } {
  const agent = useAgent();
  const toast = useToast();
  const [isSyncing, setIsSyncing] = useState(false);

  async function syncNow(): Promise<void> {
    setIsSyncing(true);
    await agent.synchronize();
    setIsSyncing(false);
    if (agent.store.getState().syncError === null) toast.showSuccess("Synced");
  }
  return { isSyncing, syncNow };
}
