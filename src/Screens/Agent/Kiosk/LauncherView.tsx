import type { ReactNode } from "react";
import { Pressable, StyleSheet, useWindowDimensions, View } from "react-native";
import { AppText } from "../../../Components/AppText.tsx";
import { Button } from "../../../Components/Button.tsx";
import { Card } from "../../../Components/Card.tsx";
import { EmptyState } from "../../../Components/EmptyState.tsx";
import { Notice } from "../../../Components/Notice.tsx";
import { Screen } from "../../../Components/Screen.tsx";
import { SkeletonRows } from "../../../Components/Skeleton.tsx";
import { TabHeader } from "../../../Components/TabHeader.tsx";
import { Touchable } from "../../../Components/Touchable.tsx";
import { formatCount, formatList } from "../../../Model/formatText.ts";
import { radii, spacing } from "../../../Model/theme.ts";
import { useAgentState, useOrganizationName } from "../AgentContext.ts";
import { AppIcon } from "./AppIcon.tsx";
import type { KioskApp, KioskApps } from "./useKioskApps.ts";

type Props = {
  kioskApps: KioskApps | null;
  /** The app that opens by itself. */
  singleApp: KioskApp | undefined;
  onOpenApp: (app: KioskApp) => void;
  onPressHeading: () => void;
};

export function LauncherView({ kioskApps, singleApp, onOpenApp, onPressHeading }: Props): ReactNode {
  const organizationName = useOrganizationName();
  const { enrollment } = useAgentState();
  const header = (
    // Part of the hidden exit sequence, so it neither looks nor is announced like a control.
    <Pressable accessible={false} onPress={onPressHeading}>
      <TabHeader title={organizationName} subtitle={enrollment?.deviceName} />
    </Pressable>
  );
  return (
    <Screen scroll header={header}>
      {kioskApps === null && <SkeletonRows rowCount={2} label="Loading apps" />}
      {kioskApps && <MissingApps {...kioskApps} />}
      {singleApp && (
        <View style={styles.single}>
          <AppIcon app={singleApp} size={96} />
          <AppText variant="headline" centered style={styles.singleLabel}>
            {singleApp.label}
          </AppText>
          <AppText color="onSurfaceVariant">Opens in a moment</AppText>
          <Button
            label="Open now"
            accessibilityLabel={`Open ${singleApp.label}`}
            onPress={() => onOpenApp(singleApp)}
            style={styles.singleButton}
          />
        </View>
      )}
      {kioskApps && !singleApp && <AppGrid apps={kioskApps.apps} onOpenApp={onOpenApp} />}
    </Screen>
  );
}

function MissingApps({ apps, missingPackageNames }: KioskApps): ReactNode {
  const missingCount = missingPackageNames.length;
  if (missingCount === 0) return null;
  const title = missingCount === 1 ? "An app is missing" : `${formatCount(missingCount, "app")} are missing`;
  const message = `Ask your administrator to install ${formatList(missingPackageNames)}.`;
  if (apps.length > 0) return <Notice tone="warning" title={title} message={message} />;
  return <EmptyState icon="package-variant-remove" tone="warning" title={title} message={message} />;
}

/** A tile is at least this wide, which gives a phone two columns and a tablet more. */
const MIN_TILE_WIDTH = 150;

function AppGrid({ apps, onOpenApp }: Pick<KioskApps, "apps"> & Pick<Props, "onOpenApp">): ReactNode {
  const { width } = useWindowDimensions();
  const columnCount = Math.max(2, Math.floor((width - 2 * spacing.md) / MIN_TILE_WIDTH));
  return (
    <View style={styles.grid}>
      {apps.map((app) => (
        <View key={app.packageName} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
          <Card style={styles.card}>
            <Touchable label={`Open ${app.label}`} onPress={() => onOpenApp(app)} style={styles.tile}>
              <AppIcon app={app} size={64} />
              <AppText variant="rowTitle" centered numberOfLines={2}>
                {app.label}
              </AppText>
            </Touchable>
          </Card>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  single: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: 6, padding: spacing.xl },
  singleLabel: { marginTop: 14 },
  singleButton: { marginTop: 18 },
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
