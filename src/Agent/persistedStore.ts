import { createStore, type StoreApi } from "zustand/vanilla";
import { createSerialExecutor } from "../Model/serialExecutor.ts";
import type { KeyValueStorage } from "../Services/KeyValueStorage.ts";

/** What zustand's `useStore` needs. */
export type ReadonlyStore<State> = Pick<StoreApi<State>, "getState" | "getInitialState" | "subscribe">;

/** Unlike with zustand's `persist`, a caller can wait until a change is stored before it acts on it. */
export type PersistedStore<State> = StoreApi<State> & {
  load(): Promise<void>;
  /** Changes the state at once and resolves when it is stored. `setState` alone changes only the memory. */
  save(change: Partial<State>): Promise<void>;
  clear(): Promise<void>;
};

export type PersistedStoreOptions<State> = {
  storage: KeyValueStorage;
  key: string;
  initialState: State;
  /** Once aborted, nothing more is written, as if the process had ended. */
  signal: AbortSignal;
  selectStoredState?: (state: State) => Partial<State>;
};

export function createPersistedStore<State extends object>(
  options: PersistedStoreOptions<State>,
): PersistedStore<State> {
  const { storage, key, initialState, signal, selectStoredState = (state) => state } = options;
  const store = createStore<State>(() => initialState);
  const runSerially = createSerialExecutor();

  function enqueueWrite(write: () => Promise<void>): Promise<void> {
    return runSerially(async () => {
      if (signal.aborted) throw new Error(`Cannot write "${key}" after the agent has stopped.`);
      await write();
    });
  }

  return {
    ...store,
    async load() {
      const json = await storage.getItem(key);
      if (json !== null) store.setState(JSON.parse(json) as Partial<State>);
    },
    save(change) {
      store.setState(change);
      return enqueueWrite(() => storage.setItem(key, JSON.stringify(selectStoredState(store.getState()))));
    },
    clear() {
      store.setState(initialState, true);
      return enqueueWrite(() => storage.removeItem(key));
    },
  };
}
