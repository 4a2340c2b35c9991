import type { components } from "./schema.ts";

/** Every named schema of the API, such as `Schemas["DeviceCounts"]`. The aliases below are the widely used ones. */
export type Schemas = components["schemas"];

export type AgentCommand = Schemas["AgentCommand"];
export type AgentPolicy = Schemas["AgentPolicy"];
export type AuditEntry = Schemas["AuditEntry"];
export type Capability = Schemas["Capability"];
export type Command = Schemas["Command"];
export type CommandErrorCode = Schemas["CommandErrorCode"];
export type CommandState = Schemas["CommandState"];
export type CommandType = Schemas["CommandType"];
export type Device = Schemas["Device"];
export type DeviceDetail = Schemas["DeviceDetail"];
export type FormFactor = Schemas["FormFactor"];
export type Policy = Schemas["Policy"];
export type Problem = Schemas["Problem"];
export type ProblemCode = Schemas["ProblemCode"];
export type Violation = Schemas["Violation"];

export type CommandOfType<Type extends Command["type"]> = Extract<Command, { type: Type }>;
