import { createPageSchema, pageQuerySchema } from "../http/pagination.ts";
import { defineRoute } from "../http/route.ts";
import { idParamsSchema } from "../http/validation.ts";
import { listGroups } from "./queries.ts";
import { createGroup, deleteGroup, renameGroup } from "./saving.ts";
import { groupInputSchema, groupSchema, groupSummarySchema } from "./schemas.ts";

const getGroups = defineRoute({
  method: "get",
  path: "/groups",
  operationId: "listGroups",
  summary: "Lists the groups by name",
  access: "admin",
  query: pageQuerySchema,
  result: createPageSchema(groupSummarySchema),
  handle: ({ scope, admin, query }) => listGroups(scope, admin.orgId, query),
});

const postGroup = defineRoute({
  method: "post",
  path: "/groups",
  operationId: "createGroup",
  summary: "Creates a group",
  access: "admin",
  body: groupInputSchema,
  result: groupSchema,
  handle: ({ scope, admin, body }) => createGroup(scope, admin, body.name),
});

const patchGroup = defineRoute({
  method: "patch",
  path: "/groups/:id",
  operationId: "renameGroup",
  summary: "Renames a group",
  access: "admin",
  params: idParamsSchema,
  body: groupInputSchema,
  result: groupSchema,
  handle: ({ scope, admin, params, body }) => renameGroup(scope, admin, params.id, body.name),
});

const removeGroup = defineRoute({
  method: "delete",
  path: "/groups/:id",
  operationId: "deleteGroup",
  summary: "Deletes a group; its devices and open enrollment tokens are left without one",
  access: "admin",
  params: idParamsSchema,
  handle: ({ scope, admin, params }) => deleteGroup(scope, admin, params.id),
});

export const groupRoutes = [getGroups, postGroup, patchGroup, removeGroup];
