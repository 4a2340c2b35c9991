import { addMilliseconds } from "date-fns/addMilliseconds";
import { recordAudit } from "../audit/record.ts";
import type { Admin } from "../auth/principals.ts";
import { insertCommands } from "../commands/queue.ts";
import { assertCommandAvailable } from "../commands/targets.ts";
import { runTransaction, type Scope } from "../database/scope.ts";
import { lockDevice } from "../devices/queries.ts";
import { Problem } from "../http/problem.ts";
import { endInvalidSessions } from "./ending.ts";
import { createInactiveProblem, getSession, type SessionKey } from "./queries.ts";
import { CONSENT_TIMEOUT_MS, TIME_LIMIT_MS, type SessionRow } from "./rules.ts";

/** Creates the session and queues its `startSession` command. Repeating a request returns the same session. */
export async function requestSession(scope: Scope, admin: Admin, deviceId: string, id: string): Promise<SessionRow> {
  const { orgId } = admin;
  await endInvalidSessions(scope, ({ and }) => and({ orgId, deviceId }));
  return runTransaction(scope, async (transaction) => {
    const { database, now } = transaction;
    const device = await lockDevice(transaction, orgId, deviceId);
    const existingSession = await database
      .selectFrom("sessions")
      .selectAll()
      .where(({ and }) => and({ id, deviceId, adminId: admin.id }))
      .executeTakeFirst();
    if (existingSession) return existingSession;

    await assertCommandAvailable(transaction, "startSession", device);
    const commands = await insertCommands(transaction, [deviceId], {
      orgId,
      sender: admin,
      type: "startSession",
      subject: null,
      payload: { adminEmail: admin.email },
      interactiveId: id,
    });
    if (commands.length === 0) throw new Problem("command_id_in_use");

    const session = await database
      .insertInto("sessions")
      .values({
        id,
        orgId,
        deviceId,
        adminId: admin.id,
        adminEmail: admin.email,
        requestedAt: now,
        consoleSeenAt: now,
        expiresAt: addMilliseconds(now, CONSENT_TIMEOUT_MS),
      })
      .onConflict((conflict) => conflict.doNothing())
      .returningAll()
      .executeTakeFirstOrThrow(() => new Problem("session_in_progress"));
    await recordAudit(transaction, { orgId, actor: admin, action: "session.requested", deviceId });
    return session;
  });
}

/** Restarts the consent deadline once, so that the time taken by delivery does not shorten the user's 60 s. */
export async function recordPrompt(scope: Scope, key: SessionKey): Promise<void> {
  const { database, now } = scope;
  const { id, endedAt } = await getSession(scope, key);
  if (endedAt) throw createInactiveProblem();
  await database
    .updateTable("sessions")
    .set({ promptedAt: now, expiresAt: addMilliseconds(now, CONSENT_TIMEOUT_MS) })
    .where(({ and }) => and({ id, state: "requested", promptedAt: null }))
    .execute();
}

/** Starts the session. Repeating the call changes nothing. */
export async function recordConsent(scope: Scope, key: SessionKey): Promise<void> {
  const { id, orgId, deviceId, state } = await getSession(scope, key);
  if (state === "active") return;
  await runTransaction(scope, async (transaction) => {
    const { database, now } = transaction;
    await database
      .updateTable("sessions")
      .set({ state: "active", startedAt: now, deviceSeenAt: now, expiresAt: addMilliseconds(now, TIME_LIMIT_MS) })
      .where(({ and }) => and({ id, state: "requested" }))
      .returning("id")
      .executeTakeFirstOrThrow(createInactiveProblem);
    await database.insertInto("sessionFrames").values({ sessionId: id }).execute();
    await recordAudit(transaction, { orgId, actor: "device", action: "session.allowed", deviceId });
  });
}
