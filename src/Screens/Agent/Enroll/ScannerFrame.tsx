import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { useStyles, useTheme } from "../../../Components/useTheme.ts";
import { radii, type Theme } from "../../../Model/theme.ts";

const CORNER_MARKS =
  "M18 32v-8a6 6 0 0 1 6-6h8 M68 18h8a6 6 0 0 1 6 6v8 M82 68v8a6 6 0 0 1-6 6h-8 M32 82h-8a6 6 0 0 1-6-6v-8";

/** Clips the camera preview in `children` and marks where to hold the code. */
export function ScannerFrame({ children }: { children: ReactNode }): ReactNode {
  const theme = useTheme();
  const styles = useStyles(createStyles);
  return (
    <View style={styles.frame}>
      {children}
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100">
          <Path d={CORNER_MARKS} fill="none" stroke={theme.onInverseSurface} strokeWidth={1.2} strokeLinecap="round" />
        </Svg>
      </View>
    </View>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    frame: {
      flexGrow: 1,
      minHeight: 240,
      borderRadius: radii.sheet,
      overflow: "hidden",
      backgroundColor: theme.inverseSurface,
    },
  });
