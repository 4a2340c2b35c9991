import { beforeEach, expect, test } from "vitest";
import { addStoreApp, reportInventory } from "../support/apps.ts";
import { createDevice, createOwner } from "../support/factories.ts";
import { useTestServer } from "../support/testServer.ts";

const server = useTestServer();
let owner, device;

beforeEach(async () => {
  owner = await createOwner(server);
  device = await createDevice(owner);
  await reportInventory(device, {});
});

const listLabels = async () => (await owner.get("/known-apps").expect(200)).body.items.map(({ label }) => label);

test("lists a package of the catalog and of two devices once, with the catalog's label", async () => {
  await addStoreApp(owner, { label: "Stock" });
  await reportInventory(await createDevice(owner), {});

  expect(await listLabels()).toEqual(["Stock"]);
});

test("lists only the launchable apps of a device", async () => {
  await reportInventory(device, {}, { packageName: "org.example.keyboard", isLaunchable: false });

  expect(await listLabels()).toEqual(["Stock Count"]);
});

test("drops an app that its last device has uninstalled", async () => {
  await reportInventory(device);

  await server.runJobs();

  expect(await listLabels()).toEqual([]);
});

test("drops the apps of a retired device", async () => {
  await owner.post(`/devices/${device.id}/retire`).expect(200);

  await server.runJobs();

  expect(await listLabels()).toEqual([]);
});

test("keeps an app that another device still has", async () => {
  await reportInventory(await createDevice(owner), {});
  await reportInventory(device);

  await server.runJobs();

  expect(await listLabels()).toEqual(["Stock Count"]);
});

test("drops an app that only another organization still has", async () => {
  await reportInventory(await createDevice(await createOwner(server)), {});
  await reportInventory(device);

  await server.runJobs();

  expect(await listLabels()).toEqual([]);
});

test("lists the apps of a superseded device again after it returns", async () => {
  await createDevice(owner, { hardwareId: device.hardwareId });
  await server.runJobs();
  await device.checkIn();

  await server.runJobs();

  expect(await listLabels()).toEqual(["Stock Count"]);
});
