import type { ReactNode } from "react";
import { Button } from "../../Components/Button.tsx";
import { Illustration } from "../../Components/Illustration.tsx";
import { Notice } from "../../Components/Notice.tsx";
import { Screen } from "../../Components/Screen.tsx";
import { useSettingsStore } from "../../Model/settingsStore.ts";
import { useAgent, useAgentState } from "./AgentContext.ts";

export function ReleasedScreen(): ReactNode {
  const agent = useAgent();
  const { retiredBy, isReleasePending } = useAgentState();
  const setMode = useSettingsStore((settings) => settings.setMode);
  const returnToModeChoice = () => {
    setMode(null);
    void agent.dismissRetirementNotice();
  };
  return (
    <Screen scroll plainFooter footer={<Button label="Done" onPress={returnToModeChoice} />}>
      <Illustration
        icon="link-variant-off"
        title="No longer managed"
        message={`${retiredBy ?? "Your organization"} retired this device. Its rules are lifted, and your files and apps were kept.`}
      >
        {isReleasePending && (
          <Notice
            tone="warning"
            message="Android still lists Tetherline as a device admin app. Tetherline tries to end that each time it starts."
          />
        )}
      </Illustration>
    </Screen>
  );
}
