import { act, screen } from "@testing-library/react-native";
import { createAgent } from "../../src/Agent/agent.ts";
import { ALL_CAPABILITIES, type SimulatedDeviceState } from "../Simulator/deviceState.ts";
import { SERVER_URL } from "../StandIn/fixtures.ts";
import { createAgentRouteState, ENROLLMENT_CODE, type AgentRouteState } from "../StandIn/Routes/agent.ts";
import { renderApp, type RenderedApp } from "./renderApp.tsx";
import type { TestPhone } from "./testPhone.ts";

type Options = {
  /** Overrides a fully managed device that has granted everything. */
  device?: Partial<SimulatedDeviceState>;
  policy?: Parameters<typeof createAgentRouteState>[0];
  server?: Partial<AgentRouteState>;
  /** False leaves the permission steps ahead. */
  isSetupFinished?: boolean;
  /** Runs after enrollment, before the app starts. */
  prepare?: (phone: TestPhone) => void;
};

/** Renders the app on a phone that has enrolled and applied its policy. */
export function renderEnrolledAgent(options: Options = {}): Promise<RenderedApp> {
  const { device, policy, server, isSetupFinished = true, prepare } = options;
  return renderApp({
    mode: "agent",
    state: { agent: { ...createAgentRouteState(policy), ...server } },
    async prepare(phone) {
      phone.simulator.store.setState({ capabilities: ALL_CAPABILITIES, isBatteryOptimizationExempt: true, ...device });
      const agent = createAgent(phone.services);
      await agent.enroll({ serverUrl: SERVER_URL, code: ENROLLMENT_CODE });
      if (isSetupFinished) await agent.finishSetup();
      await agent.waitUntilIdle();
      await agent.stop();
      prepare?.(phone);
    },
  });
}

/** Resolves when the managed home shows and the agent's first check-in is over. */
export async function renderHome(options?: Options): Promise<RenderedApp> {
  const app = await renderEnrolledAgent(options);
  await screen.findByText("manages this device");
  await act(() => app.getAgent().waitUntilIdle());
  return app;
}
