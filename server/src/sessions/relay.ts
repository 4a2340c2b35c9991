import { subMilliseconds } from "date-fns/subMilliseconds";
import { sql } from "kysely";
import type { Scope } from "../database/scope.ts";
import { Problem } from "../http/problem.ts";
import {
  createInactiveProblem,
  getActiveSession,
  getSession,
  convertToSessionView,
  type SessionKey,
} from "./queries.ts";
import type { ControlInput, Frame, SequencedFrame, SessionView } from "./schemas.ts";

/** The agent sends a frame every 500 ms; the difference allows for jitter on the way. */
const MIN_FRAME_INTERVAL_MS = 400;
/** Covers a poll interval and a slow round trip. After a longer stall the screen may show something else. */
const MAX_INPUT_AGE_MS = 5_000;

/** Replaces the latest frame. One that is unchanged or comes too early only shows that the device is reachable. */
export async function storeFrame(scope: Scope, key: SessionKey, { jpegBase64, ...geometry }: Frame): Promise<void> {
  const { database, now } = scope;
  const { id } = await getActiveSession(scope, key);
  const jpeg = jpegBase64 === null ? null : Buffer.from(jpegBase64, "base64");
  await database.updateTable("sessions").set({ deviceSeenAt: now }).where("id", "=", id).execute();
  await database
    .updateTable("sessionFrames")
    .set({ ...geometry, jpeg, sequence: sql`sequence + 1`, receivedAt: now })
    .where("sessionId", "=", id)
    .where((where) =>
      where("receivedAt", "is", null).or(
        where("receivedAt", "<=", subMilliseconds(now, MIN_FRAME_INTERVAL_MS)).and(
          where("jpeg", "is distinct from", jpeg).or("rotation", "<>", geometry.rotation),
        ),
      ),
    )
    .execute();
}

async function findNewerFrame({ database }: Scope, id: string, afterSequence: number): Promise<SequencedFrame | null> {
  const row = await database
    .selectFrom("sessionFrames")
    .selectAll()
    .where("sessionId", "=", id)
    .where("sequence", ">", afterSequence)
    .executeTakeFirst();
  return row ? { ...row, jpegBase64: row.jpeg?.toString("base64") ?? null } : null;
}

/** Answers the console's poll, which also shows that the console is reachable. */
export async function viewSession(scope: Scope, key: SessionKey, afterSequence: number): Promise<SessionView> {
  const { database, now } = scope;
  const session = await getSession(scope, key);
  if (session.endedAt) return convertToSessionView(session, now);
  await database.updateTable("sessions").set({ consoleSeenAt: now }).where("id", "=", session.id).execute();
  return convertToSessionView(session, now, await findNewerFrame(scope, session.id, afterSequence));
}

/**
 * Input is never stored, so an event that misses the agent's stream cannot be replayed. `viewedAt` came from the
 * server's clock, so the console's clock plays no part in the input's age.
 */
export async function sendControlInput(
  scope: Scope,
  key: SessionKey,
  input: ControlInput,
  viewedAt = scope.now.getTime(),
): Promise<void> {
  const { id } = await getActiveSession(scope, key);
  if (scope.now.getTime() - viewedAt > MAX_INPUT_AGE_MS) throw new Problem("input_expired");
  const { eventSequence } = await scope.database
    .updateTable("sessions")
    .set({ eventSequence: sql`event_sequence + 1` })
    .where(({ and }) => and({ id, state: "active" }))
    .returning("eventSequence")
    .executeTakeFirstOrThrow(createInactiveProblem);
  const event = { sequence: eventSequence, sentAt: scope.now.getTime(), input };
  scope.publish({ kind: "sessionControl", sessionId: id, event });
}
