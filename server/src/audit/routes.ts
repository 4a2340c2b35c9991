import type { ExpressionOrFactory, SqlBool } from "kysely";
import { z } from "zod";
import { commandTypeSchema } from "../commands/types.ts";
import type { DB } from "../database/generatedTypes.ts";
import type { Scope } from "../database/scope.ts";
import { createPage, createPageSchema, decodeCursor, pageQuerySchema, type PageQuery } from "../http/pagination.ts";
import { defineRoute } from "../http/route.ts";
import { allowNull } from "../http/validation.ts";
import { auditActionSchema, type AuditAction } from "./actions.ts";
import { auditCategorySchema } from "./categories.ts";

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
    commandType: allowNull(commandTypeSchema),
    detail: z.string(),
    at: z.date(),
  })
  .meta({ id: "AuditEntry" });

const auditPageSchema = createPageSchema(auditEntrySchema);

/** Newest first. */
async function listEntries(
  { database }: Scope,
  condition: ExpressionOrFactory<DB, "auditEntries", SqlBool>,
  { cursor, limit }: PageQuery,
): Promise<z.output<typeof auditPageSchema>> {
  let selection = database.selectFrom("auditEntries").selectAll().where(condition);
  if (cursor) selection = selection.where("id", "<", decodeCursor(cursor, z.int()));
  const rows = await selection
    .orderBy("id", "desc")
    .limit(limit + 1)
    .execute();
  return createPage(rows, limit, (row) => row.id);
}

const listAudit = defineRoute({
  method: "get",
  path: "/audit",
  operationId: "listAudit",
  summary: "Lists the organization's audit entries, newest first",
  access: "admin",
  query: pageQuerySchema.extend({
    deviceId: z.uuid().optional(),
    adminId: z.uuid().optional(),
    category: auditCategorySchema.optional(),
  }),
  result: auditPageSchema,
  handle({ scope, admin: { orgId }, query }) {
    const { deviceId, adminId, category } = query;
    const actorType = adminId ? "admin" : undefined;
    // Kysely leaves undefined values out of the condition.
    return listEntries(scope, ({ and }) => and({ orgId, deviceId, actorType, actorId: adminId, category }), query);
  },
});

const listDeviceAudit = defineRoute({
  method: "get",
  path: "/agent/audit",
  operationId: "listDeviceAudit",
  summary: "Lists the actions taken on the calling device, newest first",
  access: "device",
  query: pageQuerySchema,
  result: auditPageSchema,
  handle: ({ scope, device, query }) =>
    listEntries(
      scope,
      (where) => where("deviceId", "=", device.id).and("action", "not in", ACTIONS_HIDDEN_FROM_DEVICE),
      query,
    ),
});

export const auditRoutes = [listAudit, listDeviceAudit];
