import { addHours } from "date-fns/addHours";
import { sql } from "kysely";
import type { Scope } from "../database/scope.ts";
import { publishCommandChanges, SUMMARY_COLUMNS, type CommandSummary } from "./announcements.ts";
import type { CommandContent } from "./definition.ts";
import type { CommandType } from "./types.ts";

/** Destructive commands wait longer, since a lost phone may stay off over a weekend. */
const DESTRUCTIVE_TYPES: CommandType[] = ["wipe", "delete", "uninstallApp"];
const DESTRUCTIVE_LIFETIME_HOURS = 72;
const LIFETIME_HOURS = 24;

export type Sender = { id: string; email: string };

export type NewCommand = CommandContent & {
  orgId: string;
  sender: Sender | null;
  type: CommandType;
  /** The client's ID of a command for one device. Its sender is waiting and is told of each state at once. */
  interactiveId?: string;
};

/** Queues `command` for each device in one statement and wakes the devices. A taken `interactiveId` queues nothing. */
export async function insertCommands(
  transaction: Scope,
  deviceIds: string[],
  command: NewCommand,
): Promise<CommandSummary[]> {
  const { database, now } = transaction;
  const { orgId, sender, type, subject, payload, interactiveId } = command;
  const expiresAt = addHours(now, DESTRUCTIVE_TYPES.includes(type) ? DESTRUCTIVE_LIFETIME_HOURS : LIFETIME_HOURS);
  const commands = await database
    .insertInto("commands")
    .columns([
      "id",
      "deviceId",
      "orgId",
      "adminId",
      "adminEmail",
      "isInteractive",
      "type",
      "subject",
      "payload",
      "createdAt",
      "updatedAt",
      "expiresAt",
    ])
    .expression(
      sql`SELECT coalesce(${interactiveId}::uuid, gen_random_uuid()), device_id, ${orgId}, ${sender?.id}, ${sender?.email},
        ${interactiveId !== undefined}, ${type}, ${subject}, ${payload}, ${now}, ${now}, ${expiresAt}
      FROM unnest(${deviceIds}::uuid[]) AS device_id`,
    )
    .onConflict((conflict) => conflict.column("id").doNothing())
    .returning(SUMMARY_COLUMNS)
    .execute();
  for (const { deviceId } of commands) transaction.publish({ kind: "wakeDevice", deviceId });
  publishCommandChanges(transaction, commands);
  return commands;
}
