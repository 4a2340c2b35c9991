import { MINUTE_MS } from "../../Model/formatTime.ts";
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
 * The command's signal aborts when the command ends, which withdraws a prompt that is still open.
 */
export function runPackageOperation(
  clock: Clock,
  { signal, reportProgress }: CommandExecution,
  operate: (operation: PackageOperation) => Promise<void>,
): Promise<void> {
  let cancelTimeout = (): void => undefined;
  const outcome = new Promise<void>((resolve, reject) => {
    const handleAbort = (): void => reject(new DeviceError("interrupted", "The package operation was aborted."));
    if (signal.aborted) return handleAbort();
    signal.addEventListener("abort", handleAbort);

    function restartTimeout(code: "installer_timeout" | "user_timeout", timeoutMs: number): void {
      cancelTimeout();
      cancelTimeout = clock.schedule(timeoutMs, () => {
        reject(new DeviceError(code, `There was no answer within ${timeoutMs / 1000} s.`));
      });
    }

    function onWaitingForUser(): void {
      reportProgress({ phase: "waitingForUser" });
      restartTimeout("user_timeout", USER_TIMEOUT_MS);
    }

    restartTimeout("installer_timeout", INSTALLER_TIMEOUT_MS);
    operate({ signal, onWaitingForUser }).then(resolve, reject);
  });
  return outcome.finally(() => cancelTimeout());
}
