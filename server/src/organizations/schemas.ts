import { z } from "zod";
import { createTextSchema } from "../http/validation.ts";

export const organizationInputSchema = z.object({ name: createTextSchema(2, 60) }).meta({ id: "OrganizationInput" });

export const organizationUpdateSchema = z
  .object({ name: organizationInputSchema.shape.name.optional(), remoteControlAllowed: z.boolean().optional() })
  .meta({ id: "OrganizationUpdate" });

export const organizationSchema = z
  .object({ id: z.uuid(), name: z.string(), ownerId: z.uuid(), remoteControlAllowed: z.boolean(), createdAt: z.date() })
  .meta({ id: "Organization" });

export const adminRoleSchema = z.enum(["owner", "admin"]).meta({ id: "AdminRole" });

export const accountSchema = z
  .object({
    email: z.string(),
    membership: z.object({ adminId: z.uuid(), role: adminRoleSchema, organization: organizationSchema }).nullable(),
  })
  .meta({ id: "Account" });

export type Organization = z.output<typeof organizationSchema>;
export type OrganizationUpdate = z.output<typeof organizationUpdateSchema>;
