import { expect, test } from "@jest/globals";
import { dehydrate, QueryClient } from "@tanstack/react-query";
import { fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";
import { createDevice, createTimestamp } from "../../../../dev/StandIn/fixtures.ts";
import { createLocationPoint } from "../../../../dev/StandIn/locationFixtures.ts";
import { openDevice } from "../../../../dev/Testing/openDevice.ts";
import { renderApp } from "../../../../dev/Testing/renderApp.tsx";
import { pressButton } from "../../../../dev/Testing/userActions.ts";
import { MAX_STORED_LOCATION_COUNT } from "../../../Api/locations.ts";
import { QUERY_CACHE_KEY } from "../../../Api/Connection/queryPersistence.ts";
import { useSessionStore } from "../../../Api/Connection/sessionStore.ts";
import { DAY_MS } from "../../../Model/timeUnits.ts";

const van = createDevice({ name: "Van 7" });
const vanPoints = [createLocationPoint(), createLocationPoint({ lat: 52.1, recordedAt: createTimestamp(-DAY_MS) })];

async function openMapTab(options) {
  const app = await renderApp(options);
  await userEvent.press(await screen.findByRole("tab", { name: "Map" }));
  return app;
}

async function openMap(state = { devices: [van], locationPoints: { [van.id]: vanPoints } }) {
  const app = await openMapTab({ state });
  await fireEvent(await screen.findByTestId("map"), "layout", { nativeEvent: { layout: { width: 390, height: 700 } } });
  return app;
}

test("a map without locations says how to get them", async () => {
  await openMapTab();

  expect(await screen.findByText(/Turn on location reporting in a policy/)).toBeOnTheScreen();
});

test("a failed load can be retried", async () => {
  let restoreRoute;
  await openMapTab({ prepare: ({ standIn }) => void (restoreRoute = standIn.failRoute("get", "/locations")) });
  await screen.findByRole("button", { name: "Retry" });
  restoreRoute();

  await pressButton("Retry");

  expect(await screen.findByText("No locations yet")).toBeOnTheScreen();
});

test("a pin opens its history by day", async () => {
  await openMap();

  await pressButton("Van 7, Active");

  expect(await screen.findByRole("heading", { name: "Yesterday" })).toBeOnTheScreen();
  expect(screen.getByText("Moved 1.11 km · within 12 m")).toBeOnTheScreen();
});

test("the history links to the device", async () => {
  await openMap();
  await pressButton("Van 7, Active");

  await pressButton("Open Van 7");

  expect(await screen.findByRole("button", { name: "Locate" })).toBeOnTheScreen();
});

test("devices at one position are offered in a list", async () => {
  const scanner = createDevice({ name: "Dock 3 scanner", compliant: false });
  await openMap({ devices: [van, scanner], locationPoints: { [van.id]: vanPoints, [scanner.id]: vanPoints } });

  await pressButton("2 devices, 1 non-compliant");

  expect(screen.getByRole("button", { name: /^Dock 3 scanner, Just now/ })).toBeOnTheScreen();
});

test("a long list of devices at one position can be searched", async () => {
  const devices = Array.from({ length: 21 }, (_, index) => createDevice({ name: `Scanner ${index}` }));
  await openMap({ devices, locationPoints: Object.fromEntries(devices.map(({ id }) => [id, vanPoints])) });
  await pressButton(/^21 devices/);

  await fireEvent.changeText(screen.getByLabelText("Search name"), "scanner 20");

  expect(screen.getByRole("button", { name: /^Scanner \d+, Just now/ })).toHaveTextContent(/Scanner 20/);
});

test("a device's last location opens its history", async () => {
  await renderApp({ state: { devices: [van], locationPoints: { [van.id]: vanPoints } } });
  await userEvent.press(await screen.findByText("Van 7"));

  await pressButton(/^Located just now/);

  expect(await screen.findByRole("heading", { name: "Yesterday" })).toBeOnTheScreen();
});

test("the pins stay while offline", async () => {
  const app = await openMap();

  await app.setConnected(false);

  expect(screen.getByText(/^Offline · Last updated/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Van 7, Active" })).toBeOnTheScreen();
});

test("a history that was never loaded says so while offline", async () => {
  const app = await openMap();
  await app.setConnected(false);

  await pressButton("Van 7, Active");

  expect(await screen.findByText(/^This history isn’t saved on your phone/)).toBeOnTheScreen();
});

test("Locate is disabled with the reason while reporting is off", async () => {
  await openDevice({ blockedCommands: [{ type: "locate", reason: "location_reporting_off" }] });

  expect(screen.getByRole("button", { name: "Locate" })).toBeDisabled();
  expect(screen.getByText(/Location reporting is off/)).toBeOnTheScreen();
});

test("after a restart offline, a large fleet shows its stored part and says so", async () => {
  const devices = Array.from({ length: MAX_STORED_LOCATION_COUNT + 1 }, () => createDevice());
  const app = await openMap({ devices, locationPoints: Object.fromEntries(devices.map(({ id }) => [id, vanPoints])) });
  await waitFor(async () => expect(await app.services.storage.getItem(QUERY_CACHE_KEY)).toContain("recordedAt"));
  await app.setConnected(false);

  await app.restart();

  await userEvent.press(await screen.findByRole("tab", { name: "Map" }));
  expect(await screen.findByText(/^Only the 2,000 most recently located/)).toBeOnTheScreen();
});

test("a fleet that an earlier build stored as a plain list is shown without the server", async () => {
  const earlierClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  earlierClient.setQueryData(["locations", "fleet"], [{ ...createLocationPoint(), ...van }], { updatedAt: 1 });
  const clientState = dehydrate(earlierClient);

  await openMapTab({
    async prepare({ services, standIn }) {
      const buster = `1:${useSessionStore.getState().session.id}`;
      await services.storage.setItem(QUERY_CACHE_KEY, JSON.stringify({ buster, timestamp: 1, clientState }));
      standIn.failRoute("get", "/locations");
    },
  });

  expect(await screen.findByText("1 device located")).toBeOnTheScreen();
});
