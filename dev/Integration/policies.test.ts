import assert from "node:assert/strict";
import { test } from "node:test";
import { HOUR_MS } from "../../src/Model/timeUnits.ts";
import { GRANTABLE_CAPABILITIES, setCapability } from "../Simulator/deviceState.ts";
import { enrollPhone, listAuditActions, server, startEnrolledPhone, startPhone } from "./fixtures.ts";

const USB_FAULT = { setUsbTransferAllowed: { code: "platform_error", message: "The restriction was refused." } };

async function applyPolicy(phone, change) {
  await phone.admin.updateDefaultPolicy(change);
  await phone.synchronize();
}

test("enforces every setting", async () => {
  const phone = await startEnrolledPhone();
  const settings = { passcodeMinLength: 6, cameraAllowed: false, usbTransferAllowed: false, lockTimeoutSec: 30 };

  await applyPolicy(phone, settings);

  assert.deepEqual(phone.store.getState().restrictions, settings);
});

test("checks in once after applying a version", async () => {
  const phone = await startEnrolledPhone();
  phone.requests.length = 0;

  await applyPolicy(phone, {
    passcodeMinLength: 6,
    cameraAllowed: false,
    usbTransferAllowed: false,
    lockTimeoutSec: 30,
  });

  assert.deepEqual(phone.requests, ["checkin", "running", "succeeded", "checkin"]);
});

test("lifts a restriction that a new version relaxes", async () => {
  const phone = await startEnrolledPhone();
  await applyPolicy(phone, { cameraAllowed: false });

  await applyPolicy(phone, { cameraAllowed: true });

  assert.equal(phone.store.getState().restrictions.cameraAllowed, true);
});

test("skips a setting that lacks its capability and enforces it when the capability appears", async () => {
  const phone = await startEnrolledPhone({ state: { capabilities: GRANTABLE_CAPABILITIES } });
  await applyPolicy(phone, { cameraAllowed: false });
  assert.deepEqual((await phone.getDetail()).violations, ["capability:deviceOwner"]);

  setCapability(phone.store, "deviceOwner", true);
  await phone.waitUntilIdle();

  assert.equal(phone.store.getState().restrictions.cameraAllowed, false);
  assert.deepEqual((await phone.getDetail()).violations, []);
});

test("stops reporting a policy as applied when a postponed setting fails", async () => {
  const phone = await startEnrolledPhone({ state: { capabilities: GRANTABLE_CAPABILITIES, faults: USB_FAULT } });
  await applyPolicy(phone, { usbTransferAllowed: false });

  setCapability(phone.store, "deviceOwner", true);
  await phone.waitUntilIdle();

  assert.deepEqual((await phone.getDetail()).violations, ["policy"]);
});

test("never shows a failed version as applied", async () => {
  const phone = await startEnrolledPhone();
  phone.store.setState({ faults: USB_FAULT });
  await applyPolicy(phone, { cameraAllowed: false });
  await phone.synchronize();

  assert.notEqual((await phone.getDetail()).appliedPolicyVersion, 2);
  assert.equal(phone.store.getState().restrictions.cameraAllowed, true);
});

test("applies the version that follows a failed one after 25 h offline", async () => {
  const phone = await startEnrolledPhone();
  phone.store.setState({ faults: USB_FAULT });
  await applyPolicy(phone, { cameraAllowed: false });
  await phone.synchronize();
  phone.store.setState({ faults: {}, isOnline: false });
  await applyPolicy(phone, { lockTimeoutSec: 45 });
  await server.advanceTime(25 * HOUR_MS);

  phone.store.setState({ isOnline: true });
  await phone.waitUntilIdle();

  assert.equal((await phone.getDetail()).appliedPolicyVersion, 3);
});

test("clears the passcode violation and its notice when the user sets a longer PIN", async () => {
  const phone = await startEnrolledPhone({ state: { passcode: "1234" } });
  const hasNotice = () => phone.store.getState().notices.some(({ id }) => id === "compliance");
  await phone.getAgent().finishSetup();
  await applyPolicy(phone, { passcodeMinLength: 8 });
  assert.deepEqual([(await phone.getDetail()).violations, hasNotice()], [["passcode"], true]);

  phone.store.setState({ passcode: "90417263" });
  await phone.waitUntilIdle();

  assert.deepEqual([(await phone.getDetail()).violations, hasNotice()], [[], false]);
});

test("audits one violation while the device user grants the permissions that the policy needs", async () => {
  const newPhone = await startPhone({ state: { capabilities: [] } });
  await newPhone.admin.updateDefaultPolicy({ locationIntervalMin: 15, remoteControl: true });
  const phone = await enrollPhone(newPhone);

  for (const capability of GRANTABLE_CAPABILITIES) {
    setCapability(phone.store, capability, true);
    await phone.waitUntilIdle();
  }

  assert.deepEqual(await listAuditActions(phone, "compliance."), ["compliance.violated", "compliance.met"]);
});
