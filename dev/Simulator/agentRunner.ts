import { createStore } from "zustand/vanilla";
import { createAgent, type Agent } from "../../src/Agent/agent.ts";
import type { ReadonlyStore } from "../../src/Agent/persistedStore.ts";
import type { SimulatedDevice } from "./simulatedDevice.ts";

/** `processId` changes with `agent`, so a view can use it as the key that remounts the app. */
type AgentProcess = { agent: Agent; processId: number };

export type AgentRunner = {
  store: ReadonlyStore<AgentProcess>;
  /** Returns the current instance. A reboot or a wipe replaces it. */
  getAgent(): Agent;
  /** Ends the agent without warning and starts another, as Android does when it reclaims memory. */
  restartAgent(): Promise<void>;
  stop(): Promise<void>;
};

/** Runs the agent on `device` as Android would: it ends when the power goes, and a new one starts at boot. */
export async function startAgentRunner(device: SimulatedDevice): Promise<AgentRunner> {
  await device.load();
  const store = createStore<AgentProcess>(() => ({ agent: createAgent(device.services), processId: 1 }));
  const getAgent = (): Agent => store.getState().agent;

  async function restartAgent(): Promise<void> {
    const stopping = getAgent().stop();
    const agent = createAgent(device.services);
    store.setState(({ processId }) => ({ agent, processId: processId + 1 }));
    await Promise.all([stopping, agent.start()]);
  }

  const unsubscribe = device.store.subscribe(({ isPoweredOn }, previous) => {
    if (isPoweredOn !== previous.isPoweredOn) void (isPoweredOn ? restartAgent() : getAgent().stop());
  });
  await getAgent().start();

  return {
    store,
    getAgent,
    restartAgent,
    async stop() {
      unsubscribe();
      await getAgent().stop();
      // The ring timer would keep a Node process alive.
      await device.services.deviceControl.stopRinging();
    },
  };
}
