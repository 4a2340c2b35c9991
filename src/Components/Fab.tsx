import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { IconName } from "../Model/iconName.ts";
import { radii, spacing, type Theme } from "../Model/theme.ts";
import { AppText } from "./AppText.tsx";
import { Icon } from "./Icon.tsx";
import { Touchable } from "./Touchable.tsx";
import { useStyles } from "./useTheme.ts";

const FAB_HEIGHT = 56;

/** The bottom padding that lets the end of a list scroll clear of a `Fab`. */
export const FAB_CLEARANCE = FAB_HEIGHT + 2 * spacing.lg;

type Props = { icon: IconName; label: string; onPress: () => void; disabled?: boolean };

/** The main action of a screen. It floats at the bottom right of its parent. */
export function Fab({ icon, label, onPress, disabled }: Props): ReactNode {
  const styles = useStyles(createStyles);
  const color = disabled ? "onSurfaceVariant" : "onPrimary";
  return (
    <View style={[styles.container, disabled && styles.disabled]}>
      <Touchable label={label} onPress={onPress} disabled={disabled} style={styles.button}>
        {!disabled && <Icon name={icon} color={color} />}
        <AppText variant="button" color={color}>
          {label}
        </AppText>
      </Touchable>
    </View>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    container: {
      position: "absolute",
      right: spacing.lg,
      bottom: spacing.lg,
      borderRadius: radii.card,
      backgroundColor: theme.primary,
      boxShadow: `0 4px 10px ${theme.shadow}`,
    },
    disabled: { backgroundColor: theme.outlineVariant },
    button: {
      minHeight: FAB_HEIGHT,
      flexDirection: "row",
      alignItems: "center",
      gap: spacing.sm,
      paddingHorizontal: 18,
      borderRadius: radii.card,
    },
  });
