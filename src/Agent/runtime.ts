import { createApiClient } from "../Api/client.ts";
import { hasProblemCode, isRequestError } from "../Api/errors.ts";
import type { AgentServices } from "../Services/AgentServices.ts";
import type { AgentCredential } from "../Services/PushChannel.ts";
import type { FeatureContext } from "./AgentFeature.ts";
import { INITIAL_AGENT_STATE, selectStoredState, type AgentState } from "./agentState.ts";
import { selectStoredJournal, type JournalState } from "./Commands/journal.ts";
import { logFailure } from "./errors.ts";
import { createPersistedStore, type PersistedStore } from "./persistedStore.ts";
import { createSyncLoop, type SyncLoop } from "./syncLoop.ts";
import { createTaskTracker, type TaskTracker } from "./taskTracker.ts";

type Secrets = {
  credential: AgentCredential | null;
  /** The last enrollment attempt, whose response may have been lost. */
  pendingEnrollment: (AgentCredential & { code: string }) | null;
};

/** The stores, the connection and the background work that all parts of one agent share. */
export type Runtime = Pick<FeatureContext, "getCredential" | "getApi" | "createStore" | "runInBackground"> & {
  services: AgentServices;
  /** Aborts when the agent stops. */
  signal: AbortSignal;
  store: PersistedStore<AgentState>;
  secrets: PersistedStore<Secrets>;
  journalStore: PersistedStore<JournalState>;
  tasks: TaskTracker;
  syncLoop: SyncLoop;
  loadStores(): Promise<void>;
  clearFeatureStores(): Promise<void>;
  /** Starts retirement on `device_retired`, records `unauthorized`, and otherwise schedules a retry. Never rejects. */
  handleFailure(error: unknown): Promise<void>;
};

export function createRuntime(services: AgentServices, signal: AbortSignal, runPass: () => Promise<void>): Runtime {
  const { clock, storage, secureStorage } = services;
  const store = createPersistedStore({
    storage,
    key: "agent.state",
    initialState: INITIAL_AGENT_STATE,
    selectStoredState,
    signal,
  });
  const secrets = createPersistedStore<Secrets>({
    storage: secureStorage,
    key: "agent.secrets",
    initialState: { credential: null, pendingEnrollment: null },
    signal,
  });
  const journalStore = createPersistedStore<JournalState>({
    storage,
    key: "agent.journal",
    initialState: { entries: [] },
    selectStoredState: selectStoredJournal,
    signal,
  });
  const featureStores: Pick<PersistedStore<object>, "load" | "clear">[] = [];
  const tasks = createTaskTracker(clock);
  const syncLoop = createSyncLoop({ clock, tasks, signal, runPass: () => runPass().catch(handleFailure) });

  function getCredential(): AgentCredential {
    const { credential } = secrets.getState();
    if (!credential) throw new Error("The device has no credential.");
    return credential;
  }

  async function handleFailure(error: unknown): Promise<void> {
    if (signal.aborted) return;
    if (hasProblemCode(error, "device_retired")) {
      if (!store.getState().enrollment) return;
      await store.save({ isRetiring: true }).catch(logFailure);
      void syncLoop.requestPass();
    } else if (hasProblemCode(error, "unauthorized")) {
      // Only a retirement ends management. The poll continues, in case the server's database is restored.
      await store.save({ isCredentialRejected: true }).catch(logFailure);
    } else {
      if (!isRequestError(error)) logFailure(error);
      syncLoop.scheduleRetry();
    }
  }

  return {
    services,
    signal,
    store,
    secrets,
    journalStore,
    tasks,
    syncLoop,
    getCredential,
    handleFailure,
    getApi(timeoutMs) {
      const { serverUrl, deviceSecret } = getCredential();
      return createApiClient({ serverUrl, token: deviceSecret, timeoutMs, services });
    },
    createStore(name, initialState) {
      const featureStore = createPersistedStore({ storage, key: `agent.features.${name}`, initialState, signal });
      featureStores.push(featureStore);
      return featureStore;
    },
    runInBackground(task) {
      if (!signal.aborted) void tasks.track(task().catch(handleFailure));
    },
    async loadStores() {
      await Promise.all([store, secrets, journalStore, ...featureStores].map(({ load }) => load()));
    },
    async clearFeatureStores() {
      await Promise.all(featureStores.map(({ clear }) => clear()));
    },
  };
}
