import type { Page } from "@playwright/test";
import { DEFAULT_POSITION as DEPOT } from "../../dev/Simulator/deviceState.ts";
import { readData } from "../../src/Api/client.ts";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../src/Model/formatTime.ts";
import { offsetCoordinate } from "../../src/Model/geodesy.ts";
import { captureScreenshots, captureWithText, expect, test as baseTest } from "../support/fixtures.ts";
import { enrollScriptedFleet, LONG_DEVICE_NAME, type ScriptedFleet } from "../support/scriptedFleet.ts";
import { createGeofence, insertPoints } from "../support/scriptedLocations.ts";
import { getButton, openDevice, openTab } from "../support/steps.ts";

const VAN_TRACK = [
  { lat: 51.9225, lng: 4.4792, ageMs: 4 * MINUTE_MS },
  { lat: 51.9224, lng: 4.4793, ageMs: 19 * MINUTE_MS },
  { lat: 51.98, lng: 4.62, ageMs: 34 * MINUTE_MS },
  { lat: 52.03, lng: 4.72, ageMs: DAY_MS },
  { lat: 52.07, lng: 4.9, ageMs: DAY_MS + HOUR_MS, accuracyM: 60 },
  { ...DEPOT, ageMs: 2 * DAY_MS },
];

const test = baseTest.extend<{ fleet: ScriptedFleet; depotId: string }>({
  async depotId({ admin }, provide) {
    await provide((await createGeofence(admin, { ...DEPOT, action: "lock" })).id);
  },
  async fleet({ server, admin, depotId }, provide) {
    const fleet = await enrollScriptedFleet(server, admin);
    await server.pool.query("UPDATE policies SET location_interval_min = 15, geofence_ids = $2 WHERE id = $1", [
      (await admin.getDefaultPolicy()).id,
      [depotId],
    ]);
    await insertPoints(server, fleet.van12.id, VAN_TRACK);
    await insertPoints(server, fleet.van7.id, [{ lat: 52.3585, lng: 4.8811, ageMs: 9 * DAY_MS }]);
    await insertPoints(server, fleet.scanner.id, [{ ...offsetCoordinate(DEPOT, 200, 300), accuracyM: 120 }]);
    await insertPoints(server, fleet.kiosk.id, [offsetCoordinate(DEPOT, 220, 110)]);
    await insertPoints(server, fleet.longName.id, [offsetCoordinate(DEPOT, 222, 110)]);
    await provide(fleet);
  },
});

async function openMap(page: Page): Promise<Page> {
  await openTab(page, "Map");
  return page;
}

async function zoomOut(page: Page, stepCount: number): Promise<void> {
  for (let step = 0; step < stepCount; step++) await getButton(page, "Zoom out").click();
}

test("the fleet at several zoom levels", async ({ fleet: _, consolePage }) => {
  const page = await openMap(consolePage);
  await captureWithText(page, "5 devices located", "fleet");
  await getButton(page, /^3 devices/).click();
  await expect(getButton(page, /^2 devices/)).toBeVisible();
  await captureScreenshots(page, "close-in");
  await getButton(page, /^2 devices/).click();
  await captureWithText(page, "2 devices here", "coincident-devices");
  await getButton(page, "Close sheet").click({ position: { x: 10, y: 10 } });
  await getButton(page, "Fit to devices").click();
  await zoomOut(page, 2);
  await captureScreenshots(page, "region");
  await zoomOut(page, 2);
  await captureScreenshots(page, "continent");
  await zoomOut(page, 3);
  await captureScreenshots(page, "world");
});

test("a device's history", async ({ fleet: _, consolePage }) => {
  const page = await openMap(consolePage);
  await getButton(page, "Van 7, Offline").click();
  await captureWithText(page, "Nothing in the last 7 days", "history-empty");
  await getButton(page, "Close history").click();
  await getButton(page, "Van 12, Active").click();
  await captureWithText(page, /^Same place/, "history");
  await page.context().setOffline(true);
  await captureWithText(page, /^Offline · Last updated/, "offline");
});

test("the map without locations", async ({ browserLog, consolePage: page }) => {
  browserLog.allowStatus(500);
  const { promise: isReleased, resolve: release } = Promise.withResolvers<undefined>();
  await page.route("**/locations", async (route) => {
    await isReleased;
    await route.fulfill({ status: 500, contentType: "application/problem+json", json: { code: "internal_error" } });
  });
  await openMap(page);
  await captureScreenshots(page, "loading");
  release(undefined);
  await captureWithText(page, "Retry", "error");
  await page.unrouteAll();
  await getButton(page, "Retry").click();
  await captureWithText(page, "No locations yet", "empty");
  await getButton(page, "Geofences").click();
  await captureWithText(page, "No geofences yet", "geofences-empty");
});

test("the geofence list and editor", async ({ admin, fleet: _, consolePage }) => {
  await createGeofence(admin, { lat: 52.31, lng: 4.76, name: LONG_DEVICE_NAME, radiusM: 2500, trigger: "enter" });
  const page = await openMap(consolePage);
  await getButton(page, "Geofences").click();
  await captureWithText(page, "In Warehouse policy", "geofences");
  await getButton(page, "New geofence").click();
  await captureWithText(page, "Tap the map to place the centre", "editor-new");
  await page.getByRole("textbox", { name: "Latitude" }).fill("52,09,5");
  await page.getByRole("radio", { name: /^Switch policy/ }).click();
  await getButton(page, "Save geofence").click();
  await getButton(page, /^Choose a policy/).scrollIntoViewIfNeeded();
  await captureWithText(page, "Choose the policy to switch to.", "editor-errors");
  await getButton(page, "Back").click();
  await getButton(page, /^Discard/).click();
  await getButton(page, /^Depot/).click();
  await getButton(page, "Increase radius").click();
  await captureWithText(page, "Saving sends a new version", "editor");
  await getButton(page, "Delete").click();
  await captureWithText(page, "Delete Depot?", "delete");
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
  await getButton(page, /^Located/).click();
  await page.getByRole("checkbox", { name: /Moved 8/ }).click();
  await captureScreenshots(page, "device-location");
});
