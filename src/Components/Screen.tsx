import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { use, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { spacing, type Theme } from "../Model/theme.ts";
import { FAB_CLEARANCE } from "./Fab.tsx";
import { useBottomInset } from "./useBottomInset.ts";
import { useRefreshControl } from "./useRefreshControl.tsx";
import { useScrollOverflow } from "./useScrollOverflow.ts";
import { useStyles } from "./useTheme.ts";

/** Space kept below a focused field for its helper or error text. */
const FIELD_CLEARANCE = 56;

type Props = {
  /** A `TabHeader` or `ScreenHeader`. */
  header?: ReactNode;
  /** Scrolls the children with page margins and 8 dp gaps, and keeps a focused field above the keyboard. */
  scroll?: boolean;
  /** Enables pull to refresh; requires `scroll`. */
  onRefresh?: () => Promise<unknown>;
  /** A bar at the bottom that stays above the keyboard. */
  footer?: ReactNode;
  /** Draws the footer on the page's background instead of on a bar, with a divider only below overflowing content. */
  plainFooter?: boolean;
  fab?: ReactNode;
  children?: ReactNode;
};

/** The frame of every screen. Without `scroll` the children fill it and set their own margins, as a list does. */
export function Screen({ header, scroll, onRefresh, footer, plainFooter, fab, children }: Props): ReactNode {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const heightBelowFooter = use(BottomTabBarHeightContext) ?? bottomInset;
  const refreshControl = useRefreshControl(onRefresh);
  const { isOverflowing, measurementProps } = useScrollOverflow();
  const [footerHeight, setFooterHeight] = useState(0);
  const safeAreaStyle = {
    paddingTop: header ? 0 : insets.top,
    paddingBottom: footer ? 0 : bottomInset,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View style={[styles.screen, safeAreaStyle]}>
      {header}
      <View style={styles.body}>
        {scroll ? (
          <KeyboardAwareScrollView
            {...measurementProps}
            bottomOffset={footerHeight + FIELD_CLEARANCE}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={[styles.content, fab ? styles.contentAboveFab : null]}
          >
            {children}
          </KeyboardAwareScrollView>
        ) : (
          children
        )}
        {fab}
      </View>
      {footer ? (
        <KeyboardStickyView offset={{ opened: heightBelowFooter }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[
              styles.footer,
              !plainFooter && styles.footerBar,
              (!plainFooter || isOverflowing) && styles.dividedFooter,
              { paddingBottom: bottomInset + spacing.md },
            ]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: theme.background },
    body: { flex: 1 },
    content: {
      flexGrow: 1,
      gap: spacing.sm,
      paddingHorizontal: spacing.md,
      paddingTop: spacing.sm,
      paddingBottom: spacing.xl,
    },
    contentAboveFab: { paddingBottom: FAB_CLEARANCE },
    footer: {
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.md,
      borderTopWidth: 1,
      borderTopColor: theme.background,
      backgroundColor: theme.background,
    },
    footerBar: { backgroundColor: theme.surface },
    dividedFooter: { borderTopColor: theme.outlineVariant },
  });
