import type { ReactNode } from "react";
import { Button } from "../../Components/Button.tsx";
import { Illustration } from "../../Components/Illustration.tsx";
import { Sheet } from "../../Components/Sheet.tsx";
import { useAgent, useAgentState, useOrganizationName } from "./AgentContext.ts";

export function RingingSheet(): ReactNode {
  const agent = useAgent();
  const { isRinging } = useAgentState();
  const organizationName = useOrganizationName();
  const stopRinging = () => void agent.stopRinging();
  return (
    <Sheet visible={isRinging} onClose={stopRinging} footer={<Button label="Stop ringing" onPress={stopRinging} />}>
      <Illustration
        icon="bell-ring-outline"
        title="This device is ringing"
        message={`${organizationName} is looking for it.`}
      />
    </Sheet>
  );
}
