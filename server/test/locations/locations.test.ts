import { millisecondsInDay, millisecondsInHour } from "date-fns/constants";
import { beforeEach, describe, expect, test } from "vitest";
import { openEventStream } from "../support/eventStream.ts";
import { createDevice, createOwner, requestCommand, sendCommand, updatePolicy } from "../support/factories.ts";
import { createLocationReport, createPoint, createReportingDevice, sendLocationReport } from "../support/locations.ts";
import { useTestServer } from "../support/testServer.ts";

const server = useTestServer();
let owner, device;

beforeEach(async () => {
  owner = await createOwner(server);
  device = await createReportingDevice(owner);
});

const createOldPoint = (ageMs, overrides) => createPoint(server, { deviceTimeMs: server.now - ageMs, ...overrides });
const listHistory = async ({ id } = device) => (await owner.get(`/devices/${id}/locations`).expect(200)).body.items;
const listLocations = async () => (await owner.get("/locations").expect(200)).body.items;
const listStoredPoints = () =>
  server.database.selectFrom("locationPoints").selectAll().where("deviceId", "=", device.id).execute();

describe("reports", () => {
  test("stores a report that is sent twice once", async () => {
    const points = [createPoint(server)];
    await sendLocationReport(device, { points });
    await sendLocationReport(device, { points });
    expect(await listHistory()).toHaveLength(1);
  });

  test.each([3, -3])("dates a queued point correctly when the device clock is off by %i days", async (dayCount) => {
    const deviceTimeMs = server.now.getTime() + dayCount * millisecondsInDay;
    const points = [createPoint(server, { deviceTimeMs: deviceTimeMs - millisecondsInHour })];
    await sendLocationReport(device, { deviceTimeMs, points });
    expect((await listHistory())[0].recordedAt).toBe(new Date(server.now - millisecondsInHour).toISOString());
  });

  test("never dates a point in the future", async () => {
    await sendLocationReport(device, { points: [createOldPoint(-millisecondsInDay)] });
    expect((await listHistory())[0].recordedAt).toBe(server.now.toISOString());
  });

  test("discards points while the policy has reporting off", async () => {
    const untrackedDevice = await createDevice(owner);
    await sendLocationReport(untrackedDevice, { points: [createPoint(server)] });
    expect(await listHistory(untrackedDevice)).toEqual([]);
  });

  test("names a latitude that is out of range", async () => {
    const report = createLocationReport(server, { points: [createPoint(server, { lat: 91 })] });
    const { body } = await device.post("/agent/locations", report).expect(400);
    expect(body.errors).toEqual([{ field: "points.0.lat", message: "must be a number from -90 to 90" }]);
  });

  test("announces a device's first point to open consoles", async () => {
    const stream = await openEventStream(owner, "/events");
    await sendLocationReport(device, { points: [createPoint(server)] });
    const event = await stream.readEvent("change", ({ changes }) => changes.some(({ topic }) => topic === "locations"));
    expect(event.changes).toContainEqual({ topic: "locations", deviceId: device.id });
  });
});

describe("the fleet's locations", () => {
  test("have the latest point, also when an older one arrives later", async () => {
    await sendLocationReport(device, { points: [createPoint(server, { lat: 10 })] });
    await sendLocationReport(device, { points: [createOldPoint(millisecondsInHour, { lat: 20 })] });
    expect(await listLocations()).toMatchObject([{ id: device.id, lat: 10, status: "active", compliant: true }]);
  });

  test("leave out a retired device", async () => {
    await sendLocationReport(device, { points: [createPoint(server)] });
    await owner.post(`/devices/${device.id}/retire`).expect(200);
    expect(await listLocations()).toEqual([]);
  });

  test("leave out a device whose policy has reporting turned off", async () => {
    await sendLocationReport(device, { points: [createPoint(server)] });
    await updatePolicy(owner, { locationIntervalMin: 0 }, device.policy.id);
    expect(await listLocations()).toEqual([]);
  });

  test("continue on the next page", async () => {
    const devices = [device, await createReportingDevice(owner)];
    for (const sender of devices) await sendLocationReport(sender, { points: [createPoint(server)] });
    const { body: first } = await owner.get("/locations?limit=1");
    const { body: second } = await owner.get(`/locations?limit=1&cursor=${first.nextCursor}`);
    expect([first.items[0].id, second.items[0].id]).toEqual(devices.map(({ id }) => id).sort());
  });
});

describe("history", () => {
  test("holds the last 7 days, newest first", async () => {
    const points = [8, 6, 1].map((dayCount) => createOldPoint(dayCount * millisecondsInDay, { lat: dayCount }));
    await sendLocationReport(device, { points });
    expect((await listHistory()).map(({ lat }) => lat)).toEqual([1, 6]);
  });

  test("is empty for a retired device", async () => {
    await sendLocationReport(device, { points: [createPoint(server)] });
    await owner.post(`/devices/${device.id}/retire`).expect(200);
    expect(await listHistory()).toEqual([]);
  });

  test("pages through points that have the same time", async () => {
    await sendLocationReport(device, { points: [1, 2].map((lat) => createPoint(server, { lat })) });
    const { body: first } = await owner.get(`/devices/${device.id}/locations?limit=1`);
    const { body: second } = await owner.get(`/devices/${device.id}/locations?limit=1&cursor=${first.nextCursor}`);
    expect([first.items[0].lat, second.items[0].lat]).toEqual([2, 1]);
  });
});

describe("retention", () => {
  test("deletes points once they are 30 days old", async () => {
    const points = [29, 28].map((dayCount) => createOldPoint(dayCount * millisecondsInDay, { lat: dayCount }));
    await sendLocationReport(device, { points });
    server.advanceClock({ hours: 24 });
    await server.runJobs();
    expect(await listStoredPoints()).toMatchObject([{ lat: 28 }]);
  });

  test("does not store a queued point that is already 30 days old", async () => {
    await sendLocationReport(device, { points: [createOldPoint(30 * millisecondsInDay)] });
    expect(await listStoredPoints()).toEqual([]);
  });
});

describe("Locate", () => {
  test("reaches a device that reports its location", async () => {
    await sendCommand(owner, device, "locate");
    expect((await device.checkIn()).commands).toMatchObject([{ type: "locate" }]);
  });

  test("is refused while the policy has reporting off", async () => {
    const { body } = await requestCommand(owner, await createDevice(owner), "locate");
    expect(body.code).toBe("location_reporting_off");
  });

  test("is refused without the location permission", async () => {
    await device.checkIn({ capabilities: ["deviceAdmin"] });
    expect((await requestCommand(owner, device, "locate")).body.code).toBe("needs_location");
  });
});
