import { z } from "zod";
import { commandTypeSchema } from "../commands/types.ts";
import { createPage, createPageSchema, decodeCursor, pageQuerySchema } from "../http/pagination.ts";
import { defineRoute } from "../http/route.ts";
import { auditActionSchema, type AuditAction } from "./actions.ts";

/** The device user reads what happened to the device, not what is waiting to happen to it, such as a wipe. */
const ACTIONS_HIDDEN_FROM_DEVICE: AuditAction[] = [
  "command.requested",
  "command.started",
  "command.cancelled",
  "command.cancelRefused",
  "command.expired",
];

const auditEntrySchema = z
  .object({
    id: z.int(),
    deviceId: z.uuid().nullable(),
    deviceName: z.string().nullable(),
    actorType: z.enum(["admin", "device", "system"]),
    actorId: z.uuid().nullable(),
    actorName: z.string().nullable().meta({ description: "The administrator's e-mail address at the time" }),
    action: auditActionSchema,
    commandType: commandTypeSchema.nullable(),
    detail: z.string(),
    at: z.date(),
  })
  .meta({ id: "AuditEntry" });

const listDeviceAudit = defineRoute({
  method: "get",
  path: "/agent/audit",
  operationId: "listDeviceAudit",
  summary: "Lists the actions taken on the calling device, newest first",
  access: "device",
  query: pageQuerySchema,
  result: createPageSchema(auditEntrySchema),
  async handle({ scope, device, query: { cursor, limit } }) {
    let selection = scope.database
      .selectFrom("auditEntries")
      .selectAll()
      .where("deviceId", "=", device.id)
      .where("action", "not in", ACTIONS_HIDDEN_FROM_DEVICE);
    if (cursor) selection = selection.where("id", "<", decodeCursor(cursor, z.int()));
    const rows = await selection
      .orderBy("id", "desc")
      .limit(limit + 1)
      .execute();
    return createPage(rows, limit, (row) => row.id);
  },
});

export const auditRoutes = [listDeviceAudit];
