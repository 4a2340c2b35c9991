import type { AuditEntry, CommandType, Violation } from "../Api/types.ts";
import { COMMAND_TYPES, getCommandTitle } from "./Commands/commandText.ts";
import { formatList } from "./Text/formatText.ts";
import type { IconName } from "./iconName.ts";
import { appendEndCause, describeEndedSession } from "./Sessions/sessionText.ts";
import type { Tone } from "./theme.ts";
import { VIOLATION_NAMES } from "./Devices/violations.ts";

type AuditAction = AuditEntry["action"];
type CommandAction = Extract<AuditAction, `command.${string}`>;

/** The sentence names neither the actor nor the device, so it suits the console and the device user alike. */
export type AuditText = { sentence: string; icon: IconName; tone: Tone };

type ActionText = { icon: IconName; tone?: Tone; describe(detail: string): string };

const ACTIONS: Record<Exclude<AuditAction, CommandAction>, ActionText> = {
  "organization.created": { icon: "domain", describe: (name) => `${name} was created` },

  "organization.renamed": { icon: "domain", describe: (name) => `Organization was renamed to ${name}` },
  "organization.remoteControlAllowed": { icon: "monitor-cellphone", describe: () => "Remote control was turned on" },
  "organization.remoteControlBlocked": { icon: "monitor-off", describe: () => "Remote control was turned off" },
  "admin.invited": { icon: "email-outline", describe: (email) => `${email} was invited` },
  "admin.inviteRevoked": { icon: "email-remove-outline", describe: (email) => `Invite for ${email} was revoked` },
  "admin.joined": { icon: "account-plus-outline", describe: () => "A new administrator joined" },
  "admin.removed": { icon: "account-remove-outline", describe: (email) => `${email} was removed as an administrator` },
  "token.created": { icon: "qrcode-plus", describe: (policy) => `Enrollment token was created for ${policy}` },
  "token.revoked": { icon: "qrcode-remove", describe: () => "Enrollment token was revoked" },

  "device.enrolled": { icon: "cellphone-check", describe: () => "Device was enrolled" },
  "device.renamed": { icon: "pencil-outline", describe: (name) => `Device was renamed from ${name}` },
  "device.groupChanged": {
    icon: "folder-account-outline",
    describe: (group) => (group ? `Device was moved to ${group}` : "Device was removed from its group"),
  },
  "device.policyChanged": { icon: "shield-edit-outline", describe: (policy) => `${policy} was assigned` },
  "device.superseded": { icon: "swap-horizontal", describe: () => "Device was replaced by a new enrollment" },
  "device.returned": { icon: "cellphone-arrow-down", describe: () => "Replaced device connected again" },
  "device.retired": { icon: "cellphone-remove", describe: () => "Device was retired" },
  "device.released": { icon: "link-variant-off", describe: () => "Device was told to end its management" },
  "device.purged": { icon: "database-remove-outline", describe: () => "Device record was deleted" },

  "compliance.met": { icon: "shield-check-outline", tone: "success", describe: () => "Device became compliant" },
  "compliance.violated": {
    icon: "shield-alert-outline",
    tone: "error",
    describe: (violations) => `Non-compliant: ${formatViolations(violations)}`,
  },

  "policy.created": { icon: "shield-plus-outline", describe: (name) => `${name} was created` },
  "policy.updated": { icon: "shield-edit-outline", describe: (nameAndVersion) => `${nameAndVersion} was saved` },
  "policy.deleted": { icon: "shield-remove-outline", describe: (name) => `${name} was deleted` },

  "kiosk.exited": {
    icon: "lock-open-variant-outline",
    tone: "warning",
    describe: (delay) => `Kiosk mode was exited with the PIN ${delay}`.trimEnd(),
  },
  "kiosk.resumed": { icon: "cellphone-lock", describe: (delay) => `Kiosk mode was re-entered ${delay}`.trimEnd() },

  "geofence.created": { icon: "map-marker-plus-outline", describe: (name) => `Geofence ${name} was created` },
  "geofence.updated": { icon: "map-marker-radius-outline", describe: (name) => `Geofence ${name} was changed` },
  "geofence.deleted": { icon: "map-marker-remove-outline", describe: (name) => `Geofence ${name} was deleted` },
  "geofence.alertDismissed": { icon: "map-marker-check-outline", describe: () => "Geofence alert was dismissed" },
  "geofence.alerted": {
    icon: "map-marker-alert-outline",
    tone: "warning",
    describe: (movement) => `Device ${movement}`,
  },
  "geofence.locked": {
    icon: "lock-outline",
    tone: "warning",
    describe: (movement) => `Device ${movement} and was locked`,
  },
  "geofence.lockFailed": {
    icon: "lock-alert-outline",
    tone: "error",
    describe: (movement) => `Device ${movement}, but could not be locked`,
  },
  "geofence.policyApplied": {
    icon: "shield-sync-outline",
    describe: (movement) => `Device ${movement} and switched to the alternate policy`,
  },
  "geofence.policyFailed": {
    icon: "shield-alert-outline",
    tone: "error",
    describe: (movement) => `Device ${movement}, but could not switch its policy`,
  },
  "geofence.policyLifted": {
    icon: "shield-sync-outline",
    describe: (movement) => `Device ${movement}, which lifted the alternate policy`,
  },
  "geofence.policyWithdrawn": {
    icon: "shield-sync-outline",
    describe: (name) => `Alternate policy was lifted because geofence ${name} was changed or removed`,
  },

  "app.added": { icon: "package-variant-closed-plus", describe: (label) => `${label} was added to the catalog` },
  "app.updated": { icon: "package-variant-closed", describe: (label) => `${label} was edited in the catalog` },
  "app.published": { icon: "package-up", describe: (labelAndVersion) => `${labelAndVersion} was published` },
  "app.removed": { icon: "package-variant-closed-minus", describe: (label) => `${label} was removed from the catalog` },

  "session.requested": { icon: "monitor-cellphone", describe: () => "Remote session was requested" },
  "session.allowed": { icon: "monitor-eye", describe: () => "Remote session was allowed" },
  "session.denied": { icon: "hand-back-left-outline", tone: "warning", describe: () => "Remote session was denied" },
  "session.timedOut": {
    icon: "timer-off-outline",
    tone: "warning",
    describe: (reason) => appendEndCause("Remote session timed out", reason),
  },
  "session.cancelled": {
    icon: "monitor-off",
    describe: (reason) => appendEndCause("Remote session did not start", reason),
  },
  "session.ended": { icon: "monitor-cellphone", describe: describeEndedSession },

  "group.created": { icon: "folder-plus-outline", describe: (name) => `Group ${name} was created` },
  "group.renamed": { icon: "folder-edit-outline", describe: (names) => `Group was renamed: ${names}` },
  "group.deleted": { icon: "folder-remove-outline", describe: (name) => `Group ${name} was deleted` },
};

