import { sql, type RawBuilder } from "kysely";
import { z } from "zod";
import { commandErrorCodeSchema, type CommandErrorCode } from "../commands/types.ts";
import type { Scope } from "../database/scope.ts";
import type { Capability } from "../devices/capabilities.ts";
import { deviceSchema } from "../devices/schemas.ts";
import { buildStatusExpression, isManagedExpression } from "../devices/status.ts";
import { fetchPage, type Page, type PageQuery } from "../http/pagination.ts";
import { allowNull } from "../http/validation.ts";
import type { PolicyRow } from "./queries.ts";

export const rolloutStateSchema = z.enum(["applied", "waiting", "failed"]).meta({ id: "RolloutState" });

export const rolloutSchema = z
  .object({ deviceCount: z.int(), applied: z.int(), waiting: z.int(), failed: z.int() })
  .meta({ id: "Rollout" });

export const missingCapabilityCountsSchema = z
  .object({ deviceAdmin: z.int(), deviceOwner: z.int(), location: z.int(), accessibility: z.int() })
  .meta({ id: "MissingCapabilityCounts", description: "How many assigned devices report each capability as missing" });

export const rolloutDeviceSchema = z
  .object({
    ...deviceSchema.pick({ id: true, name: true, model: true, formFactor: true, status: true, lastSeenAt: true }).shape,
    error: z.string().nullable(),
    errorCode: allowNull(commandErrorCodeSchema),
  })
  .meta({ id: "RolloutDevice" });

type RolloutState = z.output<typeof rolloutStateSchema>;

/** Selects `column` of the device's latest `applyPolicy` command. */
function buildLatestAttemptExpression<Value>(column: "state" | "error" | "error_code"): RawBuilder<Value> {
  return sql`(
    SELECT ${sql.ref(column)} FROM commands WHERE device_id = devices.id AND type = 'applyPolicy'
    ORDER BY sequence DESC LIMIT 1
  )`;
}

/** Only a check-in makes a device "applied"; an expired command leaves it waiting, since it is sent again. */
function buildRolloutStateExpression(policy: PolicyRow): RawBuilder<RolloutState> {
  // Few devices have ever failed, so this spares the others the look-up of their latest attempt.
  const hasEverFailed = sql`devices.id IN (
    SELECT device_id FROM commands WHERE org_id = ${policy.orgId} AND type = 'applyPolicy' AND state = 'failed'
  )`;
  return sql`CASE
    WHEN applied_policy_id = ${policy.id} AND applied_policy_version = ${policy.version} THEN 'applied'
    WHEN NOT ${hasEverFailed} THEN 'waiting'
    WHEN ${buildLatestAttemptExpression("state")} = 'failed' THEN 'failed'
    ELSE 'waiting'
  END`;
}

export async function countRollout({ database }: Scope, policy: PolicyRow): Promise<z.output<typeof rolloutSchema>> {
  const state = buildRolloutStateExpression(policy);
  const counts = await database
    .selectFrom("devices")
    .select(({ fn }) => [
      fn.countAll<number>().as("deviceCount"),
      fn.countAll<number>().filterWhere(state, "=", "applied").as("applied"),
      fn.countAll<number>().filterWhere(state, "=", "failed").as("failed"),
    ])
    .where("policyId", "=", policy.id)
    .where(isManagedExpression)
    .executeTakeFirstOrThrow();
  return { ...counts, waiting: counts.deviceCount - counts.applied - counts.failed };
}

export function countMissingCapabilities(
  { database }: Scope,
  policy: PolicyRow,
): Promise<z.output<typeof missingCapabilityCountsSchema>> {
  const countMissing = (capability: Capability): RawBuilder<number> =>
    sql`count(*) FILTER (WHERE ${capability} <> ALL(capabilities))`;
  return database
    .selectFrom("devices")
    .select([
      countMissing("deviceAdmin").as("deviceAdmin"),
      countMissing("deviceOwner").as("deviceOwner"),
      countMissing("location").as("location"),
      countMissing("accessibility").as("accessibility"),
    ])
    .where("policyId", "=", policy.id)
    .where(isManagedExpression)
    .where("lastSeenAt", "is not", null)
    .executeTakeFirstOrThrow();
}

export function listRolloutDevices(
  { database, now }: Scope,
  policy: PolicyRow,
  query: PageQuery & { state: RolloutState },
): Promise<Page<z.output<typeof rolloutDeviceSchema>>> {
  const selection = database
    .selectFrom("devices")
    .select(["id", "name", "model", "formFactor", "lastSeenAt", buildStatusExpression(now).as("status")])
    .select(buildLatestAttemptExpression<string | null>("error").as("error"))
    .select(buildLatestAttemptExpression<CommandErrorCode | null>("error_code").as("errorCode"))
    .where("orgId", "=", policy.orgId)
    .where("policyId", "=", policy.id)
    .where(isManagedExpression)
    .where(buildRolloutStateExpression(policy), "=", query.state);
  return fetchPage(selection, query, { direction: "asc", keySchemas: { name: z.string(), id: z.uuid() } });
}
