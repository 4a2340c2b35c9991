import type { Scope } from "../database/scope.ts";
import type { DeviceRow } from "../devices/queries.ts";
import { publishCommandChanges, SUMMARY_COLUMNS } from "./announcements.ts";
import { getCommandDefinition } from "./registry.ts";
import type { AgentCommand } from "./schemas.ts";

async function markDelivered(scope: Scope, commandIds: string[]): Promise<void> {
  if (commandIds.length === 0) return;
  const commands = await scope.database
    .updateTable("commands")
    .set({ state: "delivered", deliveredAt: scope.now, updatedAt: scope.now })
    .where("id", "in", commandIds)
    .where("state", "=", "queued")
    .returning(SUMMARY_COLUMNS)
    .execute();
  publishCommandChanges(scope, commands);
}

/** Returns every open command in creation order, delivered before or not, so that a lost response loses nothing. */
export async function deliverCommands(scope: Scope, device: DeviceRow): Promise<AgentCommand[]> {
  const commands = await scope.database
    .selectFrom("commands")
    .select(["id", "type", "payload", "state", "cancelRequested"])
    .where("deviceId", "=", device.id)
    .where("finishedAt", "is", null)
    .where("expiresAt", ">", scope.now)
    .orderBy("sequence")
    .execute();
  await markDelivered(
    scope,
    commands.filter(({ state }) => state === "queued").map(({ id }) => id),
  );

  const agentCommands: AgentCommand[] = [];
  for (const command of commands) {
    const payload = await getCommandDefinition(command.type).createAgentPayload?.(scope, device, command.payload);
    const state = command.state === "queued" ? "delivered" : command.state;
    agentCommands.push({ ...command, state, payload: payload ?? command.payload });
  }
  return agentCommands;
}
