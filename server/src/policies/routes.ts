import {
  createPage,
  createPageSchema,
  decodeCursor,
  getNameSortKey,
  nameSortKeySchema,
  pageQuerySchema,
} from "../http/pagination.ts";
import { defineRoute } from "../http/route.ts";
import { toPolicy } from "./queries.ts";
import { policySchema } from "./schemas.ts";

const getPolicies = defineRoute({
  method: "get",
  path: "/policies",
  operationId: "listPolicies",
  summary: "Lists the policies by name",
  access: "admin",
  query: pageQuerySchema,
  result: createPageSchema(policySchema),
  async handle({ scope, admin, query: { cursor, limit } }) {
    let selection = scope.database.selectFrom("policies").selectAll().where("orgId", "=", admin.orgId);
    if (cursor) selection = selection.where("name", ">", decodeCursor(cursor, nameSortKeySchema)[0]);
    const rows = await selection
      .orderBy("name")
      .limit(limit + 1)
      .execute();
    return createPage(rows.map(toPolicy), limit, getNameSortKey);
  },
});

export const policyRoutes = [getPolicies];
