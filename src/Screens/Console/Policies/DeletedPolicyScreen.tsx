import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { EmptyState } from "../../../Components/EmptyState.tsx";
import { Screen } from "../../../Components/Screen.tsx";
import { ScreenHeader } from "../../../Components/ScreenHeader.tsx";

/** Replaces any screen of a policy that no longer exists. */
export function DeletedPolicyScreen(): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen scroll header={<ScreenHeader title="Policy" onBack={navigation.goBack} />}>
      <EmptyState
        icon="shield-off-outline"
        tone="neutral"
        title="Policy not found"
        message="An administrator has deleted it."
        action={{ label: "Go back", icon: "arrow-left", onPress: navigation.goBack }}
      />
    </Screen>
  );
}
