import { sql } from "kysely";
import { z } from "zod";
import { recordAudit } from "../audit/record.ts";
import { runTransaction } from "../database/scope.ts";
import {
  createPage,
  createPageSchema,
  decodeCursor,
  getNameSortKey,
  nameSortKeySchema,
  pageQuerySchema,
} from "../http/pagination.ts";
import { defineRoute } from "../http/route.ts";
import { createTextSchema, idParamsSchema } from "../http/validation.ts";
import { getGroup } from "./queries.ts";

const groupInputSchema = z.object({ name: createTextSchema(1, 60) }).meta({ id: "GroupInput" });
const groupSchema = z.object({ id: z.uuid(), name: z.string() }).meta({ id: "Group" });
const groupSummarySchema = z.object({ ...groupSchema.shape, deviceCount: z.int() }).meta({ id: "GroupSummary" });

const getGroups = defineRoute({
  method: "get",
  path: "/groups",
  operationId: "listGroups",
  summary: "Lists the groups by name",
  access: "admin",
  query: pageQuerySchema,
  result: createPageSchema(groupSummarySchema),
  async handle({ scope, admin, query: { cursor, limit } }) {
    const deviceCount = sql<number>`(SELECT count(*) FROM devices WHERE group_id = groups.id AND superseded_at IS NULL)`;
    let selection = scope.database
      .selectFrom("groups")
      .select(["id", "name", deviceCount.as("deviceCount")])
      .where("orgId", "=", admin.orgId);
    if (cursor) selection = selection.where("name", ">", decodeCursor(cursor, nameSortKeySchema)[0]);
    const rows = await selection
      .orderBy("name")
      .limit(limit + 1)
      .execute();
    return createPage(rows, limit, getNameSortKey);
  },
});

const postGroup = defineRoute({
  method: "post",
  path: "/groups",
  operationId: "createGroup",
  summary: "Creates a group",
  access: "admin",
  body: groupInputSchema,
  result: groupSchema,
  handle: ({ scope, admin, body: { name } }) =>
    runTransaction(scope, async (transaction) => {
      const { orgId } = admin;
      const group = await transaction.database
        .insertInto("groups")
        .values({ orgId, name })
        .returningAll()
        .executeTakeFirstOrThrow();
      await recordAudit(transaction, { orgId, actor: admin, action: "group.created", detail: name });
      transaction.publish({ kind: "change", orgId, topic: "groups" });
      return group;
    }),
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
  handle: ({ scope, admin, params: { id }, body: { name } }) =>
    runTransaction(scope, async (transaction) => {
      const { orgId } = admin;
      const group = await getGroup(transaction, orgId, id);
      if (name === group.name) return group;
      await transaction.database.updateTable("groups").set({ name }).where("id", "=", id).execute();
      await recordAudit(transaction, {
        orgId,
        actor: admin,
        action: "group.renamed",
        detail: `${group.name} → ${name}`,
      });
      transaction.publish({ kind: "change", orgId, topic: "groups" });
      transaction.publish({ kind: "change", orgId, topic: "devices" });
      return { id, name };
    }),
});

const deleteGroup = defineRoute({
  method: "delete",
  path: "/groups/:id",
  operationId: "deleteGroup",
  summary: "Deletes a group; its devices and open enrollment tokens are left without one",
  access: "admin",
  params: idParamsSchema,
  handle: ({ scope, admin, params: { id } }) =>
    runTransaction(scope, async (transaction) => {
      const { orgId } = admin;
      const group = await getGroup(transaction, orgId, id);
      await transaction.database.deleteFrom("groups").where("id", "=", id).execute();
      await recordAudit(transaction, { orgId, actor: admin, action: "group.deleted", detail: group.name });
      for (const topic of ["groups", "devices", "enrollmentTokens"] as const) {
        transaction.publish({ kind: "change", orgId, topic });
      }
    }),
});

export const groupRoutes = [getGroups, postGroup, patchGroup, deleteGroup];
