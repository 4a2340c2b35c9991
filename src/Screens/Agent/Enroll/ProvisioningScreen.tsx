import type { ReactNode } from "react";
import { isPermanentRefusal } from "../../../Agent/errors.ts";
import { describeError } from "../../../Api/describeError.ts";
import { Button } from "../../../Components/Button.tsx";
import { Illustration } from "../../../Components/Illustration.tsx";
import { Notice } from "../../../Components/Notice.tsx";
import { Screen } from "../../../Components/Screen.tsx";
import { Spinner } from "../../../Components/Spinner.tsx";
import { useSettingsStore } from "../../../Model/settingsStore.ts";
import { useAgent, useAgentState } from "../AgentContext.ts";

/** The enrollment that device-owner provisioning started without the device user. */
export function ProvisioningScreen(): ReactNode {
  const agent = useAgent();
  const { isEnrolling, provisioningError } = useAgentState();
  const setMode = useSettingsStore((settings) => settings.setMode);

  if (provisioningError === null) {
    return (
      <Screen scroll>
        <Illustration icon="cellphone-link" title="Enrolling this device" message="Connecting to your organization.">
          <Spinner size={32} label="Enrolling" />
        </Illustration>
      </Screen>
    );
  }

  const canRetry = !isPermanentRefusal(provisioningError);
  return (
    <Screen
      scroll
      plainFooter
      footer={
        <>
          {canRetry && <Button label="Retry" onPress={() => void agent.synchronize()} pending={isEnrolling} />}
          <Button variant={canRetry ? "text" : "filled"} label="Use another token" onPress={() => setMode("agent")} />
        </>
      }
    >
      <Illustration
        icon="cellphone-link-off"
        tone={canRetry ? "warning" : "error"}
        title="Not enrolled yet"
        message={describeError(provisioningError)}
      >
        <Notice
          message={canRetry ? "Tetherline keeps trying in the background." : "Ask your administrator for a new token."}
        />
      </Illustration>
    </Screen>
  );
}
