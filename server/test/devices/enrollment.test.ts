import { once } from "node:events";
import { sql } from "kysely";
import { beforeEach, describe, expect, test } from "vitest";
import { normalizeEnrollmentCode } from "../../src/enrollment/codes.ts";
import {
  createDevice,
  createEnrollmentRequest,
  createEnrollmentToken,
  createGroup,
  createOwner,
  createPendingDevice,
  createPolicy,
  getDevice,
  sendCommand,
} from "../support/factories.ts";
import { useTestServer } from "../support/testServer.ts";

const APK_SETTINGS = { AGENT_APK_URL: "https://mdm.fieldops.example/agent.apk", AGENT_APK_CHECKSUM: "A".repeat(43) };

const server = useTestServer(APK_SETTINGS);
let owner;

beforeEach(async () => {
  owner = await createOwner(server);
});

const postEnrollment = (code, overrides) => server.anonymous.post("/enroll", createEnrollmentRequest(code, overrides));
const listDevices = async () => (await owner.get("/devices")).body.items;

/** Resolves once the server has the request, without waiting for `response`. */
async function startEnrollment(code) {
  const response = Promise.resolve(postEnrollment(code));
  await once(server.httpServer, "request");
  return { response };
}

describe("tokens", () => {
  test("has 8 characters", async () => {
    expect((await createEnrollmentToken(owner)).code).toHaveLength(8);
  });

  test("lasts 24 hours", async () => {
    const { expiresAt } = await createEnrollmentToken(owner);

    expect(new Date(expiresAt) - server.now).toBe(24 * 3_600_000);
  });

  test("lists no code", async () => {
    const { code } = await createEnrollmentToken(owner);

    expect((await owner.get("/enrollment-tokens").expect(200)).text).not.toContain(code);
  });

  test("lists only open tokens", async () => {
    const openToken = await createEnrollmentToken(owner);
    await postEnrollment((await createEnrollmentToken(owner)).code);
    await owner.post(`/enrollment-tokens/${(await createEnrollmentToken(owner)).id}/revoke`);

    const { body } = await owner.get("/enrollment-tokens");

    expect(body.items.map(({ id }) => id)).toEqual([openToken.id]);
  });

  test("shows the device that used it", async () => {
    const token = await createEnrollmentToken(owner);
    const { body: enrollment } = await postEnrollment(token.code);

    const { body } = await owner.get(`/enrollment-tokens/${token.id}`);

    expect(body).toMatchObject({ state: "used", deviceId: enrollment.deviceId, deviceName: "Pixel 8" });
  });

  test("cannot be revoked once used", async () => {
    const token = await createEnrollmentToken(owner);
    await postEnrollment(token.code);

    expect((await owner.post(`/enrollment-tokens/${token.id}/revoke`)).body.code).toBe("token_already_used");
  });

  test("refuses another organization's group", async () => {
    const group = await createGroup(await createOwner(server));

    expect((await owner.post("/enrollment-tokens", { policyId: owner.policyId, groupId: group.id })).status).toBe(404);
  });

  test("passes the server address and the code to a factory-reset device", async () => {
    const serverUrl = "https://mdm.fieldops.example";

    const { code, provisioningQrPayload } = await createEnrollmentToken(owner, { serverUrl });

    const extras = JSON.parse(provisioningQrPayload)["android.app.extra.PROVISIONING_ADMIN_EXTRAS_BUNDLE"];
    expect(extras).toEqual({ serverUrl, code });
  });

  test("reads look-alike letters as digits", () => {
    expect(normalizeEnrollmentCode("oOiI-lL 01")).toBe("00111101");
  });
});

