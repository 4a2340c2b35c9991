import type { AgentPolicy } from "../../Api/types.ts";
import { verifyPin } from "../../Model/Policies/kioskPin.ts";
import { createSerialExecutor } from "../../Model/serialExecutor.ts";
import type { AgentFeature, FeatureContext } from "../AgentFeature.ts";
import { logFailure } from "../errors.ts";
import type { ReadonlyStore } from "../persistedStore.ts";
import { createKioskEventLog } from "./kioskEvents.ts";
import { getRemainingDelayMs, NO_FAILURES, type PinFailures } from "./pinThrottle.ts";

export type KioskSettings = { policyId: string; isSingleApp: boolean; packageNames: string[]; pinHash: string };

/** All of it is stored, so the launcher and the PIN work at once after a restart, with or without the server. */
export type KioskState = PinFailures & {
  /** Null while the enforced policy has kiosk mode off. */
  settings: KioskSettings | null;
  /** The device user has left with the PIN. */
  isExited: boolean;
  /** Whether Android is in lock task mode. */
  isActive: boolean;
};

type ExitResult = "exited" | "incorrect" | "throttled";

export type KioskMode = AgentFeature & {
  store: ReadonlyStore<KioskState>;
  exitKiosk(pin: string): Promise<ExitResult>;
  resumeKiosk(): Promise<void>;
};

const INITIAL_STATE: KioskState = { ...NO_FAILURES, settings: null, isExited: false, isActive: false };

function selectSettings({ id, kioskMode, kioskPackages, kioskExitPinHash }: AgentPolicy): KioskSettings | null {
  if (kioskMode === "off" || kioskExitPinHash === null) return null;
  return { policyId: id, isSingleApp: kioskMode === "single", packageNames: kioskPackages, pinHash: kioskExitPinHash };
}

export function createKioskMode(context: FeatureContext): KioskMode {
  const { agentStore, services } = context;
  const { clock, cryptography, kiosk } = services;
  const store = context.createStore("kiosk", INITIAL_STATE);
  const { recordEvent, flushEvents } = createKioskEventLog(context);
  const runSerially = createSerialExecutor();
  let unsubscribe = (): void => undefined;

  /** Waits for the permission steps, because lock task mode blocks the system screens that they open. */
  async function updateLockTask(): Promise<void> {
    const { settings, isExited } = store.getState();
    const isActive = settings !== null && !isExited && agentStore.getState().isSetupFinished;
    await (isActive ? kiosk.startLockTask(settings.packageNames) : kiosk.stopLockTask());
    await store.save({ isActive }).catch(logFailure);
  }

  /** `isExited` persists across a restart. A policy from the server or a switch to another policy resets it. */
  async function applySettings(settings: KioskSettings | null, isNewDelivery: boolean): Promise<void> {
    const { settings: previous, isExited } = store.getState();
    await store.save({
      settings,
      isExited: isExited && !isNewDelivery && settings?.policyId === previous?.policyId,
      ...(settings?.pinHash === previous?.pinHash ? {} : NO_FAILURES),
    });
    await updateLockTask();
  }

  async function exitKiosk(pin: string): Promise<ExitResult> {
    const { settings, failureCount, isExited } = store.getState();
    if (settings === null) return "exited";
    if (getRemainingDelayMs(store.getState(), clock.now()) > 0) return "throttled";
    if (!(await verifyPin(cryptography, pin, settings.pinHash))) {
      // The failure is stored before it is answered, so a power cut cannot reset `failureCount`.
      await store.save({ failureCount: failureCount + 1, lastFailureAt: clock.now() }).catch(logFailure);
      return "incorrect";
    }
    // The event is stored first, so that no interruption leaves an exit unaudited. With full storage both changes stay
    // in memory: the PIN is then the only way to reach Android's settings and free some space.
    if (!isExited) await recordEvent("exited").catch(logFailure);
    await store.save({ ...NO_FAILURES, isExited: true }).catch(logFailure);
    await updateLockTask();
    return "exited";
  }

  async function resumeKiosk(): Promise<void> {
    if (!store.getState().isExited) return;
    await store.save({ isExited: false });
    await updateLockTask().catch(async (error: unknown) => {
      await store.save({ isExited: true });
      throw error;
    });
    await recordEvent("resumed");
  }

  /** For a change outside policy enforcement, which reports its own. */
  async function changeAndReport<Result>(change: () => Promise<Result>): Promise<Result> {
    const result = await runSerially(change);
    context.reportStateChange();
    return result;
  }

  return {
    store,
    exitKiosk: (pin) => changeAndReport(() => exitKiosk(pin)),
    resumeKiosk: () => changeAndReport(resumeKiosk),
    policyEnforcers: [
      {
        requiredCapability: "deviceOwner",
        apply: (policy, { isNewDelivery }) => runSerially(() => applySettings(selectSettings(policy), isNewDelivery)),
        lift: () => runSerially(() => applySettings(null, false)),
      },
    ],
    getCheckInFields: () => ({
      kioskActive: store.getState().isActive && agentStore.getState().capabilities.includes("deviceOwner"),
    }),
    async onStart() {
      unsubscribe = agentStore.subscribe(({ isSetupFinished }, previous) => {
        if (isSetupFinished === previous.isSetupFinished || store.getState().settings === null) return;
        context.runInBackground(() => changeAndReport(updateLockTask));
      });
      // A device whose battery ran out can start with its clock years behind; the delay must still end.
      if (store.getState().lastFailureAt > clock.now()) await store.save({ lastFailureAt: clock.now() });
    },
    onSync: flushEvents,
    onStop: () => unsubscribe(),
  };
}
