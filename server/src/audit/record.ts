import { sql } from "kysely";
import type { CommandType } from "../commands/types.ts";
import type { Scope } from "../database/scope.ts";
import type { AuditAction } from "./actions.ts";
import { getAuditCategory } from "./categories.ts";

/** An administrator, the entry's own device, or the server. */
export type Actor = { id: string; email: string } | "device" | "system";

export type AuditInput = {
  orgId: string;
  actor: Actor;
  action: AuditAction;
  deviceId?: string;
  commandType?: CommandType;
  detail?: string;
};

function describeActor({ actor, deviceId }: AuditInput): object {
  if (actor === "system") return { actorType: "system" };
  if (actor === "device") return { actorType: "device", actorId: deviceId };
  return { actorType: "admin", actorId: actor.id, actorName: actor.email };
}

/** Call it in the transaction of the change that it records. Any number of entries takes one statement. */
export async function recordAudit(scope: Scope, entries: AuditInput | AuditInput[]): Promise<void> {
  const rows = [entries].flat().map((entry) => ({
    ...entry,
    actor: undefined,
    category: getAuditCategory(entry.action, entry.commandType),
    ...describeActor(entry),
  }));
  if (rows.length === 0) return;
  await sql`
    INSERT INTO audit_entries
      (org_id, device_id, device_name, actor_type, actor_id, actor_name, action, category, command_type, detail, at)
    SELECT "orgId", "deviceId", (SELECT name FROM devices WHERE id = "deviceId"),
      "actorType", "actorId", "actorName", action, category, "commandType", coalesce(detail, ''), ${scope.now}
    FROM json_to_recordset(${JSON.stringify(rows)}) AS entry (
      "orgId" uuid, "deviceId" uuid, "actorType" actor_type, "actorId" uuid, "actorName" text,
      action text, category text, "commandType" text, detail text
    )`.execute(scope.database);
  for (const orgId of new Set(rows.map((row) => row.orgId))) scope.publish({ kind: "change", orgId, topic: "audit" });
}
