import type { Admin } from "../auth/principals.ts";
import { runTransaction, type Scope } from "../database/scope.ts";
import { createNotFoundProblem, Problem } from "../http/problem.ts";
import { auditCommands } from "./auditing.ts";
import { closeCommands, requestInterruption } from "./closing.ts";
import { SUMMARY_COLUMNS } from "./queries.ts";
import { getCommandDefinition } from "./registry.ts";

/** Returns the refusal instead of throwing it, so that its audit entry commits. */
async function attemptCancellation(transaction: Scope, admin: Admin, commandId: string): Promise<Problem | null> {
  // The agent's "running" report takes the same row lock, so exactly one of the two wins.
  const command = await transaction.database
    .selectFrom("commands")
    .select(SUMMARY_COLUMNS)
    .where("id", "=", commandId)
    .where("orgId", "=", admin.orgId)
    .forUpdate()
    .executeTakeFirstOrThrow(createNotFoundProblem);

  if (command.state === "cancelled") return null;
  if (command.state === "queued" || command.state === "delivered") {
    await closeCommands(transaction, "cancelled", admin, (where) => where("id", "=", commandId));
    return null;
  }
  if (command.state === "running" && getCommandDefinition(command.type).isInterruptible) {
    await requestInterruption(transaction, admin, (where) => where("id", "=", commandId));
    return null;
  }
  await auditCommands(transaction, "command.cancelRefused", [command], admin);
  return new Problem(command.state === "running" ? "command_started" : "command_finished");
}

export async function cancelCommand(scope: Scope, admin: Admin, commandId: string): Promise<void> {
  const refusal = await runTransaction(scope, (transaction) => attemptCancellation(transaction, admin, commandId));
  if (refusal) throw refusal;
}
