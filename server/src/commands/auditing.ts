import type { AuditAction } from "../audit/actions.ts";
import { recordAudit, type Actor } from "../audit/record.ts";
import type { Scope } from "../database/scope.ts";
import type { CommandSummary } from "./queries.ts";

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
