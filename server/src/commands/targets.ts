import { sql, type Expression, type SqlBool } from "kysely";
import type { Scope } from "../database/scope.ts";
import type { DeviceRow } from "../devices/queries.ts";
import { Problem } from "../http/problem.ts";
import { findCommandBlocker, type CommandTarget } from "./availability.ts";
import type { CommandType } from "./types.ts";

export const hasOpenWipeExpression = sql<boolean>`EXISTS (
  SELECT FROM commands WHERE device_id = devices.id AND type = 'wipe' AND finished_at IS NULL
)`;

export function listCommandTargets({ database }: Scope, condition: Expression<SqlBool>): Promise<CommandTarget[]> {
  return database
    .selectFrom("devices")
    .innerJoin("policies", "policies.id", "devices.policyId")
    .innerJoin("organizations", "organizations.id", "devices.orgId")
    .select([
      "devices.id",
      "devices.name",
      "managementState",
      "supersededAt",
      "capabilities",
      "osVersion",
      "lastSeenAt",
    ])
    .select(["locationIntervalMin", "remoteControl", "remoteControlAllowed", hasOpenWipeExpression.as("hasOpenWipe")])
    .where(condition)
    .execute();
}

export async function getCommandTarget(scope: Scope, device: DeviceRow): Promise<CommandTarget> {
  const [target] = await listCommandTargets(scope, sql`devices.id = ${device.id}`);
  if (!target) throw new Problem("not_found");
  return target;
}

/** Throws the reason for which `device` cannot take a command of `type`. */
export async function assertCommandAvailable(scope: Scope, type: CommandType, device: DeviceRow): Promise<void> {
  const blocker = findCommandBlocker(type, await getCommandTarget(scope, device));
  if (blocker) throw new Problem(blocker);
}
