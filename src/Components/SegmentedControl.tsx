import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radii, spacing, TOUCH_TARGET_SIZE, type Theme } from "../Model/theme.ts";
import { AppText } from "./AppText.tsx";
import { Icon } from "./Icon.tsx";
import { Touchable } from "./Touchable.tsx";
import { useStyles } from "./useTheme.ts";

type Props<Value> = {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  disabled?: boolean;
};

export function SegmentedControl<Value>({ label, options, value, onChange, disabled }: Props<Value>): ReactNode {
  const styles = useStyles(createStyles);
  // The selected segment exceeds its equal share when the check mark and the label need more.
  const selectedStyle = [styles.selected, { minWidth: `${100 / options.length}%` as const }];
  return (
    <View role="radiogroup" aria-label={label} style={[styles.control, disabled && styles.disabled]}>
      {options.map((option, index) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={[styles.segment, index > 0 && styles.separated, isSelected ? selectedStyle : styles.unselected]}
          >
            {isSelected && <Icon name="check" size={16} color="primary" />}
            <AppText variant="label" color={isSelected ? "primary" : "onSurface"} centered compact style={styles.label}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    control: {
      flexDirection: "row",
      borderWidth: 1,
      borderColor: theme.outlineVariant,
      borderRadius: radii.pill,
      overflow: "hidden",
    },
    disabled: { opacity: 0.5 },
    segment: {
      minHeight: TOUCH_TARGET_SIZE,
      flexDirection: "row",
      alignItems: "center",
      justifyContent: "center",
      gap: spacing.xs,
    },
    separated: { borderLeftWidth: 1, borderLeftColor: theme.outlineVariant },
    selected: { maxWidth: "65%", paddingHorizontal: 6, backgroundColor: theme.primaryContainer },
    unselected: { flex: 1, paddingHorizontal: 2 },
    label: { flexShrink: 1 },
  });
