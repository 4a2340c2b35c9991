import type { Command, CommandState, CommandType, Schemas } from "../../Api/types.ts";
import { describeCommandError } from "./commandErrors.ts";
import { formatByteSize } from "../Text/formatText.ts";
import { formatTimeLeft } from "../Text/formatTime.ts";
import type { IconName } from "../iconName.ts";
import type { Tone } from "../theme.ts";

export type StateAppearance = { label: string; tone: Tone; icon: IconName };

export const COMMAND_STATES: Record<CommandState, StateAppearance> = {
  queued: { label: "Waiting", tone: "neutral", icon: "clock-outline" },
  delivered: { label: "Delivered", tone: "primary", icon: "cellphone-check" },
  running: { label: "Running", tone: "primary", icon: "progress-clock" },
  succeeded: { label: "Succeeded", tone: "success", icon: "check" },
  failed: { label: "Failed", tone: "error", icon: "close" },
  expired: { label: "Expired", tone: "warning", icon: "timer-off-outline" },
  cancelled: { label: "Cancelled", tone: "neutral", icon: "cancel" },
};

export const UNCONFIRMED_WIPE_TEXT = "Wipe started, unconfirmed";

/** The agent can stop these while they run. */
const INTERRUPTIBLE_TYPES: CommandType[] = ["upload", "download", "installApp"];

export function isCommandOpen({ state }: Pick<Command, "state">): boolean {
  return state === "queued" || state === "delivered" || state === "running";
}

export function canCancelCommand(command: Command): boolean {
  if (command.state === "running") return INTERRUPTIBLE_TYPES.includes(command.type) && !command.cancelRequested;
  return isCommandOpen(command);
}

/** Android cannot report after erasing, so a wipe that started and then went silent has probably happened. */
export function isWipeUnconfirmed(wipe: Pick<Command, "state" | "startedAt">): boolean {
  return wipe.state === "running" || (wipe.state === "expired" && wipe.startedAt !== null);
}

export function getStateAppearance(command: Command): StateAppearance {
  if (command.type === "wipe" && isWipeUnconfirmed(command))
    return { label: "Unconfirmed", tone: "warning", icon: "help-circle-outline" };
  return COMMAND_STATES[command.state];
}

function describeProgress({ phase, transferredBytes, totalBytes }: Schemas["CommandProgress"]): string {
  if (phase === "installing") return "Installing";
  if (phase === "waitingForUser") return "Waiting for the device user to confirm";
  if (transferredBytes === undefined || totalBytes === undefined) return "Transferring";
  return `${formatByteSize(transferredBytes)} of ${formatByteSize(totalBytes)}`;
}

/** Returns what an administrator must know beyond the state's name, or null. */
export function describeCommandStatus(command: Command, now: number): string | null {
  if (command.type === "wipe" && isWipeUnconfirmed(command)) return UNCONFIRMED_WIPE_TEXT;
  switch (command.state) {
    case "queued":
    case "delivered":
      return `Waiting for the device.\nExpires in ${formatTimeLeft(command.expiresAt, now)}.`;
    case "running":
      if (command.cancelRequested) return "Stopping";
      return command.progress && describeProgress(command.progress);
    case "succeeded":
      if (command.type === "installApp" && command.result?.configErrorCode) {
        const reason = describeCommandError({ errorCode: command.result.configErrorCode });
        return `Installed without its default configuration. ${reason}`;
      }
      return command.type === "lock" && command.result?.hasPasscode === false
        ? "No passcode is set, so anyone can unlock it."
        : null;
    case "failed":
      return describeCommandError(command);
    case "expired":
      return command.startedAt ? "The device never reported a result." : "The device did not connect in time.";
    case "cancelled":
      return null;
  }
}
