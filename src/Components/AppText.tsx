import type { ReactNode } from "react";
import { Text, type TextProps } from "react-native";
import { typeScale, type ColorName, type TextVariant } from "../Model/theme.ts";
import { useTheme } from "./useTheme.ts";

type Props = TextProps & {
  variant?: TextVariant;
  /** Defaults to `onSurfaceVariant` for the `secondary` variant and to `onSurface` otherwise. */
  color?: ColorName;
  centered?: boolean;
};

export function AppText({ variant = "body", color, centered, style, ...textProps }: Props): ReactNode {
  const theme = useTheme();
  const colorName = color ?? (variant === "secondary" ? "onSurfaceVariant" : "onSurface");
  return (
    <Text
      {...textProps}
      style={[typeScale[variant], { color: theme[colorName] }, centered && { textAlign: "center" }, style]}
    />
  );
}
