import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../../Components/AppText.tsx";
import { Icon } from "../../../../Components/Icon.tsx";
import {
  countDevicesMissingCapability,
  describeRequirement,
  isRequirementUsed,
  type RequirementName,
} from "../../../../Model/policyRequirements.ts";
import { spacing } from "../../../../Model/theme.ts";
import type { SectionProps } from "./SectionProps.ts";
import { usePolicyValues } from "./usePolicyValues.ts";

/** Follows a section. It becomes a warning when the draft uses a setting that assigned devices cannot enforce. */
export function RequirementNote({ name, policy }: SectionProps & { name: RequirementName }): ReactNode {
  const counts = policy?.missingCapabilityCounts;
  const isUnmet = isRequirementUsed(name, usePolicyValues()) && countDevicesMissingCapability(name, counts) > 0;
  const color = isUnmet ? "warning" : "onSurfaceVariant";
  return (
    <View style={styles.note}>
      <View style={styles.icon}>
        <Icon name={isUnmet ? "alert-outline" : "information-outline"} size={15} color={color} />
      </View>
      <AppText variant="secondary" color={color} style={styles.text}>
        {describeRequirement(name, counts)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: "row", gap: 6, paddingHorizontal: spacing.xs },
  icon: { paddingTop: 1 },
  text: { flex: 1 },
});
