import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";
import { Logo } from "../../Components/Logo.tsx";
import { useTheme } from "../../Components/useTheme.ts";

const LOGO_SIZE = 88;

/** In the drawing's units, with the logo at the origin. Each `tether` runs from the logo to the device's centre. */
const DEVICES = [
  { x: -122, y: -58, width: 36, height: 60, tether: "M0 -14H-56Q-76 -14 -76 -34V-38Q-76 -58 -96 -58H-122" },
  { x: 116, y: -70, width: 72, height: 50, tether: "M0 -14H96Q116 -14 116 -34V-70" },
  { x: -108, y: 72, width: 66, height: 46, tether: "M0 14H-88Q-108 14 -108 34V72" },
  { x: 124, y: 62, width: 36, height: 60, tether: "M0 14H56Q76 14 76 34V42Q76 62 96 62H124" },
];

/** The logo, tethered to phones and tablets that are each in good order. */
export function FleetIllustration(): ReactNode {
  const theme = useTheme();
  return (
    <View aria-hidden style={styles.container}>
      <Svg width="100%" height="100%" viewBox="-170 -125 340 250" style={StyleSheet.absoluteFill}>
        <Circle r={122} fill={theme.primaryContainer} opacity={0.45} />
        <Circle r={84} fill={theme.primaryContainer} />
        {DEVICES.map(({ x, y, width, height, tether }) => (
          <G key={tether} strokeLinecap="round" strokeLinejoin="round">
            <Path d={tether} fill="none" stroke={theme.primary} strokeWidth={2.5} />
            <G transform={`translate(${x} ${y})`}>
              <Rect
                x={-width / 2}
                y={-height / 2}
                width={width}
                height={height}
                rx={9}
                fill={theme.surface}
                stroke={theme.primary}
                strokeWidth={2.5}
              />
              <Circle r={11} fill={theme.successContainer} />
              <Path d="M-4.5 0.5L-1.5 3.5L4.5 -3" fill="none" stroke={theme.success} strokeWidth={2.2} />
            </G>
          </G>
        ))}
      </Svg>
      <View style={styles.logo}>
        <Logo size={LOGO_SIZE} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, minHeight: 180, maxHeight: 280, alignItems: "center", justifyContent: "center" },
  logo: { zIndex: 1 },
});
