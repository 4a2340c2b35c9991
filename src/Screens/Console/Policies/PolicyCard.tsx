import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { PolicySummary } from "../../../Api/policies.ts";
import { AppText } from "../../../Components/AppText.tsx";
import { IconTile } from "../../../Components/IconTile.tsx";
import { StatusChip } from "../../../Components/StatusChip.tsx";
import { Touchable } from "../../../Components/Touchable.tsx";
import { useStyles } from "../../../Components/useTheme.ts";
import { formatCount, formatNumber, joinDetails } from "../../../Model/Text/formatText.ts";
import { summarizePolicy } from "../../../Model/Policies/policyFields.ts";
import {
  describeRolloutProgress,
  describeRolloutRemainder,
  ROLLOUT_STATE_NAMES,
  ROLLOUT_STATES,
} from "../../../Model/Policies/policyRollout.ts";
import { radii, spacing, type Theme } from "../../../Model/theme.ts";
import { PolicyHighlights } from "./PolicyHighlights.tsx";
import { RolloutBar } from "./Rollout/RolloutBar.tsx";

export function PolicyCard({ policy, onPress }: { policy: PolicySummary; onPress: () => void }): ReactNode {
  const styles = useStyles(createStyles);
  const { rollout } = policy;
  const isAssigned = rollout.deviceCount > 0;
  const summary = summarizePolicy(policy);
  const label = joinDetails(policy.name, summary, describeRolloutProgress(rollout), describeRolloutRemainder(rollout));
  return (
    <Touchable label={label} onPress={onPress} style={styles.card}>
      <IconTile
        icon={policy.kioskMode === "off" ? "shield-check-outline" : "cellphone-lock"}
        tone={isAssigned ? "primary" : "neutral"}
      />
      <View style={styles.content}>
        <AppText variant="rowTitle" numberOfLines={2}>
          {policy.name}
        </AppText>
        <AppText variant="secondary">
          {joinDetails(
            `Version ${policy.version}`,
            isAssigned ? formatCount(rollout.deviceCount, "device") : "No devices",
          )}
        </AppText>
        <View style={styles.highlights}>
          <PolicyHighlights policy={policy} />
        </View>
        {isAssigned && (
          <View style={styles.rollout}>
            <RolloutBar rollout={rollout} />
            <View style={styles.chips}>
              {ROLLOUT_STATE_NAMES.filter((state) => rollout[state] > 0).map((state) => (
                <StatusChip
                  key={state}
                  label={`${formatNumber(rollout[state])} ${ROLLOUT_STATES[state].label.toLowerCase()}`}
                  tone={ROLLOUT_STATES[state].tone}
                />
              ))}
            </View>
          </View>
        )}
      </View>
    </Touchable>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    card: {
      flexDirection: "row",
      gap: spacing.md,
      marginBottom: spacing.sm,
      paddingHorizontal: 14,
      paddingVertical: spacing.md,
      borderRadius: radii.card,
      backgroundColor: theme.surface,
    },
    content: { flex: 1 },
    highlights: { marginTop: spacing.sm },
    rollout: { gap: spacing.sm, marginTop: spacing.md },
    chips: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  });
