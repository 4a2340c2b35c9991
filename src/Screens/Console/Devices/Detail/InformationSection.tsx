import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Device } from "../../../../Api/types.ts";
import { AppText } from "../../../../Components/AppText.tsx";
import { Section } from "../../../../Components/Section.tsx";
import { useNow } from "../../../../Components/useNow.ts";
import { DEVICE_STATUSES } from "../../../../Model/Devices/deviceStatus.ts";
import { formatDate, formatDateTime } from "../../../../Model/Text/formatTime.ts";
import { spacing } from "../../../../Model/theme.ts";

export function InformationSection({ device }: { device: Device }): ReactNode {
  const now = useNow();
  // The status and the compliance of a superseded record describe its earlier enrollment.
  const isSuperseded = device.supersededAt !== null;
  return (
    <Section title="Information">
      <Fact label="Name" value={device.name} />
      {!isSuperseded && <Fact label="Status" value={DEVICE_STATUSES[device.status].label} />}
      {!isSuperseded && device.compliant !== null && (
        <Fact label="Compliance" value={device.compliant ? "Compliant" : "Non-compliant"} />
      )}
      <Fact label="Model" value={device.model} />
      <Fact label="Security patch" value={device.patchDate ? formatDate(device.patchDate, now) : "Not reported"} />
      {device.kioskActive && <Fact label="Kiosk mode" value="On" />}
      {device.lastSeenAt && <Fact label="Last seen" value={formatDateTime(device.lastSeenAt, now)} />}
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

const styles = StyleSheet.create({
  fact: { flexDirection: "row", gap: spacing.lg, paddingHorizontal: 14, paddingVertical: spacing.md },
  value: { flex: 1, textAlign: "right" },
});
