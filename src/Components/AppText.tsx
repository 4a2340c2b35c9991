import type { ReactNode } from "react";
import { Text, type TextProps } from "react-native";
import { MAX_COMPACT_FONT_SCALE, typeScale, type ColorName, type TextVariant } from "../Model/theme.ts";
import { useTheme } from "./useTheme.ts";

type Props = TextProps & {
  variant?: TextVariant;
  /** Defaults to `onSurfaceVariant` for the `secondary` variant and to `onSurface` otherwise. */
  color?: ColorName;
  centered?: boolean;
  /** Limits the font scale, for a label in a narrow column, where a word would otherwise break. */
  compact?: boolean;
};

export function AppText({ variant = "body", color, centered, compact, style, ...textProps }: Props): ReactNode {
  const theme = useTheme();
  const colorName = color ?? (variant === "secondary" ? "onSurfaceVariant" : "onSurface");
  const liveRegion = textProps["aria-live"];
  return (
    <Text
      // On Android, `View` converts `aria-live` to this prop, but `Text` does not.
      accessibilityLiveRegion={liveRegion === "off" ? "none" : liveRegion}
      maxFontSizeMultiplier={compact ? MAX_COMPACT_FONT_SCALE : undefined}
      {...textProps}
      style={[typeScale[variant], { color: theme[colorName] }, centered && { textAlign: "center" }, style]}
    />
  );
}
