import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { CatalogApp } from "../../../Api/catalog.ts";
import { AppText } from "../../../Components/AppText.tsx";
import { StatusChip } from "../../../Components/StatusChip.tsx";
import { Touchable } from "../../../Components/Touchable.tsx";
import { useTheme } from "../../../Components/useTheme.ts";
import { formatAppVersion } from "../../../Model/deviceApps.ts";
import { formatByteSize, formatCount, joinDetails } from "../../../Model/formatText.ts";
import { getContainerColor, radii, spacing } from "../../../Model/theme.ts";

const AVATAR_SIZE = 40;

type Props = {
  label: string;
  packageName: string;
  /** Sets the organization's own apps apart from the others. */
  isFromCatalog: boolean;
  /** What a screen reader says after the label, in place of `children`. */
  summary: string;
  onPress?: () => void;
  /** A control at the end with its own touch target. */
  action?: ReactNode;
  children: ReactNode;
};

export function AppRow({ label, packageName, isFromCatalog, summary, onPress, action, children }: Props): ReactNode {
  const content = (
    <>
      <AppAvatar label={label} isFromCatalog={isFromCatalog} />
      <View style={styles.texts}>
        <AppText variant="rowTitle" numberOfLines={2}>
          {label}
        </AppText>
        <AppText variant="secondary" numberOfLines={1} ellipsizeMode="middle">
          {packageName}
        </AppText>
        {children}
      </View>
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable label={joinDetails(label, summary)} onPress={onPress} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

export function CatalogAppRow({
  app,
  ...rowProps
}: { app: CatalogApp } & Pick<Props, "onPress" | "action">): ReactNode {
  const source = app.sizeBytes === null ? "Google Play" : formatByteSize(app.sizeBytes);
  // Version code 1 on a store reference accepts whatever the store has.
  const version = app.sizeBytes === null && app.versionCode === 1 ? "Any version" : formatAppVersion(app);
  const settingCount = app.managedConfig.length > 0 ? formatCount(app.managedConfig.length, "setting") : null;
  return (
    <AppRow
      {...rowProps}
      label={app.label}
      packageName={app.packageName}
      isFromCatalog
      summary={joinDetails(version, source, settingCount)}
    >
      <View style={styles.chips}>
        <StatusChip label={version} icon="tag-outline" outlined />
        <StatusChip label={source} icon={app.sizeBytes === null ? "google-play" : "android"} outlined />
        {settingCount !== null && !rowProps.action && <StatusChip label={settingCount} icon="tune-variant" outlined />}
      </View>
    </AppRow>
  );
}

/** The label's first character stands for the icon, which stays on the device. */
function AppAvatar({ label, isFromCatalog }: Pick<Props, "label" | "isFromCatalog">): ReactNode {
  const theme = useTheme();
  const tone = isFromCatalog ? "primary" : "neutral";
  const [initial = ""] = label;
  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor: getContainerColor(theme, tone) }]}>
      <AppText variant="screenTitle" color={tone} maxFontSizeMultiplier={1.2}>
        {initial.toUpperCase()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  content: { flex: 1, flexDirection: "row", gap: spacing.md, paddingHorizontal: 14, paddingVertical: spacing.md },
  texts: { flex: 1 },
  action: { paddingRight: spacing.sm },
  chips: { flexDirection: "row", flexWrap: "wrap", gap: 6, marginTop: 6 },
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    borderRadius: radii.tile,
    alignItems: "center",
    justifyContent: "center",
  },
});
