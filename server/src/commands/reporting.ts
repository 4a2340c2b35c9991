import type { Updateable } from "kysely";
import type { Commands, CommandState } from "../database/generatedTypes.ts";
import { runTransaction, type Scope } from "../database/scope.ts";
import { createNotFoundProblem } from "../http/problem.ts";
import { parseInput } from "../http/validation.ts";
import { auditCommands, publishCommandChanges } from "./announcements.ts";
import type { CommandRow } from "./queries.ts";
import { getCommandDefinition } from "./registry.ts";
import type { CommandReport } from "./schemas.ts";
import { getNextState } from "./transitions.ts";

function createUpdate(
  command: CommandRow,
  state: CommandState,
  report: CommandReport,
  now: Date,
): Updateable<Commands> {
  const timestamps = { deliveredAt: command.deliveredAt ?? now, updatedAt: now };
  if (state === "running") {
    return { state, ...timestamps, startedAt: command.startedAt ?? now, progress: report.progress ?? null };
  }
  const finished = { state, ...timestamps, finishedAt: now, progress: null, result: null };
  if (state === "failed") return { ...finished, error: report.error, errorCode: report.errorCode };
  if (state !== "succeeded") return finished;
  const definition = getCommandDefinition(command.type);
  const result = parseInput(definition.resultSchema, report.result ?? {}, "result");
  return { ...finished, result, subject: definition.describeOutcome?.(command.payload, result) };
}

async function auditNewState(transaction: Scope, command: CommandRow): Promise<void> {
  const { type, state } = command;
  // The start of a wipe may be the last thing that the device ever reports.
  if (state === "running" && type === "wipe") await auditCommands(transaction, "command.started", [command]);
  if (state === "expired") await auditCommands(transaction, "command.expired", [command], "system");
  if (state === "succeeded" || state === "failed" || state === "cancelled") {
    await auditCommands(transaction, `command.${state}`, [command]);
  }
}

/** Applies the agent's report and returns the command as stored. */
export function reportCommandState(
  scope: Scope,
  deviceId: string,
  commandId: string,
  report: CommandReport,
): Promise<CommandRow> {
  return runTransaction(scope, async (transaction) => {
    const { database, now } = transaction;
    const previous = await database
      .selectFrom("commands")
      .selectAll()
      .where("id", "=", commandId)
      .where("deviceId", "=", deviceId)
      .forUpdate()
      .executeTakeFirstOrThrow(createNotFoundProblem);
    const state = getNextState(previous, report.state, now);
    const isProgressReport = state === "running" && report.progress !== undefined;
    if (state === previous.state && !isProgressReport) return previous;

    const command = await database
      .updateTable("commands")
      .set(createUpdate(previous, state, report, now))
      .where("id", "=", commandId)
      .returningAll()
      .executeTakeFirstOrThrow();
    if (state !== previous.state) {
      await auditNewState(transaction, command);
      await getCommandDefinition(command.type).onStateReported?.(transaction, command);
    }
    publishCommandChanges(transaction, [command]);
    return command;
  });
}
