import assert from "node:assert/strict";
import { mock, test } from "node:test";
import { HOUR_MS } from "../../src/Model/formatTime.ts";
import { createManualClock } from "../Simulator/manualClock.ts";
import { createStreamPushChannel } from "../Simulator/streamPushChannel.ts";
import { dropRequests, dropResponses, enrollPhone, server, startEnrolledPhone, waitForState } from "./fixtures.ts";

async function runCommand(phone, type) {
  const { id } = await phone.sendCommand(type);
  await phone.synchronize();
  return phone.admin.getCommand(id);
}

function cancelCommand(phone, id) {
  return phone.admin.api.POST("/commands/{id}/cancel", { params: { path: { id } } });
}

function fillStorage({ services }) {
  mock.method(services.storage, "setItem", () => Promise.reject(new Error("Storage is full.")));
}

async function listAuditActions({ deviceId }) {
  const { rows } = await server.pool.query("SELECT action FROM audit_entries WHERE device_id = $1", [deviceId]);
  return rows.map(({ action }) => action);
}

test("locks the device with one check-in and two reports", async () => {
  const phone = await startEnrolledPhone();
  phone.requests.length = 0;

  const command = await runCommand(phone, "lock");

  assert.equal(phone.store.getState().isLocked, true);
  assert.deepEqual([command.state, command.result], ["succeeded", { hasPasscode: false }]);
  assert.deepEqual(phone.requests, ["checkin", "running", "succeeded"]);
});

test("receives a command through the event stream", async () => {
  const phone = await startEnrolledPhone({ pushChannel: undefined });

  await phone.sendCommand("ring");
  await waitForState(phone.getAgent().store, ({ isRinging }) => isRinging);

  assert.equal(phone.store.getState().isRinging, true);
});

test("receives a command with the 15-minute poll when the event stream is blocked", async () => {
  const clock = createManualClock();
  const network = {
    fetch: () => Promise.reject(new TypeError("Blocked")),
    onConnectivityChange: () => () => undefined,
  };
  const phone = await startEnrolledPhone({ pushChannel: createStreamPushChannel({ clock, network }) });
  await phone.sendCommand("lock");
  clock.advance(HOUR_MS / 4 - 1);
  await phone.waitUntilIdle();
  assert.equal(phone.store.getState().isLocked, false);

  clock.advance(1);
  await phone.waitUntilIdle();

  assert.equal(phone.store.getState().isLocked, true);
});

test("lists the actions on the device for its user, newest first", async () => {
  const phone = await startEnrolledPhone();
  await runCommand(phone, "lock");
  await runCommand(phone, "ring");

  const firstPage = await phone.getAgent().features.audit.fetchPage({ limit: 1 });
  const secondPage = await phone.getAgent().features.audit.fetchPage({ limit: 1, cursor: firstPage.nextCursor });

  assert.deepEqual([firstPage.items[0].commandType, secondPage.items[0].commandType], ["ring", "lock"]);
});

test("locks although the device's storage is full", async () => {
  const phone = await startEnrolledPhone();
  fillStorage(phone);

  const command = await runCommand(phone, "lock");

  assert.deepEqual([command.state, phone.store.getState().isLocked], ["succeeded", true]);
});

test("wipes although the device's storage is full", async () => {
  const phone = await startEnrolledPhone();
  fillStorage(phone);

  await runCommand(phone, "wipe");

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

test("reboots once and reports success after the restart", async () => {
  const phone = await startEnrolledPhone();

  const command = await runCommand(phone, "reboot");

  assert.deepEqual([command.state, phone.store.getState().rebootCount], ["succeeded", 1]);
});

test("fails a reboot during a call with that reason", async () => {
  const phone = await startEnrolledPhone({ state: { isInCall: true } });

  assert.equal((await runCommand(phone, "reboot")).errorCode, "call_in_progress");
});

test("keeps an undelivered result across a restart", async () => {
  const phone = await startEnrolledPhone();
  phone.intercept(dropRequests("succeeded"));
  const { id } = await runCommand(phone, "lock");

  phone.intercept(null);
  await phone.runner.restartAgent();
  await phone.waitUntilIdle();

  assert.equal((await phone.admin.getCommand(id)).state, "succeeded");
});

test("retries by itself when the answer to its start report is lost", async () => {
  const phone = await startEnrolledPhone();
  phone.intercept(dropResponses("running"));
  await runCommand(phone, "lock");
  assert.equal(phone.store.getState().isLocked, false);

  phone.intercept(null);
  phone.clock.advance(2_000);
  await phone.waitUntilIdle();

  assert.equal(phone.store.getState().isLocked, true);
});

test("marks the device as wiped and leaves no enrollment on it", async () => {
  const phone = await startEnrolledPhone();

  await runCommand(phone, "wipe");

  assert.equal((await phone.getDetail()).status, "wiped");
  assert.equal(phone.getAgent().store.getState().enrollment, null);
});

test("wipes although its success report is lost", async () => {
  const phone = await startEnrolledPhone();
  phone.intercept(dropRequests("succeeded"));

  const command = await runCommand(phone, "wipe");

  assert.equal(command.state, "running");
  assert.equal(phone.store.getState().isWiped, true);
});

test("does not repeat an unconfirmed wipe after a new enrollment", async () => {
  const phone = await startEnrolledPhone();
  phone.intercept(dropRequests("succeeded"));
  await runCommand(phone, "wipe");
  phone.intercept(null);
  phone.store.setState({ isWiped: false, capabilities: ["deviceOwner"] });

  const newPhone = await enrollPhone(phone);

  assert.deepEqual([(await newPhone.getDetail()).status, phone.store.getState().isWiped], ["active", false]);
});

test("does not show the device as wiped when the platform call throws", async () => {
  const faults = { wipe: { code: "platform_error", message: "Factory reset is blocked." } };
  const phone = await startEnrolledPhone({ state: { faults } });

  const command = await runCommand(phone, "wipe");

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
  phone.intercept(({ summary, send }) => (summary === "running" ? cancelCommand(phone, id).then(send) : send()));

  await phone.synchronize();

  assert.equal(phone.store.getState().isWiped, false);
  assert.ok((await listAuditActions(phone)).includes("command.cancelled"));
});

test("refuses to cancel a wipe that has just started", async () => {
  const phone = await startEnrolledPhone();
  const { id } = await phone.sendCommand("wipe");
  let refusalCode;
  phone.intercept(async ({ summary, send }) => {
    if (summary === "succeeded") await cancelCommand(phone, id).catch((error) => (refusalCode = error.problem.code));
    return send();
  });

  await phone.synchronize();

  assert.deepEqual([refusalCode, phone.store.getState().isWiped], ["command_started", true]);
  assert.ok((await listAuditActions(phone)).includes("command.cancelRefused"));
});

for (const offsetHours of [72, -72]) {
  test(`leaves expiry and last seen to the server when the device clock is off by ${offsetHours} h`, async () => {
    const phone = await startEnrolledPhone({ clock: createManualClock(Date.now() + offsetHours * HOUR_MS) });
    await phone.sendCommand("ring");
    await server.advanceTime(25 * HOUR_MS);

    await runCommand(phone, "lock");

    const { isRinging, isLocked } = phone.store.getState();
    assert.deepEqual({ isRinging, isLocked }, { isRinging: false, isLocked: true });
    assert.equal((await phone.getDetail()).status, "active");
  });
}
