import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { CatalogApp } from "../../../Api/catalog.ts";
import { AppText } from "../../../Components/AppText.tsx";
import { formatAppVersion } from "../../../Model/Apps/deviceApps.ts";
import { formatByteSize, formatCount, joinDetails } from "../../../Model/Text/formatText.ts";
import { AppRow, type AppRowProps } from "./AppRow.tsx";

type Props = {
  app: CatalogApp;
  /** A chip below the summary. */
  status?: ReactNode;
} & Pick<AppRowProps, "onPress" | "action">;

export function CatalogAppRow({ app, status, ...rowProps }: Props): ReactNode {
  const source = app.sizeBytes === null ? "Google Play" : formatByteSize(app.sizeBytes);
  // Version code 1 on a store reference accepts whatever the store has.
  const version = app.sizeBytes === null && app.versionCode === 1 ? "Any version" : formatAppVersion(app);
  // Only a row that opens the editor counts the settings, since an action leaves no room for them.
  const settingCount = rowProps.onPress === undefined ? 0 : app.managedConfig.length;
  const summary = joinDetails(version, source, settingCount > 0 && formatCount(settingCount, "setting"));
  return (
    <AppRow {...rowProps} label={app.label} packageName={app.packageName} isFromCatalog summary={summary}>
      <AppText variant="secondary" color="onSurface" numberOfLines={2} style={styles.summary}>
        {summary}
      </AppText>
      {status ? <View style={styles.status}>{status}</View> : null}
    </AppRow>
  );
}

const styles = StyleSheet.create({ summary: { marginTop: 2 }, status: { alignItems: "flex-start", marginTop: 6 } });
