import { randomUUID } from "node:crypto";
import { expect, test } from "@jest/globals";
import { act, screen, waitFor } from "@testing-library/react-native";
import { createDevice, SERVER_URL } from "../../dev/StandIn/fixtures.ts";
import { createProblem } from "../../dev/StandIn/route.ts";
import { renderApp } from "../../dev/Testing/renderApp.tsx";
import { QUERY_CACHE_KEY } from "./Connection/queryPersistence.ts";
import { startSession } from "./Connection/sessionStore.ts";

async function renderWithStoredDevice() {
  const app = await renderApp({ state: { devices: [createDevice({ name: "Van 7" })] } });
  await waitFor(async () => expect(await app.services.storage.getItem(QUERY_CACHE_KEY)).toContain("Van 7"));
  return app;
}

async function rejectSession({ standIn }) {
  standIn.failRoute("get", "/account", createProblem(401, "unauthorized"));
  standIn.publishChange("organization");
  await screen.findByRole("heading", { name: "Sign in" });
}

function startOtherSession() {
  const session = { id: randomUUID(), serverUrl: SERVER_URL, email: "it@depot.example", token: randomUUID() };
  return act(async () => startSession(session));
}

test("a 401 signs out and says why", async () => {
  const app = await renderApp();
  await screen.findByRole("tab", { name: "Devices" });

  await rejectSession(app);

  expect(screen.getByText("You were signed out")).toBeOnTheScreen();
});

test("a 401 removes the stored cache", async () => {
  const app = await renderWithStoredDevice();

  await rejectSession(app);

  expect(await app.services.storage.getItem(QUERY_CACHE_KEY)).toBeNull();
});

test("a new session shows nothing from a cache that an earlier one left", async () => {
  const { standIn } = await renderWithStoredDevice();
  standIn.holdRoute("get", "/devices");

  await startOtherSession();

  await screen.findByRole("tab", { name: "Devices" });
  expect(screen.queryByText("Van 7")).toBeNull();
});
