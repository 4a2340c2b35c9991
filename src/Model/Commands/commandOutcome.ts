import type { Command } from "../../Api/types.ts";
import { describeCommandError } from "./commandErrors.ts";
import { getCommandTitle } from "./commandText.ts";

type CommandOutcome = { tone: "success" | "warning" | "error"; message: string };

/** Returns the toast for a command that the device has answered, or null for any other state. */
export function describeCommandOutcome(command: Command, deviceName: string): CommandOutcome | null {
  if (command.state === "failed")
    return { tone: "error", message: `${getCommandTitle(command)} failed. ${describeCommandError(command)}` };
  if (command.state !== "succeeded") return null;
  switch (command.type) {
    case "lock":
      return command.result?.hasPasscode === false
        ? { tone: "warning", message: `${deviceName} is locked, but it has no passcode` }
        : { tone: "success", message: `${deviceName} is locked` };
    case "ring":
      return { tone: "success", message: `${deviceName} is ringing` };
    case "locate":
      return { tone: "success", message: `${deviceName} reported its location` };
    case "reboot":
      return { tone: "success", message: `${deviceName} has rebooted` };
    default:
      return { tone: "success", message: `${getCommandTitle(command)} succeeded` };
  }
}
