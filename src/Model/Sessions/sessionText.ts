import type { Schemas } from "../../Api/types.ts";
import { capitalizeFirst } from "../Text/formatText.ts";
import { formatShortDuration, toEpochMs } from "../Text/formatTime.ts";
import { MINUTE_MS, SECOND_MS } from "../timeUnits.ts";
import type { IconName } from "../iconName.ts";
import type { Tone } from "../theme.ts";

type SessionEndReason = Schemas["SessionEndReason"];

/** How long the device user has to answer. The server applies the same deadline. */
export const CONSENT_TIMEOUT_MS = MINUTE_MS;

/** Clauses that suit the administrator and the device user alike. */
const END_CAUSES: Record<SessionEndReason, string> = {
  endedByAdmin: "the administrator ended it",
  denied: "the device user denied it",
  stoppedByUser: "the device user stopped it",
  noAnswer: "nobody answered",
  timeLimit: "the time limit was reached",
  deviceUnreachable: "the device could not be reached",
  consoleUnreachable: "the administrator’s phone could not be reached",
  deviceFailed: "the device could not share its screen",
  offForOrganization: "remote control was turned off for the organization",
  offInPolicy: "the policy no longer allows remote control",
  accessibilityOff: "the accessibility service was turned off",
  adminRemoved: "the administrator was removed",
  deviceUnmanaged: "the device is being wiped, or is no longer managed",
};

/** "45 s" or "6 min". */
function formatSessionDuration(durationMs: number): string {
  const unitMs = durationMs < MINUTE_MS ? SECOND_MS : MINUTE_MS;
  return formatShortDuration(Math.max(1, Math.round(durationMs / unitMs)) * unitMs);
}

/** Appends the cause, unless `reason` comes from a newer server. */
export function appendEndCause(sentence: string, reason: string): string {
  return reason in END_CAUSES ? `${sentence}: ${END_CAUSES[reason as SessionEndReason]}` : sentence;
}

/** `detail` holds the reason and the duration in seconds, separated by a comma. */
export function describeEndedSession(detail: string): string {
  const [reason = "", durationSec] = detail.split(",");
  const sentence = `Screen was viewed for ${formatSessionDuration(Number(durationSec) * SECOND_MS)}`;
  return reason === "endedByAdmin" ? sentence : appendEndCause(sentence, reason);
}

export type SessionOutcome = { icon: IconName; tone: Tone; title: string; message: string; canAskAgain: boolean };

type EndedSession = Pick<Schemas["RemoteSession"], "state" | "startedAt" | "endedAt"> & { endReason: SessionEndReason };

/** After these, another request would be refused. */
const PERMANENT_END_REASONS: SessionEndReason[] = [
  "offForOrganization",
  "offInPolicy",
  "accessibilityOff",
  "adminRemoved",
  "deviceUnmanaged",
];

function describeCauseToAdmin(reason: SessionEndReason): string {
  if (reason === "endedByAdmin") return "You ended it.";
  if (reason === "consoleUnreachable") return "This phone lost its connection or left the app.";
  const cause = END_CAUSES[reason] ?? "the server ended it";
  return `${capitalizeFirst(cause)}.`;
}

/** Tells the administrator how their session or request ended. */
export function describeSessionOutcome({ state, endReason, startedAt, endedAt }: EndedSession): SessionOutcome {
  const canAskAgain = !PERMANENT_END_REASONS.includes(endReason);
  if (state === "denied") {
    const message = "The device user chose not to share the screen.";
    return { icon: "hand-back-left-outline", tone: "error", title: "Request denied", message, canAskAgain };
  }
  if (state === "timedOut") {
    const message =
      endReason === "noAnswer"
        ? `Nobody answered on the device within ${CONSENT_TIMEOUT_MS / SECOND_MS} seconds.`
        : "The device could not be reached. Check that it is on and online.";
    return { icon: "timer-off-outline", tone: "warning", title: "Request timed out", message, canAskAgain };
  }
  const tone = endReason === "endedByAdmin" || endReason === "stoppedByUser" ? "primary" : "warning";
  const cause = describeCauseToAdmin(endReason);
  if (!startedAt || !endedAt) {
    return { icon: "monitor-off", tone, title: "Request cancelled", message: cause, canAskAgain };
  }
  const duration = formatSessionDuration(toEpochMs(endedAt) - toEpochMs(startedAt));
  const message = `${cause} The screen was shared for ${duration}.`;
  return { icon: "monitor-off", tone, title: "Session ended", message, canAskAgain };
}
