import { test as baseTest, expect, type Page } from "@playwright/test";
import { signUpOwner, type AdminClient } from "../../dev/Stack/adminClient.ts";
import type { SimulatedDeviceState } from "../../dev/Simulator/deviceState.ts";
import {
  enrollRunningDevice,
  startDevice,
  type Assignment,
  type ManagedDevice,
  type RunningDevice,
} from "../../dev/Stack/managedDevice.ts";
import { startTestServer, type TestServer } from "../../dev/Stack/testServer.ts";
import { createBrowserLog, type BrowserLog } from "./browserLog.ts";
import { startPreviewServer, type PreviewServer } from "./previewServer.ts";
import { createSignedInStorage } from "./signedInStorage.ts";

export { expect };
export { captureScreenshots, captureWithText } from "./capture.ts";

type WorkerFixtures = { workerServer: TestServer; previewServer: PreviewServer };

type TestFixtures = {
  /** The worker's server, with its clock and rate limits reset. Other tests' organizations are in its database. */
  server: TestServer;
  /** The owner of a new organization, Field Ops. */
  admin: AdminClient;
  browserLog: BrowserLog;
  /** Opens a fresh install with its own storage and network state. `storage` presets `sessionStorage` entries. */
  openPhone(storage?: Record<string, string>): Promise<Page>;
  /** Opens a phone that is signed in as `signedInAdmin`, by default `admin`. */
  openConsole(signedInAdmin?: AdminClient): Promise<Page>;
  consolePage: Page;
  /** Enrolls a simulated device, fully managed by default, whose real agent runs in the test's process. */
  enrollDevice(options?: Partial<SimulatedDeviceState> & Assignment): Promise<ManagedDevice>;
  /** Advances the clocks of the server and the open phones, and runs the server's periodic jobs. */
  advanceTime(durationMs: number): Promise<void>;
};

/** Runs in the page before each load. A reload keeps what the app has stored since. */
function presetStorage(storage: Record<string, string>): void {
  if (location.protocol !== "http:" || sessionStorage.length > 0) return;
  for (const [key, value] of Object.entries(storage)) sessionStorage.setItem(key, value);
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  workerServer: [
    async ({}, provide) => {
      const server = await startTestServer();
      await provide(server);
      await server.stop();
    },
    { scope: "worker" },
  ],

  previewServer: [
    async ({}, provide) => {
      const previewServer = await startPreviewServer();
      await provide(previewServer);
      previewServer.stop();
    },
    { scope: "worker" },
  ],

  async server({ workerServer }, provide) {
    workerServer.clock.reset();
    await workerServer.resetRateLimits();
    await provide(workerServer);
  },

  async admin({ server }, provide) {
    await provide(await signUpOwner(server));
  },

  async browserLog({}, provide) {
    const browserLog = createBrowserLog();
    await provide(browserLog);
    expect(browserLog.getUnexpectedMessages(), "browser warnings and errors").toEqual([]);
  },

  async openPhone({ browser, browserLog, previewServer, server }, provide) {
    await provide(async (storage = {}) => {
      const context = await browser.newContext();
      browserLog.watchContext(context);
      await context.addInitScript(presetStorage, storage);
      if (server.clock.isAdvanced()) await context.clock.setSystemTime(server.clock.now());
      const page = await context.newPage();
      await page.goto(`${previewServer.url}/?${new URLSearchParams({ server: server.url })}`);
      return page;
    });
    await Promise.all(browser.contexts().map((context) => context.close()));
  },

  async openConsole({ admin, openPhone }, provide) {
    await provide((signedInAdmin = admin) => openPhone(createSignedInStorage(signedInAdmin)));
  },

  async consolePage({ openConsole }, provide) {
    await provide(await openConsole());
  },

  async enrollDevice({ admin }, provide) {
    const devices: RunningDevice[] = [];
    await provide(async ({ groupId, policyId, ...state } = {}) => {
      const device = await startDevice({ state });
      devices.push(device);
      return { ...device, id: await enrollRunningDevice(admin, device, { groupId, policyId }) };
    });
    await Promise.all(devices.map(({ runner }) => runner.stop()));
  },

  async advanceTime({ browser, server }, provide) {
    await provide(async (durationMs) => {
      await server.advanceTime(durationMs);
      await Promise.all(browser.contexts().map((context) => context.clock.setSystemTime(server.clock.now())));
    });
  },
});
