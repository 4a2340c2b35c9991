import type { ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { AppText } from "../../../Components/AppText.tsx";
import { Button } from "../../../Components/Button.tsx";
import { EmptyState } from "../../../Components/EmptyState.tsx";
import { Notice } from "../../../Components/Notice.tsx";
import { Screen } from "../../../Components/Screen.tsx";
import { TabHeader } from "../../../Components/TabHeader.tsx";
import { formatCount, formatList } from "../../../Model/Text/formatText.ts";
import { spacing } from "../../../Model/theme.ts";
import { useAgentState, useOrganizationName } from "../AgentContext.ts";
import { AppGrid, AppGridSkeleton } from "./AppGrid.tsx";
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
      {kioskApps === null && <AppGridSkeleton />}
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
      {kioskApps && kioskApps.apps.length > 0 && !singleApp && <AppGrid apps={kioskApps.apps} onOpenApp={onOpenApp} />}
      {kioskApps && <MissingApps {...kioskApps} />}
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

const styles = StyleSheet.create({
  single: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: 6, padding: spacing.xl },
  singleLabel: { marginTop: 14 },
  singleButton: { marginTop: 18 },
});
