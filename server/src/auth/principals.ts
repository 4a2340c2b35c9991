import { authenticateDevice } from "../agent/authentication.ts";
import type { Context } from "../context.ts";
import type { Scope } from "../database/scope.ts";
import type { DeviceRow } from "../devices/queries.ts";
import { Problem } from "../http/problem.ts";
import { authenticateUser, type Membership, type User } from "./authTokens.ts";

export type Admin = Membership & { email: string; tokenHash: string };

type Principals = {
  public: object;
  user: { user: User };
  admin: { admin: Admin };
  owner: { admin: Admin };
  device: { device: DeviceRow };
};

/** Who may call a route. */
export type Access = keyof Principals;

export type Principal<RouteAccess extends Access> = Principals[RouteAccess];

export async function authenticateRequest(
  context: Context,
  scope: Scope,
  access: Access,
  authorization = "",
): Promise<Principal<Access>> {
  if (access === "public") return {};
  const token = /^Bearer +(\S+)$/i.exec(authorization)?.[1];
  if (!token) throw new Problem("unauthorized");
  if (access === "device") return { device: await authenticateDevice(context, scope, token) };

  const user = await authenticateUser(scope, token);
  if (access === "user") return { user };
  if (!user.membership) throw new Problem("organization_required");
  if (access === "owner" && user.membership.role !== "owner") throw new Problem("owner_required");
  return { admin: { ...user.membership, email: user.email, tokenHash: user.tokenHash } };
}
