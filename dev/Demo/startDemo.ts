import path from "node:path";
import type { RunningServer } from "../../server/src/server.ts";
import { addSampleFiles } from "../Simulator/Files/sampleFiles.ts";
import type { AdminClient } from "../Stack/adminClient.ts";
import { enrollRunningDevice, startDevice, type ManagedDevice } from "../Stack/managedDevice.ts";
import { DEMO_CONTENT } from "./contentList.ts";
import type { DemoFleet } from "./demoContent.ts";
import { createDirectoryStorage } from "./directoryStorage.ts";
import { DEMO_DEVICES, type DemoDeviceName } from "./fleet.ts";
import { ensureAssignment, ensureOrganization, signInDemoOwner } from "./organization.ts";
import { allowEverySession } from "./remoteSessions.ts";

const DEVICE_ID_KEY = "demo.deviceId";

export type Demo = { deviceCount: number; stop(): Promise<void> };

/** Enrolls the device only once, so one that was wiped or retired stays that way. */
async function startDemoDevice(admin: AdminClient, name: DemoDeviceName, directory: string): Promise<ManagedDevice> {
  const { group, ...state } = DEMO_DEVICES[name];
  const storage = createDirectoryStorage(path.join(directory, name));
  const device = await startDevice({
    state: { ...state, name, hardwareId: `demo:${name}` },
    storage,
    // The agent keeps the address that it enrolled with, but PORT can change between runs.
    fetch(url, init) {
      const { pathname, search } = new URL(String(url));
      return fetch(`${admin.serverUrl}${pathname}${search}`, init);
    },
  });
  // Simulated storage lasts only as long as the process, so every run starts with the same files.
  if (!device.store.getState().isWiped) addSampleFiles(device.fileTree, Date.now());
  allowEverySession(device);
  const id =
    (await storage.getItem(DEVICE_ID_KEY)) ??
    (await enrollRunningDevice(admin, device, await ensureAssignment(admin, group)));
  await storage.setItem(DEVICE_ID_KEY, id);
  return { ...device, id };
}

async function addNewContent(fleet: DemoFleet, directory: string): Promise<void> {
  const addedContent = createDirectoryStorage(path.join(directory, "added-content"));
  for (const content of DEMO_CONTENT) {
    if (await addedContent.getItem(content.name)) continue;
    await content.add(fleet);
    await addedContent.setItem(content.name, new Date().toISOString());
  }
}

/** Creates the demo organization unless the database has it, and runs its devices. */
export async function startDemo(server: RunningServer, dataDirectory: string): Promise<Demo> {
  const admin = await signInDemoOwner(server);
  // Named by the organization's ID, so that a new database never meets the devices of an earlier one.
  const directory = path.join(dataDirectory, "demo", await ensureOrganization(admin));

  const devices = {} as DemoFleet["devices"];
  const names = Object.keys(DEMO_DEVICES) as DemoDeviceName[];
  for (const name of names) devices[name] = await startDemoDevice(admin, name, directory);
  await addNewContent({ admin, devices, server: server.context }, directory);

  return {
    deviceCount: names.length,
    async stop() {
      await Promise.all(Object.values(devices).map(({ runner }) => runner.stop()));
      await admin.api.POST("/auth/sign-out");
    },
  };
}
