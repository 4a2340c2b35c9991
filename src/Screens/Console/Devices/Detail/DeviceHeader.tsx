import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { KnownDevice } from "../../../../Api/devices.ts";
import { AppText } from "../../../../Components/AppText.tsx";
import { ScreenHeader } from "../../../../Components/ScreenHeader.tsx";
import { useNow } from "../../../../Components/useNow.ts";
import { isManaged } from "../../../../Model/Devices/deviceStatus.ts";
import { joinDetails } from "../../../../Model/Text/formatText.ts";
import { formatAge } from "../../../../Model/Text/formatTime.ts";
import { spacing } from "../../../../Model/theme.ts";

type Props = { device: KnownDevice; onBack: () => void; actions: ReactNode };

export function DeviceHeader({ device, onBack, actions }: Props): ReactNode {
  const now = useNow();
  // A device that is no longer managed has stopped reporting, so its last level would be stale.
  const batteryPct = isManaged(device) ? device.batteryPct : null;
  return (
    <ScreenHeader
      colored
      title={device.name}
      subtitle={joinDetails(device.model, device.groupName)}
      onBack={onBack}
      actions={actions}
    >
      <View style={styles.figures}>
        <Figure
          label={batteryPct !== null && device.isCharging ? "Charging" : "Battery"}
          value={batteryPct === null ? "–" : `${batteryPct}%`}
        />
        <Figure label="Last seen" value={device.lastSeenAt === null ? "Never" : formatAge(device.lastSeenAt, now)} />
        <Figure label="Android" value={device.osVersion} />
      </View>
    </ScreenHeader>
  );
}

function Figure({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View accessible style={styles.figure}>
      <AppText variant="tabTitle" color="onHeader" numberOfLines={1} adjustsFontSizeToFit centered compact>
        {value}
      </AppText>
      <AppText variant="secondary" color="onHeaderVariant" centered compact>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: "row", paddingBottom: 14 },
  figure: { flex: 1, paddingHorizontal: spacing.xs },
});
