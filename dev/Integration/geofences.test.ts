import assert from "node:assert/strict";
import { describe, mock, test } from "node:test";
import { MAX_INCONCLUSIVE_FIX_COUNT } from "../../src/Agent/Location/geofenceEvaluation.ts";
import { CONFIRMATION_INTERVAL_MS } from "../../src/Agent/Location/locationTracking.ts";
import { readData } from "../../src/Api/client.ts";
import { MINUTE_MS } from "../../src/Model/timeUnits.ts";
import { offsetCoordinate } from "../../src/Model/Location/geodesy.ts";
import { DEFAULT_POSITION, setCapability } from "../Simulator/deviceState.ts";
import { listAuditActions, startEnrolledPhone } from "./fixtures.ts";
import { INTERVAL_MIN, deliverFixes, createPathOptions, reconnectPhone, restartAgent } from "./locationFixtures.ts";

/** Distances from the geofence's centre, in metres. */
const INSIDE = 0;
const OUTSIDE = 400;

const getGeofenceStatus = (phone) =>
  readData(phone.admin.api.GET("/devices/{id}/geofence-status", createPathOptions(phone)));

/** The phone is known to be inside a 50 m geofence. Its alternate policy blocks the camera and has reporting off. */
async function startPhoneInGeofence(action) {
  const phone = await startEnrolledPhone();
  const { api } = phone.admin;
  const body = { ...(await phone.admin.getDefaultPolicy()), name: "Off site", cameraAllowed: false };
  const alternate = await readData(api.POST("/policies", { body }));
  const altPolicyId = action === "altPolicy" ? alternate.id : null;
  const geofence = await readData(
    api.POST("/geofences", {
      body: { name: "Depot", ...DEFAULT_POSITION, radiusM: 50, trigger: "exit", action, altPolicyId },
    }),
  );
  await phone.admin.updateDefaultPolicy({ locationIntervalMin: INTERVAL_MIN, geofenceIds: [geofence.id] });
  await phone.synchronize();
  await deliverFixes(phone, [INSIDE]);
  return { ...phone, geofence, alternate };
}

async function updateGeofence({ admin, geofence, synchronize }, changes) {
  await admin.api.PUT("/geofences/{id}", { params: { path: geofence }, body: { ...geofence, ...changes } });
  await synchronize();
}

/** Returns a function that hands the agent a fix with the given time of measurement. */
async function captureFixListener(phone) {
  const onFix = mock.method(phone.services.locationProvider, "onFix", () => () => undefined);
  await restartAgent(phone);
  const [listener] = onFix.mock.calls[0].arguments;
  return (distanceM, measuredAtMs) => {
    listener({ ...offsetCoordinate(DEFAULT_POSITION, distanceM, 90), accuracyM: 10, measuredAtMs });
    return phone.waitUntilIdle();
  };
}

describe("a geofence that locks on exit", () => {
  test("ignores an inaccurate fix and a precise outlier", async () => {
    const phone = await startPhoneInGeofence("lock");

    await deliverFixes(phone, [200], 900);
    await deliverFixes(phone, [OUTSIDE, INSIDE]);

    assert.equal(phone.store.getState().isLocked, false);
  });

  test("locks once for an exit that follows an outlier", async () => {
    const phone = await startPhoneInGeofence("lock");
    await deliverFixes(phone, [OUTSIDE, INSIDE]);

    await deliverFixes(phone, [OUTSIDE, OUTSIDE, OUTSIDE, OUTSIDE]);

    assert.equal(phone.store.getState().isLocked, true);
    assert.deepEqual(await listAuditActions(phone, "geofence."), ["geofence.locked"]);
  });

  test("locks offline and is audited after reconnecting", async () => {
    const phone = await startPhoneInGeofence("lock");
    phone.store.setState({ isOnline: false });
    await deliverFixes(phone, [OUTSIDE, OUTSIDE]);
    assert.equal(phone.store.getState().isLocked, true);
    await reconnectPhone(phone);
    assert.deepEqual(await listAuditActions(phone, "geofence."), ["geofence.locked"]);
  });

  test("detects an exit that spans a restart, and does not repeat it after another", async () => {
    const phone = await startPhoneInGeofence("lock");
    for (let restartCount = 0; restartCount < 3; restartCount++) {
      await restartAgent(phone);
      await deliverFixes(phone, [OUTSIDE]);
    }
    assert.deepEqual(await listAuditActions(phone, "geofence."), ["geofence.locked"]);
  });

  test("does not count a cached outlier that Android delivers twice", async () => {
    const phone = await startPhoneInGeofence("lock");
    const deliverFix = await captureFixListener(phone);
    const measuredAtMs = phone.clock.now() + MINUTE_MS;
    for (let deliveryCount = 0; deliveryCount < 2; deliveryCount++) {
      phone.clock.advance(MINUTE_MS);
      await deliverFix(OUTSIDE, measuredAtMs);
    }
    assert.equal(phone.store.getState().isLocked, false);
  });

  test("locks for delayed fixes that arrive together", async () => {
    const phone = await startPhoneInGeofence("lock");
    const deliverFix = await captureFixListener(phone);
    phone.clock.advance(9 * MINUTE_MS);
    for (const ageMin of [5, 0]) await deliverFix(OUTSIDE, phone.clock.now() - ageMin * MINUTE_MS);
    assert.equal(phone.store.getState().isLocked, true);
  });

  test("asks for the confirming fix early after many inaccurate fixes", async () => {
    const phone = await startPhoneInGeofence("lock");
    await deliverFixes(phone, [OUTSIDE]);
    await deliverFixes(phone, Array(MAX_INCONCLUSIVE_FIX_COUNT).fill(INSIDE), 900);
    await deliverFixes(phone, [OUTSIDE]);
    assert.equal(phone.store.getState().locationIntervalMs, CONFIRMATION_INTERVAL_MS);
  });

  test("does not count a moved geofence as an exit", async () => {
    const phone = await startPhoneInGeofence("lock");
    await updateGeofence(phone, { lat: 10 });
    await deliverFixes(phone, [INSIDE, INSIDE, INSIDE]);
    assert.equal(phone.store.getState().isLocked, false);
  });

  test("raises an alert when Android refuses to lock", async () => {
    const phone = await startPhoneInGeofence("lock");
    phone.store.setState({ faults: { lock: { code: "platform_error", message: "Refused." } } });
    await deliverFixes(phone, [OUTSIDE, OUTSIDE]);
    assert.equal((await getGeofenceStatus(phone)).latestAlert.outcome, "lockFailed");
  });

  test("asks for the confirming fix early, for a limited number of fixes", async () => {
    const phone = await startPhoneInGeofence("lock");
    await deliverFixes(phone, [OUTSIDE]);
    assert.equal(phone.store.getState().locationIntervalMs, CONFIRMATION_INTERVAL_MS);
    await deliverFixes(phone, Array(MAX_INCONCLUSIVE_FIX_COUNT).fill(OUTSIDE), 900);
    assert.equal(phone.store.getState().locationIntervalMs, INTERVAL_MIN * MINUTE_MS);
  });
});

