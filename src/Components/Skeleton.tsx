import type { ReactNode } from "react";
import { StyleSheet, View, type DimensionValue } from "react-native";
import { radii, spacing } from "../Model/theme.ts";
import { Card } from "./Card.tsx";
import { useTheme } from "./useTheme.ts";

type SkeletonProps = { width?: DimensionValue; height?: number; radius?: number };

/** A block that stands for content that is loading. */
export function Skeleton({ width = "100%", height = 12, radius = 6 }: SkeletonProps): ReactNode {
  const theme = useTheme();
  return <View style={{ width, height, borderRadius: radius, backgroundColor: theme.neutralContainer }} />;
}

/** Announces its skeletons as one element named `label`. */
export function SkeletonGroup({ label = "Loading", children }: { label?: string; children: ReactNode }): ReactNode {
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

/** A card in the shape of `rowCount` list rows. */
export function SkeletonRows({ rowCount = 4, label }: { rowCount?: number; label?: string }): ReactNode {
  return (
    <SkeletonGroup label={label}>
      <Card divided>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <Skeleton width={24} height={24} radius={radii.chip} />
            <View style={styles.lines}>
              <Skeleton width={index % 2 === 0 ? "55%" : "42%"} />
              <Skeleton width="30%" height={10} />
            </View>
          </View>
        ))}
      </Card>
    </SkeletonGroup>
  );
}

/** `cardCount` cards in the shape of a device or a policy. */
export function SkeletonCards({ cardCount, label }: { cardCount: number; label: string }): ReactNode {
  return (
    <SkeletonGroup label={label}>
      {Array.from({ length: cardCount }, (_, index) => (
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
  group: { gap: spacing.sm },
  row: { height: 57, flexDirection: "row", alignItems: "center", gap: spacing.md, paddingHorizontal: 14 },
  card: { flexDirection: "row", gap: spacing.md, padding: 14 },
  lines: { flex: 1, gap: spacing.sm },
});
