import { useState } from "react";
import { useToast } from "../../Components/useToast.ts";
import { useAgent } from "./AgentContext.ts";

type SystemScreen = {
  isOpen: boolean;
  /** Runs `show`, which resolves when the user is back, and then has the agent check the device again. Never rejects. */
  openScreen(show: () => Promise<void>): Promise<void>;
};

export function useSystemScreen(): SystemScreen {
  const agent = useAgent();
  const toast = useToast();
  const [isOpen, setIsOpen] = useState(false);

  async function openScreen(show: () => Promise<void>): Promise<void> {
    setIsOpen(true);
    await show().catch(() => toast.showError("Android couldn’t open that screen. Look for it in the Settings app."));
    await agent.refreshDeviceState();
    setIsOpen(false);
  }
  return { isOpen, openScreen };
}
