import { expect, test } from "@jest/globals";
import { screen, waitFor } from "@testing-library/react-native";
import { ADMIN_EMAIL, createTimestamp } from "../../../../dev/StandIn/fixtures.ts";
import { createProblem } from "../../../../dev/StandIn/route.ts";
import { renderHome } from "../../../../dev/Testing/renderAgent.ts";
import { pressButton } from "../../../../dev/Testing/userActions.ts";

const STORAGE_KEY = "agent.features.audit";

function createUploadEntry(id) {
  const command = { action: "command.succeeded", commandType: "upload", detail: `report-${id}.pdf` };
  return { id, ...command, actorType: "admin", actorName: ADMIN_EMAIL, at: createTimestamp() };
}

const createEntries = (count) => Array.from({ length: count }, (_, index) => createUploadEntry(index));

async function renderLoadedEntry() {
  const app = await renderHome({ server: { auditEntries: createEntries(1) } });
  await screen.findByText("report-0.pdf was added");
  return app;
}

test("a check-in brings new entries", async () => {
  const { standIn } = await renderHome();
  await screen.findByText("No actions yet");
  standIn.state.agent.auditEntries.push(createUploadEntry(1));
  await pressButton("Sync now");
  expect(await screen.findByText("report-1.pdf was added")).toBeOnTheScreen();
});

test("the full list loads its next page", async () => {
  const { standIn } = await renderHome({ server: { auditEntries: createEntries(60) } });
  await pressButton("All actions");
  await pressButton("Load more");
  await waitFor(() => expect(standIn.requests.at(-1).query).toEqual({ cursor: "50" }));
});

test("the full list says when it could not be refreshed", async () => {
  const { standIn } = await renderHome({ server: { auditEntries: createEntries(60) } });
  await pressButton("All actions");
  standIn.failRoute("get", "/agent/audit");
  await pressButton("Load more");
  expect(await screen.findByText("This may be out of date")).toBeOnTheScreen();
});

test("a failed load can be retried", async () => {
  let restoreRoute;
  await renderHome({ prepare: ({ standIn }) => (restoreRoute = standIn.failRoute("get", "/agent/audit")) });
  await screen.findByText("Couldn’t load the actions");
  restoreRoute();
  await pressButton("Retry");
  expect(await screen.findByText("No actions yet")).toBeOnTheScreen();
});

test("the entries show after a restart without a network", async () => {
  const app = await renderLoadedEntry();
  await app.setConnected(false);
  await app.restart();
  expect(await screen.findByText("report-0.pdf was added")).toBeOnTheScreen();
});

test("retirement removes the stored entries", async () => {
  const { standIn, services } = await renderLoadedEntry();
  expect(await services.storage.getItem(STORAGE_KEY)).toContain("report-0.pdf");
  standIn.failRoute("post", "/agent/checkin", createProblem(410, "device_retired"));
  await pressButton("Sync now");
  await screen.findByText("No longer managed");
  expect(await services.storage.getItem(STORAGE_KEY)).toBeNull();
});
