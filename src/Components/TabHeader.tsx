import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { spacing } from "../Model/theme.ts";
import { AppText } from "./AppText.tsx";
import { IconButtonColorContext } from "./IconButton.tsx";
import { useWideToasts } from "./toastInsets.ts";

type Props = { title: string; subtitle?: string; actions?: ReactNode };

/** The header of a top-level screen. */
export function TabHeader({ title, subtitle, actions }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  useWideToasts(Boolean(actions));
  return (
    <View style={[styles.header, { marginTop: insets.top }]}>
      <View style={styles.titles}>
        <AppText variant="tabTitle" role="heading" numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" numberOfLines={1}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <IconButtonColorContext value="onSurface">{actions}</IconButtonColorContext>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 68,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm,
  },
  titles: { flex: 1, marginRight: spacing.sm },
});
