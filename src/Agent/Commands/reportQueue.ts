import type { Schemas } from "../../Api/types.ts";
import { isPermanentRefusal } from "../errors.ts";
import type { CommandReport, Journal } from "./journal.ts";

export type SendReport = (
  commandId: string,
  report: CommandReport,
  timeoutMs?: number,
) => Promise<Schemas["CommandAcknowledgement"]>;

/** Sends the journal's finished commands to the server. A report that is not delivered stays in the journal. */
export type ReportQueue = {
  /** Does nothing unless the command has a report that is not already being sent. */
  deliverReport(commandId: string): Promise<void>;
};

export function createReportQueue(journal: Journal, sendReport: SendReport, onDelivered: () => void): ReportQueue {
  const sendingIds = new Set<string>();

  async function sendOutcome(commandId: string, report: CommandReport): Promise<void> {
    try {
      await sendReport(commandId, report);
    } catch (error) {
      if (!isPermanentRefusal(error)) throw error;
      // Without an outcome the console would show the command as running until it expires.
      if (report.state === "succeeded" && error.problem.code !== "not_found") {
        const message = `The server refused the result: ${error.message}`;
        await sendOutcome(commandId, { state: "failed", errorCode: "platform_error", error: message });
      }
    }
  }

  return {
    async deliverReport(commandId) {
      const entry = journal.findEntry(commandId);
      if (entry?.phase !== "finished" || sendingIds.has(commandId)) return;
      sendingIds.add(commandId);
      try {
        await sendOutcome(commandId, entry.report);
        await journal.removeEntries([commandId]);
        onDelivered();
      } finally {
        sendingIds.delete(commandId);
      }
    },
  };
}
