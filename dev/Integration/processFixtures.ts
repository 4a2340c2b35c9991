import { afterEach, mock } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import pg from "pg";
import { startAgentRunner } from "../Simulator/agentRunner.ts";
import { ALL_CAPABILITIES } from "../Simulator/deviceState.ts";
import { createSimulatedDevice, type SimulatedDevice } from "../Simulator/simulatedDevice.ts";
import type { AdminClient } from "../Stack/adminClient.ts";
import { createTemporaryEnvironment, type ServerEnvironment } from "../Stack/serverEnvironment.ts";
import { startServerProcess, type ServerProcess } from "../Stack/serverProcess.ts";

const POLL_INTERVAL_MS = 50;
/** Covers several rounds of the clients' reconnect backoff on a busy machine. */
const WAIT_TIMEOUT_MS = 120_000;

export type Deployment = ServerEnvironment & {
  database: pg.Pool;
  /** Starts another server process. With `previous` it takes over that process's port. */
  startServer(variables?: Record<string, string>, previous?: ServerProcess): Promise<ServerProcess>;
};

export type ConnectedPhone = SimulatedDevice & { deviceId: string };

let resources = new AsyncDisposableStack();

// The agent logs the faults that these tests cause.
mock.method(console, "warn", () => undefined);
afterEach(async () => {
  await resources.disposeAsync();
  resources = new AsyncDisposableStack();
});

/** Runs `cleanup` after the current test; last registered, first run. */
export function deferCleanup(cleanup: () => unknown): void {
  resources.defer(async () => void (await cleanup()));
}

/** A database, a file store and a mail server for real server processes, removed after the current test. */
export async function createDeployment(): Promise<Deployment> {
  const environment = await createTemporaryEnvironment();
  deferCleanup(environment.dispose);
  const database = new pg.Pool({ connectionString: environment.variables.DATABASE_URL, max: 1 });
  // The pool's connection can outlive `end` for a moment, and dropping the database then terminates it.
  database.on("error", () => undefined);
  deferCleanup(() => database.end());
  return {
    ...environment,
    database,
    async startServer(variables, previous) {
      const PORT = previous ? new URL(previous.url).port : "0";
      const server = await startServerProcess({ ...environment.variables, PORT, ...variables });
      deferCleanup(() => server.stop("SIGKILL"));
      return server;
    },
  };
}

/** Separate processes share no clock or event with the test, so their state is polled. */
export async function waitUntil(condition: () => boolean | Promise<boolean>): Promise<void> {
  const deadline = Date.now() + WAIT_TIMEOUT_MS;
  while (!(await condition())) {
    if (Date.now() > deadline) throw new Error(`Condition not met within ${WAIT_TIMEOUT_MS} ms: ${condition}`);
    await sleep(POLL_INTERVAL_MS);
  }
}

/** Enrolls a fully managed device that holds its event stream to `serverUrl`, and waits until its policy is applied. */
export async function connectPhone(
  admin: AdminClient,
  serverUrl: string = admin.serverUrl,
  fetch: typeof globalThis.fetch = globalThis.fetch,
): Promise<ConnectedPhone> {
  const device = createSimulatedDevice({ fetch, state: { capabilities: ALL_CAPABILITIES } });
  const runner = await startAgentRunner(device);
  deferCleanup(runner.stop);
  await runner.getAgent().enroll({ serverUrl, code: (await admin.createEnrollmentToken()).code });
  const deviceId = String(runner.getAgent().store.getState().enrollment?.deviceId);
  await waitUntil(async () => (await admin.getDevice(deviceId)).appliedPolicyVersion !== null);
  await runner.getAgent().waitUntilIdle();
  return { ...device, deviceId };
}

export function waitUntilSucceeded(admin: AdminClient, commandId: string): Promise<void> {
  return waitUntil(async () => (await admin.getCommand(commandId)).state === "succeeded");
}
