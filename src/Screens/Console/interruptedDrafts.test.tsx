import { describe, expect, test } from "@jest/globals";
import { screen } from "@testing-library/react-native";
import { createDevice } from "../../../dev/StandIn/fixtures.ts";
import { createGeofence } from "../../../dev/StandIn/locationFixtures.ts";
import { createAppRouteState, createCatalogApp, createDeviceApp } from "../../../dev/StandIn/Routes/apps.ts";
import { expireSession, signInAgain } from "../../../dev/Testing/expiredSession.ts";
import { renderApp } from "../../../dev/Testing/renderApp.tsx";
import { pressButton, pressControl, replaceText } from "../../../dev/Testing/userActions.ts";

async function renewSession(app) {
  await expireSession(app);
  await signInAgain(app);
}

describe("the catalog editor after an expired sign-in", () => {
  test("saves the restored edits", async () => {
    const app = await renderApp({ state: { apps: createAppRouteState({ catalog: [createCatalogApp()] }) } });
    await pressControl("tab", "Apps");
    await pressButton(/^Stock Count · /);
    await replaceText("Name", "Stock");
    await renewSession(app);

    await pressButton("Save");

    expect(await screen.findByRole("button", { name: /^Stock · / })).toBeOnTheScreen();
  });

  test("uploads the installer file again and keeps the edited name", async () => {
    const app = await renderApp();
    const file = app.simulator.localFiles.addDocument("stock.apk", 3, async () => new Uint8Array(3));
    app.services.filePicker.pickFiles.mockResolvedValueOnce([file]);
    await pressControl("tab", "Apps");
    await pressButton("Add app");
    await pressControl("menuitem", /^Installer file/);
    await replaceText("Name", "Stock");

    await renewSession(app);

    expect(await screen.findByLabelText("Name")).toHaveDisplayValue("Stock");
    expect(screen.getByText("stock.apk")).toBeVisible();
  });
});

describe("the app configuration editor after an expired sign-in", () => {
  async function addSetting() {
    const device = createDevice();
    const apps = createAppRouteState({ inventories: { [device.id]: [createDeviceApp()] } });
    const app = await renderApp({ state: { devices: [device], apps } });
    await pressButton(new RegExp(`^${device.name} · `));
    await screen.findByRole("button", { name: "More actions" });
    await pressButton("Apps");
    await pressButton(/^Stock Count · /);
    await pressButton(/^Managed configuration/);
    await pressButton("Add setting");
    await replaceText("Key", "api_key");
    await replaceText("Value", "secret");
    await pressButton("Done");
    return app;
  }

  test("sends the restored settings and returns to the device's apps", async () => {
    const app = await addSetting();
    await renewSession(app);

    await pressButton("Send to device");

    await screen.findByRole("button", { name: /^Stock Count · / });
    expect(app.standIn.state.commands[0].payload.managedConfig).toEqual([{ key: "api_key", value: "secret" }]);
  });

  test("asks before discarding the restored settings", async () => {
    await renewSession(await addSetting());
    await screen.findByText("api_key");

    await pressButton("Back");

    expect(await screen.findByText("Discard changes?")).toBeVisible();
  });
});

describe("the geofence editor after an expired sign-in", () => {
  async function renameGeofence() {
    const geofence = createGeofence({ name: "Depot" });
    const app = await renderApp({ state: { geofences: [geofence] } });
    await pressControl("tab", "Map");
    await pressButton("Geofences");
    await pressButton(/^Depot/);
    await replaceText("Name", "Yard");
    return app;
  }

  test("saves the restored edits to the same geofence", async () => {
    const app = await renameGeofence();
    await renewSession(app);

    await pressButton("Save geofence");

    await screen.findByRole("tab", { name: "Map" });
    expect(app.standIn.state.geofences).toMatchObject([{ name: "Yard" }]);
  });

  test("asks before discarding the restored edits", async () => {
    await renewSession(await renameGeofence());
    await screen.findByDisplayValue("Yard");

    await pressButton("Back");

    expect(await screen.findByText("Discard changes?")).toBeVisible();
  });
});
