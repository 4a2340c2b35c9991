import { defineRoute } from "../http/route.ts";
import { runBulkAction } from "./bulkActions.ts";
import { bulkOutcomeSchema, bulkRequestSchema } from "./schemas.ts";

const postBulkAction = defineRoute({
  method: "post",
  path: "/bulk-actions",
  operationId: "runBulkAction",
  summary: "Applies one action to a selection of devices and reports those that were skipped",
  access: "admin",
  body: bulkRequestSchema,
  result: bulkOutcomeSchema,
  handle: ({ scope, admin, body }) => runBulkAction(scope, admin, body),
});

export const bulkRoutes = [postBulkAction];
