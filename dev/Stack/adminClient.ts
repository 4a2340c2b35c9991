import { randomUUID } from "node:crypto";
import { createApiClient, readData, type ApiClient } from "../../src/Api/client.ts";
import type { Command, Policy, Schemas } from "../../src/Api/types.ts";
import type { CommandDraft } from "../../src/Model/Commands/commandRepeat.ts";
import { systemClock } from "../Simulator/systemClock.ts";
import type { MailServer } from "./mailServer.ts";

export type ServerAccess = { url: string; mail: MailServer };

/** An administrator's API access, with shortcuts for the calls that arrange a test or the demo. */
export type AdminClient = {
  email: string;
  token: string;
  serverUrl: string;
  api: ApiClient;
  createOrganization(name: string): Promise<Schemas["Organization"]>;
  createGroup(name: string): Promise<Schemas["Group"]>;
  /** The policy that the organization was created with. */
  getDefaultPolicy(): Promise<Policy>;
  /** Saves `changes` as the next version of the default policy. */
  updateDefaultPolicy(changes: Partial<Schemas["PolicyInput"]>): Promise<Policy>;
  /** Uses the default policy unless `policyId` is given. */
  createEnrollmentToken(
    request?: Partial<Schemas["EnrollmentTokenRequest"]>,
  ): Promise<Schemas["IssuedEnrollmentToken"]>;
  getDevice(deviceId: string): Promise<Schemas["DeviceDetail"]>;
  sendCommand(deviceId: string, draft: CommandDraft): Promise<Command>;
  getCommand(commandId: string): Promise<Command>;
};

/** An API client on Node's `fetch`. `token` is an administrator's token or a device's secret. */
export function createNodeApiClient(serverUrl: string, token?: string): ApiClient {
  const network = { fetch, onConnectivityChange: () => () => {} };
  return createApiClient({ serverUrl, token, services: { clock: systemClock, network } });
}

export function createAdminClient(serverUrl: string, email: string, token: string): AdminClient {
  const api = createNodeApiClient(serverUrl, token);

  async function getDefaultPolicy(): Promise<Policy> {
    const { items } = await readData(api.GET("/policies"));
    return items.reduce((oldest, policy) => (policy.createdAt < oldest.createdAt ? policy : oldest));
  }

  return {
    email,
    token,
    serverUrl,
    api,
    createOrganization: (name) => readData(api.POST("/organizations", { body: { name } })),
    createGroup: (name) => readData(api.POST("/groups", { body: { name } })),
    getDefaultPolicy,
    async updateDefaultPolicy(changes) {
      const policy = await getDefaultPolicy();
      const params = { path: { id: policy.id } };
      return readData(api.PUT("/policies/{id}", { params, body: { ...policy, ...changes } }));
    },
    async createEnrollmentToken(request = {}) {
      const policyId = request.policyId ?? (await getDefaultPolicy()).id;
      return readData(api.POST("/enrollment-tokens", { body: { ...request, policyId } }));
    },
    getDevice: (id) => readData(api.GET("/devices/{id}", { params: { path: { id } } })),
    sendCommand: (id, draft) =>
      readData(api.POST("/devices/{id}/commands", { params: { path: { id } }, body: { ...draft, id: randomUUID() } })),
    getCommand: (id) => readData(api.GET("/commands/{id}", { params: { path: { id } } })),
  };
}

/** Signs in as a user does: requests a code, reads it from the mail and exchanges it for a token. */
export async function signIn(server: ServerAccess, email: string): Promise<AdminClient> {
  const api = createNodeApiClient(server.url);
  await api.POST("/auth/code", { body: { email } });
  const { token } = await readData(api.POST("/auth/verify", { body: { email, code: server.mail.getLastCode(email) } }));
  return createAdminClient(server.url, email, token);
}

/** Signs in with an unused address and creates an organization that it owns. */
export async function signUpOwner(server: ServerAccess, organizationName = "Field Ops"): Promise<AdminClient> {
  const owner = await signIn(server, `it-${randomUUID().slice(0, 8)}@fieldops.example`);
  await owner.createOrganization(organizationName);
  return owner;
}
