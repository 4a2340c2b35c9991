import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useCancelCommand, useSendCommand } from "../../../../Api/commands.ts";
import { describeError } from "../../../../Api/describeError.ts";
import type { KnownDevice } from "../../../../Api/devices.ts";
import type { Schemas } from "../../../../Api/types.ts";
import { useOfflineReason } from "../../../../Api/Connection/useApi.ts";
import { AppText } from "../../../../Components/AppText.tsx";
import { ListRow } from "../../../../Components/ListRow.tsx";
import { Notice } from "../../../../Components/Notice.tsx";
import { Sheet } from "../../../../Components/Sheet.tsx";
import { useNow } from "../../../../Components/useNow.ts";
import { findUnavailableReason } from "../../../../Model/Commands/commandBlockers.ts";
import { canCancelCommand } from "../../../../Model/Commands/commandState.ts";
import {
  describeAppActivity,
  formatAppVersion,
  isAppBusy,
  type AppCommand,
  type DeviceAppItem,
} from "../../../../Model/Apps/deviceApps.ts";
import { formatCount, joinDetails } from "../../../../Model/Text/formatText.ts";
import { spacing } from "../../../../Model/theme.ts";
import type { ConsoleNavigation } from "../../../../Navigation/types.ts";
import { useUnavailableReason } from "../../Devices/Actions/useUnavailableReason.ts";
import { UninstallSheet } from "./UninstallSheet.tsx";

type Props = { device: KnownDevice; item: DeviceAppItem; onClose: () => void };

const BUSY_REASON = "Available when the current command ends.";

/** A config that is still on its way or that failed is the latest one typed, so editing continues from it. */
function getEditedConfig({ app, command }: DeviceAppItem): Schemas["ConfigEntry"][] {
  return command?.type === "setAppConfig" ? command.payload.managedConfig : (app?.managedConfig ?? []);
}

/** Android's own words, for the failures whose code alone does not tell what to change. */
function getReportedError(command: AppCommand | null): string | null {
  const isInformative = command?.errorCode === "platform_error" || command?.errorCode === "app_config_invalid";
  return isInformative ? command.error : null;
}

export function AppActionsSheet({ device, item, onClose }: Props): ReactNode {
  const { label, packageName, app, command } = item;
  const navigation = useNavigation<ConsoleNavigation>();
  const now = useNow();
  const sendCommand = useSendCommand(device.id);
  const cancelCommand = useCancelCommand();
  const offlineReason = useOfflineReason();
  const changeReason = useUnavailableReason(device, "installApp", "This") ?? (isAppBusy(item) ? BUSY_REASON : null);
  const configReason = findUnavailableReason(device, "setAppConfig", "Configuring apps");
  const [isConfirmingUninstall, setIsConfirmingUninstall] = useState(false);
  if (isConfirmingUninstall) return <UninstallSheet device={device} item={item} onClose={onClose} />;

  const activity = command && describeAppActivity(command, app !== null, now);
  const reportedError = getReportedError(command);
  const error = sendCommand.error ?? cancelCommand.error;
  const hasFailedInstall = command?.type === "installApp" && ["failed", "expired"].includes(command.state);
  const catalogAppId = hasFailedInstall ? command.payload.catalogAppId : app?.update?.catalogAppId;
  const settingCount = app?.managedConfig.length ?? 0;

  const openConfig = () => {
    onClose();
    navigation.navigate("AppConfig", { deviceId: device.id, packageName, label, entries: getEditedConfig(item) });
  };
  return (
    <Sheet
      visible
      flush
      onClose={onClose}
      title={label}
      subtitle={joinDetails(packageName, app && formatAppVersion(app))}
    >
      {(activity || error) && (
        <View style={styles.notices}>
          {activity && <Notice tone={activity.tone} message={activity.text} />}
          {reportedError ? (
            <AppText variant="secondary" selectable>{`The device reported: ${reportedError}`}</AppText>
          ) : null}
          {error && <Notice tone="error" message={describeError(error)} />}
        </View>
      )}
      {command && canCancelCommand(command) && (
        <ListRow
          icon="cancel"
          title="Cancel command"
          onPress={() => void cancelCommand.mutateAsync(command.id).then(onClose, () => undefined)}
          pending={cancelCommand.isPending}
          disabledReason={offlineReason}
        />
      )}
      {catalogAppId && !isAppBusy(item) && (
        <ListRow
          icon={hasFailedInstall ? "refresh" : "download-outline"}
          title={hasFailedInstall ? "Send again" : "Update"}
          description={app?.update ? formatAppVersion(app.update) : undefined}
          onPress={() => sendCommand.mutate({ type: "installApp", payload: { catalogAppId } }, { onSuccess: onClose })}
          pending={sendCommand.isPending}
          disabledReason={changeReason}
        />
      )}
      {app && (
        <>
          <ListRow
            icon="tune-variant"
            title="Managed configuration"
            description={settingCount > 0 ? formatCount(settingCount, "setting") : "No settings"}
            onPress={openConfig}
            disabledReason={configReason}
            chevron
          />
          <ListRow
            icon="package-variant-remove"
            title="Uninstall"
            destructive
            onPress={() => setIsConfirmingUninstall(true)}
            disabledReason={app.managed ? changeReason : "Only apps installed from the catalog can be uninstalled."}
          />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  notices: { gap: spacing.sm, paddingHorizontal: 14, paddingBottom: spacing.sm },
});
