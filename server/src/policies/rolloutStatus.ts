import { sql, type RawBuilder } from "kysely";
import { z } from "zod";
import type { CommandErrorCode } from "../commands/types.ts";
import type { Scope } from "../database/scope.ts";
import type { Capability } from "../devices/capabilities.ts";
import { buildStatusExpression, isManagedExpression } from "../devices/status.ts";
import { fetchPage, type Page, type PageQuery } from "../http/pagination.ts";
import type { PolicyRow } from "./queries.ts";
import type { MissingCapabilityCounts, Rollout, RolloutDevice, RolloutState } from "./statusSchemas.ts";

/** Selects `column` of the device's latest `applyPolicy` command. */
function buildLatestAttemptExpression<Value>(column: "state" | "error" | "error_code"): RawBuilder<Value> {
  return sql`(
    SELECT ${sql.ref(column)} FROM commands WHERE device_id = devices.id AND type = 'applyPolicy'
    ORDER BY sequence DESC LIMIT 1
  )`;
}

/** Only a check-in makes a device "applied"; an expired command leaves it waiting, since it is sent again. */
function buildRolloutStateExpression(policy: PolicyRow): RawBuilder<RolloutState> {
  // Few devices have ever failed, so this skips the look-up of the latest attempt for the others.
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

export async function countRollout({ database }: Scope, policy: PolicyRow): Promise<Rollout> {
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

export function countMissingCapabilities({ database }: Scope, policy: PolicyRow): Promise<MissingCapabilityCounts> {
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
): Promise<Page<RolloutDevice>> {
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
