import type { AgentCredential, PushChannel } from "../../src/Services/PushChannel.ts";

export type FakePushChannel = PushChannel & {
  /** Calls the handlers directly and resolves when the work that they started is done. */
  deliverMessage(): Promise<void>;
  /** Returns the registered credential, or null. */
  getCredential(): AgentCredential | null;
};

export function createFakePushChannel(): FakePushChannel {
  const handlers = new Set<() => Promise<void>>();
  let registeredCredential: AgentCredential | null = null;

  return {
    async register(credential) {
      registeredCredential = credential;
      return "fake";
    },
    async unregister() {
      registeredCredential = null;
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    async deliverMessage() {
      await Promise.all([...handlers].map((handler) => handler()));
    },
    getCredential: () => registeredCredential,
  };
}
