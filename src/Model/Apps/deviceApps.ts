import type { CommandOfType, Schemas } from "../../Api/types.ts";
import { describeCommandStatus, isCommandOpen } from "../Commands/commandState.ts";
import { formatByteProgress } from "../Files/fileSize.ts";
import { joinDetails } from "../Text/formatText.ts";
import { createSearchPredicate, nameCollator } from "../Text/searchText.ts";

export type AppCommand = CommandOfType<"installApp" | "uninstallApp" | "setAppConfig">;

/** An installed app, or one that a command is installing or failed to install. */
export type DeviceAppItem = {
  packageName: string;
  label: string;
  app: Schemas["DeviceApp"] | null;
  /** The latest command for the package, if it is open or ended in a way that needs attention. */
  command: AppCommand | null;
};

export type AppActivity = { text: string; tone: "primary" | "warning" | "error"; progress: number | null };

/** The version's name, or its code for an app that has no name for it. */
export function formatAppVersion(app: { versionName: string | null; versionCode: number }): string {
  return `Version ${app.versionName || app.versionCode}`;
}

function needsAttention(command: AppCommand): boolean {
  if (command.state === "succeeded") return command.type === "installApp" && Boolean(command.result?.configErrorCode);
  return command.state !== "cancelled";
}

function rankItem({ app, command }: DeviceAppItem): number {
  if (app === null) return 0;
  return app.managed || command !== null ? 1 : 2;
}

/** Lists new installs, then apps that are managed or have a command, then the rest, each by label. */
export function listDeviceAppItems({ apps, commands }: Schemas["DeviceApps"]): DeviceAppItem[] {
  const items = new Map<string, DeviceAppItem>(
    apps.map((app) => [
      app.packageName,
      { packageName: app.packageName, label: app.label || app.packageName, app, command: null },
    ]),
  );
  for (const command of (commands as AppCommand[]).filter(needsAttention)) {
    const { packageName } = command.payload;
    const item = items.get(packageName);
    if (item) item.command = command;
    else if (command.type === "installApp" && command.state !== "succeeded") {
      items.set(packageName, { packageName, label: command.subject ?? packageName, app: null, command });
    }
  }
  return [...items.values()].sort(
    (first, second) => rankItem(first) - rankItem(second) || nameCollator.compare(first.label, second.label),
  );
}

/** Every word must occur in the label or the package name, whatever its case and accents. */
export function searchDeviceApps(items: DeviceAppItem[], search: string): DeviceAppItem[] {
  const matchesSearch = createSearchPredicate(search);
  return items.filter(({ label, packageName }) => matchesSearch(`${label} ${packageName}`));
}

export function isAppBusy(item: DeviceAppItem | undefined): boolean {
  return item?.command ? isCommandOpen(item.command) : false;
}

function getActionWords({ type }: AppCommand, isInstalled: boolean): { noun: string; participle: string } {
  if (type === "uninstallApp") return { noun: "Uninstall", participle: "Uninstalling" };
  if (type === "setAppConfig") return { noun: "Configuration", participle: "Configuring" };
  return isInstalled ? { noun: "Update", participle: "Updating" } : { noun: "Install", participle: "Installing" };
}

/** Says what `command` is doing to its app, or why it failed. */
export function describeAppActivity(command: AppCommand, isInstalled: boolean, now: number): AppActivity {
  const { noun, participle } = getActionWords(command, isInstalled);
  const statusText = describeCommandStatus(command, now) ?? "";
  if (command.state === "failed") return { text: `${noun} failed. ${statusText}`, tone: "error", progress: null };
  if (command.state === "expired") return { text: `${noun} expired. ${statusText}`, tone: "warning", progress: null };
  if (command.state === "succeeded") return { text: statusText, tone: "warning", progress: null };
  if (command.state !== "running")
    return { text: joinDetails(noun, "Waiting for the device"), tone: "primary", progress: null };
  if (command.cancelRequested) return { text: statusText, tone: "primary", progress: null };

  const { phase, transferredBytes = 0, totalBytes = 0 } = command.progress ?? {};
  if (phase === "waitingForUser") return { text: statusText, tone: "warning", progress: null };
  if (phase === "transferring" && totalBytes > 0) {
    const text = joinDetails("Downloading", formatByteProgress(transferredBytes, totalBytes));
    return { text, tone: "primary", progress: transferredBytes / totalBytes };
  }
  return { text: `${participle}…`, tone: "primary", progress: null };
}

const SUCCESS_PARTICIPLES = { installApp: "installed", uninstallApp: "uninstalled", setAppConfig: "configured" };

export function describeAppSuccess({ type, subject }: AppCommand): string {
  return `${subject || "App"} ${SUCCESS_PARTICIPLES[type]}`;
}
