import { beforeEach, describe, expect, test } from "vitest";
import {
  createAdmin,
  createDevice,
  createEnrollmentToken,
  createOwner,
  createPolicy,
  createPolicyInput,
  listAuditEntries,
  PIN_HASH,
  updatePolicy,
} from "../support/factories.ts";
import { useTestServer } from "../support/testServer.ts";

const KIOSK_SETTINGS = { kioskMode: "single", kioskPackages: ["com.example.stock"], kioskExitPinHash: PIN_HASH };

const server = useTestServer();
let owner;

beforeEach(async () => {
  owner = await createOwner(server);
});

describe("validation", () => {
  test.each([
    ["passcodeMinLength", 17, "from 0 to 16"],
    ["passcodeMinLength", 4.5, "from 0 to 16"],
    ["lockTimeoutSec", 14, "from 15 to 1800"],
    ["maxPatchAgeDays", -1, "from 0 to 3650"],
    ["locationIntervalMin", 4, "from 5 to 240"],
    ["locationIntervalMin", 241, "from 5 to 240"],
  ])("names the field and its range for %s = %d", async (field, value, range) => {
    const { body } = await owner.post("/policies", createPolicyInput({ [field]: value }));

    expect(body.errors).toEqual([{ field, message: expect.stringContaining(range) }]);
  });

  test.each([
    ["without a PIN", { kioskExitPinHash: null }, "kioskExitPinHash"],
    ["without a package", { kioskPackages: [] }, "kioskPackages"],
    ["with two packages in single mode", { kioskPackages: ["com.example.a", "com.example.b"] }, "kioskPackages"],
  ])("refuses a kiosk policy %s", async (_, changes, field) => {
    const { body } = await owner.post("/policies", createPolicyInput({ ...KIOSK_SETTINGS, ...changes }));

    expect(body.errors).toMatchObject([{ field }]);
  });

  test("refuses a name that another policy has", async () => {
    expect((await owner.post("/policies", createPolicyInput({ name: "default POLICY" }))).body.code).toBe("name_taken");
  });
});

describe("saving", () => {
  test("increments the version", async () => {
    expect((await updatePolicy(owner, { cameraAllowed: false })).version).toBe(2);
  });

  test("accepts one of two concurrent edits", async () => {
    const update = createPolicyInput({ version: 1 });

    const responses = await Promise.all([1, 2].map(() => owner.put(`/policies/${owner.policyId}`, update)));

    expect(responses.map(({ body }) => body.code ?? body.version).sort()).toEqual([2, "policy_version_conflict"]);
  });

  test("keeps each version with its author", async () => {
    const admin = await createAdmin(owner);
    await updatePolicy(admin, { passcodeMinLength: 8 });

    const { body } = await owner.get(`/policies/${owner.policyId}/versions`);

    expect(body.items).toMatchObject([
      { version: 2, authorEmail: admin.email, settings: { passcodeMinLength: 8 } },
      { version: 1, authorEmail: owner.email, settings: { passcodeMinLength: 0 } },
    ]);
  });
});

describe("kiosk PIN hash", () => {
  test("reaches the agent after a save that does not repeat it", async () => {
    const device = await createDevice(owner);
    await updatePolicy(owner, KIOSK_SETTINGS);

    await updatePolicy(owner, { cameraAllowed: false });

    expect((await device.checkIn()).commands).toMatchObject([{ payload: { policy: { kioskExitPinHash: PIN_HASH } } }]);
  });

  test("is copied to a duplicate", async () => {
    const policy = await createPolicy(owner, KIOSK_SETTINGS);

    const { body } = await owner.post(`/policies/${policy.id}/duplicate`, { name: "Lobby" });

    expect(body).toMatchObject({ name: "Lobby", version: 1, kioskMode: "single", hasKioskExitPin: true });
  });

  test("appears in no console response, audit entry or log line", async () => {
    const device = await createDevice(owner);
    const saved = await updatePolicy(owner, KIOSK_SETTINGS);
    await device.checkIn();
    const paths = [
      "/policies",
      `/policies/${saved.id}`,
      `/policies/${saved.id}/versions`,
      `/devices/${device.id}`,
      `/devices/${device.id}/commands`,
    ];

    const responses = await Promise.all(paths.map(async (path) => (await owner.get(path).expect(200)).text));

    expect(JSON.stringify([saved, responses, await listAuditEntries(owner), server.logLines])).not.toContain(PIN_HASH);
  });
});

describe("deleting", () => {
  test("removes an unused policy", async () => {
    const policy = await createPolicy(owner);

    await owner.delete(`/policies/${policy.id}`).expect(204);

    expect((await owner.get(`/policies/${policy.id}`)).status).toBe(404);
  });

  test.each([
    ["assigned_devices", () => createDevice(owner)],
    ["open_tokens", () => createEnrollmentToken(owner)],
    ["last_policy", () => null],
  ])("is refused for %s, the reason that the console shows", async (reason, arrange) => {
    await arrange();

    expect((await owner.delete(`/policies/${owner.policyId}`)).body.code).toBe("policy_in_use");
    expect((await owner.get(`/policies/${owner.policyId}`)).body.deletionBlocker).toBe(reason);
  });

  test("is not blocked by a retired device", async () => {
    const policy = await createPolicy(owner);
    const device = await createDevice(owner, { policyId: policy.id });
    await owner.post(`/devices/${device.id}/retire`).expect(200);

    expect((await owner.delete(`/policies/${policy.id}`)).status).toBe(204);
  });
});
