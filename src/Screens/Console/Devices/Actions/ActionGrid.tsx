import { createContext, use, useEffect, useState, type Dispatch, type ReactNode, type SetStateAction } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../../Components/AppText.tsx";
import { BulletPoint } from "../../../../Components/BulletPoint.tsx";
import { Card } from "../../../../Components/Card.tsx";
import { IconTile } from "../../../../Components/IconTile.tsx";
import { Touchable } from "../../../../Components/Touchable.tsx";
import type { IconName } from "../../../../Model/iconName.ts";
import { radii, spacing } from "../../../../Model/theme.ts";

type DisabledTile = { label: string; reason: string };

const SetDisabledTilesContext = createContext<Dispatch<SetStateAction<DisabledTile[]>>>(() => undefined);

/** Lays out `ActionTile`s in four columns and lists below them, once each, the reasons why some are disabled. */
export function ActionGrid({ children }: { children: ReactNode }): ReactNode {
  const [disabledTiles, setDisabledTiles] = useState<DisabledTile[]>([]);
  const reasons = [...new Set(disabledTiles.map((tile) => tile.reason))];
  return (
    <Card style={styles.card}>
      <View style={styles.grid}>
        <SetDisabledTilesContext value={setDisabledTiles}>{children}</SetDisabledTilesContext>
      </View>
      {reasons.map((reason) => (
        <View key={reason} style={styles.reason}>
          <BulletPoint icon="information-outline" variant="secondary" text={reason} />
        </View>
      ))}
    </Card>
  );
}

type ActionTileProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  pending?: boolean;
  /** Disables the tile. It appears below the grid, so it must be understandable without `label`. */
  disabledReason?: string | null;
};

export function ActionTile({ icon, label, onPress, pending, disabledReason }: ActionTileProps): ReactNode {
  const setDisabledTiles = use(SetDisabledTilesContext);
  useEffect(() => {
    if (!disabledReason) return undefined;
    setDisabledTiles((tiles) => [...tiles, { label, reason: disabledReason }]);
    return () => setDisabledTiles((tiles) => tiles.filter((tile) => tile.label !== label));
  }, [label, disabledReason, setDisabledTiles]);

  const isDisabled = Boolean(disabledReason);
  return (
    <Touchable
      label={label}
      accessibilityHint={disabledReason ?? undefined}
      onPress={onPress}
      disabled={isDisabled || pending}
      aria-busy={pending}
      style={styles.tile}
    >
      <IconTile icon={icon} size={48} pending={pending} disabled={isDisabled} />
      <AppText variant="caption" color={isDisabled ? "onSurfaceVariant" : "onSurface"} centered compact>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 14, paddingVertical: spacing.sm },
  grid: { flexDirection: "row", flexWrap: "wrap" },
  tile: { width: "25%", alignItems: "center", gap: spacing.xs, padding: spacing.xs, borderRadius: radii.card },
  reason: { paddingVertical: spacing.xs },
});
