import { addHours } from "date-fns/addHours";
import { subHours } from "date-fns/subHours";
import { z } from "zod";
import { recordAudit } from "../audit/record.ts";
import type { Admin } from "../auth/principals.ts";
import type { Context } from "../context.ts";
import { runTransaction, type Scope } from "../database/scope.ts";
import { fetchPage, type Page, type PageQuery } from "../http/pagination.ts";
import { createNotFoundProblem, Problem } from "../http/problem.ts";
import { sendMail, type Mail } from "../mail.ts";
import { getOrganization } from "../organizations/organizations.ts";
import type { Invite, InviteRequest } from "./schemas.ts";

const LIFETIME_DAYS = 7;
/** An expired invite stays listed for a while, so that the owner can send it again. */
const RETENTION_HOURS = 30 * 24;

function composeInviteMail(inviterEmail: string, organizationName: string, { email, serverUrl }: InviteRequest): Mail {
  return {
    recipient: email,
    subject: `Join ${organizationName} on Tetherline`,
    text: [
      `${inviterEmail} invited you to manage the devices of ${organizationName}.`,
      `Open Tetherline, choose Console and sign in with:\nServer address: ${serverUrl}\nE-mail: ${email}`,
      `The invitation expires in ${LIFETIME_DAYS} days.`,
    ].join("\n\n"),
  };
}

/** Inviting an address again renews its invite. The answer does not depend on membership in other organizations. */
export async function sendInvite(
  context: Context,
  scope: Scope,
  owner: Admin,
  request: InviteRequest,
): Promise<Invite> {
  const { orgId } = owner;
  const { email } = request;
  const admins = await scope.database
    .selectFrom("admins")
    .select("id")
    .where(({ and }) => and({ orgId, email }))
    .execute();
  if (admins.length > 0) throw new Problem("already_administrator");
  await context.rateLimits.invitesPerOrganization.consume(orgId);
  // Mail goes first, so that the list never shows an invite that was not sent.
  await sendMail(context, composeInviteMail(owner.email, (await getOrganization(scope, orgId)).name, request));

  return runTransaction(scope, async (transaction) => {
    const { database, now } = transaction;
    const values = { inviterEmail: owner.email, sentAt: now, expiresAt: addHours(now, LIFETIME_DAYS * 24) };
    const invite = await database
      .insertInto("invites")
      .values({ orgId, email, ...values })
      .onConflict((conflict) =>
        conflict.columns(["email", "orgId"]).where("acceptedAt", "is", null).doUpdateSet(values),
      )
      .returningAll()
      .executeTakeFirstOrThrow();
    await recordAudit(transaction, { orgId, actor: owner, action: "admin.invited", detail: email });
    transaction.publish({ kind: "change", orgId, topic: "admins" });
    return { ...invite, isExpired: false };
  });
}

export async function listInvites({ database, now }: Scope, orgId: string, query: PageQuery): Promise<Page<Invite>> {
  const selection = database
    .selectFrom("invites")
    .selectAll()
    .where("orgId", "=", orgId)
    .where("acceptedAt", "is", null);
  const page = await fetchPage(selection, query, { direction: "asc", keySchemas: { email: z.string() } });
  return { ...page, items: page.items.map((invite) => ({ ...invite, isExpired: invite.expiresAt <= now })) };
}

export function revokeInvite(scope: Scope, owner: Admin, inviteId: string): Promise<void> {
  const { orgId } = owner;
  return runTransaction(scope, async (transaction) => {
    const { email } = await transaction.database
      .deleteFrom("invites")
      .where(({ and }) => and({ id: inviteId, orgId, acceptedAt: null }))
      .returning("email")
      .executeTakeFirstOrThrow(createNotFoundProblem);
    await recordAudit(transaction, { orgId, actor: owner, action: "admin.inviteRevoked", detail: email });
    transaction.publish({ kind: "change", orgId, topic: "admins" });
  });
}

export async function purgeInvites({ database, now }: Scope): Promise<void> {
  await database.deleteFrom("invites").where("expiresAt", "<=", subHours(now, RETENTION_HOURS)).execute();
}
