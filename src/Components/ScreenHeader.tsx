import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { spacing, type Theme } from "../Model/theme.ts";
import { AppText } from "./AppText.tsx";
import { IconButton, IconButtonColorContext } from "./IconButton.tsx";
import { LightStatusBar } from "./LightStatusBar.tsx";
import { useStyles } from "./useTheme.ts";

type Props = {
  title: string;
  subtitle?: string;
  /** Defaults to 1. */
  subtitleLineCount?: number;
  onBack?: () => void;
  /** Replaces the back arrow with a cross that has this label, as in a selection mode. */
  closeLabel?: string;
  actions?: ReactNode;
  /** Blue in the light theme and neutral in the dark one. Its children use `onHeader` and `onHeaderVariant`. */
  colored?: boolean;
  children?: ReactNode;
};

export function ScreenHeader(props: Props): ReactNode {
  const { title, subtitle, subtitleLineCount = 1, onBack, closeLabel, actions, colored, children } = props;
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const color = colored ? "onHeader" : "onSurface";
  return (
    <View style={[{ paddingTop: insets.top }, colored && styles.colored]}>
      {colored && <LightStatusBar />}
      <IconButtonColorContext value={color}>
        <View style={styles.bar}>
          {onBack && (
            <IconButton icon={closeLabel ? "close" : "arrow-left"} label={closeLabel ?? "Back"} onPress={onBack} />
          )}
          <View style={[styles.titles, !onBack && styles.titlesWithoutBack]}>
            <AppText variant="screenTitle" color={color} role="heading" numberOfLines={2}>
              {title}
            </AppText>
            {subtitle ? (
              <AppText
                variant="secondary"
                color={colored ? "onHeaderVariant" : "onSurfaceVariant"}
                numberOfLines={subtitleLineCount}
              >
                {subtitle}
              </AppText>
            ) : null}
          </View>
          {actions}
        </View>
      </IconButtonColorContext>
      {children}
    </View>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    // In the dark theme the header has the colour of the cards that scroll beneath it.
    colored: {
      backgroundColor: theme.header,
      borderBottomWidth: theme.isDark ? 1 : 0,
      borderColor: theme.outlineVariant,
    },
    bar: {
      minHeight: 68,
      flexDirection: "row",
      alignItems: "center",
      paddingHorizontal: spacing.xs,
      paddingVertical: spacing.sm,
    },
    titles: { flex: 1, marginHorizontal: 6 },
    titlesWithoutBack: { marginLeft: spacing.md },
  });
