import type { Command, DeviceDetail, Schemas } from "../../src/Api/types.ts";
import { ADMIN_EMAIL, ADMIN_ID, createOrganization, createPolicy, DEFAULT_POLICY_ID } from "./fixtures.ts";
import { createAgentRouteState, type AgentRouteState } from "./Routes/agent.ts";

/** What the stand-in stores. Tests read and change it directly; lists are in the order that the API returns. */
export type StandInState = {
  account: Schemas["Account"];
  agent: AgentRouteState;
  commands: Command[];
  devices: DeviceDetail[];
  enrollmentTokens: Schemas["EnrollmentToken"][];
  groups: Schemas["GroupSummary"][];
  policies: Schemas["PolicySummary"][];
  provisioningQrPayload: string | null;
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
    agent: createAgentRouteState(),
    commands: [],
    devices: [],
    enrollmentTokens: [],
    groups: [],
    policies: [createPolicy({ id: DEFAULT_POLICY_ID })],
    provisioningQrPayload: null,
    signInCodes: {},
  };
}
