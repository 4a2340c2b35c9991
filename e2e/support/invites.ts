import { randomUUID } from "node:crypto";
import { signIn, type AdminClient } from "../../dev/Stack/adminClient.ts";
import type { TestServer } from "../../dev/Stack/testServer.ts";
import type { Invite } from "../../src/Api/admins.ts";
import { readData } from "../../src/Api/client.ts";

/** The suffix keeps the address unique among the tests that share a server. */
export function createEmail(role: string): string {
  return `${role}.${randomUUID().slice(0, 4)}@fieldops.example`;
}

export function sendInvite(owner: AdminClient, email: string): Promise<Invite> {
  return readData(owner.api.POST("/invites", { body: { email, serverUrl: owner.serverUrl } }));
}

/** Invites a second administrator to the organization of `owner` and accepts the invite. */
export async function addAdmin(server: TestServer, owner: AdminClient): Promise<AdminClient> {
  const email = createEmail("support");
  const { id } = await sendInvite(owner, email);
  const admin = await signIn(server, email);
  await admin.api.POST("/account/invites/{id}/accept", { params: { path: { id } } });
  return admin;
}
