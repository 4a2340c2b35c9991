import type { AgentPolicy, Capability, Schemas, Violation } from "../Api/types.ts";

type Enrollment = { serverUrl: string; deviceId: string; deviceName: string; organizationName: string };

/** What survives a restart. */
export type StoredAgentState = {
  enrollment: Enrollment | null;
  /** Whether the device user has been through the permission steps. */
  isSetupFinished: boolean;
  /** The policy that the server expects; null until the first check-in. */
  assignedPolicy: Schemas["CheckInResponse"]["assignedPolicy"] | null;
  /** The last policy that was applied without an error. */
  appliedPolicy: AgentPolicy | null;
  /** Enforced in place of `appliedPolicy` while it is set. */
  alternatePolicy: AgentPolicy | null;
  violations: Violation[];
  /** As reported in the check-in that returned `violations`; null until the first one. */
  passcodeStatus: Schemas["PasscodeStatus"] | null;
  /** The time of the last successful check-in on the device's clock. */
  lastSyncAt: number | null;
  /** The server does not know this device. The policy stays in force, and `enroll` accepts the same server again. */
  isCredentialRejected: boolean;
  /** The server retired this device, and its restrictions are not all lifted yet. */
  isRetiring: boolean;
  /** Android refused to end device administration after a retirement, so the next start tries again. */
  isReleasePending: boolean;
  /** The organization that retired this device, until the device user dismisses the notice. */
  retiredBy: string | null;
};

export type AgentState = StoredAgentState & {
  /** False until `start` has read the stored state. */
  isLoaded: boolean;
  capabilities: Capability[];
  isEnrolling: boolean;
  /** Why the enrollment data from device-owner provisioning did not enroll the device. */
  provisioningError: Error | null;
  isSyncing: boolean;
  /** Why the last check-in failed; null after one that succeeded. */
  syncError: Error | null;
  isRinging: boolean;
  /** Increases whenever the server accepts a command's outcome, which is when the audit gains an entry. */
  reportedCommandCount: number;
};

export const UNENROLLED_STATE: StoredAgentState = {
  enrollment: null,
  isSetupFinished: false,
  assignedPolicy: null,
  appliedPolicy: null,
  alternatePolicy: null,
  violations: [],
  passcodeStatus: null,
  lastSyncAt: null,
  isCredentialRejected: false,
  isRetiring: false,
  isReleasePending: false,
  retiredBy: null,
};

export const INITIAL_AGENT_STATE: AgentState = {
  ...UNENROLLED_STATE,
  isLoaded: false,
  capabilities: [],
  isEnrolling: false,
  provisioningError: null,
  isSyncing: false,
  syncError: null,
  isRinging: false,
  reportedCommandCount: 0,
};

export function selectStoredState(state: AgentState): Partial<AgentState> {
  return Object.fromEntries(Object.entries(state).filter(([key]) => key in UNENROLLED_STATE));
}

export function selectEnforcedPolicy(state: AgentState): AgentPolicy | null {
  return state.alternatePolicy ?? state.appliedPolicy;
}
