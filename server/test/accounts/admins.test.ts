import { beforeEach, describe, expect, test } from "vitest";
import { openEventStream } from "../support/eventStream.ts";
import {
  createAdmin,
  createDevice,
  createEnrollmentToken,
  createInvite,
  createOwner,
  createUser,
  getCommand,
  sendCommand,
} from "../support/factories.ts";
import { useTestServer } from "../support/testServer.ts";

const SERVER_URL = "https://mdm.fieldops.example";

const server = useTestServer();
let owner;

beforeEach(async () => {
  owner = await createOwner(server);
});

describe("invites", () => {
  let user, invite;

  beforeEach(async () => {
    user = await createUser(server);
    invite = await createInvite(owner, user.email.toUpperCase());
  });

  const acceptInvite = () => user.post(`/account/invites/${invite.id}/accept`);

  test("mails the server address to the invited address", () => {
    expect(server.mail.messages.at(-1)).toEqual({
      recipients: [user.email],
      source: expect.stringContaining(SERVER_URL),
    });
  });

  test("offers the organization to the invited user", async () => {
    const { body } = await user.get("/account/invites");

    expect(body.items).toMatchObject([{ organizationName: "Field Ops", inviterEmail: owner.email }]);
  });

  test("makes the user who accepts an administrator", async () => {
    await acceptInvite().expect(204);

    expect((await user.get("/account")).body.membership).toMatchObject({
      role: "admin",
      organization: { id: owner.orgId },
    });
  });

  test("cannot be accepted after 7 days", async () => {
    server.advanceClock({ hours: 7 * 24 });

    expect((await acceptInvite()).status).toBe(404);
  });

  test("cannot be accepted once revoked", async () => {
    await owner.delete(`/invites/${invite.id}`).expect(204);

    expect((await acceptInvite()).status).toBe(404);
  });

  test("cannot be used again by an administrator who was removed", async () => {
    await acceptInvite().expect(204);
    await owner.delete(`/admins/${(await user.get("/account")).body.membership.adminId}`).expect(204);
    user = await createUser(server, user.email);

    expect((await acceptInvite()).status).toBe(404);
  });

  test("cannot be accepted by a member of another organization", async () => {
    await user.post("/organizations", { name: "Yard Services" }).expect(200);

    expect((await acceptInvite()).body.code).toBe("already_member");
  });

  test("renews an expired invite when it is sent again", async () => {
    server.advanceClock({ days: 8 });

    await createInvite(owner, user.email);

    expect((await owner.get("/invites")).body.items).toMatchObject([{ id: invite.id, isExpired: false }]);
  });

  test("refuses the address of a current administrator", async () => {
    const { body } = await owner.post("/invites", { email: owner.email, serverUrl: SERVER_URL });

    expect(body.code).toBe("already_administrator");
  });

  test("refuses a server address with a control character", async () => {
    const { body } = await owner.post("/invites", { email: user.email, serverUrl: `${SERVER_URL}/\0` });

    expect(body.errors).toMatchObject([{ field: "serverUrl" }]);
  });

  test("lists no invite whose mail failed", async () => {
    server.mail.isFailing = true;

    await owner.post("/invites", { email: "yard@fieldops.example", serverUrl: SERVER_URL }).expect(503);

    expect((await owner.get("/invites")).body.items).toMatchObject([{ id: invite.id }]);
  });
});

describe("removing an administrator", () => {
  let admin;

  beforeEach(async () => {
    admin = await createAdmin(owner);
  });

  const removeAdmin = () => owner.delete(`/admins/${admin.id}`).expect(204);

  test("revokes their bearer token", async () => {
    await removeAdmin();

    expect((await admin.get("/devices")).status).toBe(401);
  });

  test("closes their event stream", async () => {
    const stream = await openEventStream(admin, "/events");

    await removeAdmin();

    expect(await stream.isClosedByServer()).toBe(true);
  });

  test("cancels their commands that have not started", async () => {
    const wipe = await sendCommand(admin, await createDevice(owner), "wipe");

    await removeAdmin();

    expect((await getCommand(owner, wipe)).state).toBe("cancelled");
  });

  test("revokes their open enrollment tokens", async () => {
    await createEnrollmentToken(admin);

    await removeAdmin();

    expect((await owner.get("/enrollment-tokens")).body.items).toEqual([]);
  });

  test("keeps their name in the audit log", async () => {
    await createEnrollmentToken(admin);

    await removeAdmin();

    expect((await owner.get(`/audit?adminId=${admin.id}`)).body.items).toMatchObject([{ actorName: admin.email }]);
  });

  test("is refused for the owner", async () => {
    expect((await owner.delete(`/admins/${owner.id}`)).body.code).toBe("owner_not_removable");
  });
});
