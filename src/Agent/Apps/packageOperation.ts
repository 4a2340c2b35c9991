import { MINUTE_MS } from "../../Model/timeUnits.ts";
import type { Clock } from "../../Services/Clock.ts";
import { DeviceError } from "../../Services/DeviceError.ts";
import type { PackageOperation } from "../../Services/Packages.ts";
import type { CommandExecution } from "../Commands/CommandHandler.ts";

/** Verifying and compiling a large app takes a slow device about a minute. */
export const INSTALLER_TIMEOUT_MS = 5 * MINUTE_MS;
/** Later app commands wait meanwhile, so an unattended device must not hold them for long. */
export const USER_TIMEOUT_MS = 10 * MINUTE_MS;

/**
 * Runs `operate`, which may never settle, and says in the command's progress or failure whom it is waiting for.
 * Cancel takes effect only while the device user is being asked, because Android completes a silent install anyway.
 */
export async function runPackageOperation(
  clock: Clock,
  { signal, reportProgress }: CommandExecution,
  operate: (operation: PackageOperation) => Promise<void>,
): Promise<void> {
  const controller = new AbortController();
  let cancelTimeout = (): void => undefined;

  const outcome = new Promise<void>((resolve, reject) => {
    const handleAbort = (): void => reject(new DeviceError("interrupted", "The package operation was aborted."));

    function restartTimeout(code: "installer_timeout" | "user_timeout", timeoutMs: number): void {
      cancelTimeout();
      cancelTimeout = clock.schedule(timeoutMs, () => {
        reject(new DeviceError(code, `The package operation timed out after ${timeoutMs / 1000} s.`));
      });
    }

    function onWaitingForUser(): void {
      if (signal.aborted) return handleAbort();
      signal.addEventListener("abort", handleAbort);
      reportProgress({ phase: "waitingForUser" });
      restartTimeout("user_timeout", USER_TIMEOUT_MS);
    }

    if (signal.aborted) return handleAbort();
    restartTimeout("installer_timeout", INSTALLER_TIMEOUT_MS);
    operate({ signal: controller.signal, onWaitingForUser }).then(resolve, reject);
  });

  try {
    await outcome;
  } finally {
    cancelTimeout();
    // Dismisses a prompt that is still open.
    controller.abort();
  }
}
