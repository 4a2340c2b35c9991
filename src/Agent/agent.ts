import { MINUTE_MS } from "../Model/timeUnits.ts";
import { createSerialExecutor } from "../Model/serialExecutor.ts";
import type { AgentServices } from "../Services/AgentServices.ts";
import type { AgentFeature } from "./AgentFeature.ts";
import type { AgentState } from "./agentState.ts";
import { enrollDevice, enrollFromProvisioning, type EnrollmentTarget } from "./enrollment.ts";
import { openEnrollmentSession, type EnrollmentSession } from "./enrollmentSession.ts";
import { convertToError } from "./errors.ts";
import { createFeatures, type AgentFeatures } from "./features.ts";
import { TRANSFER_TIMEOUT_MS } from "./Files/commandFile.ts";
import { updateNotices } from "./notices.ts";
import type { ReadonlyStore } from "./persistedStore.ts";
import { createPolicyEnforcement } from "./Policies/policyEnforcement.ts";
import { completeRetirement, retryPendingRelease } from "./retirement.ts";
import { createRuntime } from "./runtime.ts";

/** Covers the longest transfer, and bounds the wake lock when a platform call hangs. Each poll starts a new wait. */
export const DEFAULT_IDLE_TIMEOUT_MS = TRANSFER_TIMEOUT_MS + 2 * MINUTE_MS;

export type Agent = {
  store: ReadonlyStore<AgentState>;
  features: AgentFeatures;
  /** Resolves when the stored state is loaded; the first check-in follows. The screens and the service may both call it. */
  start(): Promise<void>;
  /** Ends this instance permanently, as the end of the process would, and unregisters the push channel. */
  stop(): Promise<void>;
  /** Resolves when the device is enrolled; the first check-in follows. Rejects with `ApiError` or `NetworkError`. */
  enroll(target: EnrollmentTarget): Promise<void>;
  /** Checks in. Never rejects: a failure shows in `syncError` and is retried. */
  synchronize(): Promise<void>;
  /** Reads `capabilities` again and checks in if the device has changed. */
  refreshDeviceState(): Promise<void>;
  /** Resolves when no check-in, command or upload is in progress, or after `timeoutMs`. */
  waitUntilIdle(timeoutMs?: number): Promise<void>;
  finishSetup(): Promise<void>;
  dismissRetirementNotice(): Promise<void>;
  stopRinging(): Promise<void>;
};

export function createAgent(services: AgentServices): Agent {
  const { deviceControl, network, notifications, pushChannel } = services;
  const lifetime = new AbortController();
  const runtime = createRuntime(services, lifetime.signal, runSyncPass);
  const { store, syncLoop, tasks } = runtime;
  const features = createFeatures({
    ...runtime,
    agentStore: store,
    reportStateChange: () => runtime.runInBackground(refreshDeviceState),
    async setAlternatePolicy(policy) {
      await policies.setAlternatePolicy(policy);
      runtime.runInBackground(refreshDeviceState);
    },
  });
  const featureList: AgentFeature[] = Object.values(features);
  const enforcers = featureList.flatMap(({ policyEnforcers = [] }) => policyEnforcers);
  const policies = createPolicyEnforcement({ ...runtime, enforcers });
  const runEnrollmentSerially = createSerialExecutor();
  let session: EnrollmentSession | null = null;
  let starting: Promise<void> | null = null;
  let subscriptions: (() => void)[] = [];

  function closeSession(): void {
    session?.close();
    session = null;
  }

  function restartSession(): void {
    closeSession();
    if (!lifetime.signal.aborted) session = openEnrollmentSession(runtime, featureList, policies);
  }

  function enroll(target: EnrollmentTarget): Promise<void> {
    return runEnrollmentSerially(async () => {
      await enrollDevice(runtime, target);
      restartSession();
      void syncLoop.requestPass();
    });
  }

  async function runSyncPass(): Promise<void> {
    const { enrollment, isRetiring } = store.getState();
    if (!enrollment) return enrollFromProvisioning(runtime, enroll);
    store.setState({ isSyncing: true });
    try {
      if (isRetiring) {
        closeSession();
        await completeRetirement(runtime, featureList, policies);
      } else {
        await session?.checkIn();
      }
    } catch (error) {
      store.setState({ syncError: convertToError(error) });
      throw error;
    } finally {
      store.setState({ isSyncing: false });
    }
  }

  async function refreshDeviceState(): Promise<void> {
    if (session) await session.reportStateChange();
    else store.setState({ capabilities: (await deviceControl.readState()).capabilities });
  }

  async function handlePushMessage(): Promise<void> {
    await syncLoop.requestPass();
    await tasks.waitUntilIdle(DEFAULT_IDLE_TIMEOUT_MS);
  }

  async function initialize(): Promise<void> {
    await runtime.loadStores();
    await refreshDeviceState();
    if (lifetime.signal.aborted) return;
    subscriptions = [
      store.subscribe((state, previousState) => updateNotices(notifications, state, previousState)),
      pushChannel.onMessage(handlePushMessage),
      deviceControl.onStateChange(() => runtime.runInBackground(refreshDeviceState)),
      deviceControl.onRingingChange((isRinging) => store.setState({ isRinging })),
      network.onConnectivityChange((isConnected) => isConnected && syncLoop.expediteRetry()),
    ];
    const { enrollment, isRetiring } = store.getState();
    if (enrollment && !isRetiring) {
      // Android can lose its keystore, which leaves the device as unknown to the server as a 401 does.
      if (runtime.secrets.getState().credential) restartSession();
      else store.setState({ isCredentialRejected: true });
    }
    store.setState({ isLoaded: true });
    runtime.runInBackground(() => retryPendingRelease(runtime));
    void syncLoop.requestPass();
  }

  function start(): Promise<void> {
    starting ??= initialize().catch((error: unknown) => {
      starting = null;
      throw error;
    });
    return starting;
  }

  return {
    store,
    features,
    start,
    async stop() {
      if (lifetime.signal.aborted) return;
      lifetime.abort();
      closeSession();
      for (const unsubscribe of subscriptions) unsubscribe();
      await pushChannel.unregister();
    },
    enroll: (target) => tasks.track(start().then(() => enroll(target))),
    synchronize: () => tasks.track(start().then(syncLoop.requestPass, runtime.handleFailure)),
    refreshDeviceState: () => tasks.track(refreshDeviceState().catch(runtime.handleFailure)),
    waitUntilIdle: (timeoutMs = DEFAULT_IDLE_TIMEOUT_MS) => tasks.waitUntilIdle(timeoutMs),
    finishSetup: () => store.save({ isSetupFinished: true }),
    dismissRetirementNotice: () => store.save({ retiredBy: null }),
    stopRinging: () => deviceControl.stopRinging(),
  };
}
