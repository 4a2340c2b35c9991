import { z } from "zod";
import { commandTypeSchema } from "../commands/types.ts";
import { pageQuerySchema } from "../http/pagination.ts";
import { allowNull } from "../http/validation.ts";
import { auditActionSchema } from "./actions.ts";
import { auditCategorySchema } from "./categories.ts";

export const auditEntrySchema = z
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

export const auditQuerySchema = pageQuerySchema.extend({
  deviceId: z.uuid().optional(),
  adminId: z.uuid().optional(),
  category: auditCategorySchema.optional(),
});

export type AuditEntry = z.output<typeof auditEntrySchema>;
export type AuditQuery = z.output<typeof auditQuerySchema>;
