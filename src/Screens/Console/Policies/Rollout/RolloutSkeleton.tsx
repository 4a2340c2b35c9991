import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "../../../../Components/Card.tsx";
import { Skeleton, SkeletonGroup, SkeletonRows } from "../../../../Components/Skeleton.tsx";
import { ROLLOUT_STATE_NAMES } from "../../../../Model/Policies/policyRollout.ts";
import { spacing } from "../../../../Model/theme.ts";

export function RolloutSkeleton(): ReactNode {
  return (
    <SkeletonGroup label="Loading rollout">
      <Card padded>
        <Skeleton width="55%" height={16} />
        <Skeleton height={8} />
      </Card>
      <View style={styles.tiles}>
        {ROLLOUT_STATE_NAMES.map((state) => (
          <Card key={state} padded style={styles.tile}>
            <Skeleton width={28} height={24} />
            <Skeleton width="60%" height={10} />
          </Card>
        ))}
      </View>
      <SkeletonRows />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({ tiles: { flexDirection: "row", gap: spacing.sm }, tile: { flex: 1 } });
