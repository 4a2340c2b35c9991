import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { IconName } from "../Model/iconName.ts";
import { getContainerColor, radii, spacing, type Tone } from "../Model/theme.ts";
import { AppText } from "./AppText.tsx";
import { Icon } from "./Icon.tsx";
import { useTheme } from "./useTheme.ts";

type Props = {
  label: string;
  tone?: Tone;
  /** Without an icon the chip has a dot. */
  icon?: IconName;
  /** For a fact that needs no attention. */
  outlined?: boolean;
};

export function StatusChip({ label, tone = "neutral", icon, outlined }: Props): ReactNode {
  const theme = useTheme();
  const containerStyle = outlined
    ? [styles.outlined, { borderColor: theme.outlineVariant }]
    : { backgroundColor: getContainerColor(theme, tone) };
  return (
    <View style={[styles.chip, containerStyle]}>
      {icon ? (
        <Icon name={icon} size={14} color={tone} />
      ) : (
        <View style={[styles.dot, { backgroundColor: theme[tone] }]} />
      )}
      <AppText variant="caption" color={tone} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: 22,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
  },
  outlined: { borderWidth: 1 },
  dot: { width: 7, height: 7, marginLeft: 1, borderRadius: radii.pill },
  label: { flexShrink: 1 },
});
