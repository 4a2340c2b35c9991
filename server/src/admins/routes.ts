import { z } from "zod";
import { createPageSchema, pageQuerySchema } from "../http/pagination.ts";
import { defineRoute } from "../http/route.ts";
import { idParamsSchema } from "../http/validation.ts";
import { listInvites, revokeInvite, sendInvite } from "./invites.ts";
import { acceptInvite, listAdmins, listReceivedInvites, removeAdmin } from "./membership.ts";
import { adminSchema, inviteRequestSchema, inviteSchema, receivedInviteSchema } from "./schemas.ts";

const getAdmins = defineRoute({
  method: "get",
  path: "/admins",
  operationId: "listAdmins",
  summary: "Lists the organization's administrators by address",
  access: "admin",
  query: pageQuerySchema,
  result: createPageSchema(adminSchema),
  handle: ({ scope, admin, query }) => listAdmins(scope, admin.orgId, query),
});

const deleteAdmin = defineRoute({
  method: "delete",
  path: "/admins/:id",
  operationId: "removeAdmin",
  summary: "Removes an administrator, revoking their tokens and cancelling their commands that have not started",
  access: "owner",
  params: idParamsSchema,
  handle: ({ scope, admin, params }) => removeAdmin(scope, admin, params.id),
});

const getInvites = defineRoute({
  method: "get",
  path: "/invites",
  operationId: "listInvites",
  summary: "Lists the invites that have not been accepted",
  access: "admin",
  query: pageQuerySchema,
  result: createPageSchema(inviteSchema),
  handle: ({ scope, admin, query }) => listInvites(scope, admin.orgId, query),
});

const postInvite = defineRoute({
  method: "post",
  path: "/invites",
  operationId: "sendInvite",
  summary: "Invites an address by e-mail for 7 days, or sends its invite again",
  access: "owner",
  body: inviteRequestSchema,
  result: inviteSchema,
  handle: ({ context, scope, admin, body }) => sendInvite(context, scope, admin, body),
});

const deleteInvite = defineRoute({
  method: "delete",
  path: "/invites/:id",
  operationId: "revokeInvite",
  summary: "Revokes an invite",
  access: "owner",
  params: idParamsSchema,
  handle: ({ scope, admin, params }) => revokeInvite(scope, admin, params.id),
});

const getReceivedInvites = defineRoute({
  method: "get",
  path: "/account/invites",
  operationId: "listReceivedInvites",
  summary: "Lists the invites that the signed-in user can accept",
  access: "user",
  result: z.object({ items: z.array(receivedInviteSchema) }),
  handle: async ({ scope, user }) => ({ items: await listReceivedInvites(scope, user) }),
});

const postAcceptance = defineRoute({
  method: "post",
  path: "/account/invites/:id/accept",
  operationId: "acceptInvite",
  summary: "Joins the organization that sent an invite",
  access: "user",
  params: idParamsSchema,
  handle: ({ scope, user, params }) => acceptInvite(scope, user, params.id),
});

export const adminRoutes = [
  getAdmins,
  deleteAdmin,
  getInvites,
  postInvite,
  deleteInvite,
  getReceivedInvites,
  postAcceptance,
];
