import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "../../../../Components/Card.tsx";
import { Skeleton, SkeletonGroup } from "../../../../Components/Skeleton.tsx";
import { radii, spacing } from "../../../../Model/theme.ts";

export function DeviceListSkeleton({ rowCount }: { rowCount: number }): ReactNode {
  return (
    <SkeletonGroup label="Loading devices">
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={styles.card}>
          <Skeleton width={40} height={40} radius={radii.tile} />
          <View style={styles.lines}>
            <Skeleton width="50%" height={14} />
            <Skeleton width="65%" height={10} />
            <Skeleton width={140} height={22} radius={radii.pill} />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", gap: spacing.md, padding: 14 },
  lines: { flex: 1, gap: spacing.sm },
});
