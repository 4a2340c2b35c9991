import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { HOUR_MS } from "../../src/Model/timeUnits.ts";
import { hashPin } from "../../src/Model/Policies/kioskPin.ts";
import { GRANTABLE_CAPABILITIES } from "../Simulator/deviceState.ts";
import { simulatedCryptography } from "../Simulator/simulatedCryptography.ts";
import { dropResponses, fillStorage, listAuditActions, startEnrolledPhone } from "./fixtures.ts";

const PIN = "4071";
const PACKAGE_NAME = "com.android.chrome";

async function applyKioskPolicy(phone, pin = PIN) {
  const kioskExitPinHash = await hashPin(simulatedCryptography, pin);
  await phone.admin.updateDefaultPolicy({ kioskMode: "single", kioskPackages: [PACKAGE_NAME], kioskExitPinHash });
  await phone.synchronize();
}

async function startKioskPhone(options?) {
  const phone = await startEnrolledPhone(options);
  await phone.getAgent().finishSetup();
  await applyKioskPolicy(phone);
  return phone;
}

async function enterPin(phone, pin) {
  const result = await phone.getAgent().features.kiosk.exitKiosk(pin);
  await phone.waitUntilIdle();
  return result;
}

async function failFiveTimes(phone) {
  for (let attempt = 0; attempt < 5; attempt++) await enterPin(phone, "0000");
}

async function rebootPhone(phone) {
  phone.reboot();
  await phone.waitUntilIdle();
}

/** Whether the device is in lock task mode, and whether the console says so. */
async function getKioskStates(phone) {
  return { device: phone.store.getState().lockTaskPackages !== null, console: (await phone.getDetail()).kioskActive };
}

const IN_KIOSK = { device: true, console: true };
const OUTSIDE_KIOSK = { device: false, console: false };

describe("enforcement", () => {
  test("allows only the policy's apps and reports it", async () => {
    const phone = await startKioskPhone();

    assert.deepEqual(phone.store.getState().lockTaskPackages, [PACKAGE_NAME]);
    assert.deepEqual(await getKioskStates(phone), IN_KIOSK);
  });

  test("waits for the end of the permission steps", async () => {
    const phone = await startEnrolledPhone();
    await applyKioskPolicy(phone);
    assert.deepEqual(await getKioskStates(phone), OUTSIDE_KIOSK);

    await phone.getAgent().finishSetup();
    await phone.waitUntilIdle();

    assert.deepEqual(await getKioskStates(phone), IN_KIOSK);
  });

  test("is a violation on a device that is not fully managed", async () => {
    const phone = await startKioskPhone({ state: { capabilities: GRANTABLE_CAPABILITIES } });

    assert.deepEqual((await phone.getDetail()).violations, ["capability:deviceOwner"]);
  });

  test("ends with a policy that turns it off", async () => {
    const phone = await startKioskPhone();

    await phone.admin.updateDefaultPolicy({ kioskMode: "off" });
    await phone.synchronize();

    assert.deepEqual(await getKioskStates(phone), OUTSIDE_KIOSK);
  });

  test("ends when the device is retired", async () => {
    const phone = await startKioskPhone();

    await phone.retire();
    await phone.synchronize();

    assert.equal(phone.store.getState().lockTaskPackages, null);
  });

  test("lets Lock work", async () => {
    const phone = await startKioskPhone();

    await phone.sendCommand("lock");
    await phone.synchronize();

    assert.equal(phone.store.getState().isLocked, true);
  });
});

describe("exit", () => {
  test("a wrong PIN changes nothing", async () => {
    const phone = await startKioskPhone();

    assert.equal(await enterPin(phone, "4072"), "incorrect");
    assert.deepEqual(await getKioskStates(phone), IN_KIOSK);
  });

  test("works offline and is audited on reconnect", async () => {
    const phone = await startKioskPhone();
    phone.store.setState({ isOnline: false });
    await enterPin(phone, PIN);
    assert.deepEqual(await getKioskStates(phone), { device: false, console: true });

    phone.store.setState({ isOnline: true });
    await phone.waitUntilIdle();

    assert.deepEqual(await getKioskStates(phone), OUTSIDE_KIOSK);
    assert.deepEqual(await listAuditActions(phone, "kiosk."), ["kiosk.exited"]);
  });

  test("is audited once when the response to its report is lost", async () => {
    const phone = await startKioskPhone();
    phone.intercept(dropResponses("kiosk-events"));
    await enterPin(phone, PIN);

    phone.intercept(null);
    await phone.synchronize();

    assert.deepEqual(await listAuditActions(phone, "kiosk."), ["kiosk.exited"]);
  });

  test("works and is audited while the device's storage is full", async () => {
    const phone = await startKioskPhone();
    fillStorage(phone);

    assert.equal(await enterPin(phone, PIN), "exited");

    assert.deepEqual(await getKioskStates(phone), OUTSIDE_KIOSK);
    assert.deepEqual(await listAuditActions(phone, "kiosk."), ["kiosk.exited"]);
  });

  test("persists across a restart", async () => {
    const phone = await startKioskPhone();
    await enterPin(phone, PIN);

    await rebootPhone(phone);

    assert.deepEqual(await getKioskStates(phone), OUTSIDE_KIOSK);
  });

  test("ends when the device user re-enters, which is audited", async () => {
    const phone = await startKioskPhone();
    await enterPin(phone, PIN);

    await phone.getAgent().features.kiosk.resumeKiosk();
    await phone.waitUntilIdle();

    assert.deepEqual(await getKioskStates(phone), IN_KIOSK);
    assert.deepEqual(await listAuditActions(phone, "kiosk."), ["kiosk.exited", "kiosk.resumed"]);
  });

  test("ends when the console applies the same version again", async () => {
    const phone = await startKioskPhone();
    await enterPin(phone, PIN);

    await phone.admin.sendCommand(phone.deviceId, { type: "applyPolicy", payload: {} });
    await phone.synchronize();

    assert.deepEqual(await getKioskStates(phone), IN_KIOSK);
  });
});

describe("throttle", () => {
  test("refuses even the correct PIN after five failures and a restart", async () => {
    const phone = await startKioskPhone();
    await failFiveTimes(phone);

    await rebootPhone(phone);

    assert.equal(await enterPin(phone, PIN), "throttled");
  });

  test("accepts the correct PIN after the delay", async () => {
    const phone = await startKioskPhone();
    await failFiveTimes(phone);

    phone.clock.advance(30_000);

    assert.equal(await enterPin(phone, PIN), "exited");
  });

  test("ends on time after a restart with the clock set back", async () => {
    const phone = await startKioskPhone();
    await failFiveTimes(phone);
    const readClock = phone.clock.now;
    phone.clock.now = () => readClock() - 1000 * HOUR_MS;
    await rebootPhone(phone);

    phone.clock.advance(30_000);

    assert.equal(await enterPin(phone, PIN), "exited");
  });

  test("ends with a new PIN from the console", async () => {
    const phone = await startKioskPhone();
    await failFiveTimes(phone);

    await applyKioskPolicy(phone, "929100");

    assert.equal(await enterPin(phone, "929100"), "exited");
  });
});
