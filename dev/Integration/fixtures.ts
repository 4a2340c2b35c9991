import { after, afterEach, mock } from "node:test";
import type { Agent } from "../../src/Agent/agent.ts";
import { readData } from "../../src/Api/client.ts";
import type { Command, CommandType, Schemas } from "../../src/Api/types.ts";
import { startAgentRunner, type AgentRunner } from "../Simulator/agentRunner.ts";
import { ALL_CAPABILITIES } from "../Simulator/deviceState.ts";
import { createFakePushChannel } from "../Simulator/fakePushChannel.ts";
import { createManualClock, type ManualClock } from "../Simulator/manualClock.ts";
import {
  createSimulatedDevice,
  type SimulatedDevice,
  type SimulatedDeviceOptions,
} from "../Simulator/simulatedDevice.ts";
import { signUpOwner, type AdminClient } from "../Stack/adminClient.ts";
import { startTestServer } from "../Stack/testServer.ts";

/** `summary` is the path's last segment, or the reported state for a command report. */
type InterceptedRequest = { summary: string; send(): Promise<Response> };
export type Interceptor = (request: InterceptedRequest) => Promise<Response>;

export type Phone = SimulatedDevice & {
  admin: AdminClient;
  clock: ManualClock;
  runner: AgentRunner;
  /** The summary of every request so far. */
  requests: string[];
  getAgent(): Agent;
  /** Routes the device's requests through `interceptor` until this is called with null. */
  intercept(interceptor: Interceptor | null): void;
  /** Waits for the agent, and for its successor if the device restarts. */
  waitUntilIdle(): Promise<void>;
  synchronize(): Promise<void>;
};

export type EnrolledPhone = Phone & {
  deviceId: string;
  sendCommand(type: "lock" | "ring" | "reboot" | "wipe"): Promise<Command>;
  /** Sends a command, lets the agent run it and returns it as the server then has it. */
  runCommand(type: CommandType, payload?: object): Promise<Command>;
  cancelCommand(commandId: string): Promise<unknown>;
  /** Retires the device in the console. The agent learns of it at its next request. */
  retire(): Promise<unknown>;
  getDetail(): Promise<Schemas["DeviceDetail"]>;
};

export const server = await startTestServer();
const runners: AgentRunner[] = [];

// The agent logs the faults that these tests inject.
mock.method(console, "warn", () => undefined);
afterEach(async () => {
  await Promise.all(runners.splice(0).map((runner) => runner.stop()));
  server.clock.reset();
});
after(() => server.stop());

function summarizeRequest(url: string, body: unknown): string {
  if (url.endsWith("/state")) return (JSON.parse(String(body)) as Schemas["CommandReport"]).state;
  return url.slice(url.lastIndexOf("/") + 1);
}

/** Starts a fully managed device that checks in only when a test makes it, and a new organization for it. */
export async function startPhone(options: SimulatedDeviceOptions = {}): Promise<Phone> {
  await server.resetRateLimits();
  const clock = createManualClock();
  const requests: string[] = [];
  let interceptor: Interceptor | null = null;
  const device = createSimulatedDevice({
    clock,
    pushChannel: createFakePushChannel(),
    fetch(url, init) {
      const request = { summary: summarizeRequest(String(url), init?.body), send: () => fetch(url, init) };
      requests.push(request.summary);
      return interceptor ? interceptor(request) : request.send();
    },
    ...options,
    state: { capabilities: ALL_CAPABILITIES, ...options.state },
  });
  const runner = await startAgentRunner(device);
  runners.push(runner);

  async function waitUntilIdle(): Promise<void> {
    const agent = runner.getAgent();
    await agent.start();
    await agent.waitUntilIdle();
    await waitForState(device.store, ({ isPoweredOn }) => isPoweredOn);
    if (runner.getAgent() !== agent) await waitUntilIdle();
  }

  return {
    ...device,
    admin: await signUpOwner(server),
    clock,
    runner,
    requests,
    getAgent: runner.getAgent,
    intercept: (nextInterceptor) => void (interceptor = nextInterceptor),
    waitUntilIdle,
    synchronize: () => runner.getAgent().synchronize().then(waitUntilIdle),
  };
}

export async function enrollPhone(phone: Phone, groupId?: string): Promise<EnrolledPhone> {
  const { admin } = phone;
  const { code } = await admin.createEnrollmentToken({ groupId });
  await phone.getAgent().enroll({ serverUrl: server.url, code });
  await phone.waitUntilIdle();
  const deviceId = String(phone.getAgent().store.getState().enrollment?.deviceId);
  return {
    ...phone,
    deviceId,
    sendCommand: (type) => admin.sendCommand(deviceId, { type, payload: {} }),
    async runCommand(type, payload = {}) {
      const { id } = await admin.sendCommand(deviceId, { type, payload } as Schemas["CommandRequest"]);
      await phone.synchronize();
      return admin.getCommand(id);
    },
    cancelCommand: (id) => admin.api.POST("/commands/{id}/cancel", { params: { path: { id } } }),
    retire: () => admin.api.POST("/devices/{id}/retire", { params: { path: { id: deviceId } } }),
    getDetail: () => admin.getDevice(deviceId),
  };
}

export async function startEnrolledPhone(options?: SimulatedDeviceOptions): Promise<EnrolledPhone> {
  return enrollPhone(await startPhone(options));
}

export function waitForState<State>(
  store: { getState(): State; subscribe(listener: (state: State) => void): unknown },
  predicate: (state: State) => boolean,
): Promise<void> {
  return new Promise((resolve) => {
    if (predicate(store.getState())) resolve();
    else store.subscribe((state) => predicate(state) && resolve());
  });
}

export function dropRequests(summary: string): Interceptor {
  return (request) => (request.summary === summary ? Promise.reject(new TypeError("Request lost")) : request.send());
}

export function dropResponses(summary: string): Interceptor {
  return async (request) => {
    const response = await request.send();
    if (request.summary === summary) throw new TypeError("Response lost");
    return response;
  };
}

export function fillStorage({ services }: Phone): void {
  mock.method(services.storage, "setItem", () => Promise.reject(new Error("Storage is full.")));
}

/** Returns the device's audit actions that start with `prefix`, oldest first. */
export async function listAuditActions({ admin, deviceId }: EnrolledPhone, prefix: string): Promise<string[]> {
  const { items } = await readData(admin.api.GET("/audit", { params: { query: { deviceId } } }));
  return items.flatMap(({ action }) => (action.startsWith(prefix) ? [action] : [])).reverse();
}
