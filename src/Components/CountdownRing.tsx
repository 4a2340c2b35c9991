import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { formatCount } from "../Model/Text/formatText.ts";
import { SECOND_MS } from "../Model/timeUnits.ts";
import { clampNumber } from "../Model/geometry.ts";
import { AppText } from "./AppText.tsx";
import { useTheme } from "./useTheme.ts";

const STROKE_WIDTH = 8;
/** From here on the ring has the warning colour. */
const WARNING_THRESHOLD_SEC = 10;

type Props = { remainingMs: number; totalMs: number; size?: number };

/** The seconds that are left, inside a ring that empties clockwise. */
export function CountdownRing({ remainingMs, totalMs, size = 120 }: Props): ReactNode {
  const theme = useTheme();
  const clampedMs = clampNumber(remainingMs, 0, totalMs);
  const remainingSec = Math.ceil(clampedMs / SECOND_MS);
  const tone = remainingSec <= WARNING_THRESHOLD_SEC ? "warning" : "primary";
  const center = size / 2;
  const radius = center - STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: center, cy: center, r: radius, fill: "none", strokeWidth: STROKE_WIDTH };
  return (
    <View
      accessible
      role="timer"
      aria-label={`${formatCount(remainingSec, "second")} left`}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg width={size} height={size} style={styles.graphic}>
        <Circle {...circle} stroke={theme.outlineVariant} />
        <Circle
          {...circle}
          stroke={theme[tone]}
          strokeLinecap="round"
          strokeDasharray={[circumference, circumference]}
          strokeDashoffset={circumference * (clampedMs / totalMs - 1)}
        />
      </Svg>
      <AppText variant="numeral" color={tone} style={styles.numeral}>
        {remainingSec}
      </AppText>
      <AppText variant="caption" color="onSurfaceVariant">
        {remainingSec === 1 ? "second" : "seconds"}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: "center", justifyContent: "center" },
  graphic: { position: "absolute", transform: [{ rotate: "-90deg" }] },
  numeral: { fontVariant: ["tabular-nums"] },
});
