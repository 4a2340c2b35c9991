import { millisecondsInHour } from "date-fns/constants";
import { beforeEach, describe, expect, test } from "vitest";
import { openEventStream } from "../support/eventStream.ts";
import {
  createOwner,
  createPolicy,
  createPolicyInput,
  getDevice,
  listAuditEntries,
  PIN_HASH,
  updatePolicy,
} from "../support/factories.ts";
import {
  createCrossing,
  createGeofence,
  createGeofenceInput,
  createReportingDevice,
  sendLocationReport,
} from "../support/locations.ts";
import { useTestServer } from "../support/testServer.ts";

const server = useTestServer();
let owner;

beforeEach(async () => {
  owner = await createOwner(server);
});

const getPolicy = async ({ id }) => (await owner.get(`/policies/${id}`).expect(200)).body;
const getStatus = async ({ id }) => (await owner.get(`/devices/${id}/geofence-status`).expect(200)).body;
const getDeliveredPolicy = async (device) => (await device.checkIn()).commands[0].payload.policy;
const listInvalidFields = (response) => response.body.errors.map(({ field }) => field);
const listCrossingEntries = async () =>
  (await listAuditEntries(owner)).filter(({ action }) => action.startsWith("geofence."));

async function createAlternateSetup() {
  const alternate = await createPolicy(owner, { cameraAllowed: false });
  const geofence = await createGeofence(owner, { action: "altPolicy", altPolicyId: alternate.id });
  return { alternate, geofence, device: await createReportingDevice(owner, { geofenceIds: [geofence.id] }) };
}

describe("input", () => {
  test.each([
    [{ radiusM: 49 }, "radiusM"],
    [{ radiusM: 50_001 }, "radiusM"],
    [{ lng: 180.1 }, "lng"],
    [{ action: "altPolicy" }, "altPolicyId"],
  ])("refuses %o", async (overrides, field) => {
    expect(listInvalidFields(await owner.post("/geofences", createGeofenceInput(overrides)))).toEqual([field]);
  });

  test("refuses a name that differs from another only in case", async () => {
    await createGeofence(owner, { name: "Depot" });
    expect((await owner.post("/geofences", createGeofenceInput({ name: " DEPOT " }))).body.code).toBe("name_taken");
  });

  test("refuses another organization's policy as the alternate", async () => {
    const input = createGeofenceInput({ action: "altPolicy", altPolicyId: (await createOwner(server)).policyId });
    expect(listInvalidFields(await owner.post("/geofences", input))).toEqual(["altPolicyId"]);
  });

  test("refuses an alternate policy that uses the geofence", async () => {
    const { geofence, device } = await createAlternateSetup();
    const response = await owner.put(`/geofences/${geofence.id}`, { ...geofence, altPolicyId: device.policy.id });
    expect(listInvalidFields(response)).toEqual(["altPolicyId"]);
  });
});

describe("policies", () => {
  test("refuse a geofence while location reporting is off", async () => {
    const input = createPolicyInput({ geofenceIds: [(await createGeofence(owner)).id] });
    expect(listInvalidFields(await owner.post("/policies", input))).toEqual(["geofenceIds"]);
  });

  test("refuse another organization's geofence", async () => {
    const geofence = await createGeofence(await createOwner(server));
    const input = createPolicyInput({ locationIntervalMin: 15, geofenceIds: [geofence.id] });
    expect(listInvalidFields(await owner.post("/policies", input))).toEqual(["geofenceIds"]);
  });

  test("refuse a geofence that switches to the same policy", async () => {
    const { alternate, geofence } = await createAlternateSetup();
    const update = { ...alternate, locationIntervalMin: 15, geofenceIds: [geofence.id] };
    expect(listInvalidFields(await owner.put(`/policies/${alternate.id}`, update))).toEqual(["geofenceIds"]);
  });

  test("get a new version that carries an edited geofence", async () => {
    const { geofence, device } = await createAlternateSetup();
    await owner.put(`/geofences/${geofence.id}`, { ...geofence, radiusM: 900 }).expect(200);
    expect(await getDeliveredPolicy(device)).toMatchObject({ version: 2, geofences: [{ radiusM: 900 }] });
  });

  test("keep their version when a geofence is saved unchanged", async () => {
    const { geofence, device } = await createAlternateSetup();
    await owner.put(`/geofences/${geofence.id}`, geofence).expect(200);
    expect((await getPolicy(device.policy)).version).toBe(1);
  });

  test("get a new version without a deleted geofence", async () => {
    const { geofence, device } = await createAlternateSetup();
    await owner.delete(`/geofences/${geofence.id}`).expect(204);
    expect(await getDeliveredPolicy(device)).toMatchObject({ version: 2, geofenceIds: [], geofences: [] });
  });

  test("lose a geofence that is deleted by its ID in upper case", async () => {
    const { geofence, device } = await createAlternateSetup();
    await owner.delete(`/geofences/${geofence.id.toUpperCase()}`).expect(204);
    expect((await getPolicy(device.policy)).geofenceIds).toEqual([]);
  });

  test("get a new version that carries an edited alternate policy", async () => {
    const { alternate, device } = await createAlternateSetup();
    await updatePolicy(owner, { lockTimeoutSec: 30, kioskExitPinHash: PIN_HASH }, alternate.id);
    const { version, geofences } = await getDeliveredPolicy(device);
    expect([version, geofences[0].altPolicy]).toMatchObject([2, { lockTimeoutSec: 30, kioskExitPinHash: PIN_HASH }]);
  });

  test("that are each other's alternate get one new version each", async () => {
    const { alternate, device } = await createAlternateSetup();
    const reverse = await createGeofence(owner, { action: "altPolicy", altPolicyId: device.policy.id });
    await updatePolicy(owner, { locationIntervalMin: 15, geofenceIds: [reverse.id] }, alternate.id);
    expect([(await getPolicy(alternate)).version, (await getPolicy(device.policy)).version]).toEqual([2, 2]);
  });

  test("cannot be deleted while a geofence switches to them", async () => {
    const { alternate } = await createAlternateSetup();
    expect((await owner.delete(`/policies/${alternate.id}`)).body.code).toBe("policy_in_use");
  });
});

