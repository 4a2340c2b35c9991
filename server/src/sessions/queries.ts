import type { Scope } from "../database/scope.ts";
import { createNotFoundProblem, Problem } from "../http/problem.ts";
import { endInvalidSessions } from "./ending.ts";
import type { SessionRow } from "./rules.ts";
import type { SequencedFrame, SessionView } from "./schemas.ts";

/** The device user consents to one administrator, so a session exists only for that one and for its device. */
export type SessionKey = { id: string } & ({ adminId: string } | { deviceId: string });

/** Returns the session, after ending it if that is due. */
export async function getSession(scope: Scope, key: SessionKey): Promise<SessionRow> {
  await endInvalidSessions(scope, ({ and }) => and(key));
  return scope.database
    .selectFrom("sessions")
    .selectAll()
    .where(({ and }) => and(key))
    .executeTakeFirstOrThrow(createNotFoundProblem);
}

export function createInactiveProblem(): Problem {
  return new Problem("session_not_active");
}

export async function getActiveSession(scope: Scope, key: SessionKey): Promise<SessionRow> {
  const session = await getSession(scope, key);
  if (session.state !== "active") throw createInactiveProblem();
  return session;
}

export function convertToSessionView(session: SessionRow, now: Date, frame: SequencedFrame | null = null): SessionView {
  const remainingMs = session.endedAt ? 0 : session.expiresAt.getTime() - now.getTime();
  return { ...session, viewedAt: now.getTime(), remainingMs, frame };
}
