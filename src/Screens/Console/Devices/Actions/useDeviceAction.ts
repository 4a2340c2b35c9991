import { useEffect, useRef } from "react";
import { useCommandHistory, useSendCommand } from "../../../../Api/commands.ts";
import { describeError } from "../../../../Api/describeError.ts";
import { useDevice } from "../../../../Api/devices.ts";
import type { Device } from "../../../../Api/types.ts";
import { useToast } from "../../../../Components/useToast.ts";
import { describeCommandOutcome } from "../../../../Model/Commands/commandOutcome.ts";
import { isCommandOpen } from "../../../../Model/Commands/commandState.ts";
import { COMMAND_TYPES } from "../../../../Model/Commands/commandText.ts";

type DeviceAction = { send: () => void; isPending: boolean };

/** Sends a command without a payload, at most one at a time, and reports its outcome in a toast. */
export function useDeviceAction(device: Device, type: "lock" | "ring" | "locate" | "reboot"): DeviceAction {
  const toast = useToast();
  const sendCommand = useSendCommand(device.id);
  const { refetch: refetchDevice } = useDevice(device.id);
  const commands = useCommandHistory(device.id).data ?? [];
  const openCommand = commands.find((command) => command.type === type && isCommandOpen(command));
  const sentCommand = commands.find((command) => command.id === sendCommand.data?.id);
  const waitingMessage = `${COMMAND_TYPES[type].label} is waiting for ${device.name}`;

  const reportedCommandId = useRef<string | null>(null);
  useEffect(() => {
    if (!sentCommand || sentCommand.id === reportedCommandId.current) return;
    const outcome = describeCommandOutcome(sentCommand, device.name);
    if (outcome === null) return;
    reportedCommandId.current = sentCommand.id;
    // The device has just checked in, and its last-seen time and battery level send no event.
    void refetchDevice();
    if (outcome.tone === "success") toast.showSuccess(outcome.message);
    else if (outcome.tone === "warning") toast.showWarning(outcome.message);
    else toast.showError(outcome.message);
  }, [sentCommand, device.name, toast, refetchDevice]);

  // `isPending` disables the control only at the next render, which a double tap can precede.
  const isSending = useRef(false);
  const send = () => {
    if (isSending.current) return;
    if (openCommand) return toast.showSuccess(waitingMessage);
    isSending.current = true;
    void sendCommand
      .mutateAsync({ type, payload: {} })
      .then(
        () => {
          if (device.status !== "active") toast.showSuccess(waitingMessage);
        },
        (error: Error) => toast.showError(describeError(error)),
      )
      .finally(() => {
        isSending.current = false;
      });
  };
  const isUnderway = openCommand !== undefined && openCommand.state !== "queued" && device.status === "active";
  return { send, isPending: sendCommand.isPending || isUnderway };
}
