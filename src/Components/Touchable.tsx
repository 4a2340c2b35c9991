import type { ReactNode } from "react";
import {
  StyleSheet,
  type AccessibilityProps,
  type Insets,
  type Role,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { TouchableRipple } from "react-native-paper";
import { useTheme } from "./useTheme.ts";

type Props = Pick<AccessibilityProps, "aria-checked" | "aria-selected" | "aria-busy" | "accessibilityHint"> & {
  label: string;
  role?: Role;
  onPress?: () => void;
  onLongPress?: () => void;
  disabled?: boolean;
  hitSlop?: Insets;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** The base of every control: a ripple clipped to the corners of `style`, a role and a required label. */
export function Touchable({ label, role = "button", style, children, ...rippleProps }: Props): ReactNode {
  const theme = useTheme();
  return (
    <TouchableRipple
      {...rippleProps}
      borderless
      role={role}
      aria-label={label}
      rippleColor={theme.ripple}
      style={[styles.touchable, style]}
    >
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  // Overrides Paper's hover tint, which outlasts the pointer when a long press changes `role`.
  touchable: { backgroundColor: "transparent" },
});
