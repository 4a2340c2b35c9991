import { sql } from "kysely";
import type { Scope } from "../database/scope.ts";
import { publishCommandChanges } from "./publishing.ts";
import { SUMMARY_COLUMNS } from "./queries.ts";
import { getCommandDefinition } from "./registry.ts";
import type { AgentCommand } from "./schemas.ts";

async function markDelivered(scope: Scope, commandIds: string[]): Promise<void> {
  if (commandIds.length === 0) return;
  const commands = await scope.database
    .updateTable("commands")
    .set({ state: "delivered", deliveredAt: scope.now, updatedAt: scope.now })
    .where(sql<boolean>`id = ANY(${commandIds})`)
    .where("state", "=", "queued")
    .returning(SUMMARY_COLUMNS)
    .execute();
  publishCommandChanges(scope, commands);
}

/** Returns each device's open commands in creation order, delivered before or not, so a lost response loses nothing. */
export async function deliverCommands(scope: Scope, deviceIds: string[]): Promise<Map<string, AgentCommand[]>> {
  const commands = await scope.database
    .selectFrom("commands")
    .select(["id", "orgId", "deviceId", "type", "payload", "state", "cancelRequested"])
    .where(sql<boolean>`device_id = ANY(${deviceIds})`)
    .where("finishedAt", "is", null)
    .where("expiresAt", ">", scope.now)
    .orderBy("sequence")
    .execute();
  await markDelivered(
    scope,
    commands.filter(({ state }) => state === "queued").map(({ id }) => id),
  );

  // In a rollout every device has the same command, whose payload is then built once.
  const agentPayloads = new Map<string, object>();
  const agentCommands = [];
  for (const command of commands) {
    const { orgId, type, payload, state } = command;
    const payloadKey = JSON.stringify([orgId, type, payload]);
    const agentPayload =
      agentPayloads.get(payloadKey) ??
      (await getCommandDefinition(type).createAgentPayload?.(scope, { orgId }, payload)) ??
      payload;
    agentPayloads.set(payloadKey, agentPayload);
    agentCommands.push({
      ...command,
      state: state === "queued" ? ("delivered" as const) : state,
      payload: agentPayload,
    });
  }
  return Map.groupBy(agentCommands, ({ deviceId }) => deviceId);
}
