import { beforeEach, describe, expect, test } from "vitest";
import { addInstallerApp, addStoreApp, getDeviceApps, reportInventory, STOCK_COUNT } from "../support/apps.ts";
import { createDevice, createOwner, requestCommand, sendCommand } from "../support/factories.ts";
import { useTestServer } from "../support/testServer.ts";

const server = useTestServer();
const { packageName } = STOCK_COUNT;
let owner, device;

beforeEach(async () => {
  owner = await createOwner(server);
  device = await createDevice(owner);
});

const sendInstall = (app) => sendCommand(owner, device, "installApp", { catalogAppId: app.id });
const getFirstApp = async () => (await getDeviceApps(owner, device)).apps[0];

describe("inventory", () => {
  test("is empty until the device reports", async () => {
    expect(await getDeviceApps(owner, device)).toEqual({ apps: [], reportedAt: null, commands: [] });
  });

  test("is replaced by each report", async () => {
    await reportInventory(device, {});
    await reportInventory(device);

    expect((await getDeviceApps(owner, device)).apps).toEqual([]);
  });

  test("repairs a label with control characters", async () => {
    await reportInventory(device, { label: "Stock\0\nCount" });

    expect((await getFirstApp()).label).toBe("Stock Count");
  });

  test("offers an update where the catalog is newer", async () => {
    const app = await addStoreApp(owner, { versionCode: 5 });
    await reportInventory(device, { versionCode: 4 });

    expect((await getFirstApp()).update).toMatchObject({ catalogAppId: app.id, versionCode: 5 });
  });

  test.each([
    ["has the catalog's version", { versionCode: 5 }],
    ["has a newer version", { versionCode: 6 }],
    ["installed the catalog's version, whose code was edited", { versionCode: 4, catalogVersionCode: 5 }],
  ])("offers no update to a device that %s", async (_, installedApp) => {
    await addStoreApp(owner, { versionCode: 5 });
    await reportInventory(device, installedApp);

    expect((await getFirstApp()).update).toBeNull();
  });

  test("comes with only the latest command for a package", async () => {
    const app = await addStoreApp(owner);
    await device.report(await sendInstall(app), "failed", { errorCode: "user_declined" });
    const latestCommand = await sendInstall(app);

    expect((await getDeviceApps(owner, device)).commands).toMatchObject([{ id: latestCommand.id }]);
  });

  test("comes without a command that failed a day ago", async () => {
    await device.report(await sendInstall(await addStoreApp(owner)), "failed", { errorCode: "user_declined" });

    server.advanceClock({ hours: 25 });

    expect((await getDeviceApps(owner, device)).commands).toEqual([]);
  });
});

describe("commands", () => {
  test("an install carries the installer's digest and the default config", async () => {
    const managedConfig = [{ key: "depot", value: "North" }];
    const app = await addInstallerApp(owner, { managedConfig });
    await sendInstall(app);

    const { commands } = await device.checkIn();

    expect(commands[0].payload).toMatchObject({ packageName, managedConfig, digest: { sha256: app.file.sha256 } });
  });

  test("an open install can fetch the installer of an app that was removed", async () => {
    const app = await addInstallerApp(owner);
    const command = await sendInstall(app);
    await owner.delete(`/catalog-apps/${app.id}`).expect(204);
    await server.runJobs();
    await device.report(command, "running");

    const response = await device.get(`/agent/commands/${command.id}/file`);

    expect(response.body).toHaveLength(app.file.sizeBytes);
  });

  test("refuses to install another organization's app", async () => {
    const app = await addStoreApp(await createOwner(server));

    expect((await requestCommand(owner, device, "installApp", { catalogAppId: app.id })).body.code).toBe("not_found");
  });

  test("uninstalls a managed app that is no longer in the catalog", async () => {
    await reportInventory(device, { catalogVersionCode: 4 });

    expect((await sendCommand(owner, device, "uninstallApp", { packageName })).subject).toBe("Stock Count");
  });

  test("refuses to uninstall an unmanaged app, even one that is in the catalog", async () => {
    await addStoreApp(owner);
    await reportInventory(device, {});

    expect((await requestCommand(owner, device, "uninstallApp", { packageName })).body.code).toBe("app_not_managed");
  });

  test("accepts the largest config that the catalog accepts", async () => {
    await reportInventory(device, {});
    const managedConfig = Array.from({ length: 50 }, (_, index) => ({ key: `${index}`, value: "倉".repeat(2000) }));

    expect((await requestCommand(owner, device, "setAppConfig", { packageName, managedConfig })).status).toBe(200);
  });

  test.each(["uninstallApp", "setAppConfig"])("refuses %s for an app that is not installed", async (type) => {
    const { body } = await requestCommand(owner, device, type, { packageName, managedConfig: [] });

    expect(body.code).toBe("app_not_installed");
  });
});
