import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useSendCommand } from "../../../../Api/commands.ts";
import { describeError } from "../../../../Api/describeError.ts";
import type { KnownDevice } from "../../../../Api/devices.ts";
import { Button } from "../../../../Components/Button.tsx";
import { useToast } from "../../../../Components/useToast.ts";
import { useUnavailableReason } from "../../Devices/Actions/useUnavailableReason.ts";

type Props = {
  device: KnownDevice;
  catalogAppId: string;
  verb: "Install" | "Update";
  appLabel: string;
  onSent?: () => void;
};

/** The screen around it says why it is disabled. */
export function InstallButton({ device, catalogAppId, verb, appLabel, onSent }: Props): ReactNode {
  const toast = useToast();
  const sendCommand = useSendCommand(device.id);
  const unavailableReason = useUnavailableReason(device, "installApp", verb);
  // The promise settles even if the new command has replaced this button by then, unlike the callbacks of `mutate`.
  const sendInstall = () =>
    void sendCommand
      .mutateAsync({ type: "installApp", payload: { catalogAppId } })
      .then(onSent, (error: unknown) => toast.showError(describeError(error)));
  return (
    <Button
      variant="tonal"
      label={verb}
      accessibilityLabel={`${verb} ${appLabel}`}
      onPress={sendInstall}
      pending={sendCommand.isPending}
      disabled={unavailableReason !== null}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { minWidth: 80, paddingHorizontal: 14 } });
