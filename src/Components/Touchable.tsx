import type { ReactNode } from "react";
import type { AccessibilityProps, Insets, Role, StyleProp, ViewStyle } from "react-native";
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
export function Touchable({ label, role = "button", children, ...rippleProps }: Props): ReactNode {
  const theme = useTheme();
  return (
    <TouchableRipple {...rippleProps} borderless role={role} aria-label={label} rippleColor={theme.ripple}>
      <>{children}</>
    </TouchableRipple>
  );
}
