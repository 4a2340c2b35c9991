import { z } from "zod";
import { emailSchema, serverUrlSchema } from "../http/validation.ts";
import { adminRoleSchema } from "../organizations/schemas.ts";

export const adminSchema = z
  .object({ id: z.uuid(), email: z.string(), role: adminRoleSchema, createdAt: z.date() })
  .meta({ id: "Admin" });

export const inviteRequestSchema = z
  .object({
    email: emailSchema,
    serverUrl: serverUrlSchema.meta({ description: "The server address that the e-mail tells the recipient to enter" }),
  })
  .meta({ id: "InviteRequest" });

export const inviteSchema = z
  .object({ id: z.uuid(), email: z.string(), sentAt: z.date(), expiresAt: z.date(), isExpired: z.boolean() })
  .meta({ id: "Invite" });

export const receivedInviteSchema = z
  .object({ id: z.uuid(), organizationName: z.string(), inviterEmail: z.string(), expiresAt: z.date() })
  .meta({ id: "ReceivedInvite" });

export type AdminSummary = z.output<typeof adminSchema>;
export type Invite = z.output<typeof inviteSchema>;
export type InviteRequest = z.output<typeof inviteRequestSchema>;
export type ReceivedInvite = z.output<typeof receivedInviteSchema>;
