import assert from "node:assert/strict";
import { describe, mock, test } from "node:test";
import { readData } from "../../src/Api/client.ts";
import { MINUTE_MS } from "../../src/Model/timeUnits.ts";
import { DEFAULT_POSITION, setCapability } from "../Simulator/deviceState.ts";
import { startEnrolledPhone, waitForState } from "./fixtures.ts";
import { INTERVAL_MIN, deliverFixes, createPathOptions, reconnectPhone, restartAgent } from "./locationFixtures.ts";

const listPoints = async (phone) =>
  (await readData(phone.admin.api.GET("/devices/{id}/locations", createPathOptions(phone)))).items;

async function startReportingPhone() {
  const phone = await startEnrolledPhone();
  await phone.admin.updateDefaultPolicy({ locationIntervalMin: INTERVAL_MIN });
  await phone.synchronize();
  return phone;
}

describe("reporting", () => {
  test("asks for no fixes while the interval is 0", async () => {
    assert.equal((await startEnrolledPhone()).store.getState().locationIntervalMs, 0);
  });

  test("sends a point at once and then at the policy's interval", async () => {
    const phone = await startReportingPhone();
    phone.clock.advance(INTERVAL_MIN * MINUTE_MS);
    await phone.waitUntilIdle();
    assert.equal((await listPoints(phone)).length, 2);
  });

  test("stops when a new version turns it off", async () => {
    const phone = await startReportingPhone();
    await phone.admin.updateDefaultPolicy({ locationIntervalMin: 0 });
    await phone.synchronize();
    assert.equal(phone.store.getState().locationIntervalMs, 0);
  });

  test("follows the permission", async () => {
    const phone = await startReportingPhone();
    const intervalsMs = [];
    for (const isGranted of [false, true]) {
      setCapability(phone.store, "location", isGranted);
      await phone.waitUntilIdle();
      intervalsMs.push(phone.store.getState().locationIntervalMs);
    }
    assert.deepEqual(intervalsMs, [0, INTERVAL_MIN * MINUTE_MS]);
  });

  test("makes the device non-compliant when its Location setting is turned off", async () => {
    const phone = await startReportingPhone();
    phone.store.setState({ isLocationEnabled: false });
    await phone.waitUntilIdle();
    assert.deepEqual(phone.getAgent().store.getState().violations, ["capability:location"]);
  });

  test("resumes when the Location setting is turned on again", async () => {
    const phone = await startReportingPhone();
    phone.store.setState({ isLocationEnabled: false });
    await phone.waitUntilIdle();
    phone.clock.advance(MINUTE_MS);
    phone.store.setState({ isLocationEnabled: true });
    await phone.waitUntilIdle();
    assert.equal((await listPoints(phone)).length, 2);
  });

  test("stops when the device is retired", async () => {
    const phone = await startReportingPhone();
    await phone.retire();
    await phone.synchronize();
    assert.equal(phone.store.getState().locationIntervalMs, 0);
  });

  test("queues no fix that arrives after the retirement", async () => {
    const phone = await startReportingPhone();
    const [request, fix] = [Promise.withResolvers(), Promise.withResolvers()];
    mock.method(phone.services.locationProvider, "getCurrentFix", () => {
      request.resolve();
      return fix.promise;
    });
    await phone.admin.sendCommand(phone.deviceId, { type: "locate", payload: {} });
    await phone.getAgent().synchronize();
    await request.promise;
    await phone.retire();
    await phone.getAgent().synchronize();
    await waitForState(phone.getAgent().store, ({ enrollment }) => enrollment === null);

    fix.resolve({ ...DEFAULT_POSITION, accuracyM: 10, measuredAtMs: phone.clock.now() });
    await phone.synchronize();

    assert.equal(await phone.services.storage.getItem("agent.features.locationPoints"), null);
  });

  test("asks for a fix at a check-in when Android has stopped delivering updates", async () => {
    const phone = await startReportingPhone();
    await phone.services.locationProvider.stopUpdates();
    phone.clock.advance(3 * INTERVAL_MIN * MINUTE_MS);
    await phone.synchronize();
    assert.equal((await listPoints(phone)).length, 2);
  });

  test("keeps the points of an offline phone across a restart", async () => {
    const phone = await startReportingPhone();
    phone.store.setState({ isOnline: false });
    await deliverFixes(phone, [100, 200, 300]);
    await restartAgent(phone);
    await reconnectPhone(phone);
    assert.equal((await listPoints(phone)).length, 4);
  });
});

describe("Locate", () => {
  test("stores the current position before it succeeds", async () => {
    const phone = await startReportingPhone();
    phone.store.setState({ position: { lat: 48.85, lng: 2.35, accuracyM: 5 } });
    assert.equal((await phone.runCommand("locate")).state, "succeeded");
    assert.equal((await listPoints(phone))[0].lat, 48.85);
  });

  test("fails with the reason when there is no signal", async () => {
    const phone = await startReportingPhone();
    phone.store.setState({ position: null });
    assert.equal((await phone.runCommand("locate")).errorCode, "location_unavailable");
  });

  test("succeeds when it arrives with the version that turns reporting on", async () => {
    const phone = await startEnrolledPhone();
    await phone.admin.updateDefaultPolicy({ locationIntervalMin: INTERVAL_MIN });
    assert.equal((await phone.runCommand("locate")).state, "succeeded");
  });
});
