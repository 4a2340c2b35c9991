import assert from "node:assert/strict";
import { mock, test } from "node:test";
import { createFakeNativeModule } from "../../../dev/fakeNativeModule.ts";
import { createAndroidClock } from "./androidClock.ts";

function createClock() {
  const native = createFakeNativeModule({ startTimer: () => true, cancelTimer: () => undefined });
  return { native, clock: createAndroidClock(native) };
}

test("schedules a callback with a native timer", () => {
  const { native, clock } = createClock();

  clock.schedule(5000, mock.fn());

  assert.deepEqual(native.calls, [["startTimer", 1, 5000]]);
});

test("calls only the callback of the timer that fired", () => {
  const { native, clock } = createClock();
  const firedNames = [];
  clock.schedule(5000, () => firedNames.push("first"));
  clock.schedule(1000, () => firedNames.push("second"));

  native.emit("onTimer", { timerId: 2 });

  assert.deepEqual(firedNames, ["second"]);
});

test("cancels the native timer", () => {
  const { native, clock } = createClock();
  const cancel = clock.schedule(5000, mock.fn());

  cancel();

  assert.deepEqual(native.calls.at(-1), ["cancelTimer", 1]);
});

test("ignores an event that was already in flight when its timer was cancelled", () => {
  const { native, clock } = createClock();
  const callback = mock.fn();
  const cancel = clock.schedule(5000, callback);
  cancel();

  native.emit("onTimer", { timerId: 1 });

  assert.equal(callback.mock.callCount(), 0);
});
