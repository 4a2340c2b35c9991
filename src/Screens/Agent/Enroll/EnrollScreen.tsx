import type { ReactNode } from "react";
import { Button } from "../../../Components/Button.tsx";
import { Card } from "../../../Components/Card.tsx";
import { Illustration } from "../../../Components/Illustration.tsx";
import { Screen } from "../../../Components/Screen.tsx";
import { ScreenHeader } from "../../../Components/ScreenHeader.tsx";
import { useBackHandler } from "../../../Components/useBackHandler.ts";
import { useSettingsStore } from "../../../Model/settingsStore.ts";
import { useIsAgentModeLocked } from "../AgentContext.ts";
import type { AgentScreenProps } from "../navigationTypes.ts";
import { PointRow } from "../PointRow.tsx";

export function EnrollScreen({ navigation }: AgentScreenProps<"Enroll">): ReactNode {
  const setMode = useSettingsStore((settings) => settings.setMode);
  const returnToModeChoice = () => setMode(null);
  const isModeLocked = useIsAgentModeLocked();
  useBackHandler(!isModeLocked, returnToModeChoice);

  // A fully managed device arrives without a chosen mode, which is how the navigator recognizes provisioning.
  const openScreen = (name: "Scan" | "TypeToken") => {
    setMode("agent");
    navigation.navigate(name);
  };

  return (
    <Screen
      scroll
      header={<ScreenHeader title="Agent" onBack={isModeLocked ? undefined : returnToModeChoice} />}
      plainFooter
      footer={
        <>
          <Button icon="qrcode-scan" label="Scan QR code" onPress={() => openScreen("Scan")} />
          <Button variant="text" label="Type the token" onPress={() => openScreen("TypeToken")} />
        </>
      }
    >
      <Illustration
        icon="cellphone-link"
        title="Enroll this device"
        message="Ask your administrator for a token. Once this device is enrolled:"
      >
        <Card divided>
          <PointRow icon="shield-check-outline" color="primary" text="Your organization’s policy applies" />
          <PointRow icon="lock-outline" color="primary" text="Administrators can lock or erase it" />
          <PointRow icon="eye-outline" color="primary" text="You can see the actions they take" />
        </Card>
      </Illustration>
    </Screen>
  );
}
