import type { ApiClient } from "../Api/client.ts";
import type { AgentPolicy, Capability, Schemas } from "../Api/types.ts";
import type { AgentServices } from "../Services/AgentServices.ts";
import type { AgentCredential } from "../Services/PushChannel.ts";
import type { AgentState } from "./agentState.ts";
import type { CommandHandlers } from "./Commands/CommandHandler.ts";
import type { PersistedStore, ReadonlyStore } from "./persistedStore.ts";

/** Enforces part of a policy. Both functions must be idempotent: they run again after a restart or a failure. */
export type PolicyEnforcer = {
  /** The enforcer is skipped while the device lacks this capability and runs as soon as it appears. */
  requiredCapability?: Capability;
  /**
   * Also lifts what an earlier policy restricted and `policy` allows. `isNewDelivery` is true for an `applyPolicy`
   * command, even one that repeats the applied version.
   */
  apply(policy: AgentPolicy, cause: { isNewDelivery: boolean }): Promise<void>;
  lift(): Promise<void>;
};

/** One area of the agent, such as files or kiosk mode. `features.ts` lists them all. */
export type AgentFeature = {
  commandHandlers?: CommandHandlers;
  policyEnforcers?: PolicyEnforcer[];
  /** Adds to every check-in. Call `reportStateChange` when the answer changes. */
  getCheckInFields?(): Partial<Schemas["CheckInRequest"]>;
  /** Runs when an enrolled agent starts and after an enrollment, with the feature's stores loaded. */
  onStart?(): Promise<void>;
  /** Runs after every successful check-in. If it rejects, the agent checks in again with backoff. */
  onSync?(response: Schemas["CheckInResponse"]): Promise<void>;
  /** Undoes what the policy enforcers do not, while the agent still has its privileges. Repeated until it resolves. */
  onUnenroll?(): Promise<void>;
  /** Releases timers and subscriptions when management ends or the agent stops. */
  onStop?(): void;
};

export type FeatureContext = {
  services: AgentServices;
  agentStore: ReadonlyStore<AgentState>;
  /** Throws unless the device is enrolled. */
  getCredential(): AgentCredential;
  /** Returns a client that sends the device's credential. Throws unless the device is enrolled. */
  getApi(timeoutMs?: number): ApiClient;
  /** Call while creating the feature. The store is loaded before `onStart` and cleared when the device is retired. */
  createStore<State extends object>(name: string, initialState: State): PersistedStore<State>;
  /** Keeps the device awake for `task`. If it rejects, the agent checks in again with backoff. */
  runInBackground(task: () => Promise<void>): void;
  /** Checks in if the capabilities, the passcode status, the applied policy or a feature's fields have changed. */
  reportStateChange(): void;
  /** Enforces `policy` in place of the applied one, also across restarts, until this is called with null. */
  setAlternatePolicy(policy: AgentPolicy | null): Promise<void>;
};
