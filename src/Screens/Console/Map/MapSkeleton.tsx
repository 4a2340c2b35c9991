import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Spinner } from "../../../Components/Spinner.tsx";
import { useStyles } from "../../../Components/useTheme.ts";
import { radii, spacing, TOUCH_TARGET_SIZE, type Theme } from "../../../Model/theme.ts";

/** The shapes of the map and of its buttons. */
export function MapSkeleton(): ReactNode {
  const styles = useStyles(createStyles);
  return (
    <View accessible role="progressbar" aria-label="Loading map" style={styles.map}>
      <Spinner size={32} />
      <View style={styles.controls}>
        <View style={[styles.control, { height: TOUCH_TARGET_SIZE }]} />
        <View style={[styles.control, { height: 2 * TOUCH_TARGET_SIZE }]} />
      </View>
    </View>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    map: {
      flex: 1,
      alignItems: "center",
      justifyContent: "center",
      borderTopLeftRadius: radii.card,
      borderTopRightRadius: radii.card,
      backgroundColor: theme.neutralContainer,
    },
    controls: { position: "absolute", right: spacing.md, bottom: spacing.md, gap: spacing.sm },
    control: { width: TOUCH_TARGET_SIZE, borderRadius: radii.card, backgroundColor: theme.outlineVariant },
  });
