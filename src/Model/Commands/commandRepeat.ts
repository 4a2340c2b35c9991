import type { Command, Schemas } from "../../Api/types.ts";

type WithoutId<Request> = Request extends unknown ? Omit<Request, "id"> : never;

/** A command to send. Its ID, the idempotency key, is added on sending. */
export type CommandDraft = WithoutId<Schemas["CommandRequest"]>;

/** Returns the request that repeats `command`, or null if it depends on a choice made on its own screen. */
export function createRepeatRequest(command: Command): CommandDraft | null {
  switch (command.type) {
    case "lock":
    case "ring":
    case "reboot":
    case "wipe":
    case "applyPolicy":
      return { type: command.type, payload: {} };
    default:
      return null;
  }
}
