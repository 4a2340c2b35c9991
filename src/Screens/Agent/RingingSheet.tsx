import type { ReactNode } from "react";
import { Button } from "../../Components/Button.tsx";
import { Sheet } from "../../Components/Sheet.tsx";
import { useAgent, useAgentState, useOrganizationName } from "./AgentContext.ts";
import { Illustration } from "../../Components/Illustration.tsx";

export function RingingSheet(): ReactNode {
  const agent = useAgent();
  const { isRinging } = useAgentState();
  const organizationName = useOrganizationName();
  const stopRinging = () => void agent.stopRinging();
  return (
    <Sheet visible={isRinging} onClose={stopRinging}>
      <Illustration
        icon="bell-ring-outline"
        title="This device is ringing"
        message={`${organizationName} is looking for it.`}
      />
      <Button icon="stop" label="Stop" accessibilityLabel="Stop ringing" onPress={stopRinging} />
    </Sheet>
  );
}
