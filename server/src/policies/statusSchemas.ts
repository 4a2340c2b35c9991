import { z } from "zod";
import { commandErrorCodeSchema } from "../commands/types.ts";
import { deviceSchema } from "../devices/schemas.ts";
import { allowNull } from "../http/validation.ts";
import { policySchema } from "./schemas.ts";

export const rolloutStateSchema = z.enum(["applied", "waiting", "failed"]).meta({ id: "RolloutState" });

const rolloutSchema = z
  .object({ deviceCount: z.int(), applied: z.int(), waiting: z.int(), failed: z.int() })
  .meta({ id: "Rollout" });

const missingCapabilityCountsSchema = z
  .object({ deviceAdmin: z.int(), deviceOwner: z.int(), location: z.int(), accessibility: z.int() })
  .meta({ id: "MissingCapabilityCounts", description: "How many assigned devices report each capability as missing" });

export const rolloutDeviceSchema = z
  .object({
    ...deviceSchema.pick({ id: true, name: true, model: true, formFactor: true, status: true, lastSeenAt: true }).shape,
    error: z.string().nullable(),
    errorCode: allowNull(commandErrorCodeSchema),
  })
  .meta({ id: "RolloutDevice" });

const deletionBlockerSchema = z
  .enum(["assigned_devices", "open_tokens", "alternate_of_geofence", "last_policy"])
  .meta({ id: "PolicyDeletionBlocker" });

export const policySummarySchema = z
  .object({ ...policySchema.shape, rollout: rolloutSchema })
  .meta({ id: "PolicySummary" });

export const policyDetailSchema = z
  .object({
    ...policySummarySchema.shape,
    missingCapabilityCounts: missingCapabilityCountsSchema,
    deletionBlocker: allowNull(deletionBlockerSchema),
  })
  .meta({ id: "PolicyDetail" });

export type DeletionBlocker = z.output<typeof deletionBlockerSchema>;
export type MissingCapabilityCounts = z.output<typeof missingCapabilityCountsSchema>;
export type Rollout = z.output<typeof rolloutSchema>;
export type RolloutDevice = z.output<typeof rolloutDeviceSchema>;
export type RolloutState = z.output<typeof rolloutStateSchema>;
