import type { AgentCommand, CommandOfType, Schemas } from "../../Api/types.ts";

export type CommandExecution = {
  commandId: string;
  /** Aborts on Cancel, on the timeout and when management ends. After Cancel, a rejection counts as cancelled. */
  signal: AbortSignal;
  /** May be called at any rate; the server gets the latest value about twice a second. */
  reportProgress(progress: Schemas["CommandProgress"]): void;
  /**
   * Makes one short attempt to report success, for an action after which no report is possible. Never rejects.
   * Reports nothing if the journal could not be written: the command must stay open to be resumed after a restart.
   */
  reportEarlySuccess(): Promise<void>;
};

export type CommandHandler<Payload = object, Result = object> = {
  /** Commands of one queue run one at a time in creation order. Without a queue, a command starts at once. */
  queue?: "apps" | "device" | "downloads" | "files" | "policies";
  timeoutMs: number;
  /** Keeps the result out of the journal, for one that is large and can be requested again, such as a listing. */
  isResultTransient?: boolean;
  /** Executes even if the journal cannot be written. For an action that protects a lost device and is safe to repeat. */
  isJournalOptional?: boolean;
  /** Runs at most once for a command. A `DeviceError` gives the failure its code. */
  execute(payload: Payload, execution: CommandExecution): Promise<Result>;
  /** Concludes a command that was executing when the process ended. Without it, the command fails as interrupted. */
  recover?(execution: CommandExecution): Promise<Result>;
};

export type CommandHandlers = {
  [Type in AgentCommand["type"]]?: CommandHandler<
    Extract<AgentCommand, { type: Type }>["payload"],
    NonNullable<CommandOfType<Type>["result"]>
  >;
};
