import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Command } from "../../../../Api/types.ts";
import { AppText } from "../../../../Components/AppText.tsx";
import { Icon } from "../../../../Components/Icon.tsx";
import { useStyles, useTheme } from "../../../../Components/useTheme.ts";
import { createCommandTimeline } from "../../../../Model/commandTimeline.ts";
import { formatDay, formatPreciseClockTime } from "../../../../Model/formatTime.ts";
import { getContainerColor, radii, spacing, type Theme } from "../../../../Model/theme.ts";

const MARKER_SIZE = 24;

export function CommandTimeline({ command, now }: { command: Command; now: number }): ReactNode {
  const theme = useTheme();
  const styles = useStyles(createStyles);
  return (
    <View>
      {createCommandTimeline(command).map(({ label, at, tone, icon }, index) => (
        <View key={label}>
          {index > 0 && <View style={styles.connector} />}
          <View accessible style={styles.step}>
            <View
              style={[styles.marker, at ? { backgroundColor: getContainerColor(theme, tone) } : styles.futureMarker]}
            >
              {at && <Icon name={icon} size={15} color={tone} />}
            </View>
            <AppText color={at ? "onSurface" : "onSurfaceVariant"} style={styles.label}>
              {label}
            </AppText>
            <AppText variant="secondary">
              {at ? `${formatDay(at, now)}, ${formatPreciseClockTime(at)}` : "Not yet"}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    step: { flexDirection: "row", alignItems: "center", gap: spacing.md },
    marker: {
      width: MARKER_SIZE,
      height: MARKER_SIZE,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: radii.pill,
      overflow: "hidden",
    },
    futureMarker: { borderWidth: 2, borderColor: theme.outlineVariant },
    connector: {
      width: 2,
      height: 14,
      marginLeft: MARKER_SIZE / 2 - 1,
      marginVertical: 2,
      backgroundColor: theme.outlineVariant,
    },
    label: { flex: 1 },
  });
