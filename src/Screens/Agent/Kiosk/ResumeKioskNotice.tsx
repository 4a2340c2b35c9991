import { useState, type ReactNode } from "react";
import { Notice } from "../../../Components/Notice.tsx";
import { useToast } from "../../../Components/useToast.ts";
import { useAgent } from "../AgentContext.ts";
import { useKioskState } from "./useKiosk.ts";

/** Shown on the managed home after an exit. */
export function ResumeKioskNotice(): ReactNode {
  const toast = useToast();
  const { resumeKiosk } = useAgent().features.kiosk;
  const { isExited } = useKioskState();
  const [isPending, setIsPending] = useState(false);
  if (!isExited && !isPending) return null;

  const handlePress = async () => {
    setIsPending(true);
    await resumeKiosk().catch(() => toast.showError("Android didn’t start kiosk mode. Try again."));
    setIsPending(false);
  };
  return (
    <Notice
      tone="warning"
      icon="lock-open-variant-outline"
      title="Kiosk mode is paused"
      message="Every app can be used for now."
      action={{
        label: "Re-enter",
        accessibilityLabel: "Re-enter kiosk mode",
        onPress: () => void handlePress(),
        pending: isPending,
      }}
    />
  );
}
