import { describe, expect, jest, test } from "@jest/globals";
import { act, fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";
import { createCommand, createDevice } from "../../../../dev/StandIn/fixtures.ts";
import { createProblem } from "../../../../dev/StandIn/route.ts";
import { createAppRouteState, createCatalogApp, createDeviceApp } from "../../../../dev/StandIn/Routes/apps.ts";
import { stepCommand } from "../../../../dev/StandIn/Routes/commands.ts";
import { renderApp } from "../../../../dev/Testing/renderApp.tsx";

const packageName = "com.fieldops.stock";
const CHROME = createDeviceApp({ packageName: "com.android.chrome", label: "Chrome", managed: false });

const pressButton = async (name) => userEvent.press(await screen.findByRole("button", { name }));
const fillField = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const findLastBody = ({ standIn }, method) => standIn.requests.findLast((request) => request.method === method)?.body;

describe("the catalog", () => {
  async function openCatalog(apps = {}) {
    const app = await renderApp({ state: { apps: createAppRouteState(apps) } });
    await userEvent.press(await screen.findByRole("tab", { name: "Apps" }));
    return app;
  }

  function offerFile(app, sizeBytes = 3) {
    const file = app.simulator.localFiles.addDocument("stock.apk", sizeBytes, async () => new Uint8Array(3));
    app.services.filePicker.pickFiles.mockResolvedValueOnce([file]);
  }

  async function chooseSource(name) {
    await pressButton("Add app");
    await userEvent.press(await screen.findByRole("menuitem", { name }));
  }

  test("fills the fields from the installer and saves them as edited", async () => {
    const app = await openCatalog();
    offerFile(app);
    await chooseSource(/^Installer file/);

    await fillField("Name", "Stock");
    await pressButton("Add to catalog");

    expect(await screen.findByRole("button", { name: /^Stock · / })).toBeOnTheScreen();
    expect(findLastBody(app, "post")).toMatchObject({ label: "Stock", packageName, versionCode: 4 });
  });

  test("refuses a 150 MB file before sending it", async () => {
    const app = await openCatalog();
    const upload = jest.spyOn(app.services.fileTransfer, "upload");
    offerFile(app, 150_000_000);

    await chooseSource(/^Installer file/);

    expect(await screen.findByText("This file is 150 MB. The limit is 100 MB.")).toBeOnTheScreen();
    expect(upload).not.toHaveBeenCalled();
  });

  test("adds a store reference from a pasted link", async () => {
    const app = await openCatalog();
    await chooseSource(/^Google Play app/);

    await fillField("Name", "Firefox");
    await fillField(/^Link or package name/, "https://play.google.com/store/apps/details?id=org.mozilla.firefox&hl=en");
    await pressButton("Add to catalog");

    await screen.findByRole("button", { name: /^Firefox · / });
    expect(findLastBody(app, "post")).toMatchObject({ packageName: "org.mozilla.firefox", fileId: null });
  });

  test("keeps the input when saving fails", async () => {
    const app = await openCatalog({ catalog: [createCatalogApp()] });
    app.standIn.failRoute("patch", "/catalog-apps/{id}", createProblem(500, "internal_error"));
    await pressButton(/^Stock Count · /);

    await fillField("Name", "Stock");
    await pressButton("Save");

    expect(await screen.findByText("The server had a problem. Try again.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Stock");
  });

  test("shows why the server refused the default configuration", async () => {
    const app = await openCatalog({ catalog: [createCatalogApp()] });
    const errors = [{ field: "managedConfig", message: "must not repeat a key" }];
    app.standIn.failRoute("patch", "/catalog-apps/{id}", createProblem(400, "invalid_request", { errors }));
    await pressButton(/^Stock Count · /);

    await fillField("Name", "Stock");
    await pressButton("Save");

    expect(await screen.findByText("Must not repeat a key.")).toBeOnTheScreen();
  });

  test("refuses another app's installer as a newer version", async () => {
    const app = await openCatalog({ catalog: [createCatalogApp({ packageName: "com.fieldops.other" })] });
    offerFile(app);
    await pressButton(/^Stock Count · /);

    await pressButton("Publish a newer version");

    expect(await screen.findByText(/^This file is another app/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Publish version" })).toBeDisabled();
  });

  test("removes an app after a confirmation", async () => {
    await openCatalog({ catalog: [createCatalogApp()] });
    await pressButton(/^Stock Count · /);

    await pressButton("Remove from catalog");
    await pressButton("Remove app");

    expect(await screen.findByText("No apps yet")).toBeOnTheScreen();
  });
});

describe("a device's apps", () => {
  async function openDeviceApps(installedApps, { commands = [], catalog = [], ...deviceFields } = {}) {
    const device = createDevice(deviceFields);
    const app = await renderApp({
      state: {
        devices: [device],
        apps: createAppRouteState({ catalog, inventories: { [device.id]: installedApps } }),
        commands: commands.map((command) => createCommand({ ...command, deviceId: device.id })),
      },
    });
    await userEvent.press(await screen.findByText(device.name));
    await screen.findByRole("button", { name: "More actions" });
    await pressButton("Apps");
    return app;
  }

  test("are searched by package name in any letter case", async () => {
    await openDeviceApps([createDeviceApp(), CHROME]);
    await screen.findByText("Stock Count");

    await fillField("Search name or package", "ANDROID ");

    await waitFor(() => expect(screen.queryByText("Stock Count")).not.toBeOnTheScreen());
    expect(screen.getByText("Chrome")).toBeOnTheScreen();
  });

  test("an unmanaged app cannot be uninstalled", async () => {
    await openDeviceApps([CHROME]);

    await pressButton(/^Chrome · /);

    expect(screen.getByRole("button", { name: /^Uninstall, Only apps installed from the catalog/ })).toBeDisabled();
  });

  test("a managed app is uninstalled after a confirmation", async () => {
    const app = await openDeviceApps([createDeviceApp()]);
    await pressButton("Stock Count · Version 4.0 · Managed");

    await pressButton("Uninstall");
    await pressButton("Uninstall app");

    expect(await screen.findByText("Uninstall waiting for the device")).toBeOnTheScreen();
    expect(findLastBody(app, "post")).toMatchObject({ type: "uninstallApp", payload: { packageName } });
  });

  test("a catalog app is installed from the list that Install opens", async () => {
    const catalogApp = createCatalogApp();
    const app = await openDeviceApps([CHROME], { catalog: [catalogApp] });
    await screen.findByText("Chrome");
    await pressButton("Install");

    await pressButton("Install Stock Count");

    expect(await screen.findByText("Install waiting for the device")).toBeOnTheScreen();
    expect(findLastBody(app, "post")).toMatchObject({ type: "installApp", payload: { catalogAppId: catalogApp.id } });
  });

  test("an added setting is sent as the app's managed configuration", async () => {
    const app = await openDeviceApps([createDeviceApp()]);
    await pressButton(/^Stock Count · /);
    await pressButton(/^Managed configuration/);
    await pressButton("Add setting");
    await fillField("Key", "scan_sound");
    await fillField("Value", "true");
    await pressButton("Done");

    await pressButton("Send to device");

    const payload = { packageName, managedConfig: [{ key: "scan_sound", value: "true" }] };
    await waitFor(() => expect(findLastBody(app, "post")).toMatchObject({ type: "setAppConfig", payload }));
  });

  test("configuring says that it needs a fully managed device", async () => {
    await openDeviceApps([CHROME], { blockedCommands: [{ type: "setAppConfig", reason: "needs_device_owner" }] });

    await pressButton(/^Chrome · /);

    expect(screen.getByRole("button", { name: /^Managed configuration, .*fully managed device/ })).toBeDisabled();
  });

  test.each([
    [{ state: "running", progress: { phase: "transferring", transferredBytes: 1e6, totalBytes: 2e6 } }, /1 MB of 2 MB/],
    [{ state: "running", progress: { phase: "waitingForUser" } }, /^Waiting for the device user/],
    [{ state: "failed", errorCode: "app_signature_mismatch" }, /^Install failed\. It is signed with a different key/],
  ])("an install shows the report %j live", async (report, expectedText) => {
    const install = { type: "installApp", subject: "Stock Count", state: "queued", payload: { packageName } };
    const { standIn } = await openDeviceApps([CHROME], { commands: [install] });
    await screen.findByText("Install waiting for the device");

    await act(async () => stepCommand(standIn, standIn.state.commands[0].id, report));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test("stay listed offline, where Update is disabled", async () => {
    const update = { catalogAppId: createCatalogApp().id, versionCode: 5, versionName: "5.0" };
    const app = await openDeviceApps([createDeviceApp({ update })]);
    await screen.findByText("Stock Count");

    await app.setConnected(false);

    expect(await screen.findByRole("button", { name: "Update Stock Count" })).toBeDisabled();
  });
});
