import { z } from "zod";
import { closeCommands, requestInterruption } from "./closing.ts";
import { defineCommand, emptySchema } from "./definition.ts";

const emptyPayloadSchemas = { requestSchema: emptySchema, payloadSchema: emptySchema };

const lockCommand = defineCommand({
  type: "lock",
  ...emptyPayloadSchemas,
  resultSchema: z.object({
    hasPasscode: z.boolean().optional().meta({ description: "False means that anyone can unlock the device" }),
  }),
});

const ringCommand = defineCommand({ type: "ring", ...emptyPayloadSchemas, resultSchema: emptySchema });

const rebootCommand = defineCommand({ type: "reboot", ...emptyPayloadSchemas, resultSchema: emptySchema });

const wipeCommand = defineCommand({
  type: "wipe",
  ...emptyPayloadSchemas,
  resultSchema: emptySchema,
  async prepare(transaction, { admin, device }) {
    await closeCommands(transaction, "cancelled", admin, (where) =>
      where("deviceId", "=", device.id).and("state", "<>", "running"),
    );
    await requestInterruption(transaction, admin, (where) => where("deviceId", "=", device.id));
    return { subject: null, payload: {} };
  },
  // Android cannot report after erasing, so the agent reports success first and failure if the platform call throws.
  async onStateReported(transaction, { deviceId, state }) {
    if (state !== "succeeded" && state !== "failed") return;
    await transaction.database
      .updateTable("devices")
      .set({ managementState: state === "succeeded" ? "wiped" : "enrolled" })
      .where("id", "=", deviceId)
      .where("managementState", "<>", "retired")
      .execute();
    if (state === "succeeded") {
      await closeCommands(transaction, "cancelled", "system", (where) => where("deviceId", "=", deviceId));
    }
  },
});

export const deviceActionCommands = [lockCommand, ringCommand, rebootCommand, wipeCommand];
