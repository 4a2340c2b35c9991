import { z } from "zod";
import { recordAudit } from "../audit/record.ts";
import { revokeAuthTokens, type User } from "../auth/authTokens.ts";
import type { Admin } from "../auth/principals.ts";
import { closeCommands } from "../commands/closing.ts";
import { runTransaction, type Scope } from "../database/scope.ts";
import { fetchPage, type Page, type PageQuery } from "../http/pagination.ts";
import { createNotFoundProblem, Problem } from "../http/problem.ts";
import type { AdminSummary, ReceivedInvite } from "./schemas.ts";

export function listAdmins({ database }: Scope, orgId: string, query: PageQuery): Promise<Page<AdminSummary>> {
  const selection = database.selectFrom("admins").selectAll().where("orgId", "=", orgId);
  return fetchPage(selection, query, { direction: "asc", keySchemas: { email: z.string() } });
}

export function listReceivedInvites({ database, now }: Scope, user: User): Promise<ReceivedInvite[]> {
  return database
    .selectFrom("invites")
    .innerJoin("organizations", "organizations.id", "invites.orgId")
    .select(["invites.id", "organizations.name as organizationName", "inviterEmail", "expiresAt"])
    .where("email", "=", user.email)
    .where("acceptedAt", "is", null)
    .where("expiresAt", ">", now)
    .orderBy("sentAt", "desc")
    .execute();
}

export function acceptInvite(scope: Scope, { email }: User, inviteId: string): Promise<void> {
  return runTransaction(scope, async (transaction) => {
    const { database, now } = transaction;
    const { orgId } = await database
      .updateTable("invites")
      .set({ acceptedAt: now })
      .where(({ and }) => and({ id: inviteId, email, acceptedAt: null }))
      .where("expiresAt", ">", now)
      .returning("orgId")
      .executeTakeFirstOrThrow(createNotFoundProblem);
    const admin = await database
      .insertInto("admins")
      .values({ orgId, email, role: "admin", createdAt: now })
      .onConflict((conflict) => conflict.column("email").doNothing())
      .returningAll()
      .executeTakeFirstOrThrow(() => new Problem("already_member"));
    await recordAudit(transaction, { orgId, actor: admin, action: "admin.joined" });
    transaction.publish({ kind: "change", orgId, topic: "admins" });
  });
}

/** Ends the administrator's access at once, along with everything that could still act in their name. */
export function removeAdmin(scope: Scope, owner: Admin, adminId: string): Promise<void> {
  const { orgId } = owner;
  if (adminId === owner.id) throw new Problem("owner_not_removable");
  return runTransaction(scope, async (transaction) => {
    const { database } = transaction;
    const { email } = await database
      .deleteFrom("admins")
      .where(({ and }) => and({ id: adminId, orgId, role: "admin" }))
      .returning("email")
      .executeTakeFirstOrThrow(createNotFoundProblem);
    await revokeAuthTokens(transaction, "email", email);
    await database
      .updateTable("enrollmentTokens")
      .set({ revoked: true })
      .where(({ and }) => and({ orgId, creatorEmail: email, usedAt: null }))
      .execute();
    // A policy that they saved stays in force, so its delivery continues.
    await closeCommands(transaction, "cancelled", owner, (where) =>
      where("adminId", "=", adminId).and("state", "<>", "running").and("type", "<>", "applyPolicy"),
    );
    await recordAudit(transaction, { orgId, actor: owner, action: "admin.removed", detail: email });
    transaction.publish({ kind: "change", orgId, topic: "admins" });
    transaction.publish({ kind: "change", orgId, topic: "enrollmentTokens" });
  });
}
