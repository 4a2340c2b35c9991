import { recordAudit } from "../audit/record.ts";
import type { Admin } from "../auth/principals.ts";
import { runTransaction, type Scope } from "../database/scope.ts";
import { createNotFoundProblem } from "../http/problem.ts";
import { getGroup } from "./queries.ts";
import type { Group } from "./schemas.ts";

export function createGroup(scope: Scope, admin: Admin, name: string): Promise<Group> {
  const { orgId } = admin;
  return runTransaction(scope, async (transaction) => {
    const group = await transaction.database
      .insertInto("groups")
      .values({ orgId, name })
      .returningAll()
      .executeTakeFirstOrThrow();
    await recordAudit(transaction, { orgId, actor: admin, action: "group.created", detail: name });
    transaction.publish({ kind: "change", orgId, topic: "groups" });
    return group;
  });
}

export function renameGroup(scope: Scope, admin: Admin, id: string, name: string): Promise<Group> {
  const { orgId } = admin;
  return runTransaction(scope, async (transaction) => {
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
  });
}

export function deleteGroup(scope: Scope, admin: Admin, id: string): Promise<void> {
  const { orgId } = admin;
  return runTransaction(scope, async (transaction) => {
    const group = await transaction.database
      .deleteFrom("groups")
      .where(({ and }) => and({ id, orgId }))
      .returning("name")
      .executeTakeFirstOrThrow(createNotFoundProblem);
    await recordAudit(transaction, { orgId, actor: admin, action: "group.deleted", detail: group.name });
    for (const topic of ["groups", "devices", "enrollmentTokens"] as const) {
      transaction.publish({ kind: "change", orgId, topic });
    }
  });
}
