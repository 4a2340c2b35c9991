import { randomUUID } from "node:crypto";
import { beforeEach, describe, expect, test } from "vitest";
import {
  createDevice,
  createOwner,
  getCommand,
  getDevice,
  listAuditEntries,
  requestCommand,
  sendCommand,
} from "../support/factories.ts";
import { useTestServer } from "../support/testServer.ts";

const server = useTestServer();
let owner, device;

beforeEach(async () => {
  owner = await createOwner(server);
  device = await createDevice(owner);
});

const cancelCommand = (command) => owner.post(`/commands/${command.id}/cancel`);

describe("sending", () => {
  test("creates one command for concurrent requests with the same ID", async () => {
    const request = { id: randomUUID(), type: "reboot", payload: {} };

    await Promise.all([1, 2, 3].map(() => owner.post(`/devices/${device.id}/commands`, request).expect(200)));

    expect((await device.checkIn()).commands).toHaveLength(1);
  });

  test("refuses an ID that belongs to another command", async () => {
    const { id } = await sendCommand(owner, device, "lock");

    const { body } = await owner.post(`/devices/${device.id}/commands`, { id, type: "ring", payload: {} });

    expect(body.code).toBe("command_id_in_use");
  });

  test.each([
    ["lock", { capabilities: [] }, "needs_device_admin"],
    ["reboot", { capabilities: ["deviceAdmin"] }, "needs_device_owner"],
    ["wipe", { capabilities: ["deviceAdmin"], osVersion: "14" }, "needs_device_owner"],
  ])("refuses %s for a device with %j, for the reason that the console shows", async (type, state, reason) => {
    await device.checkIn(state);

    expect((await requestCommand(owner, device, type)).body.code).toBe(reason);
    expect((await getDevice(owner, device)).blockedCommands).toContainEqual({ type, reason });
  });

  test("lets a device administrator wipe on Android 13", async () => {
    await device.checkIn({ capabilities: ["deviceAdmin"], osVersion: "13" });

    expect((await requestCommand(owner, device, "wipe")).status).toBe(200);
  });

  test("pages the history, newest first", async () => {
    for (const type of ["lock", "ring", "reboot"]) await sendCommand(owner, device, type);
    const { body: firstPage } = await owner.get(`/devices/${device.id}/commands?limit=2`);

    const { body: secondPage } = await owner.get(`/devices/${device.id}/commands?cursor=${firstPage.nextCursor}`);

    expect([...firstPage.items, ...secondPage.items].map(({ type }) => type)).toEqual(["reboot", "ring", "lock"]);
  });
});

describe("delivery and reports", () => {
  test("marks a command delivered at check-in", async () => {
    const command = await sendCommand(owner, device, "lock");

    await device.checkIn();

    expect((await getCommand(owner, command)).state).toBe("delivered");
  });

  test("returns an open command at every check-in", async () => {
    const command = await sendCommand(owner, device, "lock");
    await device.checkIn();

    expect((await device.checkIn()).commands).toMatchObject([{ id: command.id }]);
  });

  test("stores the result", async () => {
    const command = await sendCommand(owner, device, "lock");

    await device.report(command, "succeeded", { result: { hasPasscode: false } });

    expect(await getCommand(owner, command)).toMatchObject({ state: "succeeded", result: { hasPasscode: false } });
  });

  test("stores the reason of a failure", async () => {
    const command = await sendCommand(owner, device, "reboot");

    await device.report(command, "failed", { errorCode: "call_in_progress", error: "A call is active.\0" });

    expect(await getCommand(owner, command)).toMatchObject({
      errorCode: "call_in_progress",
      error: "A call is active.",
    });
  });

  test.each(["running", "failed", "cancelled"])("answers a late %s report with the stored state", async (lateState) => {
    const command = await sendCommand(owner, device, "lock");
    await device.report(command, "succeeded");

    expect((await device.report(command, lateState)).state).toBe("succeeded");
  });

  test("audits a repeated report once", async () => {
    const command = await sendCommand(owner, device, "lock");

    await Promise.all([1, 2].map(() => device.report(command, "succeeded")));

    expect((await listAuditEntries(owner)).filter(({ action }) => action === "command.succeeded")).toHaveLength(1);
  });

  test("shows the device user who acted", async () => {
    await device.report(await sendCommand(owner, device, "lock"), "succeeded");

    const { body } = await device.get("/agent/audit?limit=1");

    expect(body.items).toMatchObject([{ action: "command.succeeded", commandType: "lock", actorName: owner.email }]);
  });

  test("hides a command that is still waiting from the device user", async () => {
    await sendCommand(owner, device, "wipe");

    expect((await device.get("/agent/audit")).body.items).toMatchObject([{ action: "device.enrolled" }]);
  });
});

describe("cancelling", () => {
  test("keeps the agent from starting a delivered command", async () => {
    const command = await sendCommand(owner, device, "reboot");
    await device.checkIn();

    await cancelCommand(command).expect(200);

    expect((await device.report(command, "running")).state).toBe("cancelled");
  });

  test("is refused once the command runs", async () => {
    const command = await sendCommand(owner, device, "reboot");
    await device.report(command, "running");

    expect((await cancelCommand(command)).body.code).toBe("command_started");
  });

  test("is refused once the command has finished", async () => {
    const command = await sendCommand(owner, device, "reboot");
    await device.report(command, "succeeded");

    expect((await cancelCommand(command)).body.code).toBe("command_finished");
  });
});

describe("expiry", () => {
  test.each([
    ["lock", 24],
    ["wipe", 72],
  ])("gives %s %i hours", async (type, hours) => {
    const { expiresAt } = await sendCommand(owner, device, type);

    expect(new Date(expiresAt) - server.now).toBe(hours * 3_600_000);
  });

  test("does not deliver an overdue command, even before the job has run", async () => {
    await sendCommand(owner, device, "lock");
    server.advanceClock({ hours: 24 });

    expect((await device.checkIn()).commands).toEqual([]);
  });

  test("does not let an overdue command start, even before the job has run", async () => {
    const command = await sendCommand(owner, device, "lock");
    server.advanceClock({ hours: 24 });

    expect((await device.report(command, "running")).state).toBe("expired");
  });

  test("expires a command that is still running", async () => {
    const command = await sendCommand(owner, device, "lock");
    await device.report(command, "running");
    server.advanceClock({ hours: 24 });

    await server.runJobs();

    expect((await getCommand(owner, command)).state).toBe("expired");
  });

  test("replaces expiry with a real result that arrives later", async () => {
    const command = await sendCommand(owner, device, "lock");
    await device.report(command, "running");
    server.advanceClock({ hours: 24 });
    await server.runJobs();

    expect((await device.report(command, "succeeded")).state).toBe("succeeded");
  });

  test("purges a command 90 days after it finished", async () => {
    await device.report(await sendCommand(owner, device, "lock"), "succeeded");
    server.advanceClock({ hours: 90 * 24 });

    await server.runJobs();

    expect(
      await server.database.selectFrom("commands").select("id").where("deviceId", "=", device.id).execute(),
    ).toEqual([]);
  });
});
