import { subHours } from "date-fns/subHours";
import type { ExpressionOrFactory, SqlBool } from "kysely";
import type { Actor } from "../audit/record.ts";
import type { DB } from "../database/generatedTypes.ts";
import { runTransaction, type Scope } from "../database/scope.ts";
import { auditCommands } from "./auditing.ts";
import { publishCommandChanges } from "./publishing.ts";
import { SUMMARY_COLUMNS } from "./queries.ts";

const RETENTION_HOURS = 90 * 24;

type CommandCondition = ExpressionOrFactory<DB, "commands", SqlBool>;

/** Ends the open commands that match `condition`. A null `actor` leaves no audit entry. */
export async function closeCommands(
  transaction: Scope,
  state: "cancelled" | "expired",
  actor: Actor | null,
  condition: CommandCondition,
): Promise<void> {
  const { database, now } = transaction;
  const commands = await database
    .updateTable("commands")
    .set({ state, progress: null, finishedAt: now, updatedAt: now })
    .where("finishedAt", "is", null)
    .where(condition)
    .returning(SUMMARY_COLUMNS)
    .execute();
  if (actor) await auditCommands(transaction, `command.${state}`, commands, actor);
  publishCommandChanges(transaction, commands);
}

/** Asks the agent to stop the running commands that match `condition`. They stay open until it reports. */
export async function requestInterruption(
  transaction: Scope,
  actor: Actor,
  condition: CommandCondition,
): Promise<void> {
  const commands = await transaction.database
    .updateTable("commands")
    .set({ cancelRequested: true, updatedAt: transaction.now })
    .where("finishedAt", "is", null)
    .where("state", "=", "running")
    .where("cancelRequested", "=", false)
    .where(condition)
    .returning(SUMMARY_COLUMNS)
    .execute();
  await auditCommands(transaction, "command.stopRequested", commands, actor);
  for (const { deviceId } of commands) transaction.publish({ kind: "wakeDevice", deviceId });
  publishCommandChanges(transaction, commands);
}

export function expireCommands(scope: Scope): Promise<void> {
  return runTransaction(scope, (transaction) =>
    closeCommands(transaction, "expired", "system", (where) => where("expiresAt", "<=", transaction.now)),
  );
}

export async function purgeCommands({ database, now }: Scope): Promise<void> {
  await database.deleteFrom("commands").where("finishedAt", "<=", subHours(now, RETENTION_HOURS)).execute();
}
