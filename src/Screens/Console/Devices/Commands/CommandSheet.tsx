import { useState, type ReactNode } from "react";
import { useCancelCommand, useSendCommand } from "../../../../Api/commands.ts";
import { useOfflineReason } from "../../../../Api/Connection/useApi.ts";
import type { KnownDevice } from "../../../../Api/devices.ts";
import { describeError } from "../../../../Api/describeError.ts";
import type { Command } from "../../../../Api/types.ts";
import { AppText } from "../../../../Components/AppText.tsx";
import { Button } from "../../../../Components/Button.tsx";
import { Notice } from "../../../../Components/Notice.tsx";
import { Sheet } from "../../../../Components/Sheet.tsx";
import { useNow } from "../../../../Components/useNow.ts";
import { useToast } from "../../../../Components/useToast.ts";
import {
  canCancelCommand,
  describeCommandStatus,
  getStateAppearance,
  isCommandOpen,
} from "../../../../Model/Commands/commandState.ts";
import { COMMAND_TYPES, getCommandSender, getCommandTitle } from "../../../../Model/Commands/commandText.ts";
import { createRepeatRequest } from "../../../../Model/Commands/commandRepeat.ts";
import { joinDetails } from "../../../../Model/Text/formatText.ts";
import { DownloadedCopy } from "../../Files/DownloadedCopy.tsx";
import { useUnavailableReason } from "../Actions/useUnavailableReason.ts";
import { WipeSheet } from "../Actions/WipeSheet.tsx";
import { CommandTimeline } from "./CommandTimeline.tsx";

type Props = { device: KnownDevice; command: Command; ownEmail: string | undefined; onClose: () => void };

/** One command's timeline, with Cancel while it is open and Send again after it ended without success. */
export function CommandSheet({ device, command, ownEmail, onClose }: Props): ReactNode {
  const now = useNow();
  const toast = useToast();
  const cancelCommand = useCancelCommand();
  const sendCommand = useSendCommand(device.id);
  const offlineReason = useOfflineReason();
  const repeatReason = useUnavailableReason(device, command.type, COMMAND_TYPES[command.type].label);
  const [isConfirmingWipe, setIsConfirmingWipe] = useState(false);
  if (isConfirmingWipe) return <WipeSheet device={device} onClose={onClose} />;

  const title = getCommandTitle(command);
  const state = getStateAppearance(command);
  const statusText = describeCommandStatus(command, now);
  const repeatRequest = isCommandOpen(command) || command.state === "succeeded" ? null : createRepeatRequest(command);
  const error = sendCommand.error ?? cancelCommand.error;

  const sendAgain = () => {
    if (command.type === "wipe") return setIsConfirmingWipe(true);
    if (repeatRequest === null) return;
    sendCommand.mutate(repeatRequest, {
      onSuccess: () => {
        onClose();
        toast.showSuccess(`${title} sent again`);
      },
    });
  };
  const hasFooter = error !== null || canCancelCommand(command) || repeatRequest !== null;
  const footer = (
    <>
      {error && <Notice tone="error" message={describeError(error)} />}
      {canCancelCommand(command) && (
        <SheetAction
          label="Cancel command"
          disabledReason={offlineReason}
          pending={cancelCommand.isPending}
          onPress={() => cancelCommand.mutate(command.id)}
        />
      )}
      {repeatRequest && (
        <SheetAction
          label="Send again"
          disabledReason={repeatReason}
          pending={sendCommand.isPending}
          onPress={sendAgain}
        />
      )}
    </>
  );
  return (
    <Sheet
      visible
      onClose={onClose}
      title={title}
      subtitle={joinDetails(device.name, getCommandSender(command, ownEmail))}
      footer={hasFooter && footer}
    >
      {statusText !== null && (
        <Notice
          tone={command.state === "succeeded" ? "warning" : state.tone}
          icon={command.state === "queued" ? state.icon : undefined}
          message={statusText}
        />
      )}
      <CommandTimeline command={command} now={now} />
      {command.errorCode === "platform_error" && command.error ? (
        <AppText variant="secondary" selectable>{`The device reported: ${command.error}`}</AppText>
      ) : null}
      {command.type === "download" && <DownloadedCopy command={command} />}
    </Sheet>
  );
}

type SheetActionProps = { label: string; disabledReason: string | null; pending: boolean; onPress: () => void };

function SheetAction({ disabledReason, ...buttonProps }: SheetActionProps): ReactNode {
  return (
    <>
      <Button {...buttonProps} variant="tonal" disabled={disabledReason !== null} />
      {disabledReason !== null && (
        <AppText variant="secondary" centered>
          {disabledReason}
        </AppText>
      )}
    </>
  );
}
