import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import { useSettingsStore } from "../../Model/settingsStore.ts";
import { ActivityScreen } from "./Activity/ActivityScreen.tsx";
import { useOwnAuditUpdates } from "./Activity/useOwnAudit.ts";
import { useAgent, useAgentState } from "./AgentContext.ts";
import { EnrollScreen } from "./Enroll/EnrollScreen.tsx";
import { ProvisioningScreen } from "./Enroll/ProvisioningScreen.tsx";
import { ScanScreen } from "./Enroll/ScanScreen.tsx";
import { TypeTokenScreen } from "./Enroll/TypeTokenScreen.tsx";
import { HomeScreen } from "./Home/HomeScreen.tsx";
import { KioskScreen } from "./Kiosk/KioskScreen.tsx";
import { useIsKioskActive } from "./Kiosk/useKiosk.ts";
import type { AgentStackParams } from "./navigationTypes.ts";
import { GrantScreen } from "./Permissions/GrantScreen.tsx";
import { PermissionStepsScreen } from "./Permissions/PermissionStepsScreen.tsx";
import { PolicyScreen } from "./Policy/PolicyScreen.tsx";
import { ReleasedScreen } from "./ReleasedScreen.tsx";
import { RingingSheet } from "./RingingSheet.tsx";
import { ConsentModal } from "./Sessions/ConsentModal.tsx";
import { useForegroundEffect } from "./useForegroundEffect.ts";

const Stack = createNativeStackNavigator<AgentStackParams>();

function useStage(): "provisioning" | "enrollment" | "setup" | "managed" | "kiosk" | "released" {
  const { enrollment, isSetupFinished, retiredBy, isEnrolling, provisioningError } = useAgentState();
  const isModeChosen = useSettingsStore((settings) => settings.mode === "agent");
  const isKioskActive = useIsKioskActive();
  if (isKioskActive) return "kiosk";
  if (enrollment !== null) return isSetupFinished ? "managed" : "setup";
  if (retiredBy !== null) return "released";
  // Provisioning enrolls before any mode is chosen.
  return !isModeChosen && (isEnrolling || provisioningError !== null) ? "provisioning" : "enrollment";
}

/** The agent's state decides which screens exist, so Back never leads out of management. */
export function AgentNavigator(): ReactNode {
  const agent = useAgent();
  const { isCredentialRejected } = useAgentState();
  const stage = useStage();
  useForegroundEffect(() => void agent.synchronize());
  useOwnAuditUpdates();

  return (
    <>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {stage === "provisioning" && <Stack.Screen name="Provisioning" component={ProvisioningScreen} />}
        {stage === "enrollment" && <Stack.Screen name="Enroll" component={EnrollScreen} />}
        {stage === "setup" && <Stack.Screen name="PermissionSteps" component={PermissionStepsScreen} />}
        {stage === "managed" && (
          <>
            <Stack.Screen name="Home" component={HomeScreen} />
            <Stack.Screen name="Grant" component={GrantScreen} />
            <Stack.Screen name="Policy" component={PolicyScreen} />
            <Stack.Screen name="Activity" component={ActivityScreen} />
          </>
        )}
        {(stage === "enrollment" || (stage === "managed" && isCredentialRejected)) && (
          <>
            <Stack.Screen name="Scan" component={ScanScreen} />
            <Stack.Screen name="TypeToken" component={TypeTokenScreen} />
          </>
        )}
        {stage === "kiosk" && <Stack.Screen name="Kiosk" component={KioskScreen} />}
        {stage === "released" && <Stack.Screen name="Released" component={ReleasedScreen} />}
      </Stack.Navigator>
      <RingingSheet />
      <ConsentModal />
    </>
  );
}
