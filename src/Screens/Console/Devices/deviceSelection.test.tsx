import { expect, test } from "@jest/globals";
import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { createDevice } from "../../../../dev/StandIn/fixtures.ts";
import { renderApp } from "../../../../dev/Testing/renderApp.tsx";
import { pressAndroidBack, pressButton, pressControl } from "../../../../dev/Testing/userActions.ts";

const van7 = createDevice({ name: "Van 7" });
const van12 = createDevice({ name: "Van 12" });
const scanner = createDevice({ name: "Dock 3 scanner", status: "offline" });

async function selectVan7(state = {}) {
  const app = await renderApp({ state: { devices: [scanner, van12, van7], ...state } });
  await userEvent.longPress(await screen.findByRole("button", { name: /^Van 7 · / }));
  await screen.findByText("1 selected");
  return app;
}

function listBulkRequests({ standIn }) {
  return standIn.requests.filter(({ path }) => path === "/bulk-actions").map(({ body }) => body);
}

async function waitForSelectionEnd() {
  await waitFor(() => expect(screen.queryByRole("button", { name: "Clear selection" })).toBeNull());
}

test("the picked devices go in one request", async () => {
  const app = await selectVan7();
  await pressControl("checkbox", /^Van 12 · /);

  await pressButton("Lock");
  await pressButton("Lock 2");

  await waitForSelectionEnd();
  expect(listBulkRequests(app)).toMatchObject([
    { selection: { type: "devices", deviceIds: [van7.id, van12.id] }, action: { type: "lock" } },
  ]);
});

test("all that match are sent as the filter and the devices that were deselected", async () => {
  const app = await selectVan7();
  await pressControl("checkbox", "2 Active");
  await pressButton("Select all 2");
  await pressControl("checkbox", /^Van 12 · /);

  await pressButton("Ring");
  await pressButton("Ring 1");

  await waitForSelectionEnd();
  expect(listBulkRequests(app)[0].selection).toEqual({
    type: "filter",
    filter: { status: "active" },
    excludedDeviceIds: [van12.id],
  });
});

test("a selection of all that match ends when the filter changes", async () => {
  await selectVan7();
  await pressButton("Select all 3");

  await pressControl("checkbox", "2 Active");

  await waitForSelectionEnd();
});

test("confirming again after a failure repeats the idempotency key", async () => {
  const app = await selectVan7();
  const restoreRoute = app.standIn.failRoute("post", "/bulk-actions");
  await pressButton("Reboot");
  await pressButton("Reboot 1");
  await screen.findByText("The server had a problem. Try again.");
  restoreRoute();

  await pressButton("Reboot 1");

  await waitForSelectionEnd();
  const [first, second] = listBulkRequests(app);
  expect(second.id).toBe(first.id);
});

test("skipped devices are listed by reason", async () => {
  const skipped = [{ reason: "needs_device_owner", count: 30, deviceNames: ["Van 7", "Van 12"] }];
  await selectVan7({ bulkOutcome: { appliedCount: 1, skipped } });

  await pressButton("Reboot");
  await pressButton("Reboot 1");

  expect(await screen.findByText("Not fully managed · 30")).toBeVisible();
  expect(screen.getByText("Van 7, Van 12 and 28 more")).toBeVisible();
});

test("Android Back ends the selection", async () => {
  await selectVan7();

  await pressAndroidBack();

  await waitForSelectionEnd();
});

test("bulk actions are disabled while offline", async () => {
  const { setConnected } = await selectVan7();

  await setConnected(false);

  expect(screen.getByRole("button", { name: "Lock" })).toBeDisabled();
});
