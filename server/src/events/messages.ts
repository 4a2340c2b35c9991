import { z } from "zod";
import { commandStateSchema, commandTypeSchema } from "../commands/types.ts";
import { geofenceAlertEventSchema, type GeofenceAlertEvent } from "../geofences/schemas.ts";
import { controlEventSchema, type ControlEvent } from "../sessions/schemas.ts";

const topicSchema = z
  .enum([
    "admins",
    "audit",
    "catalog",
    "commands",
    "deviceApps",
    "devices",
    "enrollmentTokens",
    "geofences",
    "groups",
    "locations",
    "organization",
    "policies",
  ])
  .meta({ id: "Topic" });

const changeSchema = z
  .object({
    topic: topicSchema,
    deviceId: z.uuid().optional().meta({ description: "Absent when anything in the topic may have changed" }),
  })
  .meta({ id: "Change" });

const changeEventSchema = z
  .object({ changes: z.array(changeSchema) })
  .meta({ id: "ChangeEvent", description: 'Data of the console stream\'s coalesced "change" event' });

const commandEventSchema = z
  .object({ id: z.uuid(), deviceId: z.uuid(), type: commandTypeSchema, state: commandStateSchema })
  .meta({
    id: "CommandEvent",
    description: 'Data of the console stream\'s "command" event, sent at once to the administrator who is waiting',
  });

/** Event data is part of the API, though no operation's schema refers to it. */
export const eventSchemas: z.ZodType[] = [
  changeEventSchema,
  commandEventSchema,
  controlEventSchema,
  geofenceAlertEventSchema,
];

export type Topic = z.output<typeof topicSchema>;
export type Change = z.output<typeof changeSchema>;

/** What one process tells all processes. Serialized, a message must fit PostgreSQL's 8,000-byte NOTIFY payload. */
export type BusMessage =
  | ({ kind: "change"; orgId: string } & Change)
  | { kind: "command"; orgId: string; adminId: string; event: z.output<typeof commandEventSchema> }
  | { kind: "geofenceAlert"; orgId: string; event: GeofenceAlertEvent }
  | { kind: "sessionControl"; sessionId: string; event: ControlEvent }
  | { kind: "sessionEnd"; sessionId: string }
  | { kind: "wakeDevice"; deviceId: string }
  | { kind: "disconnectDevice"; deviceId: string }
  | { kind: "disconnectToken"; tokenHash: string };
