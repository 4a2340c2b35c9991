import { createStore } from "zustand/vanilla";
import { CONSENT_TIMEOUT_MS } from "../../Model/Sessions/sessionText.ts";
import { DeviceError } from "../../Services/DeviceError.ts";
import type { AgentFeature, FeatureContext } from "../AgentFeature.ts";
import type { ReadonlyStore } from "../persistedStore.ts";
import type { ConsentPrompt, PromptStore } from "./consentPrompt.ts";
import { openRemoteSession, type RemoteSession } from "./remoteSession.ts";

/** The prompt's own timeout, plus time for the requests before and after it. */
const COMMAND_TIMEOUT_MS = 2 * CONSENT_TIMEOUT_MS;

export type RemoteSessions = AgentFeature & { promptStore: ReadonlyStore<{ prompt: ConsentPrompt | null }> };

export function createRemoteSessions(context: FeatureContext): RemoteSessions {
  const promptStore: PromptStore = createStore(() => ({ prompt: null }));
  let currentSession: RemoteSession | null = null;

  /** Resolves on consent, while the session goes on in the background. */
  async function startSession(id: string, adminEmail: string): Promise<Record<string, never>> {
    // The server allows one session at a time, so an earlier one is over even if its end has not arrived.
    currentSession?.stop();
    await currentSession?.finished;
    return new Promise((resolve, reject) => {
      const session = openRemoteSession({ id, adminEmail, context, promptStore, onStart: () => resolve({}) });
      currentSession = session;
      context.runInBackground(async () => {
        await session.finished;
        reject(new DeviceError("interrupted", "The session ended before it was allowed."));
      });
    });
  }

  return {
    promptStore,
    commandHandlers: {
      startSession: {
        timeoutMs: COMMAND_TIMEOUT_MS,
        execute: ({ adminEmail }, { commandId }) => startSession(commandId, adminEmail),
      },
    },
    onStop: () => currentSession?.stop(),
  };
}
