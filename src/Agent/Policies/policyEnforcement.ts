import type { AgentPolicy, Capability } from "../../Api/types.ts";
import { MINUTE_MS, SECOND_MS } from "../../Model/timeUnits.ts";
import { createSerialExecutor } from "../../Model/serialExecutor.ts";
import type { AgentServices } from "../../Services/AgentServices.ts";
import type { PolicyEnforcer } from "../AgentFeature.ts";
import { selectEnforcedPolicy, type AgentState } from "../agentState.ts";
import type { CommandHandlers } from "../Commands/CommandHandler.ts";
import { logFailure } from "../errors.ts";
import type { PersistedStore } from "../persistedStore.ts";
import { waitWithTimeout } from "../timeout.ts";

/** A check-in can wait for enforcement, so a platform call that hangs must not block it for long. */
const ENFORCER_TIMEOUT_MS = 15 * SECOND_MS;
/** Above the time in which every enforcer can time out twice, once applying and once restoring. */
const APPLY_POLICY_TIMEOUT_MS = 5 * MINUTE_MS;

type PolicySelection = Partial<Pick<AgentState, "appliedPolicy" | "alternatePolicy">>;

export type PolicyEnforcementOptions = {
  services: AgentServices;
  store: PersistedStore<AgentState>;
  enforcers: PolicyEnforcer[];
  signal: AbortSignal;
};

export type PolicyEnforcement = {
  commandHandlers: CommandHandlers;
  /** Enforces the stored policy unless this process has already done so with the same `capabilities`. */
  refreshPolicy(capabilities: Capability[]): Promise<void>;
  setAlternatePolicy(policy: AgentPolicy | null): Promise<void>;
  liftPolicy(): Promise<void>;
  /** False while part of the stored policy has failed, so that the device does not report it as applied. */
  isPolicyInForce(): boolean;
};

export function createPolicyEnforcement(options: PolicyEnforcementOptions): PolicyEnforcement {
  const { services, store, enforcers, signal } = options;
  const runSerially = createSerialExecutor();
  let enforcedCapabilities: string | null = null;
  let isInForce = true;

  /** Lifts everything if `policy` is null. One failure does not keep the other enforcers from running. */
  async function runEnforcers(policy: AgentPolicy | null, isNewDelivery = false): Promise<void> {
    const { capabilities } = await services.deviceControl.readState();
    enforcedCapabilities = capabilities.join();
    const errors: unknown[] = [];
    for (const enforcer of policy ? enforcers : [...enforcers].reverse()) {
      if (enforcer.requiredCapability && !capabilities.includes(enforcer.requiredCapability)) continue;
      if (signal.aborted) throw new Error("The agent stopped during policy enforcement.");
      const task = policy ? enforcer.apply(policy, { isNewDelivery }) : enforcer.lift();
      await waitWithTimeout(task, { clock: services.clock, timeoutMs: ENFORCER_TIMEOUT_MS, signal }).catch((error) =>
        errors.push(error),
      );
    }
    if (errors.length > 0) throw errors[0];
  }

  async function restoreStoredPolicy(): Promise<void> {
    try {
      await runEnforcers(selectEnforcedPolicy(store.getState()));
      isInForce = true;
    } catch (error) {
      isInForce = false;
      if (!signal.aborted) logFailure(error);
    }
  }

  /** Stores `selection` only once it is in force. After a failure the device returns to the policy that it reports. */
  function switchPolicy(selection: PolicySelection): Promise<void> {
    return runSerially(async () => {
      if (store.getState().isRetiring) throw new Error("A retired device takes no policy.");
      try {
        await runEnforcers(selectEnforcedPolicy({ ...store.getState(), ...selection }), "appliedPolicy" in selection);
      } catch (error) {
        await restoreStoredPolicy();
        throw error;
      }
      isInForce = true;
      await store.save(selection);
    });
  }

  return {
    commandHandlers: {
      applyPolicy: {
        queue: "policies",
        timeoutMs: APPLY_POLICY_TIMEOUT_MS,
        async execute({ policy }) {
          await switchPolicy({ appliedPolicy: policy });
          return {};
        },
      },
    },
    async refreshPolicy(capabilities) {
      if (capabilities.join() === enforcedCapabilities) return;
      await runSerially(async () => {
        const { appliedPolicy, isRetiring } = store.getState();
        if (appliedPolicy && !isRetiring && capabilities.join() !== enforcedCapabilities) await restoreStoredPolicy();
      });
    },
    setAlternatePolicy: (policy) => switchPolicy({ alternatePolicy: policy }),
    liftPolicy: () => runSerially(() => runEnforcers(null)),
    isPolicyInForce: () => isInForce,
  };
}
