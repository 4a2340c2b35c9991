import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { BulletPoint } from "../../../../Components/BulletPoint.tsx";
import {
  countDevicesMissingCapability,
  describeRequirement,
  isRequirementUsed,
  type RequirementName,
} from "../../../../Model/Policies/policyRequirements.ts";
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
      <BulletPoint
        variant="secondary"
        icon={isUnmet ? "alert-outline" : "information-outline"}
        iconColor={color}
        text={describeRequirement(name, counts)}
        textColor={color}
      />
    </View>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: spacing.xs } });
