import type { AgentCommand } from "../../Api/types.ts";
import { createCommandLifecycle, type CommandLifecycleOptions } from "./commandLifecycle.ts";
import { createReportQueue } from "./reportQueue.ts";

export type CommandRunnerOptions = CommandLifecycleOptions & {
  /** A task that rejects must lead to another check-in. */
  runInBackground(task: () => Promise<void>): void;
  onReportDelivered(): void;
};

/** Decides which command runs when. */
export type CommandRunner = {
  /** Concludes the commands that were executing when the previous process ended. Needs no connection. */
  recoverCommands(): void;
  /** Takes a check-in's open commands, starts the new ones and sends the reports that are still undelivered. */
  acceptCommands(openCommands: AgentCommand[]): void;
};

export function createCommandRunner(options: CommandRunnerOptions): CommandRunner {
  const { journal, handlers, signal, sendReport, runInBackground, onReportDelivered } = options;
  const lifecycle = createCommandLifecycle(options);
  const { deliverReport } = createReportQueue(journal, sendReport, onReportDelivered);
  const busyQueues = new Set<string>();
  /** Includes finished commands until a check-in omits them, because a response can be older than their report. */
  let handledIds = new Set<string>();
  let waitingCommands: AgentCommand[] = [];

  function getQueueName(command: AgentCommand): string {
    return handlers.get(command.type)?.queue ?? command.id;
  }

  async function runInQueue(command: AgentCommand, queueName: string): Promise<void> {
    try {
      await lifecycle.runCommand(command);
    } catch (error) {
      // The queue must stay in order. The next check-in returns this command and its successors again.
      handledIds.delete(command.id);
      waitingCommands = waitingCommands.filter((successor) => getQueueName(successor) !== queueName);
      busyQueues.delete(queueName);
      throw error;
    }
    try {
      if (!signal.aborted) await deliverReport(command.id);
    } finally {
      busyQueues.delete(queueName);
      startWaitingCommands();
    }
  }

  function startWaitingCommands(): void {
    for (const command of waitingCommands) {
      const queueName = getQueueName(command);
      if (signal.aborted || handledIds.has(command.id) || busyQueues.has(queueName)) continue;
      handledIds.add(command.id);
      busyQueues.add(queueName);
      runInBackground(() => runInQueue(command, queueName));
    }
  }

  /** Removes the commands that were cancelled or expired before they could start. */
  function removeAbandonedEntries(openIds: Set<string>): Promise<void> {
    const entries = journal.listEntries().filter(({ id, phase }) => phase === "received" && !openIds.has(id));
    return journal.removeEntries(entries.map(({ id }) => id));
  }

  return {
    recoverCommands() {
      for (const entry of journal.listEntries()) {
        if (entry.phase !== "received") handledIds.add(entry.id);
        if (entry.phase !== "started") continue;
        runInBackground(async () => {
          await lifecycle.recoverCommand(entry);
          if (!signal.aborted) await deliverReport(entry.id);
        });
      }
    },
    acceptCommands(openCommands) {
      const openIds = new Set(openCommands.map(({ id }) => id));
      handledIds = new Set([...handledIds].filter((id) => openIds.has(id)));
      runInBackground(() => removeAbandonedEntries(openIds));
      for (const { id } of journal.listEntries()) runInBackground(() => deliverReport(id));
      for (const { id, cancelRequested } of openCommands) if (cancelRequested) lifecycle.requestCancellation(id);
      waitingCommands = openCommands;
      startWaitingCommands();
    },
  };
}
