import { randomBytes } from "node:crypto";
import { subHours } from "date-fns/subHours";
import type { AdminRole } from "../database/generatedTypes.ts";
import type { Scope } from "../database/scope.ts";
import { Problem } from "../http/problem.ts";
import { hashSecret } from "./secrets.ts";

const MAX_IDLE_HOURS = 30 * 24;
/** Recording every use would turn each read into a write. */
const USE_RESOLUTION_HOURS = 1;

export type Membership = { id: string; orgId: string; role: AdminRole };

/** Someone who proved ownership of `email`; `membership` is null until they create or join an organization. */
export type User = { email: string; tokenHash: string; membership: Membership | null };

export async function createAuthToken({ database, now }: Scope, email: string): Promise<string> {
  const token = randomBytes(32).toString("base64url");
  await database
    .insertInto("authTokens")
    .values({ tokenHash: hashSecret(token), email, lastUsedAt: now })
    .execute();
  return token;
}

export async function authenticateUser({ database, now }: Scope, token: string): Promise<User> {
  const tokenHash = hashSecret(token);
  const { email, lastUsedAt, id, orgId, role } = await database
    .selectFrom("authTokens")
    .leftJoin("admins", "admins.email", "authTokens.email")
    .select(["authTokens.email", "lastUsedAt", "admins.id", "orgId", "role"])
    .where("tokenHash", "=", tokenHash)
    .where("lastUsedAt", ">", subHours(now, MAX_IDLE_HOURS))
    .executeTakeFirstOrThrow(() => new Problem("unauthorized"));
  if (lastUsedAt < subHours(now, USE_RESOLUTION_HOURS)) {
    await database.updateTable("authTokens").set({ lastUsedAt: now }).where("tokenHash", "=", tokenHash).execute();
  }
  return { email, tokenHash, membership: id && orgId && role ? { id, orgId, role } : null };
}

export async function isTokenRevoked({ database }: Scope, tokenHash: string): Promise<boolean> {
  const rows = await database.selectFrom("authTokens").select("email").where("tokenHash", "=", tokenHash).execute();
  return rows.length === 0;
}

/** Deletes the tokens whose `column` equals `value` and closes their event streams. */
export async function revokeAuthTokens(scope: Scope, column: "tokenHash" | "email", value: string): Promise<void> {
  const tokens = await scope.database
    .deleteFrom("authTokens")
    .where(column, "=", value)
    .returning("tokenHash")
    .execute();
  for (const { tokenHash } of tokens) scope.publish({ kind: "disconnectToken", tokenHash });
}

export async function purgeAuthTokens({ database, now }: Scope): Promise<void> {
  await database.deleteFrom("authTokens").where("lastUsedAt", "<=", subHours(now, MAX_IDLE_HOURS)).execute();
}
