import { z } from "zod";
import { defineCommand, emptySchema } from "../commands/definition.ts";

/** Runs while the consent prompt shows and succeeds on Allow. The command's ID is the session's. */
export const startSessionCommand = defineCommand({
  type: "startSession",
  payloadSchema: z.object({ adminEmail: z.string() }),
  resultSchema: emptySchema,
});
