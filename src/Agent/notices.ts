import type { Notice, Notifications } from "../Services/Notifications.ts";
import type { AgentState } from "./agentState.ts";
import { logFailure } from "./errors.ts";

/** `policy` is left out: it clears by itself, and the device user can do nothing about it. */
function createComplianceNotice({ enrollment, isSetupFinished, violations }: AgentState): Notice | null {
  if (!enrollment || !isSetupFinished || violations.every((violation) => violation === "policy")) return null;
  const body = violations.includes("passcode")
    ? `${enrollment.organizationName} requires a longer passcode. Open Tetherline to set one.`
    : `It does not meet the rules of ${enrollment.organizationName}. Open Tetherline to see what to do.`;
  return { id: "compliance", title: "This device needs attention", body };
}

function createCredentialNotice({ enrollment, isCredentialRejected }: AgentState): Notice | null {
  if (!enrollment || !isCredentialRejected) return null;
  return {
    id: "credential",
    title: "Enroll this device again",
    body: `${enrollment.organizationName} no longer recognizes it. Ask your administrator for a new token.`,
  };
}

function createPolicyNotice({ appliedPolicy }: AgentState): Notice | null {
  if (!appliedPolicy) return null;
  return {
    id: "policy",
    title: "Policy updated",
    body: `${appliedPolicy.name}, version ${appliedPolicy.version}, now applies to this device.`,
  };
}

function createRetirementNotice({ retiredBy }: AgentState): Notice | null {
  if (retiredBy === null) return null;
  return {
    id: "retirement",
    title: "This device is no longer managed",
    body: `${retiredBy} has released it and lifted its restrictions.`,
  };
}

const NOTICE_FACTORIES = [createComplianceNotice, createCredentialNotice, createPolicyNotice, createRetirementNotice];

/** Shows each notice when its cause appears or its text changes, and dismisses it when the cause is gone. */
export function updateNotices(notifications: Notifications, state: AgentState, previousState: AgentState): void {
  for (const createNotice of NOTICE_FACTORIES) {
    const notice = createNotice(state);
    const previousNotice = createNotice(previousState);
    if (notice && notice.body !== previousNotice?.body) notifications.show(notice).catch(logFailure);
    if (!notice && previousNotice) notifications.dismiss(previousNotice.id).catch(logFailure);
  }
}
