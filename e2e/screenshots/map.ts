import { randomUUID } from "node:crypto";
import type { Page } from "@playwright/test";
import { offsetCoordinate, type Coordinate } from "../../src/Model/Location/geodesy.ts";
import { captureScreenshots, captureWithText, expect } from "../support/fixtures.ts";
import { holdThenFailRequests } from "../support/heldRequests.ts";
import { test } from "../support/locatedFleet.ts";
import { getScreenshotPath } from "../support/screenshotFiles.ts";
import { LONG_DEVICE_NAME } from "../support/scriptedFleet.ts";
import { createGeofence, insertPoints } from "../support/scriptedLocations.ts";
import { getButton, openDevice, openTab } from "../support/steps.ts";

const FLEET_URL = /:\d+\/locations/;
const HISTORY_URL = /\/devices\/[^/]+\/locations/;
const COLOGNE = { lat: 50.94, lng: 6.96 };

/** Answers the map's request with a device at each position, since enrolling that many would take minutes. */
async function stubFleet(page: Page, positions: Coordinate[]): Promise<void> {
  const fields = { formFactor: "phone", status: "active", accuracyM: 14, recordedAt: new Date().toISOString() };
  const items = positions.map((position, index) => ({
    ...fields,
    ...position,
    id: randomUUID(),
    name: `Scanner ${index + 1}`,
    compliant: index % 400 > 0,
  }));
  await page.route(FLEET_URL, (route) => route.fulfill({ json: { items, nextCursor: null } }));
}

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
  await getButton(page, new RegExp(`^${LONG_DEVICE_NAME}`)).click();
  await captureWithText(page, /^First location/, "history-long-name");
  await getButton(page, "Close history").click();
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
  const failRequests = await holdThenFailRequests(page, FLEET_URL);
  await openMap(page);
  await captureScreenshots(page, "loading");
  failRequests();
  await captureWithText(page, "Retry", "error");
  await page.unrouteAll();
  await getButton(page, "Retry").click();
  await captureWithText(page, "No locations yet", "empty");
});

test("a map that was never loaded, offline", async ({ consolePage: page }) => {
  await expect(page.getByText("No devices yet")).toBeVisible();
  await page.context().setOffline(true);
  await openMap(page);
  await captureWithText(page, "Retry", "offline-unsaved");
});

test("a history that cannot be loaded", async ({ fleet: _, browserLog, consolePage }) => {
  browserLog.allowStatus(500);
  const page = await openMap(consolePage);
  const failRequests = await holdThenFailRequests(page, HISTORY_URL);
  await getButton(page, "Van 12, Active").click();
  await captureScreenshots(page, "history-loading");
  failRequests();
  await captureWithText(page, "Couldn’t load the history", "history-error");
  await page.context().setOffline(true);
  await captureWithText(page, "This history isn’t saved", "history-offline");
});

test("a location that is opened from its device", async ({ fleet: { van12 }, server, consolePage: page }) => {
  await page.getByRole("searchbox").fill("Van 12");
  await openDevice(page, "Van 12");
  await getButton(page, /^Located/).click();
  await page.getByRole("checkbox", { name: /Moved 8/ }).click();
  await captureScreenshots(page, "device-location");
  await server.pool.query("DELETE FROM location_points WHERE device_id = $1", [van12.id]);
  await page.context().setOffline(true);
  await page.context().setOffline(false);
  await captureWithText(page, "No recent location", "device-location-none");
});

test("a fleet on both sides of the antimeridian", async ({ server, admin, fleet, openConsole }) => {
  const taveuni = { lat: -16.8, lng: -179.97 };
  await createGeofence(admin, { ...taveuni, name: "Taveuni", radiusM: 15_000 });
  await server.pool.query("DELETE FROM location_points WHERE device_id = $1", [fleet.van12.id]);
  await insertPoints(server, fleet.van12.id, [
    taveuni,
    { lat: -16.9, lng: 179.9, ageMs: 60_000 },
    { lat: -16.72, lng: 179.7, ageMs: 120_000 },
  ]);
  await insertPoints(server, fleet.van7.id, [{ lat: -36.85, lng: 174.76 }]);
  await insertPoints(server, fleet.scanner.id, [{ lat: -13.83, lng: -171.76 }]);
  await insertPoints(server, fleet.kiosk.id, [{ lat: -41.29, lng: 174.78 }]);
  await insertPoints(server, fleet.longName.id, [{ lat: -21.14, lng: -175.2 }]);
  const page = await openMap(await openConsole());
  await captureWithText(page, "5 devices located", "antimeridian-fleet");
  await getButton(page, "Van 12, Active").click();
  await captureWithText(page, /^First location/, "antimeridian-track");
});

test("many devices at one location", async ({ consolePage: page }) => {
  await stubFleet(
    page,
    Array.from({ length: 45 }, () => COLOGNE),
  );
  await openMap(page);
  await getButton(page, /^45 devices/).click();
  await captureWithText(page, "45 devices here", "device-search");
  await page.getByRole("searchbox", { name: "Search name" }).fill("Forklift");
  await captureWithText(page, "No located device matches", "device-search-no-match");
});

test("a fleet that is too large for the stored cache", async ({ admin, consolePage: page }) => {
  await stubFleet(
    page,
    Array.from({ length: 5000 }, (_, index) => offsetCoordinate(COLOGNE, index * 70, index * 137.5)),
  );
  await openMap(page);
  await captureWithText(page, "5,000 devices located", "large-fleet");
  await page.waitForFunction(() => JSON.stringify(sessionStorage).includes("Scanner"));
  await page.route(`${admin.serverUrl}/**`, (route) => route.abort());
  await page.reload();
  await openMap(page);
  await captureWithText(page, /^Offline · Last updated/, "large-fleet-offline");
});

test("a history in landscape", async ({ fleet: _, consolePage }, testInfo) => {
  await consolePage.setViewportSize({ width: 844, height: 390 });
  const page = await openMap(consolePage);
  await getButton(page, "Van 12, Active").click();
  await expect(page.getByRole("checkbox", { name: /Moved 8/ })).toBeInViewport();
  await page.screenshot({ path: getScreenshotPath(testInfo.file, "history", "landscape") });
});
