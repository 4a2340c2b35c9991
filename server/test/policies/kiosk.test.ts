import { randomUUID } from "node:crypto";
import { millisecondsInHour, millisecondsInMinute } from "date-fns/constants";
import { beforeEach, describe, expect, test } from "vitest";
import { createDevice, createOwner, listAuditEntries, sendCommand } from "../support/factories.ts";
import { useTestServer } from "../support/testServer.ts";

const server = useTestServer();
let owner, device;

beforeEach(async () => {
  owner = await createOwner(server);
  device = await createDevice(owner);
});

const createEvent = (type, ageMs = 0) => ({ id: randomUUID(), type, ageMs });
const reportEvents = (...events) => device.post("/agent/kiosk-events", { events }).expect(204);
const getExitTime = async () => (await owner.get(`/devices/${device.id}/kiosk`).expect(200)).body.exitedAt;
const listKioskEntries = async () => (await listAuditEntries(owner)).filter(({ action }) => action.startsWith("kiosk"));

describe("audit", () => {
  test("records an exit and a re-entry in order, as actions of the device", async () => {
    await reportEvents(createEvent("exited"), createEvent("resumed"));
    expect(await listKioskEntries()).toMatchObject([
      { action: "kiosk.exited", actorType: "device", deviceId: device.id, detail: "" },
      { action: "kiosk.resumed", actorType: "device", deviceId: device.id, detail: "" },
    ]);
  });

  test("records an exit that is reported twice once", async () => {
    const exit = createEvent("exited");
    await reportEvents(exit);
    await reportEvents(exit);
    expect(await listKioskEntries()).toHaveLength(1);
  });

  test("states the delay of an exit that was made offline", async () => {
    server.advanceClock({ hours: 5 });
    await reportEvents(createEvent("exited", 3 * millisecondsInHour));
    expect(await listKioskEntries()).toMatchObject([{ detail: "3 hours earlier" }]);
  });

  test("rejects a negative age", async () => {
    await device.post("/agent/kiosk-events", { events: [createEvent("exited", -1)] }).expect(400);
  });
});

describe("status", () => {
  test("has the time of the exit", async () => {
    server.advanceClock({ hours: 1 });
    await reportEvents(createEvent("exited", millisecondsInMinute));
    expect(await getExitTime()).toBe(new Date(server.now - millisecondsInMinute).toISOString());
  });

  test("dates no exit before the enrollment", async () => {
    await reportEvents(createEvent("exited", Number.MAX_SAFE_INTEGER));
    expect(await getExitTime()).toBe(server.now.toISOString());
  });

  test("has no exit after a re-entry", async () => {
    await reportEvents(createEvent("exited"), createEvent("resumed"));
    expect(await getExitTime()).toBeNull();
  });

  test("has no exit after the policy was applied again", async () => {
    await reportEvents(createEvent("exited"));
    server.advanceClock({ minutes: 1 });
    const command = await sendCommand(owner, device, "applyPolicy");
    await device.report(command, "running");
    await device.report(command, "succeeded", { result: {} });
    expect(await getExitTime()).toBeNull();
  });
});
