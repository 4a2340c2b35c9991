import { createContext, use, type ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import type { IconName } from "../Model/iconName.ts";
import { radii, spacing, TOUCH_TARGET_SIZE, type ColorName } from "../Model/theme.ts";
import { AppText } from "./AppText.tsx";
import { Icon } from "./Icon.tsx";
import { Spinner } from "./Spinner.tsx";
import { Touchable } from "./Touchable.tsx";
import { useTheme } from "./useTheme.ts";

const ICON_SIZE = 19;

/** True where the parent sets the width of buttons, so that the label can use all of it. */
export const ButtonStretchedContext = createContext(false);

type Variant = "filled" | "tonal" | "text" | "destructive" | "destructiveText";

const VARIANT_COLORS: Record<Variant, { foreground: ColorName; background?: ColorName }> = {
  filled: { foreground: "onPrimary", background: "primary" },
  tonal: { foreground: "primary", background: "primaryContainer" },
  text: { foreground: "primary" },
  destructive: { foreground: "onError", background: "error" },
  destructiveText: { foreground: "error" },
};

type Props = {
  label: string;
  onPress: () => void;
  variant?: Variant;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  pending?: boolean;
  disabled?: boolean;
  /** For screen readers, when `label` alone is ambiguous. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = "filled",
  icon,
  pending,
  disabled,
  accessibilityLabel,
  style,
}: Props): ReactNode {
  const theme = useTheme();
  const isStretched = use(ButtonStretchedContext);
  const colors = VARIANT_COLORS[variant];
  const isDimmed = disabled && !pending;
  // A spinner beside the label would widen the button, and could make its `ButtonRow` stack.
  const isLabelCovered = pending && isStretched && !icon;
  // A filled button's label can be the reason why it is disabled ("Offline"), so it keeps the contrast of text.
  const dimmedForeground = colors.background ? "onSurfaceVariant" : "disabled";
  const foreground = isDimmed ? dimmedForeground : colors.foreground;
  const containerStyle = colors.background
    ? { backgroundColor: theme[isDimmed ? "outlineVariant" : colors.background] }
    : styles.textButton;
  return (
    <Touchable
      label={accessibilityLabel ?? label}
      onPress={onPress}
      disabled={disabled || pending}
      aria-busy={pending}
      style={[styles.button, containerStyle, isStretched && styles.stretched, style]}
    >
      {pending && (
        <View style={isLabelCovered && styles.spinnerOverlay}>
          <Spinner size={ICON_SIZE} color={foreground} />
        </View>
      )}
      {!pending && icon && <Icon name={icon} size={ICON_SIZE} color={foreground} />}
      <AppText variant="button" color={foreground} centered style={[styles.label, isLabelCovered && styles.covered]}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: 20,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  textButton: { paddingHorizontal: spacing.md },
  stretched: { paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
  covered: { opacity: 0 },
  spinnerOverlay: { position: "absolute", inset: 0, alignItems: "center", justifyContent: "center" },
});
