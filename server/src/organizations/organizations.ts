import { randomUUID } from "node:crypto";
import { recordAudit } from "../audit/record.ts";
import type { User } from "../auth/authTokens.ts";
import { runTransaction, type Scope } from "../database/scope.ts";
import { Problem } from "../http/problem.ts";
import { DEFAULT_POLICY_SETTINGS, insertPolicy } from "../policies/versions.ts";
import type { Organization } from "./schemas.ts";

export function getOrganization({ database }: Scope, orgId: string): Promise<Organization> {
  return database.selectFrom("organizations").selectAll().where("id", "=", orgId).executeTakeFirstOrThrow();
}

/** Makes `user` the owner. The organization gets a default policy, because an enrollment token needs one. */
export function createOrganization(scope: Scope, user: User, name: string): Promise<Organization> {
  return runTransaction(scope, async (transaction) => {
    const { database, now } = transaction;
    const organization = await database
      .insertInto("organizations")
      .values({ name, ownerId: randomUUID(), createdAt: now })
      .returningAll()
      .executeTakeFirstOrThrow();
    const owner = await database
      .insertInto("admins")
      .values({ id: organization.ownerId, orgId: organization.id, email: user.email, role: "owner", createdAt: now })
      .onConflict((conflict) => conflict.column("email").doNothing())
      .returningAll()
      .executeTakeFirstOrThrow(() => new Problem("already_member"));
    await insertPolicy(transaction, owner, DEFAULT_POLICY_SETTINGS, null);
    await recordAudit(transaction, {
      orgId: organization.id,
      actor: owner,
      action: "organization.created",
      detail: name,
    });
    return organization;
  });
}
