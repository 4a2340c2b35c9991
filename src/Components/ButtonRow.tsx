import { Children, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { MAX_COMPACT_FONT_SCALE, spacing } from "../Model/theme.ts";
import { ButtonStretchedContext } from "./Button.tsx";

/** Lays out buttons side by side in equal widths, or one above the other when the system font is very large. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  const isStacked = useWindowDimensions().fontScale > MAX_COMPACT_FONT_SCALE;
  if (isStacked) return <View style={styles.stack}>{children}</View>;
  return (
    <View style={styles.row}>
      <ButtonStretchedContext value>
        {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
      </ButtonStretchedContext>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.sm },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  cell: { flex: 1 },
});
