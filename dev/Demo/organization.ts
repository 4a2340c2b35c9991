import { createAuthToken } from "../../server/src/auth/authTokens.ts";
import { createScope } from "../../server/src/database/scope.ts";
import type { RunningServer } from "../../server/src/server.ts";
import { readData } from "../../src/Api/client.ts";
import { createAdminClient, type AdminClient } from "../Stack/adminClient.ts";
import type { Assignment } from "../Stack/managedDevice.ts";
import { DEMO_GROUPS, type DemoGroupName } from "./fleet.ts";

export const DEMO_EMAIL = "it@fieldops.example";

/** Creates the token directly: a mailed code on every start would use up the developer's own sign-in rate limit. */
export async function signInDemoOwner({ url, context }: RunningServer): Promise<AdminClient> {
  const token = await createAuthToken(createScope(context, context.adminDatabase), DEMO_EMAIL);
  return createAdminClient(url, DEMO_EMAIL, token);
}

/** Returns the organization's ID. */
export async function ensureOrganization(admin: AdminClient): Promise<string> {
  const { membership } = await readData(admin.api.GET("/account"));
  return (membership?.organization ?? (await admin.createOrganization("Field Ops"))).id;
}

/** Returns the IDs of the group `groupName` and of its policy, and creates whichever is missing. */
export async function ensureAssignment(admin: AdminClient, groupName: DemoGroupName): Promise<Assignment> {
  const groups = await readData(admin.api.GET("/groups"));
  const group = groups.items.find(({ name }) => name === groupName) ?? (await admin.createGroup(groupName));
  const policyInput = DEMO_GROUPS[groupName];
  if (!policyInput) return { groupId: group.id };

  const policies = await readData(admin.api.GET("/policies"));
  const policy =
    policies.items.find(({ name }) => name === policyInput.name) ??
    (await readData(admin.api.POST("/policies", { body: policyInput })));
  return { groupId: group.id, policyId: policy.id };
}
