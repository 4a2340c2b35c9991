import { defineRoute } from "../http/route.ts";
import { createOrganization, getOrganization, updateOrganization } from "./organizations.ts";
import { accountSchema, organizationInputSchema, organizationSchema, organizationUpdateSchema } from "./schemas.ts";

const getAccount = defineRoute({
  method: "get",
  path: "/account",
  operationId: "getAccount",
  summary: "Returns the signed-in user and their organization",
  access: "user",
  result: accountSchema,
  async handle({ scope, user: { email, membership } }) {
    if (!membership) return { email, membership: null };
    const organization = await getOrganization(scope, membership.orgId);
    return { email, membership: { adminId: membership.id, role: membership.role, organization } };
  },
});

const postOrganization = defineRoute({
  method: "post",
  path: "/organizations",
  operationId: "createOrganization",
  summary: "Creates an organization that the user owns",
  access: "user",
  body: organizationInputSchema,
  result: organizationSchema,
  handle: ({ scope, user, body }) => createOrganization(scope, user, body.name),
});

const patchOrganization = defineRoute({
  method: "patch",
  path: "/organization",
  operationId: "updateOrganization",
  summary: "Renames the organization or sets its remote-control switch",
  access: "owner",
  body: organizationUpdateSchema,
  result: organizationSchema,
  handle: ({ scope, admin, body }) => updateOrganization(scope, admin, body),
});

export const organizationRoutes = [getAccount, postOrganization, patchOrganization];
