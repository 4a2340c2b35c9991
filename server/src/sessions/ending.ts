import { differenceInSeconds } from "date-fns/differenceInSeconds";
import { sql, type ExpressionOrFactory, type SqlBool } from "kysely";
import { recordAudit, type Actor, type AuditInput } from "../audit/record.ts";
import { closeCommands } from "../commands/closing.ts";
import { listCommandTargets } from "../commands/targets.ts";
import type { DB, SessionEndReason } from "../database/generatedTypes.ts";
import { runTransaction, type Scope } from "../database/scope.ts";
import { findEndReason, getFinalState, type SessionRow } from "./rules.ts";

type SessionCondition = ExpressionOrFactory<DB, "sessions", SqlBool>;

function describeEnd(session: SessionRow, reason: SessionEndReason, now: Date): Pick<AuditInput, "action" | "detail"> {
  if (session.startedAt) {
    return { action: "session.ended", detail: `${reason},${differenceInSeconds(now, session.startedAt)}` };
  }
  const state = getFinalState(session, reason);
  if (state === "denied") return { action: "session.denied" };
  return { action: state === "timedOut" ? "session.timedOut" : "session.cancelled", detail: reason };
}

/** Ends the session unless it has ended already. */
export function endSession(scope: Scope, id: string, reason: SessionEndReason, actor: Actor): Promise<void> {
  return runTransaction(scope, async (transaction) => {
    const { database, now } = transaction;
    const session = await database
      .selectFrom("sessions")
      .selectAll()
      .where("id", "=", id)
      .where("endedAt", "is", null)
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (!session) return;

    const { orgId, deviceId } = session;
    await database
      .updateTable("sessions")
      .set({ state: getFinalState(session, reason), endReason: reason, endedAt: now })
      .where("id", "=", id)
      .execute();
    await database.deleteFrom("sessionFrames").where("sessionId", "=", id).execute();
    // A device that connects later must not show the prompt.
    if (!session.startedAt) await closeCommands(transaction, "cancelled", null, (where) => where("id", "=", id));
    await recordAudit(transaction, { orgId, actor, deviceId, ...describeEnd(session, reason, now) });
    transaction.publish({ kind: "sessionEnd", sessionId: id });
    // A check-in refreshes the device user's list of actions.
    transaction.publish({ kind: "wakeDevice", deviceId });
  });
}

/**
 * Ends the open sessions that match `condition` and have run out of time, lost a side or lost a precondition.
 * Every request about a session calls this first, so no frame or input passes after a precondition is withdrawn.
 */
export async function endInvalidSessions(scope: Scope, condition: SessionCondition): Promise<void> {
  const sessions = await scope.database
    .selectFrom("sessions")
    .selectAll()
    .select(({ selectFrom }) => [
      sql<boolean>`NOT EXISTS (SELECT FROM admins WHERE id = sessions.admin_id)`.as("isAdminRemoved"),
      selectFrom("commands").select("commands.state").whereRef("commands.id", "=", "sessions.id").as("commandState"),
    ])
    .where("endedAt", "is", null)
    .where(condition)
    .execute();
  if (sessions.length === 0) return;

  const deviceIds = sessions.map(({ deviceId }) => deviceId);
  const devices = await listCommandTargets(scope, sql`devices.id = ANY(${deviceIds})`);
  for (const session of sessions) {
    const device = devices.find(({ id }) => id === session.deviceId);
    const reason = device && findEndReason(session, device, scope.now);
    if (reason) await endSession(scope, session.id, reason, "system");
  }
}

/** Covers the sessions about which neither side makes requests any more. */
export function expireSessions(scope: Scope): Promise<void> {
  return endInvalidSessions(scope, sql`true`);
}
