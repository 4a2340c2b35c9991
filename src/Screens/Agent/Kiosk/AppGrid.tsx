import { Children, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { AppText } from "../../../Components/AppText.tsx";
import { Card } from "../../../Components/Card.tsx";
import { Skeleton, SkeletonGroup } from "../../../Components/Skeleton.tsx";
import { Touchable } from "../../../Components/Touchable.tsx";
import { radii, spacing } from "../../../Model/theme.ts";
import { AppIcon } from "./AppIcon.tsx";
import type { KioskApp } from "./useKioskApps.ts";

/** A tile is at least this wide, which gives a phone two columns and a tablet more. */
const MIN_TILE_WIDTH = 150;
const ICON_SIZE = 64;

export function AppGrid({ apps, onOpenApp }: { apps: KioskApp[]; onOpenApp: (app: KioskApp) => void }): ReactNode {
  return (
    <TileGrid>
      {apps.map((app) => (
        <Touchable key={app.packageName} label={`Open ${app.label}`} onPress={() => onOpenApp(app)} style={styles.tile}>
          <AppIcon app={app} size={ICON_SIZE} />
          <AppText variant="rowTitle" centered numberOfLines={2}>
            {app.label}
          </AppText>
        </Touchable>
      ))}
    </TileGrid>
  );
}

export function AppGridSkeleton(): ReactNode {
  const tile = (
    <View style={styles.tile}>
      <Skeleton width={ICON_SIZE} height={ICON_SIZE} radius={radii.card} />
      <Skeleton width="60%" height={16} />
    </View>
  );
  return (
    <SkeletonGroup label="Loading apps">
      <TileGrid>
        {tile}
        {tile}
      </TileGrid>
    </SkeletonGroup>
  );
}

/** Puts each child on a card of its own. */
function TileGrid({ children }: { children: ReactNode }): ReactNode {
  const { width } = useWindowDimensions();
  const columnCount = Math.max(2, Math.floor((width - 2 * spacing.md) / MIN_TILE_WIDTH));
  return (
    <View style={styles.grid}>
      {Children.map(children, (child) => (
        <View style={[styles.cell, { width: `${100 / columnCount}%` }]}>
          <Card style={styles.card}>{child}</Card>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -spacing.xs },
  cell: { padding: spacing.xs },
  card: { flexGrow: 1 },
  tile: {
    flexGrow: 1,
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 20,
    borderRadius: radii.card,
  },
});
