import { SECOND_MS } from "../../Model/timeUnits.ts";
import type { Clock } from "../../Services/Clock.ts";
import { createFailureReport } from "../errors.ts";
import { waitWithTimeout } from "../timeout.ts";
import type { CommandExecution } from "./CommandHandler.ts";
import type { CommandReport } from "./journal.ts";
import { createProgressReporter } from "./progressReporter.ts";
import type { SendReport } from "./reportQueue.ts";

/** Whoever holds a lost phone must not be able to delay its wipe by cutting the connection. */
const EARLY_REPORT_TIMEOUT_MS = 3 * SECOND_MS;

export type ExecutionOptions = {
  commandId: string;
  timeoutMs: number;
  /** Whether the stored journal has the command as started. */
  isJournaled: boolean;
  clock: Clock;
  /** Aborts when management ends or the agent stops. */
  signal: AbortSignal;
  sendReport: SendReport;
};

export type RunningExecution = {
  /** Never rejects. */
  outcome: Promise<CommandReport>;
  /** Asks the handler to stop. If it finishes anyway, its result stands. */
  requestCancellation(): void;
};

export function startExecution(
  runHandler: (execution: CommandExecution) => Promise<object>,
  options: ExecutionOptions,
): RunningExecution {
  const { commandId, clock, sendReport } = options;
  const controller = new AbortController();
  const requestCancellation = (): void => controller.abort();
  // The outcome follows in any case, so these reports need no retry.
  const sendOptionalReport = (report: CommandReport, timeoutMs?: number) =>
    sendReport(commandId, report, timeoutMs).catch(() => null);

  const execution: CommandExecution = {
    commandId,
    signal: controller.signal,
    reportProgress: createProgressReporter(clock, controller.signal, async (progress) => {
      const acknowledgement = await sendOptionalReport({ state: "running", progress });
      if (acknowledgement?.cancelRequested || acknowledgement?.state === "cancelled") requestCancellation();
    }),
    async reportEarlySuccess() {
      if (options.isJournaled) await sendOptionalReport({ state: "succeeded" }, EARLY_REPORT_TIMEOUT_MS);
    },
  };

  async function determineOutcome(): Promise<CommandReport> {
    try {
      return { state: "succeeded", result: { ...(await waitWithTimeout(runHandler(execution), options)) } };
    } catch (error) {
      return controller.signal.aborted ? { state: "cancelled" } : createFailureReport(error);
    } finally {
      controller.abort();
    }
  }

  return { outcome: determineOutcome(), requestCancellation };
}
