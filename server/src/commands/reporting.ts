import { sql } from "kysely";
import { runTransaction, type Scope } from "../database/scope.ts";
import { updateRows } from "../database/updateRows.ts";
import { Problem } from "../http/problem.ts";
import { parseInput } from "../http/validation.ts";
import { auditCommands } from "./auditing.ts";
import { publishCommandChanges } from "./publishing.ts";
import type { CommandRow } from "./queries.ts";
import { getCommandDefinition } from "./registry.ts";
import type { CommandReport } from "./schemas.ts";
import { getNextState } from "./transitions.ts";

export type ReportInput = { deviceId: string; commandId: string; report: CommandReport };

/** Returns the command after `report`, or `command` itself if the report changes nothing. */
function applyReport(command: CommandRow, report: CommandReport, now: Date): CommandRow {
  const state = getNextState(command, report.state, now);
  const isProgressReport = state === "running" && report.progress !== undefined;
  if (state === command.state && !isProgressReport) return command;

  const reportedCommand = { ...command, state, deliveredAt: command.deliveredAt ?? now, updatedAt: now };
  if (state === "running") {
    return { ...reportedCommand, startedAt: command.startedAt ?? now, progress: report.progress ?? null };
  }
  const finishedCommand = { ...reportedCommand, finishedAt: now, progress: null, result: null };
  if (state === "failed")
    return { ...finishedCommand, error: report.error ?? null, errorCode: report.errorCode ?? null };
  if (state !== "succeeded") return finishedCommand;
  const definition = getCommandDefinition(command.type);
  const result = parseInput(definition.resultSchema, report.result ?? {}, "result");
  return {
    ...finishedCommand,
    result,
    subject: definition.describeOutcome?.(command.payload, result) ?? command.subject,
  };
}

function storeCommands(transaction: Scope, commands: CommandRow[]): Promise<void> {
  const rows = commands.map((command) => {
    const { id, state, subject, progress, result, error, errorCode, updatedAt, deliveredAt, startedAt, finishedAt } =
      command;
    return { id, state, subject, progress, result, error, errorCode, updatedAt, deliveredAt, startedAt, finishedAt };
  });
  return updateRows(transaction, "commands", rows);
}

async function auditTransitions(transaction: Scope, commands: CommandRow[]): Promise<void> {
  for (const [state, group] of Map.groupBy(commands, (command) => command.state)) {
    // The start of a wipe may be the last thing that the device ever reports.
    if (state === "running") {
      const wipes = group.filter(({ type }) => type === "wipe");
      await auditCommands(transaction, "command.started", wipes);
    }
    if (state === "expired") await auditCommands(transaction, "command.expired", group, "system");
    // `command.stopRequested` names the administrator, who need not be the command's sender.
    if (state === "cancelled") await auditCommands(transaction, "command.cancelled", group, "device");
    if (state === "succeeded" || state === "failed") await auditCommands(transaction, `command.${state}`, group);
  }
}

/** Applies the agents' reports in order, in one transaction, and returns each report's command as stored. */
export function reportCommandStates(scope: Scope, inputs: ReportInput[]): Promise<CommandRow[]> {
  return runTransaction(scope, async (transaction) => {
    const rows = await transaction.database
      .selectFrom("commands")
      .selectAll()
      .where(sql<boolean>`id = ANY(${inputs.map(({ commandId }) => commandId)})`)
      .forUpdate()
      .execute();
    const commands = new Map(rows.map((row) => [row.id, row]));
    const changedCommands = new Map<string, CommandRow>();
    const transitions: CommandRow[] = [];

    const outputs = inputs.map(({ deviceId, commandId, report }) => {
      const previousCommand = commands.get(commandId);
      if (previousCommand?.deviceId !== deviceId) throw new Problem("not_found");
      const command = applyReport(previousCommand, report, transaction.now);
      commands.set(command.id, command);
      if (command !== previousCommand) changedCommands.set(command.id, command);
      if (command.state !== previousCommand.state) transitions.push(command);
      return command;
    });

    await storeCommands(transaction, [...changedCommands.values()]);
    await auditTransitions(transaction, transitions);
    for (const command of transitions) await getCommandDefinition(command.type).onStateReported?.(transaction, command);
    publishCommandChanges(transaction, [...changedCommands.values()]);
    return outputs;
  });
}