describe("enrolling", () => {
  test("creates a pending device with the token's group and policy", async () => {
    const [group, policy] = [await createGroup(owner), await createPolicy(owner)];

    await createPendingDevice(owner, { groupId: group.id, policyId: policy.id });

    expect(await listDevices()).toMatchObject([{ status: "pending", groupId: group.id, policyId: policy.id }]);
  });

  test("accepts a token typed in lower case with a dash", async () => {
    const { code } = await createEnrollmentToken(owner);

    expect((await postEnrollment(` ${code.slice(0, 4)}–${code.slice(4)} `.toLowerCase())).status).toBe(200);
  });

  test.each([
    ["used", (token) => postEnrollment(token.code)],
    ["revoked", (token) => owner.post(`/enrollment-tokens/${token.id}/revoke`)],
    ["expired", () => server.advanceClock({ hours: 24 })],
  ])("rejects a token that is %s", async (_, closeToken) => {
    const token = await createEnrollmentToken(owner);
    await closeToken(token);

    expect((await postEnrollment(token.code)).body).toMatchObject({ status: 400, title: "Token invalid or expired" });
  });

  test("returns the same device for a retry with the same secret", async () => {
    const request = createEnrollmentRequest((await createEnrollmentToken(owner)).code);
    const first = await server.anonymous.post("/enroll", request).expect(200);

    expect((await server.anonymous.post("/enroll", request)).body).toEqual(first.body);
  });

  test("returns the same device for concurrent retries", async () => {
    const request = createEnrollmentRequest((await createEnrollmentToken(owner)).code);

    const responses = await Promise.all([1, 2, 3].map(() => server.anonymous.post("/enroll", request).expect(200)));

    expect(new Set(responses.map(({ body }) => body.deviceId)).size).toBe(1);
  });

  test("enrolls one device for twenty concurrent uses of a token", async () => {
    const { code } = await createEnrollmentToken(owner);

    const responses = await Promise.all(Array.from({ length: 20 }, () => postEnrollment(code)));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, ...Array(19).fill(400)]);
  });

  test("refuses the secret of another device", async () => {
    const device = await createDevice(owner);

    const { body } = await postEnrollment((await createEnrollmentToken(owner)).code, { deviceSecret: device.token });

    expect(body.code).toBe("device_secret_in_use");
  });

  test("gives identical phones that enroll at once unique names", async () => {
    await Promise.all([1, 2, 3].map(() => createPendingDevice(owner)));

    expect((await listDevices()).map(({ name }) => name)).toEqual(["Pixel 8", "Pixel 8 (2)", "Pixel 8 (3)"]);
  });

  test("shortens a long default name to make room for its suffix", async () => {
    await createPendingDevice(owner, { name: "📦".repeat(50) });

    expect((await createPendingDevice(owner, { name: "📦".repeat(50) })).name).toBe(`${"📦".repeat(28)} (2)`);
  });

  test("blocks an address after 30 failures, even with a valid token", async () => {
    for (let count = 1; count <= 30; count++) await postEnrollment("00000000");

    expect((await postEnrollment((await createEnrollmentToken(owner)).code)).body.code).toBe("rate_limited");
  });

  test("blocks a valid token that follows 100 failures which are still in flight", { timeout: 30_000 }, async () => {
    const { code } = await createEnrollmentToken(owner);
    let response;

    await server.database.transaction().execute(async (transaction) => {
      await sql`LOCK TABLE enrollment_tokens`.execute(transaction);
      for (let count = 1; count <= 100; count++) await startEnrollment("00000000");
      ({ response } = await startEnrollment(code));
    });

    expect((await response).body.code).toBe("rate_limited");
  });

  test("does not limit successful enrollments, also when they are concurrent", async () => {
    await Promise.all(Array.from({ length: 35 }, () => createPendingDevice(owner)));

    expect(await listDevices()).toHaveLength(35);
  });
});

describe("enrolling known hardware again", () => {
  test("leaves one active device, in the new group", async () => {
    const { hardwareId } = await createDevice(owner);
    const group = await createGroup(owner);

    const device = await createDevice(owner, { hardwareId, groupId: group.id });

    expect(await listDevices()).toMatchObject([{ id: device.id, status: "active", groupId: group.id }]);
  });

  test("gives the new record the name that the old one had", async () => {
    const { hardwareId } = await createDevice(owner);

    expect((await createPendingDevice(owner, { hardwareId })).name).toBe("Pixel 8");
  });

  test("gives the new record no command of a wipe that never finished", async () => {
    const oldDevice = await createDevice(owner);
    await oldDevice.report(await sendCommand(owner, oldDevice, "wipe"), "running");

    const device = await createPendingDevice(owner, { hardwareId: oldDevice.hardwareId });

    expect((await device.checkIn()).commands).toEqual([]);
  });

  test("brings the old record back under a unique name when its credential checks in", async () => {
    const oldDevice = await createDevice(owner);
    await createDevice(owner, { hardwareId: oldDevice.hardwareId });

    await oldDevice.checkIn();

    expect((await listDevices()).map(({ name }) => name)).toEqual(["Pixel 8", "Pixel 8 (2)"]);
  });

  test("still delivers a wipe to the old credential", async () => {
    const lostDevice = await createDevice(owner);
    await sendCommand(owner, lostDevice, "wipe");
    await createDevice(owner, { hardwareId: lostDevice.hardwareId });

    expect((await lostDevice.checkIn()).commands).toMatchObject([{ type: "wipe" }]);
  });

  test("does not affect another organization's record", async () => {
    const device = await createDevice(owner);

    await createDevice(await createOwner(server), { hardwareId: device.hardwareId });

    expect((await getDevice(owner, device)).supersededAt).toBeNull();
  });
});
