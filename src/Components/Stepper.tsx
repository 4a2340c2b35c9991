import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radii, spacing, type Theme } from "../Model/theme.ts";
import { AppText } from "./AppText.tsx";
import { IconButton } from "./IconButton.tsx";
import { useStyles } from "./useTheme.ts";

type Props = {
  /** Names the quantity; the buttons read "Decrease <label>" and "Increase <label>". */
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
  formatValue?: (value: number) => string;
  disabled?: boolean;
};

/** Fits the `action` slot of a `ListRow`. */
export function Stepper({
  label,
  value,
  min,
  max,
  step = 1,
  onChange,
  formatValue = String,
  disabled,
}: Props): ReactNode {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.stepper}>
      <View style={styles.background} />
      <IconButton
        icon="minus"
        label={`Decrease ${label}`}
        color="primary"
        disabled={disabled || value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <AppText
        variant="rowTitle"
        color={disabled ? "disabled" : "primary"}
        centered
        aria-live="polite"
        style={styles.value}
      >
        {formatValue(value)}
      </AppText>
      <IconButton
        icon="plus"
        label={`Increase ${label}`}
        color="primary"
        disabled={disabled || value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </View>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    stepper: { flexDirection: "row", alignItems: "center", marginRight: spacing.sm },
    background: {
      position: "absolute",
      top: 6,
      bottom: 6,
      left: spacing.xs,
      right: spacing.xs,
      borderRadius: radii.pill,
      backgroundColor: theme.primaryContainer,
    },
    value: { minWidth: 20, marginHorizontal: -6, fontWeight: "700" },
  });
