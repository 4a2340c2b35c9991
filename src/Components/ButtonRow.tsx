import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../Model/theme.ts";
import { ButtonStretchedContext } from "./Button.tsx";

/** Lays out two buttons side by side in equal widths, or one above the other when a label needs more than its half. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.row}>
      <ButtonStretchedContext value>
        {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
      </ButtonStretchedContext>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", margin: -spacing.xs },
  // Two cells of exactly 50% can exceed the row by a rounding error, and wrap.
  cell: { flexGrow: 1, minWidth: "49.9%", maxWidth: "100%", padding: spacing.xs },
});
