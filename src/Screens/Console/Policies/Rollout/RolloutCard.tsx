import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Rollout } from "../../../../Api/policies.ts";
import { AppText } from "../../../../Components/AppText.tsx";
import { Card } from "../../../../Components/Card.tsx";
import { Icon } from "../../../../Components/Icon.tsx";
import { Touchable } from "../../../../Components/Touchable.tsx";
import { joinDetails } from "../../../../Model/Text/formatText.ts";
import { describeRolloutProgress, describeRolloutRemainder } from "../../../../Model/Policies/policyRollout.ts";
import { spacing } from "../../../../Model/theme.ts";
import { RolloutBar } from "./RolloutBar.tsx";

export function RolloutCard({ rollout, onPress }: { rollout: Rollout; onPress: () => void }): ReactNode {
  const progress = describeRolloutProgress(rollout);
  const remainder = describeRolloutRemainder(rollout) || "Every device is up to date";
  if (rollout.deviceCount === 0) {
    return (
      <Card padded style={styles.unassigned}>
        <AppText variant="rowTitle">{progress}</AppText>
        <AppText variant="secondary">To assign it, long-press a device in Devices or choose it when enrolling.</AppText>
      </Card>
    );
  }
  return (
    <Card>
      <Touchable label={joinDetails(progress, remainder)} onPress={onPress} style={styles.content}>
        <View style={styles.heading}>
          <AppText variant="rowTitle" style={styles.title}>
            {progress}
          </AppText>
          <Icon name="chevron-right" />
        </View>
        <RolloutBar rollout={rollout} />
        <AppText variant="secondary">{remainder}</AppText>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  unassigned: { gap: 2 },
  content: { gap: spacing.sm, paddingHorizontal: 14, paddingVertical: spacing.md },
  heading: { flexDirection: "row", alignItems: "center" },
  title: { flex: 1 },
});
