import { expect, jest, test } from "@jest/globals";
import { act, screen, waitFor } from "@testing-library/react-native";
import { AppState } from "react-native";
import { createDevice } from "../../../dev/StandIn/fixtures.ts";
import { renderApp } from "../../../dev/Testing/renderApp.tsx";
import { pressButton, pressControl } from "../../../dev/Testing/userActions.ts";
import { QUERY_CACHE_KEY } from "./queryPersistence.ts";

async function openSettings() {
  const app = await renderApp();
  await pressControl("tab", "Settings");
  return app;
}

function renameOrganization({ standIn }, name) {
  standIn.state.account.membership.organization.name = name;
}

function waitForStoredAccount({ services }) {
  return waitFor(async () => expect(await services.storage.getItem(QUERY_CACHE_KEY)).toContain("Field Ops"));
}

function changeAppState(state) {
  AppState.currentState = state;
  return act(async () => {
    for (const [type, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
      if (type === "change") listener(state);
    }
  });
}

test("a change event refetches its topic", async () => {
  const app = await openSettings();

  renameOrganization(app, "Depot");
  app.standIn.publishChange("organization");

  expect(await screen.findByText("Depot")).toBeOnTheScreen();
});

test("refreshes the visible devices after a minute without an event", async () => {
  const device = createDevice({ batteryPct: 82 });
  const { advanceClock } = await renderApp({ state: { devices: [device] } });
  await screen.findByText("82%");
  device.batteryPct = 81;

  await advanceClock(60_000);

  expect(await screen.findByText("81%")).toBeOnTheScreen();
});

test("a server that stops reads as Offline without any action", async () => {
  const { standIn } = await openSettings();

  standIn.setReachable(false);

  expect(await screen.findByText(/^Offline · Last updated/)).toBeOnTheScreen();
});

test("recovers and refetches when the server is back", async () => {
  const app = await openSettings();
  app.standIn.setReachable(false);
  await screen.findByText(/^Offline · Last updated/);
  renameOrganization(app, "Depot");

  app.standIn.setReachable(true);
  await app.advanceClock(1000);

  await screen.findByText("Depot");
  expect(screen.queryByText(/^Offline/)).toBeNull();
});

test("refetches on returning to the foreground", async () => {
  const app = await openSettings();
  await changeAppState("background");
  renameOrganization(app, "Depot");

  await changeAppState("active");

  expect(await screen.findByText("Depot")).toBeOnTheScreen();
});

test("starts from the stored cache in airplane mode", async () => {
  const app = await openSettings();
  await waitForStoredAccount(app);
  await app.setConnected(false);

  await app.restart();

  await pressControl("tab", "Settings");
  expect(screen.getByText("Field Ops")).toBeOnTheScreen();
});

test("offers Retry when it starts offline with nothing stored", async () => {
  const { standIn } = await renderApp({ prepare: (phone) => phone.standIn.setReachable(false) });
  await screen.findByRole("heading", { name: "Offline" });
  standIn.setReachable(true);

  await pressButton("Retry");

  expect(await screen.findByRole("tab", { name: "Settings" })).toBeOnTheScreen();
});
