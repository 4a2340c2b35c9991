import { z } from "zod";
import { defineRoute } from "../http/route.ts";
import { emailSchema } from "../http/validation.ts";
import { createAuthToken, revokeAuthTokens } from "./authTokens.ts";
import { redeemSignInCode, sendSignInCode } from "./signInCodes.ts";

const codeSchema = z
  .string()
  .overwrite((code) => code.normalize("NFKC").replace(/[\s\p{Pd}]/gu, ""))
  .regex(/^\d{6}$/, "must have 6 digits");

const requestCode = defineRoute({
  method: "post",
  path: "/auth/code",
  operationId: "requestSignInCode",
  summary: "Sends a one-time sign-in code by e-mail",
  access: "public",
  body: z.object({ email: emailSchema }).meta({ id: "SignInCodeRequest" }),
  async handle({ context, scope, body, request }) {
    await context.rateLimits.codesPerIpAddress.consume(String(request.ip));
    await sendSignInCode(context, scope, body.email);
  },
});

const verifyCode = defineRoute({
  method: "post",
  path: "/auth/verify",
  operationId: "verifySignInCode",
  summary: "Exchanges a sign-in code for a bearer token",
  access: "public",
  body: z.object({ email: emailSchema, code: codeSchema }).meta({ id: "SignInVerification" }),
  result: z.object({ token: z.string() }),
  async handle({ scope, body }) {
    await redeemSignInCode(scope, body.email, body.code);
    return { token: await createAuthToken(scope, body.email) };
  },
});

const signOut = defineRoute({
  method: "post",
  path: "/auth/sign-out",
  operationId: "signOut",
  summary: "Revokes the bearer token of this request",
  access: "user",
  handle: ({ scope, user }) => revokeAuthTokens(scope, "tokenHash", user.tokenHash),
});

export const authRoutes = [requestCode, verifyCode, signOut];
