import { z } from "zod";
import { geofenceSchema } from "../geofences/schemas.ts";
import { createIntegerSchema, createTextSchema, idSchema } from "../http/validation.ts";

export const packageNameSchema = z
  .string()
  .trim()
  .max(255)
  .regex(/^[A-Za-z]\w*(\.[A-Za-z]\w*)+$/, "must be an Android package name such as com.example.app");

const locationIntervalError = "must be 0 (off) or a whole number from 5 to 240";

/** Everything about a policy that an administrator edits, except the kiosk PIN. */
export const policySettingsSchema = z
  .object({
    name: createTextSchema(1, 60),
    passcodeMinLength: createIntegerSchema(0, 16),
    cameraAllowed: z.boolean(),
    usbTransferAllowed: z.boolean(),
    lockTimeoutSec: createIntegerSchema(15, 1800),
    maxPatchAgeDays: createIntegerSchema(0, 3650).meta({ description: "0 sets no limit" }),
    kioskMode: z.enum(["off", "single", "multi"]).meta({ id: "KioskMode" }),
    kioskPackages: z.array(packageNameSchema).max(50),
    locationIntervalMin: z
      .int({ error: locationIntervalError })
      .min(0, locationIntervalError)
      .max(240, locationIntervalError)
      .refine((minutes) => minutes < 1 || minutes >= 5, locationIntervalError)
      .meta({ description: "0 (off) or 5 to 240" }),
    remoteControl: z.boolean(),
    geofenceIds: z.array(idSchema).max(20),
  })
  .meta({ id: "PolicySettings" });

/** A policy as a console sees it. The PIN hash never leaves the server in this direction. */
export const policySchema = z
  .object({
    id: z.uuid(),
    version: z.int(),
    ...policySettingsSchema.shape,
    hasKioskExitPin: z.boolean(),
    createdAt: z.date(),
    updatedAt: z.date(),
  })
  .meta({ id: "Policy" });

const enforcedPolicySchema = z.object({
  id: z.uuid(),
  version: z.int(),
  ...policySettingsSchema.shape,
  kioskExitPinHash: z.string().nullable(),
});

const agentGeofenceSchema = z
  .object({ ...geofenceSchema.shape, altPolicy: enforcedPolicySchema.nullable() })
  .meta({ id: "AgentGeofence" });

/** A policy as the agent enforces it. An alternate policy has the same fields without `geofences`. */
export const agentPolicySchema = z
  .object({ ...enforcedPolicySchema.shape, geofences: z.array(agentGeofenceSchema).optional() })
  .meta({ id: "AgentPolicy" });

const kioskExitPinHashSchema = z
  .string()
  .regex(/^[0-9a-f]{32}:[0-9a-f]{64}$/, "must be a salt and a SHA-256 digest in hexadecimal, joined by a colon")
  .nullable()
  .optional()
  .meta({ description: "Absent or null keeps the current PIN" });

export const policyInputSchema = z
  .object({ ...policySettingsSchema.shape, kioskExitPinHash: kioskExitPinHashSchema })
  .meta({ id: "PolicyInput" });

export const policyUpdateSchema = z
  .object({ ...policyInputSchema.shape, version: z.int32().meta({ description: "The version that was edited" }) })
  .meta({ id: "PolicyUpdate" });

export const policyVersionSchema = z
  .object({
    version: z.int(),
    settings: policySettingsSchema,
    isPinChanged: z.boolean(),
    authorEmail: z.string(),
    createdAt: z.date(),
  })
  .meta({ id: "PolicyVersion" });

export type PolicyInput = z.output<typeof policyInputSchema>;
export type PolicyUpdate = z.output<typeof policyUpdateSchema>;
export type PolicyVersion = z.output<typeof policyVersionSchema>;
export type AgentPolicy = z.output<typeof agentPolicySchema>;
export type Policy = z.output<typeof policySchema>;
export type PolicySettings = z.output<typeof policySettingsSchema>;