describe("an active alternate policy", () => {
  test("shows in the device's status", async () => {
    const { alternate, geofence, device } = await createAlternateSetup();
    await device.checkIn({ activeGeofenceId: geofence.id });
    expect((await getStatus(device)).alternatePolicy).toMatchObject({
      policyName: alternate.name,
      geofenceName: geofence.name,
    });
  });

  test("does not make the device out of date", async () => {
    const { geofence, device } = await createAlternateSetup();
    await device.checkIn({ activeGeofenceId: geofence.id });
    expect((await getDevice(owner, device)).violations).toEqual([]);
  });

  test("makes a passcode below its minimum a violation, although the assigned policy has no minimum", async () => {
    const { geofence, device } = await createAlternateSetup();
    await device.checkIn({ activeGeofenceId: geofence.id, passcodeStatus: "insufficient" });
    expect((await getDevice(owner, device)).violations).toEqual(["passcode"]);
  });

  test("is not revealed to another organization whose device names the geofence", async () => {
    const { geofence } = await createAlternateSetup();
    owner = await createOwner(server);
    const device = await createReportingDevice(owner);
    await device.checkIn({ activeGeofenceId: geofence.id });
    expect((await getStatus(device)).alternatePolicy).toBeNull();
  });
});

test("a retired device no longer shows its alternate policy", async () => {
  const { geofence, device } = await createAlternateSetup();
  await device.checkIn({ activeGeofenceId: geofence.id });
  await owner.post(`/devices/${device.id}/retire`).expect(200);
  expect((await getStatus(device)).alternatePolicy).toBeNull();
});

describe("crossings", () => {
  let device;

  beforeEach(async () => {
    device = await createReportingDevice(owner);
  });

  test("are audited once, however often they are reported", async () => {
    const crossings = [createCrossing(server, { outcome: "locked" })];
    await sendLocationReport(device, { crossings });
    await sendLocationReport(device, { crossings });
    expect(await listCrossingEntries()).toMatchObject([
      { action: "geofence.locked", actorType: "device", detail: "left Depot" },
    ]);
  });

  test("that were queued offline say how long ago they happened", async () => {
    await sendLocationReport(device, {
      crossings: [createCrossing(server, { deviceTimeMs: server.now - 3 * millisecondsInHour })],
    });
    expect((await listCrossingEntries())[0].detail).toBe("left Depot 3 hours earlier");
  });

  test("with an alert reach an open console", async () => {
    const stream = await openEventStream(owner, "/events");
    await sendLocationReport(device, { crossings: [createCrossing(server)] });
    expect(await stream.readEvent("geofenceAlert")).toMatchObject({ deviceName: device.name, geofenceName: "Depot" });
  });

  test.each([
    ["alerted", 1],
    ["lockFailed", 1],
    ["locked", 0],
  ])("with the outcome %s leave %i open alerts", async (outcome, expectedCount) => {
    await sendLocationReport(device, { crossings: [createCrossing(server, { outcome })] });
    expect((await getStatus(device)).alertCount).toBe(expectedCount);
  });

  test("that came after the dismissed alert stay open", async () => {
    const crossings = [2, 1, 0].map((hours) =>
      createCrossing(server, { deviceTimeMs: server.now - hours * millisecondsInHour }),
    );
    await sendLocationReport(device, { crossings });
    await owner.post(`/devices/${device.id}/geofence-alerts/${crossings[1].id}/dismiss`).expect(204);
    expect(await getStatus(device)).toMatchObject({ alertCount: 1, latestAlert: { id: crossings[2].id } });
  });
});
