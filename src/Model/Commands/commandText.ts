import type { CommandType } from "../../Api/types.ts";
import { preventLineBreaks } from "../Text/formatText.ts";
import type { IconName } from "../iconName.ts";

type CommandText = {
  icon: IconName;
  /** The title of a command without a subject. */
  label: string;
  /** Precedes the subject, such as a file or app name, in the title. */
  verb?: string;
};

export const COMMAND_TYPES: Record<CommandType, CommandText> = {
  lock: { icon: "lock-outline", label: "Lock" },
  ring: { icon: "bell-ring-outline", label: "Ring" },
  reboot: { icon: "restart", label: "Reboot" },
  wipe: { icon: "delete-forever-outline", label: "Wipe" },
  applyPolicy: { icon: "shield-sync-outline", label: "Apply policy", verb: "Apply" },
  listDir: { icon: "folder-open-outline", label: "Open folder", verb: "Open" },
  mkdir: { icon: "folder-plus-outline", label: "Create folder", verb: "Create folder" },
  upload: { icon: "file-upload-outline", label: "Upload file", verb: "Upload" },
  download: { icon: "file-download-outline", label: "Download file", verb: "Download" },
  delete: { icon: "trash-can-outline", label: "Delete file", verb: "Delete" },
  rename: { icon: "pencil-outline", label: "Rename file", verb: "Rename" },
  installApp: { icon: "download-outline", label: "Install app", verb: "Install" },
  uninstallApp: { icon: "package-variant-remove", label: "Uninstall app", verb: "Uninstall" },
  setAppConfig: { icon: "tune-variant", label: "Configure app", verb: "Configure" },
  locate: { icon: "crosshairs-gps", label: "Locate" },
  startSession: { icon: "monitor-cellphone", label: "Remote session" },
};

export function getCommandTitle(command: { type: CommandType; subject: string | null }): string {
  const { label, verb } = COMMAND_TYPES[command.type];
  if (!verb || !command.subject) return label;
  const title = `${verb} ${command.subject}`;
  return command.type === "applyPolicy" ? title.replace(/version \d+$/, preventLineBreaks) : title;
}

/** The server itself sends commands that have no administrator, such as a policy that is out of date. */
export function getCommandSender(command: { adminEmail: string | null }, ownEmail: string | undefined): string {
  if (command.adminEmail === null) return "Automatic";
  return command.adminEmail === ownEmail ? "You" : command.adminEmail;
}
