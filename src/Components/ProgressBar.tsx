import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { clampNumber } from "../Model/geometry.ts";
import { getContainerColor, radii, type ColorName, type Tone } from "../Model/theme.ts";
import { useTheme } from "./useTheme.ts";

type ProgressBarProps = {
  label: string;
  /** From 0 to 1. */
  progress: number;
  tone?: Tone;
};

export function ProgressBar({ label, progress, tone = "primary" }: ProgressBarProps): ReactNode {
  const theme = useTheme();
  const percent = Math.round(clampNumber(progress, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: getContainerColor(theme, tone) }]}
    >
      <View style={{ width: `${percent}%`, backgroundColor: theme[tone] }} />
    </View>
  );
}

type SegmentedBarProps = { label: string; segments: readonly { value: number; color: ColorName }[] };

/** Shares of a whole, or steps when the values are equal. A segment with a value above 0 is always visible. */
export function SegmentedBar({ label, segments }: SegmentedBarProps): ReactNode {
  const theme = useTheme();
  const isEmpty = segments.every((segment) => segment.value === 0);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.track, isEmpty && { backgroundColor: theme.neutralContainer }]}
    >
      {segments.map(
        ({ value, color }, index) =>
          value > 0 && <View key={index} style={[styles.segment, { flex: value, backgroundColor: theme[color] }]} />,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, flexDirection: "row", gap: 3, borderRadius: radii.pill, overflow: "hidden" },
  segment: { minWidth: 6, borderRadius: radii.pill },
});
