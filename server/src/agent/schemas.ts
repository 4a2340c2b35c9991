import { z } from "zod";
import { agentCommandSchema } from "../commands/schemas.ts";
import { capabilitySchema, violationSchema } from "../devices/capabilities.ts";
import { passcodeStatusSchema } from "../devices/schemas.ts";
import { createIntegerSchema, createTextSchema } from "../http/validation.ts";

export const checkInRequestSchema = z
  .object({
    batteryPct: createIntegerSchema(0, 100),
    isCharging: z.boolean().default(false),
    osVersion: createTextSchema(1, 40),
    patchDate: z.iso.date().nullable(),
    capabilities: z
      .array(capabilitySchema)
      .max(20)
      .overwrite((reported) => capabilitySchema.options.filter((capability) => reported.includes(capability))),
    passcodeStatus: passcodeStatusSchema,
    appliedPolicyId: z.uuid().nullable(),
    appliedPolicyVersion: z.int32().min(0).nullable(),
    kioskActive: z.boolean(),
    activeGeofenceId: z
      .uuid()
      .nullable()
      .default(null)
      .meta({ description: "Set while its alternate policy is enforced" }),
    pushToken: createTextSchema(1, 200).optional(),
  })
  .meta({ id: "CheckInRequest" });

export const checkInResponseSchema = z
  .object({
    commands: z.array(agentCommandSchema),
    deviceName: z.string(),
    organizationName: z.string(),
    assignedPolicy: z.object({ id: z.uuid(), name: z.string(), version: z.int() }),
    violations: z.array(violationSchema),
  })
  .meta({ id: "CheckInResponse" });

export type CheckInRequest = z.output<typeof checkInRequestSchema>;
export type CheckInResponse = z.output<typeof checkInResponseSchema>;
