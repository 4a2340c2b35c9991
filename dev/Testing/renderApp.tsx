import { randomUUID } from "node:crypto";
import { act, render, screen } from "@testing-library/react-native";
import { createAgent, type Agent } from "../../src/Agent/agent.ts";
import { loadSession, startSession } from "../../src/Api/Connection/sessionStore.ts";
import { App } from "../../src/App.tsx";
import { loadSettings, useSettingsStore, type AppMode } from "../../src/Model/settingsStore.ts";
import { ADMIN_EMAIL, SERVER_URL } from "../StandIn/fixtures.ts";
import type { StandInState } from "../StandIn/state.ts";
import { createTestPhone, type TestPhone } from "./testPhone.ts";

type Options = {
  /** Replaces parts of the stand-in's initial state. */
  state?: Partial<StandInState>;
  /** Defaults to "console"; null is a first start. */
  mode?: AppMode | null;
  /** Defaults to true in Console mode. */
  isSignedIn?: boolean;
  /** Runs before the app starts, for example to make a route fail. */
  prepare?: (phone: TestPhone) => void | Promise<void>;
};

export type RenderedApp = TestPhone & {
  /** Returns the current instance; `restart` replaces it. */
  getAgent(): Agent;
  advanceClock(durationMs: number): Promise<void>;
  /** False is airplane mode. */
  setConnected(isConnected: boolean): Promise<void>;
  /** Mounts the app again on the same storage. */
  restart(): Promise<void>;
};

/** Renders the whole app on a simulated phone whose network leads to the stand-in server. */
export async function renderApp(options: Options = {}): Promise<RenderedApp> {
  const { state, mode = "console", isSignedIn = mode === "console", prepare } = options;
  const phone = createTestPhone(state);
  const { services } = phone;
  await Promise.all([loadSettings(services.storage), loadSession(services.secureStorage)]);
  useSettingsStore.getState().setMode(mode);
  if (isSignedIn) startSession({ id: randomUUID(), serverUrl: SERVER_URL, email: ADMIN_EMAIL, token: randomUUID() });
  await prepare?.(phone);

  let agent = createAgent(services);
  await render(<App services={services} agent={agent} />);
  return {
    ...phone,
    getAgent: () => agent,
    advanceClock: (durationMs) => act(async () => phone.clock.advance(durationMs)),
    setConnected: (isOnline) => act(async () => phone.simulator.store.setState({ isOnline })),
    async restart() {
      await screen.unmount();
      await agent.stop();
      agent = createAgent(services);
      await render(<App services={services} agent={agent} />);
    },
  };
}
