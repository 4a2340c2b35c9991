import type { Clock } from "../Services/Clock.ts";
import { DeviceError } from "../Services/DeviceError.ts";

/** Stops waiting for `task` after `timeoutMs` or when `signal` aborts, since a platform call may never settle. */
export function waitWithTimeout<Result>(
  task: Promise<Result>,
  { clock, timeoutMs, signal }: { clock: Clock; timeoutMs: number; signal: AbortSignal },
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const cancelTimeout = clock.schedule(timeoutMs, () => {
      stopWaiting(new DeviceError("timeout", `The device did not finish within ${timeoutMs / 1000} s.`));
    });
    const handleAbort = (): void => stopWaiting(new DeviceError("interrupted", "The agent stopped."));

    function cleanUp(): void {
      cancelTimeout();
      signal.removeEventListener("abort", handleAbort);
    }

    function stopWaiting(error: DeviceError): void {
      cleanUp();
      reject(error);
    }

    signal.addEventListener("abort", handleAbort);
    if (signal.aborted) handleAbort();
    void task.then(resolve, reject).finally(cleanUp);
  });
}
