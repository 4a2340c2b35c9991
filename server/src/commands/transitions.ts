import type { CommandState } from "../database/generatedTypes.ts";
import type { CommandRow } from "./queries.ts";
import type { CommandReport } from "./schemas.ts";

type StoredCommand = Pick<CommandRow, "type" | "state" | "startedAt" | "finishedAt" | "expiresAt" | "cancelRequested">;

/** Returns the state to store for the agent's report. A repeated or late report yields the stored state. */
export function getNextState(command: StoredCommand, reportedState: CommandReport["state"], now: Date): CommandState {
  const isOpen = command.finishedAt === null;
  switch (reportedState) {
    case "running":
      // The agent executes only on "running", so the server's clock alone decides expiry.
      if (!isOpen) return command.state;
      return command.expiresAt <= now ? "expired" : "running";
    case "cancelled":
      return isOpen && command.cancelRequested ? "cancelled" : command.state;
    case "succeeded":
    case "failed": {
      const isLateResult = command.state === "expired" && command.startedAt !== null;
      const isFailedWipe = command.type === "wipe" && command.state === "succeeded" && reportedState === "failed";
      return isOpen || isLateResult || isFailedWipe ? reportedState : command.state;
    }
  }
}
