import { useState, type ReactNode } from "react";
import { useSendCommand } from "../../../../Api/commands.ts";
import { describeError } from "../../../../Api/describeError.ts";
import type { Device } from "../../../../Api/types.ts";
import { ConfirmSheet } from "../../../../Components/ConfirmSheet.tsx";
import { Notice } from "../../../../Components/Notice.tsx";
import { TextField } from "../../../../Components/TextField.tsx";
import { useToast } from "../../../../Components/useToast.ts";
import { COMMAND_TYPES } from "../../../../Model/Commands/commandText.ts";
import { matchesDeviceName } from "../../../../Model/Devices/deviceName.ts";

/** Mount it to open it, so that the typed name never outlives one confirmation. */
export function WipeSheet({ device, onClose }: { device: Device; onClose: () => void }): ReactNode {
  const toast = useToast();
  const sendCommand = useSendCommand(device.id);
  const [typedName, setTypedName] = useState("");
  const isConfirmed = matchesDeviceName(typedName, device.name);

  const sendWipe = () =>
    sendCommand.mutate(
      { type: "wipe", payload: {} },
      {
        onSuccess: () => {
          onClose();
          toast.showSuccess(`Wipe sent to ${device.name}`);
        },
      },
    );
  return (
    <ConfirmSheet
      visible
      destructive
      onClose={onClose}
      icon={COMMAND_TYPES.wipe.icon}
      title={`Wipe ${device.name}?`}
      message="This erases everything on the device and can’t be undone. Its other open commands are cancelled."
      confirmLabel="Wipe device"
      confirmDisabled={!isConfirmed}
      onConfirm={sendWipe}
      pending={sendCommand.isPending}
      error={sendCommand.error && describeError(sendCommand.error)}
    >
      {device.status !== "active" && (
        <Notice
          tone="warning"
          icon="cloud-off-outline"
          message={`${device.name} is offline. It is wiped if it connects within 72 hours; until then you can cancel.`}
        />
      )}
      <TextField
        label="Type the device name"
        value={typedName}
        onChangeText={setTypedName}
        helper={isConfirmed ? "The name matches." : `Type “${device.name}” to confirm.`}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
    </ConfirmSheet>
  );
}
