import { createPageSchema, pageQuerySchema } from "../http/pagination.ts";
import { Problem } from "../http/problem.ts";
import { defineRoute } from "../http/route.ts";
import { idParamsSchema } from "../http/validation.ts";
import { enrollDevice, findToken } from "./enroll.ts";
import { createProvisioningQrPayload, getDeviceAdminComponent } from "./provisioning.ts";
import {
  enrollmentRequestSchema,
  enrollmentSchema,
  enrollmentTokenRequestSchema,
  enrollmentTokenSchema,
  issuedEnrollmentTokenSchema,
} from "./schemas.ts";
import { getEnrollmentToken, issueEnrollmentToken, listOpenEnrollmentTokens, revokeEnrollmentToken } from "./tokens.ts";

const postEnrollment = defineRoute({
  method: "post",
  path: "/enroll",
  operationId: "enrollDevice",
  summary: "Enrolls a device; a retry with the same deviceSecret returns the same device",
  access: "public",
  isFleetTraffic: true,
  body: enrollmentRequestSchema,
  result: enrollmentSchema,
  async handle({ context, scope, body, request }) {
    // Only failures count, so that an office can enroll any number of devices from one address.
    const failures = context.rateLimits.failedEnrollmentsPerIpAddress;
    const token = await findToken(scope, body.code);
    if (token) {
      // Checked after the look-up, so that the earlier failures of a concurrent burst have been counted.
      await failures.assertAvailable(String(request.ip));
      const enrollment = await enrollDevice(scope, token, body);
      if (enrollment) return enrollment;
    }
    await failures.consume(String(request.ip));
    throw new Problem("token_invalid");
  },
});

const postToken = defineRoute({
  method: "post",
  path: "/enrollment-tokens",
  operationId: "createEnrollmentToken",
  summary: "Creates a single-use token that is valid for 24 hours",
  access: "admin",
  body: enrollmentTokenRequestSchema,
  result: issuedEnrollmentTokenSchema,
  async handle({ context: { config }, scope, admin, body }) {
    const token = await issueEnrollmentToken(scope, admin, body);
    return {
      ...token,
      provisioningQrPayload: body.serverUrl ? createProvisioningQrPayload(config, body.serverUrl, token.code) : null,
      deviceAdminComponent: getDeviceAdminComponent(config),
    };
  },
});

const getTokens = defineRoute({
  method: "get",
  path: "/enrollment-tokens",
  operationId: "listEnrollmentTokens",
  summary: "Lists the open tokens, newest first",
  access: "admin",
  query: pageQuerySchema,
  result: createPageSchema(enrollmentTokenSchema),
  handle: ({ scope, admin, query }) => listOpenEnrollmentTokens(scope, admin.orgId, query),
});

const getToken = defineRoute({
  method: "get",
  path: "/enrollment-tokens/:id",
  operationId: "getEnrollmentToken",
  summary: "Returns a token and the device that used it",
  access: "admin",
  params: idParamsSchema,
  result: enrollmentTokenSchema,
  handle: ({ scope, admin, params }) => getEnrollmentToken(scope, admin.orgId, params.id),
});

const postRevocation = defineRoute({
  method: "post",
  path: "/enrollment-tokens/:id/revoke",
  operationId: "revokeEnrollmentToken",
  summary: "Revokes an unused token",
  access: "owner",
  params: idParamsSchema,
  handle: ({ scope, admin, params }) => revokeEnrollmentToken(scope, admin, params.id),
});

export const enrollmentRoutes = [postEnrollment, postToken, getTokens, getToken, postRevocation];
