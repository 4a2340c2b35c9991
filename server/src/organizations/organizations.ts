import { randomUUID } from "node:crypto";
import { recordAudit } from "../audit/record.ts";
import type { User } from "../auth/authTokens.ts";
import type { Admin } from "../auth/principals.ts";
import { runTransaction, type Scope } from "../database/scope.ts";
import { Problem } from "../http/problem.ts";
import { DEFAULT_POLICY_SETTINGS, insertPolicy } from "../policies/versions.ts";
import type { Organization, OrganizationUpdate } from "./schemas.ts";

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

export function updateOrganization(scope: Scope, owner: Admin, update: OrganizationUpdate): Promise<Organization> {
  const { orgId } = owner;
  return runTransaction(scope, async (transaction) => {
    const { database } = transaction;
    const organization = await database
      .selectFrom("organizations")
      .selectAll()
      .where("id", "=", orgId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow();
    const { name = organization.name, remoteControlAllowed = organization.remoteControlAllowed } = update;
    await database.updateTable("organizations").set({ name, remoteControlAllowed }).where("id", "=", orgId).execute();

    if (name !== organization.name) {
      await recordAudit(transaction, { orgId, actor: owner, action: "organization.renamed", detail: name });
    }
    if (remoteControlAllowed !== organization.remoteControlAllowed) {
      const action = remoteControlAllowed ? "organization.remoteControlAllowed" : "organization.remoteControlBlocked";
      await recordAudit(transaction, { orgId, actor: owner, action });
      // The switch decides which commands each device can take.
      transaction.publish({ kind: "change", orgId, topic: "devices" });
    }
    transaction.publish({ kind: "change", orgId, topic: "organization" });
    return { ...organization, name, remoteControlAllowed };
  });
}
