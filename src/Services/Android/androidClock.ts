import type { TimerModule } from "../../../modules/device-agent/src/TimerModule.ts";
import type { Clock } from "../Clock.ts";

/** Schedules natively: `setTimeout` stops in the background, where the agent's timeouts must still fire. */
export function createAndroidClock(native: TimerModule): Clock {
  const callbacks = new Map<number, () => void>();
  let lastTimerId = 0;

  native.addListener("onTimer", ({ timerId }) => {
    const callback = callbacks.get(timerId);
    callbacks.delete(timerId);
    callback?.();
  });

  return {
    now: () => Date.now(),
    schedule(delayMs, callback) {
      const timerId = ++lastTimerId;
      callbacks.set(timerId, callback);
      native.startTimer(timerId, delayMs);
      return () => {
        if (callbacks.delete(timerId)) native.cancelTimer(timerId);
      };
    },
  };
}
