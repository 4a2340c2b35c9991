import { randomUUID } from "node:crypto";
import type { Schemas } from "../../../src/Api/types.ts";
import { DAY_MS } from "../../../src/Model/timeUnits.ts";
import { ADMIN_EMAIL, ADMIN_ID, createOrganization, createTimestamp } from "../fixtures.ts";
import { createPage, createProblem, defineRoute, findById } from "../route.ts";

export function createAdmin(overrides: Partial<Schemas["Admin"]> = {}): Schemas["Admin"] {
  return { id: ADMIN_ID, email: ADMIN_EMAIL, role: "owner", createdAt: createTimestamp(-7 * DAY_MS), ...overrides };
}

export function createInvite(overrides: Partial<Schemas["Invite"]> = {}): Schemas["Invite"] {
  return {
    id: randomUUID(),
    email: "support@fieldops.example",
    sentAt: createTimestamp(),
    expiresAt: createTimestamp(7 * DAY_MS),
    isExpired: false,
    ...overrides,
  };
}

export const adminRoutes = [
  defineRoute("get", "/admins", ({ standIn, query }) => createPage(standIn.state.admins, query)),
  defineRoute("delete", "/admins/{id}", ({ standIn: { state }, params }) => {
    state.admins = state.admins.filter(({ id }) => id !== params.id);
  }),
  defineRoute("get", "/invites", ({ standIn, query }) => createPage(standIn.state.invites, query)),
  defineRoute("post", "/invites", ({ standIn: { state }, body }) => {
    const previousInvite = state.invites.find(({ email }) => email === body.email);
    const invite = createInvite({ id: previousInvite?.id ?? randomUUID(), email: body.email });
    state.invites = [...state.invites.filter((other) => other !== previousInvite), invite];
    return invite;
  }),
  defineRoute("delete", "/invites/{id}", ({ standIn: { state }, params }) => {
    state.invites = state.invites.filter(({ id }) => id !== params.id);
  }),
  defineRoute("get", "/account/invites", ({ standIn }) => ({ items: standIn.state.receivedInvites })),
  defineRoute("post", "/account/invites/{id}/accept", ({ standIn: { state }, params }) => {
    const organization = createOrganization({ name: findById(state.receivedInvites, params.id).organizationName });
    state.account.membership = { adminId: randomUUID(), role: "admin", organization };
  }),
  defineRoute("patch", "/organization", ({ standIn, body }) => {
    const { membership } = standIn.state.account;
    if (!membership) throw createProblem(403, "organization_required");
    return Object.assign(membership.organization, body);
  }),
];
