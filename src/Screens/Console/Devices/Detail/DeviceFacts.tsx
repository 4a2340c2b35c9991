import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Device, DeviceDetail } from "../../../../Api/types.ts";
import { AppText } from "../../../../Components/AppText.tsx";
import { ListRow } from "../../../../Components/ListRow.tsx";
import { Section } from "../../../../Components/Section.tsx";
import { StatusChip } from "../../../../Components/StatusChip.tsx";
import { useNow } from "../../../../Components/useNow.ts";
import { CAPABILITIES, CAPABILITY_NAMES, describePartialManagement } from "../../../../Model/capabilities.ts";
import { DEVICE_STATUSES } from "../../../../Model/deviceStatus.ts";
import { formatDate, formatDateTime } from "../../../../Model/formatTime.ts";
import { spacing } from "../../../../Model/theme.ts";
import { AccessibilityHelpRow } from "../../Sessions/AccessibilityHelpRow.tsx";

export function InformationSection({ device }: { device: Device }): ReactNode {
  const now = useNow();
  return (
    <Section title="Information">
      <Fact label="Name" value={device.name} />
      <Fact label="Status" value={DEVICE_STATUSES[device.status].label} />
      {device.compliant !== null && (
        <Fact label="Compliance" value={device.compliant ? "Compliant" : "Non-compliant"} />
      )}
      <Fact label="Model" value={device.model} />
      <Fact label="Security patch" value={device.patchDate ? formatDate(device.patchDate, now) : "Not reported"} />
      {device.kioskActive && <Fact label="Kiosk mode" value="On" />}
      {device.lastSeenAt && <Fact label="Last check-in" value={formatDateTime(device.lastSeenAt, now)} />}
      <Fact label="Enrolled" value={formatDateTime(device.enrolledAt, now)} />
    </Section>
  );
}

function Fact({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View accessible style={styles.fact}>
      <AppText color="onSurfaceVariant">{label}</AppText>
      <AppText style={styles.value}>{value}</AppText>
    </View>
  );
}

export function CapabilitiesSection({ device }: { device: DeviceDetail }): ReactNode {
  const isFullyManaged = device.capabilities.includes("deviceOwner");
  const canWipe = !device.blockedCommands.some(
    ({ type, reason }) => type === "wipe" && reason === "needs_device_owner",
  );
  return (
    <Section title="Capabilities" footnote={isFullyManaged ? undefined : describePartialManagement(canWipe)}>
      {CAPABILITY_NAMES.map((name) => (
        <ListRow
          key={name}
          icon={CAPABILITIES[name].icon}
          title={CAPABILITIES[name].label}
          description={CAPABILITIES[name].purpose}
          trailing={
            device.capabilities.includes(name) ? (
              <StatusChip label="On" icon="check" tone="success" />
            ) : (
              <StatusChip
                label="Missing"
                icon="minus"
                tone={device.violations.includes(`capability:${name}`) ? "error" : "neutral"}
              />
            )
          }
        />
      ))}
      {!device.capabilities.includes("accessibility") && <AccessibilityHelpRow />}
    </Section>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: "row", gap: spacing.lg, paddingHorizontal: 14, paddingVertical: spacing.md },
  value: { flex: 1, textAlign: "right" },
});
