import { useEffect, useState, type ReactNode } from "react";
import { Modal, PanResponder, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { radii, spacing, type Theme } from "../Model/theme.ts";
import { AppText } from "./AppText.tsx";
import { useDebouncedValue } from "./useDebouncedValue.ts";
import { useScrollOverflow } from "./useScrollOverflow.ts";
import { SheetSettledContext } from "./useSheetAutoFocus.ts";
import { useStyles } from "./useTheme.ts";

const ENTRY_OFFSET = 96;
const SLIDE_DURATION_MS = 200;
/** A shorter drag of the handle is taken as accidental. */
const DISMISS_DISTANCE = 80;
/** A modal's window receives focus a few frames after `onShow`, and no event reports it. */
const WINDOW_FOCUS_DELAY_MS = 150;

type Props = {
  visible: boolean;
  /** Called on Android Back, a tap outside and a downward drag of the handle. */
  onClose: () => void;
  title?: string;
  subtitle?: string;
  /** Removes the side padding and the gaps, for `ListRow` children. */
  flush?: boolean;
  /** Buttons that stay in view while the children scroll. */
  footer?: ReactNode;
  children: ReactNode;
};

/** A modal bottom sheet that scrolls and stays above the keyboard. Its children unmount when it closes. */
export function Sheet({ visible, ...props }: Props): ReactNode {
  return visible ? <OpenSheet {...props} /> : null;
}

function OpenSheet({ onClose, ...bodyProps }: Omit<Props, "visible">): ReactNode {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(ENTRY_OFFSET);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const [isShown, setIsShown] = useState(false);
  const isSettled = useDebouncedValue(isShown, WINDOW_FOCUS_DELAY_MS);

  useEffect(() => slideToRest(offset), [offset]);

  const dragResponder = PanResponder.create({
    onStartShouldSetPanResponder: () => true,
    onPanResponderMove: (_, { dy }) => offset.set(Math.max(0, dy)),
    onPanResponderRelease: (_, { dy }) => {
      slideToRest(offset);
      if (dy > DISMISS_DISTANCE) onClose();
    },
    onPanResponderTerminate: () => slideToRest(offset),
  });

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onShow={() => setIsShown(true)}
      onRequestClose={onClose}
    >
      {/* The keyboard covers the navigation bar, so the offset takes back the padding for that bar. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.overlay, { paddingLeft: insets.left, paddingRight: insets.right }]}
      >
        <Pressable
          role="button"
          aria-label="Close sheet"
          onPress={onClose}
          style={[styles.scrim, { minHeight: insets.top + spacing.xl }]}
        />
        <Animated.View style={[styles.sheet, slideStyle]}>
          <View {...dragResponder.panHandlers} style={styles.handleArea}>
            <View style={styles.handle} />
          </View>
          <SheetSettledContext value={isSettled}>
            <SheetBody {...bodyProps} />
          </SheetSettledContext>
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

function SheetBody({ title, subtitle, flush, footer, children }: Omit<Props, "visible" | "onClose">): ReactNode {
  const styles = useStyles(createStyles);
  const bottomPadding = useSafeAreaInsets().bottom + spacing.lg;
  const { isOverflowing, measurementProps } = useScrollOverflow();
  return (
    <>
      <ScrollView
        {...measurementProps}
        persistentScrollbar
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: footer ? spacing.sm : bottomPadding }}
      >
        {title ? (
          <View style={styles.titles}>
            <AppText variant="screenTitle" role="heading">
              {title}
            </AppText>
            {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
          </View>
        ) : null}
        <View style={flush ? styles.rows : styles.content}>{children}</View>
      </ScrollView>
      {footer ? (
        <View style={[styles.footer, isOverflowing && styles.dividedFooter, { paddingBottom: bottomPadding }]}>
          {footer}
        </View>
      ) : null}
    </>
  );
}

function slideToRest(offset: SharedValue<number>): void {
  offset.set(withTiming(0, { duration: SLIDE_DURATION_MS, easing: Easing.out(Easing.cubic) }));
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    overlay: { flex: 1, backgroundColor: theme.scrim },
    scrim: { flexGrow: 1 },
    sheet: {
      flexShrink: 1,
      width: "100%",
      maxWidth: 640,
      alignSelf: "center",
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      backgroundColor: theme.surface,
    },
    handleArea: { height: 32, alignItems: "center", paddingTop: 10 },
    handle: { width: 36, height: 4, borderRadius: radii.pill, backgroundColor: theme.outline, opacity: 0.5 },
    titles: { paddingHorizontal: 20, paddingBottom: spacing.md },
    content: { gap: spacing.md, paddingHorizontal: 20 },
    footer: {
      gap: spacing.sm,
      paddingHorizontal: 20,
      paddingTop: spacing.sm,
      borderTopWidth: 1,
      borderTopColor: theme.surface,
    },
    dividedFooter: { borderTopColor: theme.outlineVariant },
    rows: { paddingHorizontal: 6 },
  });
