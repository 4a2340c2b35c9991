import type { Selectable } from "kysely";
import { findCommandBlocker, type CommandBlocker, type CommandTarget } from "../commands/availability.ts";
import type { CommandState, SessionEndReason, Sessions, SessionState } from "../database/generatedTypes.ts";

export const CONSENT_TIMEOUT_MS = 60_000;
export const TIME_LIMIT_MS = 30 * 60_000;
/** Both sides make two requests a second. This outlasts a change of network or a brief switch to another app. */
const UNREACHABLE_AFTER_MS = 20_000;

export type SessionRow = Selectable<Sessions>;

export type OpenSession = SessionRow & { isAdminRemoved: boolean; commandState: CommandState | null };

const REASONS_BY_BLOCKER: Partial<Record<CommandBlocker, SessionEndReason>> = {
  remote_control_off_for_organization: "offForOrganization",
  remote_control_off_in_policy: "offInPolicy",
  needs_accessibility: "accessibilityOff",
};

function isUnreachable(seenAt: Date | null, now: Date): boolean {
  return seenAt !== null && now.getTime() - seenAt.getTime() >= UNREACHABLE_AFTER_MS;
}

function findRequestEndReason(session: OpenSession, now: Date): SessionEndReason | null {
  if (session.commandState === "cancelled") return "endedByAdmin";
  if (session.commandState === "failed") return "deviceFailed";
  if (session.expiresAt <= now) return session.promptedAt ? "noAnswer" : "deviceUnreachable";
  return isUnreachable(session.consoleSeenAt, now) ? "consoleUnreachable" : null;
}

function findActiveEndReason(session: SessionRow, now: Date): SessionEndReason | null {
  if (session.expiresAt <= now) return "timeLimit";
  if (isUnreachable(session.deviceSeenAt, now)) return "deviceUnreachable";
  return isUnreachable(session.consoleSeenAt, now) ? "consoleUnreachable" : null;
}

/** Returns why an open session must end now, or null. */
export function findEndReason(session: OpenSession, device: CommandTarget, now: Date): SessionEndReason | null {
  if (session.isAdminRemoved) return "adminRemoved";
  const blocker = findCommandBlocker("startSession", device);
  if (blocker) return REASONS_BY_BLOCKER[blocker] ?? "deviceUnmanaged";
  return session.state === "active" ? findActiveEndReason(session, now) : findRequestEndReason(session, now);
}

export function getFinalState(session: SessionRow, reason: SessionEndReason): SessionState {
  if (session.state === "active") return "ended";
  if (reason === "denied") return "denied";
  return reason === "noAnswer" || reason === "deviceUnreachable" ? "timedOut" : "ended";
}
