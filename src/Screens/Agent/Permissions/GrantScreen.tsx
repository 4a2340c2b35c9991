import { useEffect, type ReactNode } from "react";
import { ScreenHeader } from "../../../Components/ScreenHeader.tsx";
import { useAgentState } from "../AgentContext.ts";
import type { AgentScreenProps } from "../navigationTypes.ts";
import { PermissionStep } from "./PermissionStep.tsx";

/** One permission step, for a permission that was skipped or revoked. */
export function GrantScreen({ navigation, route }: AgentScreenProps<"Grant">): ReactNode {
  const { permission } = route.params;
  const isGranted = useAgentState().capabilities.includes(permission);
  useEffect(() => {
    if (isGranted) navigation.goBack();
  }, [isGranted, navigation]);

  return (
    <PermissionStep
      permission={permission}
      header={<ScreenHeader title="Grant permission" onBack={navigation.goBack} />}
      onSkip={navigation.goBack}
    />
  );
}
