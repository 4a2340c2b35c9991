import type { Page } from "@playwright/test";
import { DEFAULT_POSITION as DEPOT } from "../../dev/Simulator/deviceState.ts";
import { readData } from "../../src/Api/client.ts";
import { captureScreenshots, captureWithText } from "../support/fixtures.ts";
import { holdThenFailRequests, SERVER_ERROR_TEXT } from "../support/heldRequests.ts";
import { test } from "../support/locatedFleet.ts";
import { openPolicy, signInAgain } from "../support/policySteps.ts";
import { LONG_DEVICE_NAME } from "../support/scriptedFleet.ts";
import { createGeofence } from "../support/scriptedLocations.ts";
import { getButton, openDevice, openTab } from "../support/steps.ts";

const GEOFENCES_URL = /\/geofences/;

async function openGeofences(page: Page): Promise<Page> {
  await openTab(page, "Map");
  await getButton(page, "Geofences").click();
  return page;
}

test("the list without geofences", async ({ browserLog, consolePage: page }) => {
  browserLog.allowStatus(500);
  const failRequests = await holdThenFailRequests(page, GEOFENCES_URL);
  await openGeofences(page);
  await captureScreenshots(page, "loading");
  failRequests();
  await captureWithText(page, "Retry", "error");
  await page.unrouteAll();
  await getButton(page, "Retry").click();
  await captureWithText(page, "No geofences yet", "empty");
  await getButton(page, "New geofence").click();
  await captureWithText(page, "No device has reported", "editor-without-devices");
});

test("a save that fails", async ({ admin, browserLog, consolePage: page }) => {
  browserLog.allowStatus(500);
  await createGeofence(admin, { lat: 52.31, lng: 4.76, name: LONG_DEVICE_NAME, radiusM: 20_000 });
  await openGeofences(page);
  await getButton(page, /^Northern/).click();
  const failRequests = await holdThenFailRequests(page, GEOFENCES_URL, "PUT");
  await getButton(page, "Save geofence").click();
  await captureScreenshots(page, "editor-saving");
  failRequests();
  await captureWithText(page, SERVER_ERROR_TEXT, "editor-save-failed");
  await getButton(page, "Back").click();
  await page.context().setOffline(true);
  await captureWithText(page, /^Offline · Last updated/, "offline");
  await getButton(page, /^Northern/).click();
  await captureWithText(page, "Tap the map to move the centre", "editor-offline");
});

test("the geofence list and editor", async ({ admin, fleet: _, consolePage }) => {
  await createGeofence(admin, { lat: 52.31, lng: 4.76, name: LONG_DEVICE_NAME, radiusM: 2500, trigger: "enter" });
  const page = await openGeofences(consolePage);
  await captureWithText(page, "In Warehouse policy", "list");
  await getButton(page, "New geofence").click();
  await captureWithText(page, "Tap the map to place the centre", "editor-new");
  await getButton(page, "Use a device’s last location").click();
  await captureWithText(page, "Centre on a device", "device-picker");
  await getButton(page, /^Van 12/).click();
  await page.getByRole("textbox", { name: "Radius in metres" }).fill("20");
  await page.getByRole("textbox", { name: "Latitude" }).fill("52,09,5");
  await page.getByRole("radio", { name: /^Switch policy/ }).click();
  await getButton(page, "Save geofence").click();
  await page.getByRole("textbox", { name: "Longitude" }).evaluate((field) => field.scrollIntoView({ block: "center" }));
  await captureScreenshots(page, "editor-field-errors");
  await getButton(page, /^No policy chosen/).scrollIntoViewIfNeeded();
  await captureWithText(page, "Choose the policy to switch to.", "editor-rule-error");
  await getButton(page, /^No policy chosen/).click();
  await captureScreenshots(page, "alternate-policy");
  await page.getByRole("radio", { name: /^Warehouse policy/ }).click();
  await getButton(page, "Back").click();
  await captureScreenshots(page, "discard");
  await getButton(page, /^Discard/).click();
  await getButton(page, /^Depot/).click();
  await getButton(page, "Increase radius").click();
  await captureWithText(page, "Saving sends a new version", "editor");
  await getButton(page, "Delete").click();
  await captureWithText(page, "Delete Depot?", "delete");
});

test("a geofence draft after an expired sign-in", async ({
  server,
  admin,
  depotId: _,
  consolePage: page,
  browserLog,
}) => {
  browserLog.allowStatus(401);
  await openGeofences(page);
  await getButton(page, /^Depot/).click();
  await page.getByRole("textbox", { name: "Name" }).fill("North depot");
  await page.getByRole("textbox", { name: "Radius in metres" }).fill("2000");
  await admin.api.POST("/auth/sign-out");
  await signInAgain(page, server, admin.email);
  await captureWithText(page, "Unsaved draft restored", "draft-restored");
});

test("geofences in the policy editor", async ({ admin, depotId, consolePage: page }) => {
  await createGeofence(admin, { lat: 52.31, lng: 4.76, name: "Airport cargo area", radiusM: 2500, trigger: "enter" });
  await admin.updateDefaultPolicy({ locationIntervalMin: 15, geofenceIds: [depotId] });
  await openTab(page, "Policies");
  await getButton(page, /^Default policy/).click();
  await getButton(page, "Add geofence").evaluate((row) => row.scrollIntoView({ block: "center" }));
  await captureScreenshots(page, "policy-editor");
  await getButton(page, "Add geofence").click();
  await captureWithText(page, "Airport cargo area", "policy-add-geofence");
});

test("a draft whose geofence is deleted", async ({ admin, depotId, consolePage: page }) => {
  await admin.updateDefaultPolicy({ locationIntervalMin: 60 });
  await openPolicy(page);
  await getButton(page, "Add geofence").click();
  await getButton(page, /^Depot/).click();
  await admin.api.DELETE("/geofences/{id}", { params: { path: { id: depotId } } });
  await page.getByText("Deleted geofence").evaluate((row) => row.scrollIntoView({ block: "center" }));
  await captureScreenshots(page, "policy-deleted-geofence");
});

test("a policy's geofences while they load and after that failed", async ({
  admin,
  browserLog,
  depotId,
  consolePage: page,
}) => {
  browserLog.allowStatus(500);
  await admin.updateDefaultPolicy({ locationIntervalMin: 60, geofenceIds: [depotId] });
  const failRequests = await holdThenFailRequests(page, GEOFENCES_URL);
  await openPolicy(page);
  await getButton(page, "Add geofence").click();
  await captureScreenshots(page, "policy-geofences-loading");

  failRequests();
  await captureWithText(page, SERVER_ERROR_TEXT, "policy-geofences-error");
});

test("a device with an alert and an alternate policy", async ({
  server,
  admin,
  fleet: { van12 },
  consolePage: page,
}) => {
  const body = { ...(await admin.getDefaultPolicy()), name: "On the road", geofenceIds: [] };
  const alternate = await readData(admin.api.POST("/policies", { body }));
  const yard = await createGeofence(admin, { ...DEPOT, name: "Yard", action: "altPolicy", altPolicyId: alternate.id });
  await van12.checkIn({ activeGeofenceId: yard.id });
  await server.pool.query(
    `INSERT INTO geofence_crossings (device_id, id, geofence_name, direction, outcome, occurred_at, received_at)
     VALUES ($1, gen_random_uuid(), 'Depot', 'exit', 'alerted', now(), now())`,
    [van12.id],
  );
  await page.getByRole("searchbox").fill("Van 12");
  await openDevice(page, "Van 12");
  await captureWithText(page, "Switched to On the road", "device-detail");
});