/** The outcome of a command that succeeded. `subject` is empty for a type that has none. */
const COMMAND_OUTCOMES: Record<CommandType, (subject: string) => string> = {
  lock: () => "Screen was locked",
  ring: () => "Device was made to ring",
  reboot: () => "Device was rebooted",
  wipe: () => "Device was wiped",
  applyPolicy: (policy) => `${policy || "Policy"} was applied`,
  listDir: (name) => `${name || "A folder"} was opened`,
  mkdir: (name) => (name ? `Folder ${name} was created` : "A folder was created"),
  upload: (name) => `${name || "A file"} was added`,
  download: (name) => `${name || "A file"} was copied from the device`,
  delete: (name) => `${name || "A file"} was deleted`,
  rename: (names) => (names ? names.replace(" → ", " was renamed to ") : "A file was renamed"),
  installApp: (label) => `${label || "An app"} was installed`,
  uninstallApp: (label) => `${label || "An app"} was uninstalled`,
  setAppConfig: (label) => `${label || "An app"} was configured`,
  locate: () => "Device was located",
  startSession: () => "Remote session was requested",
};

/** Follows the command's title. */
const COMMAND_STEPS: Record<Exclude<CommandAction, "command.succeeded">, { predicate: string; tone: Tone }> = {
  "command.requested": { predicate: "was requested", tone: "neutral" },
  "command.started": { predicate: "started", tone: "neutral" },
  "command.failed": { predicate: "failed", tone: "error" },
  "command.stopRequested": { predicate: "was asked to stop", tone: "neutral" },
  "command.cancelled": { predicate: "was cancelled", tone: "neutral" },
  "command.cancelRefused": { predicate: "could no longer be cancelled", tone: "warning" },
  "command.expired": { predicate: "expired", tone: "warning" },
};

function formatViolations(detail: string): string {
  return formatList(detail.split(",").map((violation) => VIOLATION_NAMES[violation.trim() as Violation]));
}

function isCommandAction(action: AuditAction): action is CommandAction {
  return action.startsWith("command.");
}

function describeCommandAction(action: CommandAction, type: CommandType, subject: string): AuditText {
  const { icon } = COMMAND_TYPES[type];
  if (action === "command.succeeded") return { icon, tone: "neutral", sentence: COMMAND_OUTCOMES[type](subject) };
  const { predicate, tone } = COMMAND_STEPS[action];
  return { icon, tone, sentence: `“${getCommandTitle({ type, subject })}” ${predicate}` };
}

/** For an entry written by a newer server, since managed devices are often updated later than their server. */
const UNKNOWN_ACTION: AuditText = { icon: "history", tone: "neutral", sentence: "A management action was recorded" };

export function describeAuditEntry(entry: Pick<AuditEntry, "action" | "commandType" | "detail">): AuditText {
  const { action, commandType, detail } = entry;
  if (isCommandAction(action)) {
    const isKnownType = commandType !== null && commandType in COMMAND_OUTCOMES;
    return isKnownType ? describeCommandAction(action, commandType, detail) : UNKNOWN_ACTION;
  }
  if (!(action in ACTIONS)) return UNKNOWN_ACTION;
  const { icon, tone = "neutral", describe } = ACTIONS[action];
  return { icon, tone, sentence: describe(detail) };
}

/** `deviceLabel` names the entry's own device as the actor, such as "This device". */
export function getAuditActorName(entry: Pick<AuditEntry, "actorType" | "actorName">, deviceLabel: string): string {
  if (entry.actorType === "device") return deviceLabel;
  return entry.actorName ?? "Automatic";
}
