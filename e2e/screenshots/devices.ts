import { captureScreenshots, captureWithText, expect, test } from "../support/fixtures.ts";
import { SERVER_ERROR_TEXT, holdThenFailRequests, reloadWithoutCache } from "../support/heldRequests.ts";
import { startSelection } from "../support/policySteps.ts";
import { enrollScriptedFleet } from "../support/scriptedFleet.ts";
import { getButton, getDeviceRow } from "../support/steps.ts";

const DEVICE_LIST_URL = /\/devices(\/counts)?(\?|$)/;

test("an organization without devices", async ({ consolePage: page }) => {
  await captureWithText(page, "No devices yet", "empty");

  await page.context().setOffline(true);
  await captureWithText(page, /^Offline · Last updated/, "empty-offline");
});

test("the list, its filters and airplane mode", async ({ server, admin, openConsole }) => {
  await enrollScriptedFleet(server, admin);
  const page = await openConsole();
  await captureWithText(page, "Field Ops · 6 devices", "list");

  await getButton(page, "Status").click();
  await captureScreenshots(page, "status-filter");
  await page.getByRole("radio", { name: "All", exact: true }).click();

  await getButton(page, "Group").click();
  await captureScreenshots(page, "group-filter");
  await page.getByRole("radio", { name: "All", exact: true }).click();

  await page.getByRole("checkbox", { name: "2 Non-compliant" }).click();
  await expect(page.getByText("Lobby kiosk")).toBeHidden();
  await captureScreenshots(page, "non-compliant");

  await page.getByRole("searchbox").fill("forklift");
  await captureWithText(page, "No results", "no-results");

  await getButton(page, "Clear filters").click();
  await expect(page.getByText("Lobby kiosk")).toBeVisible();
  await page.context().setOffline(true);
  await captureWithText(page, /^Offline · Last updated/, "offline");

  await startSelection(page, "Dock 3 scanner");
  await captureScreenshots(page, "selection-offline");
});

test("the list while it loads and after it failed", async ({ consolePage: page, browserLog }) => {
  browserLog.allowStatus(500);
  const failRequests = await holdThenFailRequests(page, DEVICE_LIST_URL);
  await reloadWithoutCache(page);
  await expect(page.getByLabel("Loading devices")).toBeVisible();
  await captureScreenshots(page, "loading");

  failRequests();
  await captureWithText(page, SERVER_ERROR_TEXT, "error");
});

test("pending and retired devices after a refresh failed", async ({ server, admin, browserLog, openConsole }) => {
  browserLog.allowStatus(500);
  const { kiosk, van12 } = await enrollScriptedFleet(server, admin);
  await admin.api.POST("/devices/{id}/retire", { params: { path: { id: kiosk.id } } });
  const page = await openConsole();
  await page.getByRole("searchbox").fill("l");
  await expect(getDeviceRow(page, "Yard lead")).toBeVisible();
  await expect(getDeviceRow(page, "Dock 3 scanner")).toBeHidden();
  const failRequests = await holdThenFailRequests(page, DEVICE_LIST_URL);
  failRequests();
  await admin.api.PATCH("/devices/{id}", { params: { path: { id: van12.id } }, body: { name: "Van 13" } });
  await captureWithText(page, "This may be out of date", "stale");
});

test("selection and a bulk action", async ({ server, admin, openConsole }) => {
  await enrollScriptedFleet(server, admin);
  const page = await openConsole();
  await startSelection(page, "Dock 3 scanner");
  await captureScreenshots(page, "selection");

  await getButton(page, "Select all 6").click();
  await getButton(page, "Reboot").click();
  await captureScreenshots(page, "bulk-confirmation");
  await getButton(page, "Reboot 6").click();
  await captureWithText(page, "2 devices skipped", "bulk-outcome");
});
