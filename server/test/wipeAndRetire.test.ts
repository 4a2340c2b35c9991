import { beforeEach, describe, expect, test } from "vitest";
import {
  createDevice,
  createOwner,
  createPolicy,
  createUser,
  getCommand,
  getDevice,
  listAuditEntries,
  requestCommand,
  sendCommand,
} from "./support/factories.ts";
import { useTestServer } from "./support/testServer.ts";

const server = useTestServer();
let owner, device;

beforeEach(async () => {
  owner = await createOwner(server);
  device = await createDevice(owner);
});

const retireDevice = () => owner.post(`/devices/${device.id}/retire`);

describe("wipe", () => {
  test("cancels the device's other commands", async () => {
    const ring = await sendCommand(owner, device, "ring");

    await sendCommand(owner, device, "wipe");

    expect((await getCommand(owner, ring)).state).toBe("cancelled");
  });

  test("blocks further commands while it is open", async () => {
    await sendCommand(owner, device, "wipe");

    expect((await requestCommand(owner, device, "ring")).body.code).toBe("wipe_in_progress");
  });

  test("blocks the assignment of another policy while it is open", async () => {
    await sendCommand(owner, device, "wipe");

    const { body } = await owner.patch(`/devices/${device.id}`, { policyId: (await createPolicy(owner)).id });

    expect(body.code).toBe("wipe_in_progress");
  });

  test("does not show the device as wiped without its report", async () => {
    await device.report(await sendCommand(owner, device, "wipe"), "running");

    expect(await getDevice(owner, device)).toMatchObject({ status: "active", latestWipe: { state: "running" } });
  });

  test("shows the device as wiped after its report", async () => {
    await device.report(await sendCommand(owner, device, "wipe"), "succeeded");

    expect((await getDevice(owner, device)).status).toBe("wiped");
  });

  test("restores the device when the platform call fails after the report", async () => {
    const wipe = await sendCommand(owner, device, "wipe");
    await device.report(wipe, "succeeded");

    await device.report(wipe, "failed", { errorCode: "platform_error" });

    expect(await getDevice(owner, device)).toMatchObject({ status: "active", latestWipe: { state: "failed" } });
  });

  test("either never runs or refuses Cancel when the two race, and audits the outcome", { repeats: 9 }, async () => {
    const wipe = await sendCommand(owner, device, "wipe");

    const [cancellation, start] = await Promise.all([
      owner.post(`/commands/${wipe.id}/cancel`),
      device.report(wipe, "running"),
    ]);

    const entries = (await listAuditEntries(owner)).filter(({ commandType }) => commandType === "wipe");
    expect([
      [200, "cancelled", ["command.requested", "command.cancelled"]],
      [409, "running", ["command.requested", "command.started", "command.cancelRefused"]],
    ]).toContainEqual([cancellation.status, start.state, entries.map(({ action }) => action)]);
  });
});

describe("retire", () => {
  test("is refused while a wipe is open", async () => {
    await sendCommand(owner, device, "wipe");

    expect((await retireDevice()).body.code).toBe("wipe_in_progress");
  });

  test("cancels open commands", async () => {
    const command = await sendCommand(owner, device, "lock");

    await retireDevice().expect(200);

    expect((await getCommand(owner, command)).state).toBe("cancelled");
  });

  test("answers the device with 410", async () => {
    await retireDevice().expect(200);

    expect((await device.post("/agent/checkin", device.state)).body).toMatchObject({
      status: 410,
      code: "device_retired",
    });
  });

  test("records when the device was told", async () => {
    await retireDevice().expect(200);
    server.advanceClock({ hours: 1 });

    await device.post("/agent/checkin", device.state);

    expect((await getDevice(owner, device)).retirementDeliveredAt).toBe(server.now.toISOString());
  });

  test("keeps the record for 29 days", async () => {
    await retireDevice().expect(200);
    server.advanceClock({ days: 29 });

    await server.runJobs();

    expect((await getDevice(owner, device)).status).toBe("retired");
  });

  describe("after 30 days", () => {
    beforeEach(async () => {
      await sendCommand(owner, device, "lock");
      await retireDevice().expect(200);
      server.advanceClock({ hours: 30 * 24 });
      await server.runJobs();
    });

    test("has cleared the record", async () => {
      expect((await (await createUser(server, owner.email)).get(`/devices/${device.id}`)).status).toBe(404);
    });

    test("has deleted the device's commands", async () => {
      const commands = server.database.selectFrom("commands").select("id").where("deviceId", "=", device.id);

      expect(await commands.execute()).toEqual([]);
    });

    test("still releases a device that connects late", async () => {
      expect((await device.post("/agent/checkin", device.state)).status).toBe(410);
    });

    test("keeps the device's name in the audit log", async () => {
      expect((await listAuditEntries(owner)).at(-1)).toMatchObject({ action: "device.purged", deviceName: "Pixel 8" });
    });
  });
});
