import { beforeEach, describe, expect, test } from "vitest";
import {
  createDevice,
  createOwner,
  createUser,
  getCommand,
  getDevice,
  listAuditEntries,
  sendCommand,
} from "../support/factories.ts";
import { useTestServer } from "../support/testServer.ts";

const server = useTestServer();
let owner, device;

beforeEach(async () => {
  owner = await createOwner(server);
  device = await createDevice(owner);
});

const retireDevice = () => owner.post(`/devices/${device.id}/retire`);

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
