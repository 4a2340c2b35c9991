import { expect, test } from "@jest/globals";
import { fireEvent, screen, userEvent } from "@testing-library/react-native";
import { createPolicy } from "../../../../dev/StandIn/fixtures.ts";
import { createGeofence } from "../../../../dev/StandIn/locationFixtures.ts";
import { createProblem } from "../../../../dev/StandIn/route.ts";
import { renderApp } from "../../../../dev/Testing/renderApp.tsx";
import { pressButton } from "../../../../dev/Testing/userActions.ts";

async function openTab(name, state) {
  const app = await renderApp({ state });
  await userEvent.press(await screen.findByRole("tab", { name }));
  return app;
}

async function openEditor(buttonName, state) {
  const app = await openTab("Map", state);
  await pressButton("Geofences");
  await pressButton(buttonName);
  return app;
}

async function fillFields(values) {
  for (const [label, text] of Object.entries(values)) await fireEvent.changeText(screen.getByLabelText(label), text);
}

async function fillNewGeofence(values = {}) {
  const app = await openEditor("New geofence");
  await fillFields({ Name: "Depot", Latitude: "52,09", Longitude: "5,12", ...values });
  return app;
}

function createStateWithUsedGeofence() {
  const geofence = createGeofence();
  return {
    geofences: [geofence],
    policies: [createPolicy({ name: "Drivers", locationIntervalMin: 5, geofenceIds: [geofence.id] })],
  };
}

test("saves coordinates that were typed with a decimal comma", async () => {
  const { standIn } = await fillNewGeofence({ "Radius in metres": "1 500" });

  await pressButton("Save geofence");

  await screen.findByText(/Alert on leaving · 1.5 km/);
  expect(standIn.state.geofences).toMatchObject([{ name: "Depot", lat: 52.09, lng: 5.12, radiusM: 1500 }]);
});

test("an ambiguous coordinate gets a message and is not saved", async () => {
  const { standIn } = await fillNewGeofence({ Latitude: "1.234,5" });

  await pressButton("Save geofence");

  expect(await screen.findByText(/can be read in more than one way/)).toBeOnTheScreen();
  expect(standIn.state.geofences).toEqual([]);
});

test("a pasted pair fills both coordinates", async () => {
  await openEditor("New geofence");

  await fillFields({ Latitude: "-33.8688, 151.2093" });

  expect(screen.getByLabelText("Latitude")).toHaveDisplayValue("-33.8688");
  expect(screen.getByLabelText("Longitude")).toHaveDisplayValue("151.2093");
});

test("switching policy requires a policy", async () => {
  await fillNewGeofence();
  await userEvent.press(screen.getByRole("radio", { name: /^Switch policy/ }));

  await pressButton("Save geofence");

  expect(await screen.findByText("Choose the policy to switch to.")).toBeOnTheScreen();
});

test("a refused name stays in the form with the reason", async () => {
  const { standIn } = await fillNewGeofence();
  standIn.failRoute("post", "/geofences", createProblem(409, "name_taken"));

  await pressButton("Save geofence");

  expect(await screen.findByText("That name is already in use.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Depot");
});

test("leaving with edits asks first", async () => {
  await fillNewGeofence();

  await pressButton("Back");

  expect(screen.getByRole("button", { name: "Discard" })).toBeOnTheScreen();
});

test("an edit names the policy that gets a new version", async () => {
  await openEditor(/^Depot/, createStateWithUsedGeofence());

  await pressButton("Increase radius");

  expect(await screen.findByText("Saving sends a new version of Drivers.")).toBeOnTheScreen();
});

test("a confirmed deletion returns to the list without the geofence", async () => {
  await openEditor(/^Depot/, createStateWithUsedGeofence());
  await pressButton("Delete");

  await pressButton("Delete geofence");

  expect(await screen.findByText("No geofences yet")).toBeOnTheScreen();
});

test("the policy editor refuses a geofence while location reporting is off", async () => {
  await openTab("Policies", { geofences: [createGeofence()] });

  await pressButton(/^Default policy/);

  expect(await screen.findByRole("button", { name: "Add geofence, Turn on location reporting first" })).toBeDisabled();
});

test("the policy editor's review names a removed geofence", async () => {
  await openTab("Policies", createStateWithUsedGeofence());
  await pressButton(/^Drivers/);
  await pressButton("Remove Depot");

  await pressButton("Review and save");

  expect(await screen.findByLabelText("Geofences: from Depot to None")).toBeOnTheScreen();
});
