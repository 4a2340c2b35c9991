import assert from "node:assert/strict";
import { mock, test } from "node:test";
import { dropRequests, enrollPhone, fillStorage, listAuditActions, startEnrolledPhone } from "./fixtures.ts";

test("marks the device as wiped", async () => {
  const phone = await startEnrolledPhone();

  await phone.runCommand("wipe");

  assert.equal((await phone.getDetail()).status, "wiped");
});

test("leaves no enrollment on the device", async () => {
  const phone = await startEnrolledPhone();

  await phone.runCommand("wipe");

  assert.equal(phone.getAgent().store.getState().enrollment, null);
});

test("wipes although its success report is lost", async () => {
  const phone = await startEnrolledPhone();
  phone.intercept(dropRequests("succeeded"));

  const command = await phone.runCommand("wipe");

  assert.equal(command.state, "running");
  assert.equal(phone.store.getState().isWiped, true);
});

test("does not repeat an unconfirmed wipe after a new enrollment", async () => {
  const phone = await startEnrolledPhone();
  phone.intercept(dropRequests("succeeded"));
  await phone.runCommand("wipe");
  phone.intercept(null);
  phone.store.setState({ isWiped: false, capabilities: ["deviceOwner"] });

  const newPhone = await enrollPhone(phone);

  assert.deepEqual([(await newPhone.getDetail()).status, phone.store.getState().isWiped], ["active", false]);
});

test("does not show the device as wiped when the platform call throws", async () => {
  const faults = { wipe: { code: "platform_error", message: "Factory reset is blocked." } };
  const phone = await startEnrolledPhone({ state: { faults } });

  const command = await phone.runCommand("wipe");

  assert.deepEqual([command.state, command.error], ["failed", "Factory reset is blocked."]);
  assert.equal((await phone.getDetail()).status, "active");
});

test("resumes a started wipe after a restart, without a connection", async () => {
  const phone = await startEnrolledPhone({ state: { faults: { wipe: "hang" } } });
  const earlyReport = Promise.withResolvers();
  phone.intercept(({ summary, send }) => send().finally(() => summary === "succeeded" && earlyReport.resolve()));
  await phone.sendCommand("wipe");
  await Promise.all([phone.getAgent().synchronize(), earlyReport.promise]);
  await phone.getAgent().stop();

  phone.store.setState({ faults: {}, isOnline: false });
  await phone.runner.restartAgent();
  await phone.waitUntilIdle();

  assert.equal(phone.store.getState().isWiped, true);
});

test("never runs a wipe that is cancelled just before it starts", async () => {
  const phone = await startEnrolledPhone();
  const { id } = await phone.sendCommand("wipe");
  phone.intercept(({ summary, send }) => (summary === "running" ? phone.cancelCommand(id).then(send) : send()));

  await phone.synchronize();

  assert.equal(phone.store.getState().isWiped, false);
  assert.ok((await listAuditActions(phone, "command.")).includes("command.cancelled"));
});

test("refuses to cancel a wipe that has just started", async () => {
  const phone = await startEnrolledPhone();
  const { id } = await phone.sendCommand("wipe");
  let refusalCode;
  phone.intercept(async ({ summary, send }) => {
    if (summary === "succeeded") await phone.cancelCommand(id).catch((error) => (refusalCode = error.problem.code));
    return send();
  });

  await phone.synchronize();

  assert.deepEqual([refusalCode, phone.store.getState().isWiped], ["command_started", true]);
  assert.ok((await listAuditActions(phone, "command.")).includes("command.cancelRefused"));
});

test("wipes although the device's storage is full", async () => {
  const phone = await startEnrolledPhone();
  fillStorage(phone);

  await phone.runCommand("wipe");

  assert.equal(phone.store.getState().isWiped, true);
});

test("resumes a wipe that it could not journal after a restart", async () => {
  const phone = await startEnrolledPhone();
  const platformCall = Promise.withResolvers();
  const hangingWipe = mock.method(phone.services.deviceControl, "wipe", () => new Promise(platformCall.resolve));
  fillStorage(phone);
  await phone.sendCommand("wipe");
  await phone.getAgent().synchronize();
  await platformCall.promise;
  hangingWipe.mock.restore();

  await phone.runner.restartAgent();
  await phone.waitUntilIdle();

  assert.equal(phone.store.getState().isWiped, true);
});
