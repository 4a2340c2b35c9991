import { z } from "zod";
import { formFactorSchema } from "../devices/schemas.ts";
import { createTextSchema, serverUrlSchema } from "../http/validation.ts";
import { normalizeEnrollmentCode } from "./codes.ts";

export const enrollmentTokenRequestSchema = z
  .object({
    policyId: z.uuid(),
    groupId: z.uuid().nullable().optional(),
    serverUrl: serverUrlSchema
      .optional()
      .meta({ description: "The address at which devices reach the server, for provisioningQrPayload" }),
  })
  .meta({ id: "EnrollmentTokenRequest" });

export const enrollmentTokenSchema = z
  .object({
    id: z.uuid(),
    state: z.enum(["open", "used", "revoked", "expired"]),
    policyId: z.uuid(),
    policyName: z.string(),
    policyVersion: z.int(),
    groupId: z.uuid().nullable(),
    groupName: z.string().nullable(),
    creatorEmail: z.string(),
    createdAt: z.date(),
    expiresAt: z.date(),
    usedAt: z.date().nullable(),
    deviceId: z.uuid().nullable(),
    deviceName: z.string().nullable(),
  })
  .meta({ id: "EnrollmentToken" });

export const issuedEnrollmentTokenSchema = z
  .object({
    ...enrollmentTokenSchema.shape,
    code: z.string().meta({ description: "Returned only here; the server keeps its hash" }),
    provisioningQrPayload: z.string().nullable().meta({
      description: "The QR code for a factory-reset device; null without serverUrl or the AGENT_APK_URL setting",
    }),
    deviceAdminComponent: z.string().meta({ description: "The argument of adb shell dpm set-device-owner" }),
  })
  .meta({ id: "IssuedEnrollmentToken" });

export const enrollmentRequestSchema = z
  .object({
    code: z.string().max(100).overwrite(normalizeEnrollmentCode),
    deviceSecret: z.string().regex(/^[\w+/=-]{43,128}$/, "must be at least 32 random bytes in hexadecimal or base64"),
    hardwareId: createTextSchema(1, 200),
    name: createTextSchema(1, 200),
    model: createTextSchema(1, 200),
    osVersion: createTextSchema(1, 40),
    formFactor: formFactorSchema.optional(),
  })
  .meta({ id: "EnrollmentRequest" });

export const enrollmentSchema = z
  .object({ deviceId: z.uuid(), deviceName: z.string(), organizationName: z.string() })
  .meta({ id: "Enrollment" });

export type Enrollment = z.output<typeof enrollmentSchema>;
export type EnrollmentRequest = z.output<typeof enrollmentRequestSchema>;
export type EnrollmentToken = z.output<typeof enrollmentTokenSchema>;
export type EnrollmentTokenRequest = z.output<typeof enrollmentTokenRequestSchema>;
