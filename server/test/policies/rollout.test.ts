import { beforeEach, describe, expect, test } from "vitest";
import {
  createDevice,
  createOwner,
  createPendingDevice,
  createPolicy,
  sendCommand,
  updatePolicy,
} from "../support/factories.ts";
import { useTestServer } from "../support/testServer.ts";

const server = useTestServer();
let owner, device;

beforeEach(async () => {
  owner = await createOwner(server);
  device = await createDevice(owner);
});

async function listDeliveredVersions(target = device, state) {
  const { commands } = await target.checkIn(state);
  return commands.filter(({ type }) => type === "applyPolicy").map(({ payload }) => payload.policy.version);
}

async function failPolicyCommand(target = device) {
  const { commands } = await target.checkIn();
  await target.report(commands[0], "failed", { errorCode: "platform_error", error: "Refused" });
}

const getPolicyDetail = async () => (await owner.get(`/policies/${owner.policyId}`)).body;

describe("delivery", () => {
  test("sends the policy at a new device's first check-in", async () => {
    const state = { appliedPolicyId: null, appliedPolicyVersion: null };

    expect(await listDeliveredVersions(await createPendingDevice(owner), state)).toEqual([1]);
  });

  test("sends a saved version to assigned devices only", async () => {
    const otherDevice = await createDevice(owner, { policyId: (await createPolicy(owner)).id });

    await updatePolicy(owner, { cameraAllowed: false });

    expect([await listDeliveredVersions(), await listDeliveredVersions(otherDevice)]).toEqual([[2], []]);
  });

  test("replaces a version that has not started with the newer one", async () => {
    await updatePolicy(owner, { cameraAllowed: false });
    await updatePolicy(owner, { cameraAllowed: true });

    expect(await listDeliveredVersions()).toEqual([3]);
  });

  test("does not send the previous policy when an assignment overtakes a check-in", async () => {
    const staleRow = await server.database
      .selectFrom("devices")
      .selectAll()
      .where("id", "=", device.id)
      .executeTakeFirst();
    await owner.patch(`/devices/${device.id}`, { policyId: (await createPolicy(owner)).id }).expect(200);
    await device.report((await device.checkIn()).commands[0], "succeeded");
    const report = { ...device.state, isCharging: false, appliedPolicyId: null };

    const { commands } = await server.context.fleetOperations.checkIn({ device: staleRow, report });

    expect(commands).toEqual([]);
  });

  test("sends nothing to a device that is waiting for a wipe", async () => {
    await sendCommand(owner, device, "wipe");

    await updatePolicy(owner, { cameraAllowed: false });

    expect(await listDeliveredVersions()).toEqual([]);
  });

  test("sends the current version again on request", async () => {
    await sendCommand(owner, device, "applyPolicy");

    expect(await listDeliveredVersions()).toEqual([1]);
  });

  test("doubles the delay before each retry of a failing version", async () => {
    await updatePolicy(owner, { cameraAllowed: false });
    const retryMinutes = [];
    await failPolicyCommand();

    for (let minute = 1; minute <= 7; minute++) {
      server.advanceClock({ minutes: 1 });
      if ((await listDeliveredVersions()).length === 0) continue;
      retryMinutes.push(minute);
      await failPolicyCommand();
    }

    expect(retryMinutes).toEqual([1, 3, 7]);
  });

  test("sends version 3 after version 2 failed and the device was offline for 25 hours", async () => {
    await updatePolicy(owner, { cameraAllowed: false });
    await failPolicyCommand();
    await updatePolicy(owner, { usbTransferAllowed: false });
    server.advanceClock({ hours: 25 });
    await server.runJobs();

    expect(await listDeliveredVersions()).toEqual([3]);
  });
});

describe("status", () => {
  test("counts applied, waiting and failed devices", async () => {
    const [failingDevice] = [await createDevice(owner), await createDevice(owner)];
    await updatePolicy(owner, { cameraAllowed: false });
    await device.checkIn({ appliedPolicyVersion: 2 });
    await failPolicyCommand(failingDevice);

    expect((await getPolicyDetail()).rollout).toEqual({ deviceCount: 3, applied: 1, waiting: 1, failed: 1 });
  });

  test("lists a failed device with the reason", async () => {
    await updatePolicy(owner, { cameraAllowed: false });
    await failPolicyCommand();

    const { body } = await owner.get(`/policies/${owner.policyId}/devices?state=failed`);

    expect(body.items).toMatchObject([{ id: device.id, errorCode: "platform_error", error: "Refused" }]);
  });

  test("counts the assigned devices that are not fully managed", async () => {
    await createDevice(owner, { state: { capabilities: ["deviceAdmin"] } });

    expect((await getPolicyDetail()).missingCapabilityCounts).toMatchObject({ deviceAdmin: 0, deviceOwner: 1 });
  });
});
