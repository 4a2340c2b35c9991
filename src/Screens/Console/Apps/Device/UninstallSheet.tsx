import type { ReactNode } from "react";
import { useSendCommand } from "../../../../Api/commands.ts";
import { describeError } from "../../../../Api/describeError.ts";
import type { KnownDevice } from "../../../../Api/devices.ts";
import { ConfirmSheet } from "../../../../Components/ConfirmSheet.tsx";
import type { DeviceAppItem } from "../../../../Model/Apps/deviceApps.ts";

type Props = { device: KnownDevice; item: DeviceAppItem; onClose: () => void };

export function UninstallSheet({ device, item: { label, packageName }, onClose }: Props): ReactNode {
  const sendCommand = useSendCommand(device.id);
  // The promise settles even if the app has left the list, and this sheet with it.
  const confirmUninstall = () =>
    void sendCommand.mutateAsync({ type: "uninstallApp", payload: { packageName } }).then(onClose, () => undefined);
  return (
    <ConfirmSheet
      visible
      destructive
      onClose={onClose}
      icon="package-variant-remove"
      title={`Uninstall ${label}?`}
      message={`The app and all of its data are deleted from ${device.name}. Installing it again doesn’t bring the data back.`}
      confirmLabel="Uninstall app"
      onConfirm={confirmUninstall}
      pending={sendCommand.isPending}
      error={sendCommand.error && describeError(sendCommand.error)}
    />
  );
}
