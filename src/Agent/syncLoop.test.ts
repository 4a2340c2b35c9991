import assert from "node:assert/strict";
import { mock, test } from "node:test";
import { createManualClock } from "../../dev/Simulator/manualClock.ts";
import { createSyncLoop } from "./syncLoop.ts";
import { createTaskTracker } from "./taskTracker.ts";

function createLoop(runPass) {
  const clock = createManualClock();
  const tasks = createTaskTracker(clock);
  return { clock, tasks, loop: createSyncLoop({ clock, tasks, signal: new AbortController().signal, runPass }) };
}

test("answers all requests made during a pass with one more pass", async () => {
  const runPass = mock.fn(async () => undefined);
  const { loop, tasks } = createLoop(runPass);
  runPass.mock.mockImplementationOnce(async () => void [loop.requestPass(), loop.requestPass()]);

  void loop.requestPass();
  await tasks.waitUntilIdle(1_000);

  assert.equal(runPass.mock.callCount(), 2);
});

/** Runs one pass for each of `failures` and returns the pending delays after each, without jitter. */
async function listRetryDelays(context, failures) {
  context.mock.method(Math, "random", () => 1);
  const { clock, loop } = createLoop(async () => failures.shift() && loop.scheduleRetry());
  const delays = [];
  while (failures.length > 0) delays.push(await loop.requestPass().then(clock.listPendingDelays));
  return delays;
}

test("doubles the retry delay with each failure", async (context) => {
  assert.deepEqual(await listRetryDelays(context, [true, true, true]), [[2_000], [4_000], [8_000]]);
});

test("resets the retry delay after a success", async (context) => {
  assert.deepEqual(await listRetryDelays(context, [true, false, true]), [[2_000], [], [2_000]]);
});

test("stops waiting for a pass that hangs after the timeout", async () => {
  const { clock, loop, tasks } = createLoop(() => new Promise(() => undefined));
  void loop.requestPass();

  const waiting = tasks.waitUntilIdle(1_000).then(() => "timed out");
  clock.advance(1_000);

  assert.equal(await waiting, "timed out");
});
