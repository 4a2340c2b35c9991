import type { AuditAction } from "../audit/actions.ts";
import { recordAudit, type Actor } from "../audit/record.ts";
import type { Scope } from "../database/scope.ts";
import { publishDeviceChanges } from "../devices/changes.ts";
import type { CommandRow } from "./queries.ts";

/** The columns that auditing and publishing need; payloads and results can be large. */
export const SUMMARY_COLUMNS = [
  "id",
  "orgId",
  "deviceId",
  "adminId",
  "adminEmail",
  "isInteractive",
  "type",
  "subject",
  "state",
] as const;

export type CommandSummary = Pick<CommandRow, (typeof SUMMARY_COLUMNS)[number]>;

/** Tells consoles that the commands changed. */
export function publishCommandChanges(scope: Scope, commands: CommandSummary[]): void {
  for (const [orgId, organizationCommands] of Map.groupBy(commands, (command) => command.orgId)) {
    publishDeviceChanges(
      scope,
      orgId,
      "commands",
      organizationCommands.map(({ deviceId }) => deviceId),
    );
  }
  for (const { id, orgId, deviceId, adminId, isInteractive, type, state } of commands) {
    if (isInteractive && adminId) {
      scope.publish({ kind: "command", orgId, adminId, event: { id, deviceId, type, state } });
    }
    // A wipe's state is part of the device's detail.
    if (type === "wipe") scope.publish({ kind: "change", orgId, topic: "devices", deviceId });
  }
}

function getSender({ adminId, adminEmail }: CommandSummary): Actor {
  return adminId && adminEmail ? { id: adminId, email: adminEmail } : "system";
}

/**
 * Without `actor`, each entry names the command's sender. Directory listings change nothing and are not audited, and
 * remote sessions have entries of their own.
 */
export function auditCommands(
  transaction: Scope,
  action: Extract<AuditAction, `command.${string}`>,
  commands: CommandSummary[],
  actor?: Actor,
): Promise<void> {
  const entries = commands
    .filter(({ type }) => type !== "listDir" && type !== "startSession")
    .map((command) => ({
      orgId: command.orgId,
      actor: actor ?? getSender(command),
      action,
      deviceId: command.deviceId,
      commandType: command.type,
      detail: command.subject ?? "",
    }));
  return recordAudit(transaction, entries);
}
