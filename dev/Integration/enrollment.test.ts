import assert from "node:assert/strict";
import { test } from "node:test";
import { readData } from "../../src/Api/client.ts";
import { NO_RESTRICTIONS } from "../Simulator/deviceState.ts";
import { dropResponses, enrollPhone, server, startEnrolledPhone, startPhone } from "./fixtures.ts";

const listDevices = async ({ admin }) => (await readData(admin.api.GET("/devices"))).items;
const getAgentState = (phone) => phone.getAgent().store.getState();

async function startRestrictedPhone() {
  const phone = await startEnrolledPhone();
  await phone.admin.updateDefaultPolicy({ cameraAllowed: false, usbTransferAllowed: false, passcodeMinLength: 6 });
  await phone.synchronize();
  return phone;
}

async function retirePhone(phone) {
  await phone.retire();
  await phone.synchronize();
}

async function invalidateCredential(phone) {
  await server.pool.query("UPDATE devices SET secret_hash = reverse(secret_hash) WHERE id = $1", [phone.deviceId]);
  await phone.synchronize();
}

test("is active and compliant after enrolling", async () => {
  const { status, violations } = await (await startEnrolledPhone()).getDetail();

  assert.deepEqual({ status, violations }, { status: "active", violations: [] });
});

test("enrolls one device when the response is lost and the token is typed again differently", async () => {
  const phone = await startPhone();
  const { code } = await phone.admin.createEnrollmentToken();
  phone.intercept(dropResponses("enroll"));
  await assert.rejects(phone.getAgent().enroll({ serverUrl: server.url, code }));
  phone.intercept(null);
  await phone.runner.restartAgent();

  await phone.getAgent().enroll({ serverUrl: server.url, code: ` ${code.toLowerCase()}` });

  assert.equal((await listDevices(phone)).length, 1);
});

test("uses a new secret for another token after a lost response", async () => {
  const phone = await startPhone();
  phone.intercept(dropResponses("enroll"));
  await assert.rejects(enrollPhone(phone));
  phone.intercept(null);

  assert.equal((await (await enrollPhone(phone)).getDetail()).status, "active");
});

test("leaves one active device, in the new group, after its data is cleared and it enrolls again", async () => {
  const phone = await startEnrolledPhone();
  const group = await phone.admin.createGroup("Delivery");
  await phone.clearAppData();

  await enrollPhone(phone, group.id);

  assert.deepEqual(
    (await listDevices(phone)).map(({ status, groupId }) => [status, groupId]),
    [["active", group.id]],
  );
});

test("enrolls by itself from provisioning extras once it is online", async () => {
  const phone = await startPhone({ state: { isOnline: false } });
  const { code } = await phone.admin.createEnrollmentToken();
  phone.store.setState({ provisioningExtras: { serverUrl: `${server.url}/`, code } });
  await phone.synchronize();

  phone.store.setState({ isOnline: true });
  await phone.waitUntilIdle();

  assert.equal((await listDevices(phone))[0].status, "active");
});

test("reports an invalid provisioning token and does not try it again", async () => {
  const phone = await startPhone({ state: { provisioningExtras: { serverUrl: server.url, code: "00000000" } } });

  await phone.synchronize();

  assert.equal(getAgentState(phone).provisioningError.problem.code, "token_invalid");
  assert.deepEqual(phone.requests, ["enroll"]);
});

test("lifts every restriction when retired", async () => {
  const phone = await startRestrictedPhone();

  await retirePhone(phone);

  assert.deepEqual(phone.store.getState().restrictions, NO_RESTRICTIONS);
});

test("gives up its privileges when retired", async () => {
  const phone = await startRestrictedPhone();

  await retirePhone(phone);

  assert.equal(phone.store.getState().capabilities.includes("deviceOwner"), false);
});

test("keeps only the organization's name of its enrollment when retired", async () => {
  const phone = await startRestrictedPhone();

  await retirePhone(phone);

  assert.deepEqual([getAgentState(phone).enrollment, getAgentState(phone).retiredBy], [null, "Field Ops"]);
});

test("resumes a failed retirement after a restart, without a connection", async () => {
  const phone = await startRestrictedPhone();
  phone.store.setState({ faults: { setCameraAllowed: { code: "platform_error", message: "Busy." } } });
  await retirePhone(phone);

  phone.store.setState({ faults: {}, isOnline: false });
  await phone.runner.restartAgent();
  await phone.waitUntilIdle();

  assert.deepEqual(phone.store.getState().restrictions, NO_RESTRICTIONS);
  assert.equal(getAgentState(phone).enrollment, null);
});

test("gives up its privileges at the next start when Android refused during the retirement", async () => {
  const faults = { releaseAdministration: { code: "platform_error", message: "Refused." } };
  const phone = await startEnrolledPhone({ state: { faults } });
  await retirePhone(phone);
  assert.deepEqual([getAgentState(phone).enrollment, getAgentState(phone).isReleasePending], [null, true]);

  phone.store.setState({ faults: {} });
  await phone.runner.restartAgent();
  await phone.waitUntilIdle();

  assert.equal(phone.store.getState().capabilities.includes("deviceOwner"), false);
  assert.equal(getAgentState(phone).isReleasePending, false);
});

test("stays managed when the server rejects its credential", async () => {
  const phone = await startRestrictedPhone();

  await invalidateCredential(phone);

  assert.equal(getAgentState(phone).isCredentialRejected, true);
  assert.equal(phone.store.getState().restrictions.cameraAllowed, false);
});

test("enrolls again after a rejected credential, with the same server only", async () => {
  const phone = await startEnrolledPhone();
  await invalidateCredential(phone);

  await assert.rejects(phone.getAgent().enroll({ serverUrl: `${server.url}/other`, code: "00000000" }), /serverUrl/);
  const newPhone = await enrollPhone(phone);

  assert.equal((await newPhone.getDetail()).status, "active");
});
