import { expect, jest, test } from "@jest/globals";
import { act, screen, userEvent, waitFor } from "@testing-library/react-native";
import { AppState } from "react-native";
import { createDevice } from "../../dev/StandIn/fixtures.ts";
import { createProblem } from "../../dev/StandIn/route.ts";
import { renderApp } from "../../dev/Testing/renderApp.tsx";
import { QUERY_CACHE_KEY } from "./queryPersistence.ts";

async function openSettings() {
  const app = await renderApp();
  await userEvent.press(await screen.findByRole("tab", { name: "Settings" }));
  return app;
}

function renameOrganization({ standIn }, name) {
  standIn.state.account.membership.organization.name = name;
}

function waitForStoredAccount({ services }) {
  return waitFor(async () => expect(await services.storage.getItem(QUERY_CACHE_KEY)).toContain("Field Ops"));
}

async function rejectSession({ standIn }) {
  standIn.failRoute("get", "/account", createProblem(401, "unauthorized"));
  standIn.publishChange("organization");
  await screen.findByRole("heading", { name: "Sign in" });
}

function changeAppState(state) {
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

  await userEvent.press(await screen.findByRole("tab", { name: "Settings" }));
  expect(screen.getByText("Field Ops")).toBeOnTheScreen();
});

test("offers Retry when it starts offline with nothing stored", async () => {
  const { standIn } = await renderApp({ prepare: (phone) => phone.standIn.setReachable(false) });
  await screen.findByRole("heading", { name: "Offline" });
  standIn.setReachable(true);

  await userEvent.press(screen.getByRole("button", { name: "Retry" }));

  expect(await screen.findByRole("tab", { name: "Settings" })).toBeOnTheScreen();
});

test("a 401 signs out and says why", async () => {
  const app = await openSettings();

  await rejectSession(app);

  expect(screen.getByText("You were signed out")).toBeOnTheScreen();
});

test("a 401 removes the stored cache", async () => {
  const app = await openSettings();
  await waitForStoredAccount(app);

  await rejectSession(app);

  expect(await app.services.storage.getItem(QUERY_CACHE_KEY)).toBeNull();
});
