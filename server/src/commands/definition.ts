import { z } from "zod";
import type { Admin } from "../auth/principals.ts";
import type { Scope } from "../database/scope.ts";
import type { DeviceRow } from "../devices/queries.ts";
import type { CommandRow } from "./queries.ts";
import type { CommandType } from "./types.ts";

export const emptySchema = z.object({});

export type CommandContent<Payload = object> = {
  /** What the command acts on, for display: a file name, an app's label, a policy version. */
  subject: string | null;
  payload: Payload;
};

type CommandRequestContext<Request> = { id: string; admin: Admin; device: DeviceRow; request: Request };

/** What is particular to one command type. The queue, the states and the audit are the same for all. */
export type CommandDefinition<Request = object, Payload = object, AgentPayload = object, Result = object> = {
  type: CommandType;
  /** The payload that a console sends. Absent if `POST /devices/:id/commands` cannot create the command. */
  requestSchema?: z.ZodType<Request>;
  /** The payload that is stored and that consoles read. */
  payloadSchema: z.ZodType<Payload>;
  /** The payload that the agent receives, if `createAgentPayload` replaces the stored one. */
  agentPayloadSchema?: z.ZodType<AgentPayload>;
  resultSchema: z.ZodType<Result>;
  /** True if the agent can stop the command while it runs. */
  isInterruptible?: boolean;
  /** Runs with the device locked and may throw a `Problem`. By default the request becomes the payload. */
  prepare?(transaction: Scope, context: CommandRequestContext<Request>): Promise<CommandContent<Payload>>;
  /** Devices of one organization with equal stored payloads can share the result. */
  createAgentPayload?(scope: Scope, command: { orgId: string }, payload: Payload): Promise<AgentPayload>;
  /** Replaces the subject on success, when the outcome can differ from the request. */
  describeOutcome?(payload: Payload, result: Result): string;
  /** Runs in the transaction that stores a state reported by the agent. */
  onStateReported?(
    transaction: Scope,
    command: CommandRow & { payload: Payload; result: Result | null },
  ): Promise<void>;
};

/** Infers the hooks' types from the schemas. */
export function defineCommand<
  Request extends object,
  Payload extends object,
  AgentPayload extends object,
  Result extends object,
>(definition: CommandDefinition<Request, Payload, AgentPayload, Result>): CommandDefinition {
  return definition;
}
