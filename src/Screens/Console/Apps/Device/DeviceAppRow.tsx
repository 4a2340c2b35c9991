import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { KnownDevice } from "../../../../Api/devices.ts";
import { AppText } from "../../../../Components/AppText.tsx";
import { BulletPoint } from "../../../../Components/BulletPoint.tsx";
import { ProgressBar } from "../../../../Components/ProgressBar.tsx";
import { StatusChip } from "../../../../Components/StatusChip.tsx";
import { describeAppActivity, formatAppVersion, type DeviceAppItem } from "../../../../Model/Apps/deviceApps.ts";
import { joinDetails } from "../../../../Model/Text/formatText.ts";
import { AppRow } from "../AppRow.tsx";
import { InstallButton } from "./InstallButton.tsx";

const ACTIVITY_ICONS = { primary: "progress-clock", warning: "alert-outline", error: "alert-circle-outline" } as const;

type Props = { device: KnownDevice; item: DeviceAppItem; now: number; onOpen: () => void };

export function DeviceAppRow({ device, item, now, onOpen }: Props): ReactNode {
  const { label, packageName, app, command } = item;
  const activity = command && describeAppActivity(command, app !== null, now);
  // Progress or a failure needs the row's width. The app's sheet then offers the next step.
  const update = command && command.state !== "succeeded" ? null : app?.update;
  const version = app && formatAppVersion(app);
  return (
    <AppRow
      label={label}
      packageName={packageName}
      isFromCatalog={app?.managed ?? true}
      summary={joinDetails(version, app?.managed && "Managed", update && "Update available", activity?.text)}
      onPress={onOpen}
      action={
        update && <InstallButton device={device} catalogAppId={update.catalogAppId} verb="Update" appLabel={label} />
      }
    >
      {version !== null && (
        <View style={styles.details}>
          <AppText variant="secondary" color="onSurface" numberOfLines={1} style={styles.version}>
            {version}
          </AppText>
          {app?.managed && <StatusChip label="Managed" icon="shield-check" tone="primary" />}
        </View>
      )}
      {activity && (
        <View style={styles.activity}>
          <BulletPoint
            variant="secondary"
            icon={ACTIVITY_ICONS[activity.tone]}
            iconColor={activity.tone}
            text={activity.text}
            textColor={activity.tone}
          />
          {activity.progress !== null && <ProgressBar label={`Download of ${label}`} progress={activity.progress} />}
        </View>
      )}
    </AppRow>
  );
}

const styles = StyleSheet.create({
  details: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 8, rowGap: 4, marginTop: 2 },
  version: { maxWidth: "100%" },
  activity: { gap: 6, marginTop: 6 },
});
