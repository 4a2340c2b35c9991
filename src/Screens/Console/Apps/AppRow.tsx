import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../Components/AppText.tsx";
import { InitialTile } from "../../../Components/InitialTile.tsx";
import { Touchable } from "../../../Components/Touchable.tsx";
import { joinDetails } from "../../../Model/Text/formatText.ts";
import { spacing } from "../../../Model/theme.ts";

export type AppRowProps = {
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

export function AppRow(props: AppRowProps): ReactNode {
  const { label, packageName, isFromCatalog, summary, onPress, action, children } = props;
  const contentStyle = [styles.content, action ? styles.contentBeforeAction : null];
  const content = (
    <>
      <InitialTile label={label} tone={isFromCatalog ? "primary" : "neutral"} />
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
        <Touchable label={joinDetails(label, summary)} onPress={onPress} style={contentStyle}>
          {content}
        </Touchable>
      ) : (
        <View accessible style={contentStyle}>
          {content}
        </View>
      )}
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  content: { flex: 1, flexDirection: "row", gap: spacing.md, paddingHorizontal: 14, paddingVertical: spacing.md },
  contentBeforeAction: { paddingRight: spacing.sm },
  texts: { flex: 1 },
  action: { paddingRight: spacing.md },
});
