import assert from "node:assert/strict";
import { test } from "node:test";
import { HOUR_MS } from "../../src/Model/timeUnits.ts";
import { createManualClock } from "../Simulator/manualClock.ts";
import { createStreamPushChannel } from "../Simulator/streamPushChannel.ts";
import { dropRequests, dropResponses, fillStorage, server, startEnrolledPhone, waitForState } from "./fixtures.ts";

test("locks the device and reports the result", async () => {
  const phone = await startEnrolledPhone();

  const command = await phone.runCommand("lock");

  assert.equal(phone.store.getState().isLocked, true);
  assert.deepEqual([command.state, command.result], ["succeeded", { hasPasscode: false }]);
});

test("runs a command with one check-in and two reports", async () => {
  const phone = await startEnrolledPhone();
  phone.requests.length = 0;

  await phone.runCommand("lock");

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
  await phone.runCommand("lock");
  await phone.runCommand("ring");

  const firstPage = await phone.getAgent().features.audit.fetchPage({ limit: 1 });
  const secondPage = await phone.getAgent().features.audit.fetchPage({ limit: 1, cursor: firstPage.nextCursor });

  assert.deepEqual([firstPage.items[0].commandType, secondPage.items[0].commandType], ["ring", "lock"]);
});

test("locks although the device's storage is full", async () => {
  const phone = await startEnrolledPhone();
  fillStorage(phone);

  const command = await phone.runCommand("lock");

  assert.deepEqual([command.state, phone.store.getState().isLocked], ["succeeded", true]);
});

test("reboots once and reports success after the restart", async () => {
  const phone = await startEnrolledPhone();

  const command = await phone.runCommand("reboot");

  assert.deepEqual([command.state, phone.store.getState().rebootCount], ["succeeded", 1]);
});

test("fails a reboot during a call with that reason", async () => {
  const phone = await startEnrolledPhone({ state: { isInCall: true } });

  assert.equal((await phone.runCommand("reboot")).errorCode, "call_in_progress");
});

test("keeps an undelivered result across a restart", async () => {
  const phone = await startEnrolledPhone();
  phone.intercept(dropRequests("succeeded"));
  const { id } = await phone.runCommand("lock");

  phone.intercept(null);
  await phone.runner.restartAgent();
  await phone.waitUntilIdle();

  assert.equal((await phone.admin.getCommand(id)).state, "succeeded");
});

test("retries by itself when the answer to its start report is lost", async () => {
  const phone = await startEnrolledPhone();
  phone.intercept(dropResponses("running"));
  await phone.runCommand("lock");
  assert.equal(phone.store.getState().isLocked, false);

  phone.intercept(null);
  phone.clock.advance(2_000);
  await phone.waitUntilIdle();

  assert.equal(phone.store.getState().isLocked, true);
});

for (const offsetHours of [72, -72]) {
  test(`leaves expiry and last seen to the server when the device clock is off by ${offsetHours} h`, async () => {
    const phone = await startEnrolledPhone({ clock: createManualClock(Date.now() + offsetHours * HOUR_MS) });
    await phone.sendCommand("ring");
    await server.advanceTime(25 * HOUR_MS);

    await phone.runCommand("lock");

    const { isRinging, isLocked } = phone.store.getState();
    assert.deepEqual({ isRinging, isLocked }, { isRinging: false, isLocked: true });
    assert.equal((await phone.getDetail()).status, "active");
  });
}
