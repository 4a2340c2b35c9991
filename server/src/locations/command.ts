import { defineCommand, emptySchema } from "../commands/definition.ts";

/** The agent uploads the fix as a point before it reports success. A result would outlive the points' 30 days. */
export const locateCommand = defineCommand({
  type: "locate",
  requestSchema: emptySchema,
  payloadSchema: emptySchema,
  resultSchema: emptySchema,
  async onStateReported(transaction, { orgId, deviceId, state }) {
    if (state === "succeeded") transaction.publish({ kind: "change", orgId, topic: "locations", deviceId });
  },
});
