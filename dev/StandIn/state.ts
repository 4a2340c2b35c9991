import type { Command, DeviceDetail, Schemas } from "../../src/Api/types.ts";
import { ADMIN_EMAIL, ADMIN_ID, createOrganization, createPolicy, DEFAULT_POLICY_ID } from "./fixtures.ts";
import { createAdmin } from "./Routes/admins.ts";
import { createAgentRouteState, type AgentRouteState } from "./Routes/agent.ts";
import { createAppRouteState, type AppRouteState } from "./Routes/apps.ts";
import type { StoredAuditEntry } from "./Routes/audit.ts";

/** What the stand-in stores. Tests read and change it directly; lists are in the order that the API returns. */
export type StandInState = {
  account: Schemas["Account"];
  admins: Schemas["Admin"][];
  agent: AgentRouteState;
  apps: AppRouteState;
  auditEntries: StoredAuditEntry[];
  /** The answer to every bulk action. */
  bulkOutcome: Schemas["BulkOutcome"];
  commands: Command[];
  devices: DeviceDetail[];
  enrollmentTokens: Schemas["EnrollmentToken"][];
  geofences: Schemas["Geofence"][];
  /** By device ID. */
  geofenceStatuses: Record<string, Schemas["GeofenceStatus"]>;
  groups: Schemas["GroupSummary"][];
  invites: Schemas["Invite"][];
  /** By device ID. */
  locationPoints: Record<string, Schemas["LocationPoint"][]>;
  kioskStatus: Schemas["KioskStatus"];
  policies: Schemas["PolicyDetail"][];
  policyVersions: (Schemas["PolicyVersion"] & { policyId: string })[];
  rolloutDevices: (Schemas["RolloutDevice"] & { rolloutState: Schemas["RolloutState"] })[];
  provisioningQrPayload: string | null;
  sessions: Schemas["RemoteSession"][];
  receivedInvites: Schemas["ReceivedInvite"][];
  /** The last code sent to each e-mail address. */
  signInCodes: Record<string, string>;
};

/** The owner of an organization that has only its default policy. */
export function createInitialState(): StandInState {
  return {
    account: {
      email: ADMIN_EMAIL,
      membership: { adminId: ADMIN_ID, role: "owner", organization: createOrganization() },
    },
    admins: [createAdmin()],
    agent: createAgentRouteState(),
    apps: createAppRouteState(),
    auditEntries: [],
    bulkOutcome: { appliedCount: 0, skipped: [] },
    commands: [],
    devices: [],
    enrollmentTokens: [],
    geofences: [],
    geofenceStatuses: {},
    groups: [],
    invites: [],
    locationPoints: {},
    kioskStatus: { exitedAt: null },
    policies: [createPolicy({ id: DEFAULT_POLICY_ID })],
    policyVersions: [],
    rolloutDevices: [],
    provisioningQrPayload: null,
    receivedInvites: [],
    sessions: [],
    signInCodes: {},
  };
}