describe("an alternate policy", () => {
  const isCameraAllowed = (phone) => phone.store.getState().restrictions.cameraAllowed;

  async function startPhoneOffSite() {
    const phone = await startPhoneInGeofence("altPolicy");
    await deliverFixes(phone, [OUTSIDE, OUTSIDE]);
    return phone;
  }

  test("applies offline and survives a restart", async () => {
    const phone = await startPhoneInGeofence("altPolicy");
    phone.store.setState({ isOnline: false });
    await deliverFixes(phone, [OUTSIDE, OUTSIDE]);
    await restartAgent(phone);
    assert.equal(isCameraAllowed(phone), false);
  });

  test("shows in the console without making the device out of date", async () => {
    const phone = await startPhoneOffSite();
    assert.equal((await getGeofenceStatus(phone)).alternatePolicy.policyName, "Off site");
    assert.deepEqual((await phone.getDetail()).violations, []);
  });

  test("is lifted by the opposite crossing, although it has reporting off itself", async () => {
    const phone = await startPhoneOffSite();
    await deliverFixes(phone, [INSIDE, INSIDE]);
    assert.equal(isCameraAllowed(phone), true);
    assert.equal((await getGeofenceStatus(phone)).alternatePolicy, null);
    assert.deepEqual(await listAuditActions(phone, "geofence."), ["geofence.policyApplied", "geofence.policyLifted"]);
  });

  test("follows an edit while it is in force", async () => {
    const phone = await startPhoneOffSite();
    const { alternate } = phone;
    await phone.admin.api.PUT("/policies/{id}", {
      params: { path: alternate },
      body: { ...alternate, lockTimeoutSec: 30 },
    });
    await phone.synchronize();
    assert.equal(phone.store.getState().restrictions.lockTimeoutSec, 30);
  });

  test("is lifted when its geofence is deleted", async () => {
    const phone = await startPhoneOffSite();
    await phone.admin.api.DELETE("/geofences/{id}", { params: { path: phone.geofence } });
    await phone.synchronize();
    assert.equal(isCameraAllowed(phone), true);
  });

  test("is audited as withdrawn when its geofence is deleted", async () => {
    const phone = await startPhoneOffSite();
    await phone.admin.api.DELETE("/geofences/{id}", { params: { path: phone.geofence } });
    await phone.synchronize();
    const { items } = await phone.getAgent().features.audit.fetchPage();
    assert.equal(items.find(({ action }) => action === "geofence.policyWithdrawn")?.detail, "Depot");
  });

  for (const [description, changes] of [
    ["gets another action", { action: "alert", altPolicyId: null }],
    ["gets the opposite trigger", { trigger: "enter" }],
    ["grows to include the device", { radiusM: 2 * OUTSIDE }],
  ]) {
    test(`is audited as withdrawn when its geofence ${description}`, async () => {
      const phone = await startPhoneOffSite();
      await updateGeofence(phone, changes);
      await deliverFixes(phone, [OUTSIDE, OUTSIDE]);
      assert.deepEqual(await listAuditActions(phone, "geofence."), [
        "geofence.policyApplied",
        "geofence.policyWithdrawn",
      ]);
    });
  }

  test("is not audited as withdrawn when its geofence is renamed", async () => {
    const phone = await startPhoneOffSite();
    await updateGeofence(phone, { name: "Yard" });
    assert.deepEqual(await listAuditActions(phone, "geofence."), ["geofence.policyApplied"]);
  });

  test("raises an alert on a device that lacks the capability for one of its rules", async () => {
    const phone = await startPhoneInGeofence("altPolicy");
    setCapability(phone.store, "deviceOwner", false);
    await phone.waitUntilIdle();
    await deliverFixes(phone, [OUTSIDE, OUTSIDE]);
    assert.equal((await getGeofenceStatus(phone)).latestAlert?.outcome, "policyFailed");
  });

  test("is tried again after Android refused it", async () => {
    const phone = await startPhoneInGeofence("altPolicy");
    phone.store.setState({ faults: { setCameraAllowed: { code: "platform_error", message: "Refused." } } });
    await deliverFixes(phone, [OUTSIDE, OUTSIDE]);
    phone.store.setState({ faults: {} });
    await phone.synchronize();
    assert.equal(isCameraAllowed(phone), false);
  });
});
