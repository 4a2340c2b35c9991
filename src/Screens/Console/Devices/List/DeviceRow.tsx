import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Device } from "../../../../Api/types.ts";
import { AppText } from "../../../../Components/AppText.tsx";
import { Icon } from "../../../../Components/Icon.tsx";
import { IconTile } from "../../../../Components/IconTile.tsx";
import { StatusChip } from "../../../../Components/StatusChip.tsx";
import { Touchable } from "../../../../Components/Touchable.tsx";
import { useStyles } from "../../../../Components/useTheme.ts";
import {
  describeBattery,
  describeLastSeen,
  DEVICE_STATUSES,
  FORM_FACTOR_ICONS,
  isManaged,
} from "../../../../Model/Devices/deviceStatus.ts";
import { capitalizeFirst, joinDetails } from "../../../../Model/Text/formatText.ts";
import { radii, spacing, type Theme } from "../../../../Model/theme.ts";
import { summarizeViolations } from "../../../../Model/Devices/violations.ts";

type Props = {
  device: Device;
  now: number;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  onOpen: (deviceId: string) => void;
  onToggleSelected: (deviceId: string) => void;
};

/** Memoized: the query cache keeps the identity of unchanged devices, so one device's update renders one row. */
export const DeviceRow = memo(function DeviceRow({
  device,
  now,
  isSelected,
  onOpen,
  onToggleSelected,
}: Props): ReactNode {
  const styles = useStyles(createStyles);
  const status = DEVICE_STATUSES[device.status];
  const batteryPct = isManaged(device) ? device.batteryPct : null;
  const lastSeen = describeLastSeen(device, now);
  const violationSummary = summarizeViolations(device.violations);
  const isSelecting = isSelected !== undefined;
  const isKiosk = device.kioskActive && isManaged(device);
  const label = joinDetails(
    device.name,
    device.model,
    status.label,
    device.compliant !== null && (device.compliant ? "Compliant" : `Non-compliant: ${violationSummary}`),
    isKiosk && "Kiosk",
    lastSeen,
    batteryPct !== null && `Battery ${batteryPct}%`,
  );
  return (
    <Touchable
      label={label}
      role={isSelecting ? "checkbox" : "button"}
      aria-checked={isSelected}
      accessibilityHint={isSelecting ? undefined : "Long press to select"}
      onPress={() => (isSelecting ? onToggleSelected : onOpen)(device.id)}
      onLongPress={() => onToggleSelected(device.id)}
      style={[styles.row, isSelected && styles.selected]}
    >
      {isSelecting ? (
        <View style={styles.checkbox}>
          <Icon
            name={isSelected ? "check-circle" : "checkbox-blank-circle-outline"}
            size={28}
            color={isSelected ? "primary" : "outline"}
          />
        </View>
      ) : (
        <IconTile icon={FORM_FACTOR_ICONS[device.formFactor]} tone={isManaged(device) ? "primary" : "neutral"} />
      )}
      <View style={styles.content}>
        <View style={styles.line}>
          <AppText variant="rowTitle" numberOfLines={3} style={styles.name}>
            {device.name}
          </AppText>
          {batteryPct !== null && <BatteryLevel batteryPct={batteryPct} isCharging={device.isCharging} />}
        </View>
        <View style={styles.line}>
          <AppText variant="secondary" numberOfLines={1} style={styles.model}>
            {device.model}
          </AppText>
          <AppText variant="secondary" style={styles.lastSeen}>{`\u00A0· ${lastSeen}`}</AppText>
        </View>
        <View style={styles.chips}>
          <StatusChip label={status.label} tone={status.tone} />
          {device.compliant === true && <StatusChip label="Compliant" icon="shield-check" outlined />}
          {device.compliant === false && (
            <StatusChip label={capitalizeFirst(violationSummary)} icon="shield-alert" tone="error" />
          )}
          {isKiosk && <StatusChip label="Kiosk" icon="lock-outline" outlined />}
        </View>
      </View>
    </Touchable>
  );
});

function BatteryLevel({ batteryPct, isCharging }: { batteryPct: number; isCharging: boolean }): ReactNode {
  const styles = useStyles(createStyles);
  const { icon, isLow } = describeBattery(batteryPct, isCharging);
  const color = isLow ? "error" : "onSurfaceVariant";
  return (
    <View style={styles.battery}>
      <Icon name={icon} size={15} color={color} />
      <AppText variant="secondary" color={color}>{`${batteryPct}%`}</AppText>
    </View>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: "row",
      gap: spacing.md,
      marginBottom: spacing.sm,
      paddingHorizontal: 14,
      paddingVertical: spacing.md,
      borderRadius: radii.card,
      backgroundColor: theme.surface,
    },
    selected: { backgroundColor: theme.primaryContainer },
    checkbox: { width: 40, height: 40, alignItems: "center", justifyContent: "center" },
    content: { flex: 1 },
    line: { flexDirection: "row", alignItems: "flex-start" },
    name: { flex: 1 },
    lastSeen: { flexShrink: 0 },
    model: { flexShrink: 1 },
    battery: { flexDirection: "row", alignItems: "center", marginLeft: spacing.sm, marginTop: 1 },
    chips: { flexDirection: "row", flexWrap: "wrap", gap: 6, marginTop: 6 },
  });
