import { randomBytes } from "node:crypto";
import { addHours } from "date-fns/addHours";
import { sql } from "kysely";
import { v7 as createUuidV7 } from "uuid";
import type { Scope } from "../database/scope.ts";
import type { CommandContent } from "./definition.ts";
import { publishCommandChanges } from "./publishing.ts";
import type { CommandSummary } from "./queries.ts";
import type { CommandType } from "./types.ts";

/** Destructive commands wait longer, since a lost phone may stay off over a weekend. */
const DESTRUCTIVE_TYPES: CommandType[] = ["wipe", "delete", "uninstallApp"];
const DESTRUCTIVE_LIFETIME_HOURS = 72;
const LIFETIME_HOURS = 24;
const UUID_BYTES = 16;

export type Sender = { id: string; email: string };

export type NewCommand = CommandContent & {
  orgId: string;
  sender: Sender | null;
  type: CommandType;
  /** The client's ID of a command for one device. Its sender is waiting and is told of each state at once. */
  interactiveId?: string;
};

/** Time-ordered IDs keep a fleet's commands on a few pages of the primary key. One call supplies their randomness. */
function createOrderedIds(count: number): string[] {
  const random = randomBytes(count * UUID_BYTES);
  return Array.from({ length: count }, (_, index) => createUuidV7({ random: random.subarray(index * UUID_BYTES) }));
}

/** Queues `command` for each device in one statement and wakes the devices. A taken `interactiveId` queues nothing. */
export async function insertCommands(
  transaction: Scope,
  deviceIds: string[],
  command: NewCommand,
): Promise<CommandSummary[]> {
  const { database, now } = transaction;
  const { orgId, sender, type, subject, payload, interactiveId } = command;
  const expiresAt = addHours(now, DESTRUCTIVE_TYPES.includes(type) ? DESTRUCTIVE_LIFETIME_HOURS : LIFETIME_HOURS);
  const isInteractive = interactiveId !== undefined;
  const sharedFields = {
    orgId,
    adminId: sender?.id ?? null,
    adminEmail: sender?.email ?? null,
    isInteractive,
    type,
    subject,
  };
  const ids = isInteractive ? [interactiveId] : createOrderedIds(deviceIds.length);
  const commands = deviceIds.map((deviceId, index) => ({
    ...sharedFields,
    id: String(ids[index]),
    deviceId,
    state: "queued" as const,
  }));
  const { numAffectedRows } = await sql`
    INSERT INTO commands (
      id, device_id, org_id, admin_id, admin_email, is_interactive, type, subject, payload,
      created_at, updated_at, expires_at
    )
    SELECT id, device_id, ${orgId}, ${sharedFields.adminId}, ${sharedFields.adminEmail}, ${isInteractive}, ${type}, ${subject},
      ${payload}, ${now}, ${now}, ${expiresAt}
    FROM unnest(${ids}::uuid[], ${deviceIds}::uuid[]) AS target (id, device_id)
    ${isInteractive ? sql`ON CONFLICT (id) DO NOTHING` : sql``}`.execute(database);
  if (numAffectedRows === 0n) return [];
  for (const { deviceId } of commands) transaction.publish({ kind: "wakeDevice", deviceId });
  publishCommandChanges(transaction, commands);
  return commands;
}
