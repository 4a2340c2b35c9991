import { expect, test } from "@jest/globals";
import { act, screen, userEvent, waitFor } from "@testing-library/react-native";
import { createCommand, createDevice } from "../../../../../dev/StandIn/fixtures.ts";
import { createAppRouteState, createCatalogApp, createDeviceApp } from "../../../../../dev/StandIn/Routes/apps.ts";
import { stepCommand } from "../../../../../dev/StandIn/Routes/commands.ts";
import { renderApp } from "../../../../../dev/Testing/renderApp.tsx";
import { pressButton, replaceText } from "../../../../../dev/Testing/userActions.ts";

const packageName = "com.fieldops.stock";
const CHROME = createDeviceApp({ packageName: "com.android.chrome", label: "Chrome", managed: false });

const getLatestCommand = ({ standIn }) => standIn.state.commands[0];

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

test("apps are searched by package name in any letter case", async () => {
  await openDeviceApps([createDeviceApp(), CHROME]);
  await screen.findByText("Stock Count");

  await replaceText("Search name or package", "ANDROID ");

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

  expect(await screen.findByText("Uninstall · Waiting for the device")).toBeOnTheScreen();
  expect(getLatestCommand(app)).toMatchObject({ type: "uninstallApp", payload: { packageName } });
});

test("a catalog app is installed from the list that Install opens", async () => {
  const catalogApp = createCatalogApp();
  const app = await openDeviceApps([CHROME], { catalog: [catalogApp] });
  await screen.findByText("Chrome");
  await pressButton("Install");

  await pressButton("Install Stock Count");

  expect(await screen.findByText("Install · Waiting for the device")).toBeOnTheScreen();
  expect(getLatestCommand(app)).toMatchObject({ type: "installApp", payload: { catalogAppId: catalogApp.id } });
});

test("an added setting is sent as the app's managed configuration", async () => {
  const app = await openDeviceApps([createDeviceApp()]);
  await pressButton(/^Stock Count · /);
  await pressButton(/^Managed configuration/);
  await pressButton("Add setting");
  await replaceText("Key", "scan_sound");
  await replaceText("Value", "true");
  await pressButton("Done");

  await pressButton("Send to device");

  const payload = { packageName, managedConfig: [{ key: "scan_sound", value: "true" }] };
  await waitFor(() => expect(getLatestCommand(app)).toMatchObject({ type: "setAppConfig", payload }));
});

test("configuring says that it needs a fully managed device", async () => {
  await openDeviceApps([CHROME], { blockedCommands: [{ type: "setAppConfig", reason: "needs_device_owner" }] });

  await pressButton(/^Chrome · /);

  expect(screen.getByRole("button", { name: /^Managed configuration, .*fully managed device/ })).toBeDisabled();
});

test.each([
  [{ state: "running", progress: { phase: "transferring", transferredBytes: 1e6, totalBytes: 2e6 } }, /1 of 2 MB/],
  [{ state: "running", progress: { phase: "waitingForUser" } }, /^Waiting for the device user/],
  [{ state: "failed", errorCode: "app_signature_mismatch" }, /^Install failed\. It is signed with a different key/],
])("an install shows the report %j live", async (report, expectedText) => {
  const install = { type: "installApp", subject: "Stock Count", state: "queued", payload: { packageName } };
  const { standIn } = await openDeviceApps([CHROME], { commands: [install] });
  await screen.findByText("Install · Waiting for the device");

  await act(async () => stepCommand(standIn, standIn.state.commands[0].id, report));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test("apps stay listed offline, where Update is disabled", async () => {
  const update = { catalogAppId: createCatalogApp().id, versionCode: 5, versionName: "5.0" };
  const app = await openDeviceApps([createDeviceApp({ update })]);
  await screen.findByText("Stock Count");

  await app.setConnected(false);

  expect(await screen.findByRole("button", { name: "Update Stock Count" })).toBeDisabled();
});
