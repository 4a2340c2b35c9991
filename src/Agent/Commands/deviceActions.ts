import { MINUTE_MS, SECOND_MS } from "../../Model/timeUnits.ts";
import type { AgentFeature, FeatureContext } from "../AgentFeature.ts";
import type { CommandExecution } from "./CommandHandler.ts";

/** These calls return at once unless a system service hangs. */
const ACTION_TIMEOUT_MS = 30 * SECOND_MS;
/** Android ends the process within seconds. A device that is still running after this long has refused. */
const SHUTDOWN_TIMEOUT_MS = 2 * MINUTE_MS;
/** Long enough to search a van or a room. */
const RING_DURATION_MS = 2 * MINUTE_MS;

/** A reboot or a wipe has succeeded only when the process is gone. */
function waitForProcessEnd(): Promise<never> {
  return new Promise(() => undefined);
}

export function createDeviceActions({ services: { deviceControl } }: FeatureContext): AgentFeature {
  async function wipeDevice(execution: CommandExecution): Promise<never> {
    // Android cannot report after erasing. If the call throws, the failure report corrects this one.
    await execution.reportEarlySuccess();
    await deviceControl.wipe();
    return waitForProcessEnd();
  }

  return {
    commandHandlers: {
      lock: {
        queue: "device",
        timeoutMs: ACTION_TIMEOUT_MS,
        isJournalOptional: true,
        async execute() {
          await deviceControl.lock();
          return { hasPasscode: (await deviceControl.readPasscodeState()).complexity !== "none" };
        },
      },
      ring: {
        queue: "device",
        timeoutMs: ACTION_TIMEOUT_MS,
        async execute() {
          await deviceControl.startRinging(RING_DURATION_MS);
          return {};
        },
      },
      // Shares the queue so that it does not interrupt a lock that was sent before it.
      reboot: {
        queue: "device",
        timeoutMs: SHUTDOWN_TIMEOUT_MS,
        execute: () => deviceControl.reboot().then(waitForProcessEnd),
        recover: async () => ({}),
      },
      wipe: {
        timeoutMs: SHUTDOWN_TIMEOUT_MS,
        isJournalOptional: true,
        execute: (_payload, execution) => wipeDevice(execution),
        recover: wipeDevice,
      },
    },
    onUnenroll: () => deviceControl.stopRinging(),
  };
}
