import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Command } from "../../../../Api/types.ts";
import { AppText } from "../../../../Components/AppText.tsx";
import { Icon } from "../../../../Components/Icon.tsx";
import { useStyles, useTheme } from "../../../../Components/useTheme.ts";
import { createCommandTimeline } from "../../../../Model/Commands/commandTimeline.ts";
import { formatDay, formatPreciseClockTime } from "../../../../Model/Text/formatTime.ts";
import { getContainerColor, radii, spacing, type Theme } from "../../../../Model/theme.ts";

const MARKER_SIZE = 24;

export function CommandTimeline({ command, now }: { command: Command; now: number }): ReactNode {
  const theme = useTheme();
  const styles = useStyles(createStyles);
  const steps = createCommandTimeline(command);
  return (
    <View>
      {steps.map(({ label, at, tone, icon }, index) => (
        <View key={label} accessible style={styles.step}>
          <View style={styles.markerColumn}>
            <View style={[styles.connector, index > 0 && styles.visibleConnector]} />
            <View
              style={[styles.marker, at ? { backgroundColor: getContainerColor(theme, tone) } : styles.futureMarker]}
            >
              {at && <Icon name={icon} size={15} color={tone} />}
            </View>
            <View style={[styles.connector, index < steps.length - 1 && styles.visibleConnector]} />
          </View>
          <AppText color={at ? "onSurface" : "onSurfaceVariant"} style={styles.label}>
            {label}
          </AppText>
          <AppText variant="secondary">
            {at ? `${formatDay(at, now)}, ${formatPreciseClockTime(at)}` : "Not yet"}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    step: { flexDirection: "row", alignItems: "center", gap: spacing.md },
    markerColumn: { alignSelf: "stretch", alignItems: "center", gap: 2 },
    marker: {
      width: MARKER_SIZE,
      height: MARKER_SIZE,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: radii.pill,
      overflow: "hidden",
    },
    futureMarker: { borderWidth: 2, borderColor: theme.outlineVariant },
    connector: { flexGrow: 1, width: 2 },
    visibleConnector: { backgroundColor: theme.outlineVariant },
    label: { flex: 1, paddingVertical: 10 },
  });
