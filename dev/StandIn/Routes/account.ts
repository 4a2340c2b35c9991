import { randomInt, randomUUID } from "node:crypto";
import { ADMIN_ID, createOrganization } from "../fixtures.ts";
import { createProblem, defineRoute } from "../route.ts";

export const accountRoutes = [
  defineRoute("post", "/auth/code", ({ standIn, body }) => {
    standIn.state.signInCodes[body.email] = String(randomInt(100_000, 1_000_000));
  }),
  defineRoute("post", "/auth/verify", ({ standIn, body }) => {
    if (standIn.state.signInCodes[body.email] !== body.code) throw createProblem(400, "code_incorrect");
    standIn.state.account.email = body.email;
    return { token: randomUUID() };
  }),
  defineRoute("post", "/auth/sign-out", () => undefined),
  defineRoute("get", "/account", ({ standIn }) => standIn.state.account),
  defineRoute("post", "/organizations", ({ standIn, body }) => {
    const organization = createOrganization(body);
    standIn.state.account.membership = { adminId: ADMIN_ID, role: "owner", organization };
    return organization;
  }),
];
