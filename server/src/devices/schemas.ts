import { z } from "zod";
import { commandBlockerSchema } from "../commands/availability.ts";
import { commandStateSchema, commandTypeSchema } from "../commands/types.ts";
import { allowNull, createTextSchema, searchSchema } from "../http/validation.ts";
import { policySchema } from "../policies/schemas.ts";
import { capabilitySchema, violationSchema } from "./capabilities.ts";

export const MAX_DEVICE_NAME_LENGTH = 60;

const deviceStatusSchema = z.enum(["pending", "active", "offline", "retired", "wiped"]).meta({ id: "DeviceStatus" });

export const formFactorSchema = z.enum(["phone", "tablet"]).meta({ id: "FormFactor" });

export const passcodeStatusSchema = z
  .enum(["sufficient", "insufficient", "unverifiable"])
  .meta({ id: "PasscodeStatus" });

export const deviceSchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    model: z.string(),
    formFactor: formFactorSchema,
    osVersion: z.string(),
    patchDate: z.string().nullable(),
    status: deviceStatusSchema,
    groupId: z.uuid().nullable(),
    policyId: z.uuid(),
    appliedPolicyId: z.uuid().nullable(),
    appliedPolicyVersion: z.int().nullable(),
    compliant: z.boolean().nullable().meta({ description: "Null unless the status is active or offline" }),
    violations: z.array(violationSchema),
    batteryPct: z.int().nullable(),
    isCharging: z.boolean(),
    capabilities: z.array(capabilitySchema),
    passcodeStatus: allowNull(passcodeStatusSchema),
    kioskActive: z.boolean(),
    lastSeenAt: z.date().nullable(),
    enrolledAt: z.date(),
    supersededAt: z.date().nullable().meta({ description: "Set while a newer record has the same hardware ID" }),
    retiredAt: z.date().nullable(),
    retirementDeliveredAt: z.date().nullable(),
  })
  .meta({ id: "Device" });

export const deviceDetailSchema = z
  .object({
    ...deviceSchema.shape,
    groupName: z.string().nullable(),
    policy: policySchema,
    blockedCommands: z
      .array(z.object({ type: commandTypeSchema, reason: commandBlockerSchema }))
      .meta({ description: "The commands that the server would refuse now" }),
    latestWipe: z
      .object({ id: z.uuid(), state: commandStateSchema, startedAt: z.date().nullable(), expiresAt: z.date() })
      .nullable(),
  })
  .meta({ id: "DeviceDetail" });

export const deviceFilterSchema = z.object({
  search: searchSchema.meta({ description: "Every word must occur in the name or the model" }),
  status: deviceStatusSchema.optional(),
  groupId: z.union([z.uuid(), z.literal("none")]).optional(),
  compliance: z.enum(["compliant", "nonCompliant"]).optional(),
  policyId: z.uuid().optional(),
});

export const deviceCountsSchema = z
  .object({ total: z.int(), active: z.int(), offline: z.int(), nonCompliant: z.int() })
  .meta({ id: "DeviceCounts" });

export const deviceUpdateSchema = z
  .object({
    name: createTextSchema(1, MAX_DEVICE_NAME_LENGTH).optional(),
    groupId: z.uuid().nullable().optional(),
    policyId: z.uuid().optional(),
  })
  .meta({ id: "DeviceUpdate" });

export type Device = z.output<typeof deviceSchema>;
export type DeviceCounts = z.output<typeof deviceCountsSchema>;
export type DeviceDetail = z.output<typeof deviceDetailSchema>;
export type DeviceFilter = z.output<typeof deviceFilterSchema>;
export type DeviceStatus = z.output<typeof deviceStatusSchema>;
export type DeviceUpdate = z.output<typeof deviceUpdateSchema>;
