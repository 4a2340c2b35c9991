import type { AgentCommand } from "../../Api/types.ts";
import type { Clock } from "../../Services/Clock.ts";
import { createFailureReport, isPermanentRefusal, logFailure } from "../errors.ts";
import type { CommandExecution, CommandHandler } from "./CommandHandler.ts";
import { startExecution, type RunningExecution } from "./execution.ts";
import type { CommandReport, Journal, JournalEntry } from "./journal.ts";
import type { SendReport } from "./reportQueue.ts";

const INTERRUPTED_REPORT: CommandReport = {
  state: "failed",
  errorCode: "interrupted",
  error: "The agent restarted while the command was running.",
};

type CommandIdentity = Pick<JournalEntry, "id" | "type">;

export type CommandLifecycleOptions = {
  clock: Clock;
  journal: Journal;
  handlers: Map<string, CommandHandler>;
  /** Aborts when management ends or the agent stops. */
  signal: AbortSignal;
  sendReport: SendReport;
};

/** Takes one command to a report in the journal, and executes it at most once, whatever is lost or repeated. */
export type CommandLifecycle = {
  /** Rejects if the server could not be asked for permission to start; the command can then be run again. */
  runCommand(command: AgentCommand): Promise<void>;
  /** Concludes a command that the journal has as started by an earlier process. */
  recoverCommand(command: CommandIdentity): Promise<void>;
  requestCancellation(commandId: string): void;
};

export function createCommandLifecycle(options: CommandLifecycleOptions): CommandLifecycle {
  const { journal, handlers, signal, sendReport } = options;
  const executions = new Map<string, RunningExecution>();
  /** The commands that continue although their latest phase is not stored. */
  const unjournaledIds = new Set<string>();

  async function recordOutcome({ id, type }: CommandIdentity, report: CommandReport): Promise<void> {
    unjournaledIds.delete(id);
    if (signal.aborted) return;
    const isTransient = handlers.get(type)?.isResultTransient ?? false;
    // With full storage the report is still in memory, from where it can be sent.
    await journal.saveEntry({ id, type, phase: "finished", report, isTransient }).catch(logFailure);
  }

  /** Returns whether the command may continue. Executing without the entry could execute twice. */
  async function recordPhase({ id, type }: CommandIdentity, phase: "received" | "started"): Promise<boolean> {
    try {
      await journal.saveEntry({ id, type, phase });
      unjournaledIds.delete(id);
    } catch (error) {
      if (!handlers.get(type)?.isJournalOptional) {
        await recordOutcome({ id, type }, createFailureReport(error));
        return false;
      }
      // Whoever holds a lost phone must not be able to refuse a lock or a wipe by filling its storage.
      unjournaledIds.add(id);
    }
    return !signal.aborted;
  }

  /** Returns whether the server stored `running`, which makes Cancel and expiry the server's decision. */
  async function claimCommand(command: AgentCommand): Promise<boolean> {
    const acknowledgement = await sendReport(command.id, { state: "running" }).catch((error: unknown) => {
      if (isPermanentRefusal(error)) return null;
      throw error;
    });
    if (signal.aborted) return false;
    if (acknowledgement?.state !== "running") {
      await journal.removeEntries([command.id]);
      return false;
    }
    if (acknowledgement.cancelRequested) await recordOutcome(command, { state: "cancelled" });
    return !acknowledgement.cancelRequested;
  }

  async function executeCommand(
    command: CommandIdentity,
    timeoutMs: number,
    runHandler: (execution: CommandExecution) => Promise<object>,
  ): Promise<void> {
    const isJournaled = !unjournaledIds.has(command.id);
    const execution = startExecution(runHandler, { ...options, commandId: command.id, timeoutMs, isJournaled });
    executions.set(command.id, execution);
    const report = await execution.outcome;
    executions.delete(command.id);
    await recordOutcome(command, report);
  }

  return {
    async runCommand(command) {
      const handler = handlers.get(command.type);
      if (!handler) {
        const error = `This version of the agent has no handler for "${command.type}".`;
        return recordOutcome(command, { state: "failed", errorCode: "unsupported_command", error });
      }
      // Only this agent reports `running`, so without an entry nothing shows that the command has not executed.
      const mayHaveExecuted = command.state === "running" && !journal.findEntry(command.id);
      if (mayHaveExecuted && !handler.isJournalOptional) return recordOutcome(command, INTERRUPTED_REPORT);
      if (!(await recordPhase(command, "received"))) return;
      if (!(await claimCommand(command))) return;
      if (!(await recordPhase(command, "started"))) return;
      await executeCommand(command, handler.timeoutMs, (execution) => handler.execute(command.payload, execution));
    },
    recoverCommand(command) {
      const handler = handlers.get(command.type);
      if (!handler?.recover) return recordOutcome(command, INTERRUPTED_REPORT);
      return executeCommand(command, handler.timeoutMs, handler.recover);
    },
    requestCancellation: (commandId) => executions.get(commandId)?.requestCancellation(),
  };
}
