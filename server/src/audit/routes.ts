import { createPageSchema, pageQuerySchema } from "../http/pagination.ts";
import { defineRoute } from "../http/route.ts";
import { listDeviceEntries, listOrganizationEntries } from "./queries.ts";
import { auditEntrySchema, auditQuerySchema } from "./schemas.ts";

const listAudit = defineRoute({
  method: "get",
  path: "/audit",
  operationId: "listAudit",
  summary: "Lists the organization's audit entries, newest first",
  access: "admin",
  query: auditQuerySchema,
  result: createPageSchema(auditEntrySchema),
  handle: ({ scope, admin, query }) => listOrganizationEntries(scope, admin.orgId, query),
});

const listDeviceAudit = defineRoute({
  method: "get",
  path: "/agent/audit",
  operationId: "listDeviceAudit",
  summary: "Lists the actions taken on the calling device, newest first",
  access: "device",
  query: pageQuerySchema,
  result: createPageSchema(auditEntrySchema),
  handle: ({ scope, device, query }) => listDeviceEntries(scope, device.id, query),
});

export const auditRoutes = [listAudit, listDeviceAudit];
