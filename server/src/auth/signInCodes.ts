import { randomInt } from "node:crypto";
import { addMinutes } from "date-fns/addMinutes";
import type { Context } from "../context.ts";
import type { Scope } from "../database/scope.ts";
import { Problem } from "../http/problem.ts";
import { sendMail, type Mail } from "../mail.ts";
import { hashSecret } from "./secrets.ts";

const CODE_LIFETIME_MIN = 10;
const MAX_ATTEMPTS = 5;

function hashCode(email: string, code: string): string {
  return hashSecret(`${email}:${code}`);
}

function composeCodeMail(recipient: string, code: string): Mail {
  return {
    recipient,
    subject: `${code} is your Tetherline sign-in code`,
    text: [
      `Your Tetherline sign-in code is ${code}.`,
      `It works once and expires in ${CODE_LIFETIME_MIN} minutes. If you did not ask for it, ignore this e-mail.`,
    ].join("\n\n"),
  };
}

/** Sends a new code to `email` in place of its earlier one. If the mail fails, that code and the limits are unchanged. */
export async function sendSignInCode(context: Context, { database, now }: Scope, email: string): Promise<void> {
  const limits = [context.rateLimits.codesPerEmail, context.rateLimits.dailyCodesPerEmail];
  for (const limit of limits) await limit.consume(email);
  const code = String(randomInt(1_000_000)).padStart(6, "0");
  try {
    await sendMail(context, composeCodeMail(email, code));
  } catch (error) {
    for (const limit of limits) await limit.refund(email);
    throw error;
  }

  const values = { codeHash: hashCode(email, code), attemptCount: 0, expiresAt: addMinutes(now, CODE_LIFETIME_MIN) };
  await database
    .insertInto("signInCodes")
    .values({ email, ...values })
    .onConflict((conflict) => conflict.column("email").doUpdateSet(values))
    .execute();
}

/** Throws unless `code` is the address's current code. Call it outside a transaction, so that a failed attempt counts. */
export async function redeemSignInCode({ database, now }: Scope, email: string, code: string): Promise<void> {
  const attempt = await database
    .updateTable("signInCodes")
    .set((expression) => ({ attemptCount: expression("attemptCount", "+", 1) }))
    .where("email", "=", email)
    .where("expiresAt", ">", now)
    .returning("attemptCount")
    .executeTakeFirst();
  if (!attempt) throw new Problem("code_expired");
  if (attempt.attemptCount > MAX_ATTEMPTS) throw new Problem("code_attempts_exceeded");

  await database
    .deleteFrom("signInCodes")
    .where("email", "=", email)
    .where("codeHash", "=", hashCode(email, code))
    .returning("email")
    .executeTakeFirstOrThrow(() => new Problem("code_incorrect"));
}

export async function purgeSignInCodes({ database, now }: Scope): Promise<void> {
  await database.deleteFrom("signInCodes").where("expiresAt", "<=", now).execute();
}
