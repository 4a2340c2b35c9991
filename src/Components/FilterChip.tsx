import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { radii, spacing, TOUCH_TARGET_SIZE, type Theme } from "../Model/theme.ts";
import { AppText } from "./AppText.tsx";
import { Icon } from "./Icon.tsx";
import { Touchable } from "./Touchable.tsx";
import { useStyles } from "./useTheme.ts";

const CHIP_HEIGHT = 34;
/** The touch target extends over this margin, while the ripple stays within the chip. */
const CHIP_MARGIN = (TOUCH_TARGET_SIZE - CHIP_HEIGHT) / 2;

type Props = {
  label: string;
  /** The chosen value, which replaces `label` and highlights the chip. */
  valueLabel?: string;
  onPress: () => void;
};

/** Opens the options of one filter. */
export function FilterChip({ label, valueLabel, onPress }: Props): ReactNode {
  const styles = useStyles(createStyles);
  const color = valueLabel ? "primary" : "onSurfaceVariant";
  return (
    <Touchable
      label={valueLabel ? `${label}: ${valueLabel}` : label}
      onPress={onPress}
      hitSlop={{ top: CHIP_MARGIN, bottom: CHIP_MARGIN }}
      style={[styles.chip, valueLabel ? styles.active : null]}
    >
      <AppText variant="label" color={color} numberOfLines={1} style={styles.label}>
        {valueLabel ?? label}
      </AppText>
      <Icon name="menu-down" size={18} color={color} />
    </Touchable>
  );
}

/** A line of filter chips that scrolls sideways. It extends over the page margins of its parent. */
export function FilterChipRow({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles(createStyles);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    chip: {
      minHeight: CHIP_HEIGHT,
      marginVertical: CHIP_MARGIN,
      maxWidth: 220,
      flexDirection: "row",
      alignItems: "center",
      paddingLeft: spacing.md,
      paddingRight: 6,
      borderRadius: radii.chip,
      borderWidth: 1,
      borderColor: theme.outlineVariant,
      backgroundColor: theme.surface,
    },
    active: { borderColor: theme.primaryContainer, backgroundColor: theme.primaryContainer },
    label: { flexShrink: 1 },
    row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.md },
    rowContent: { alignItems: "center", gap: spacing.sm, paddingHorizontal: spacing.md },
  });
