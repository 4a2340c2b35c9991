import type { Page } from "@playwright/test";
import { DEFAULT_POSITION as DEPOT } from "../dev/Simulator/deviceState.ts";
import { createManualClock } from "../dev/Simulator/manualClock.ts";
import { createFakePushChannel } from "../dev/Simulator/fakePushChannel.ts";
import { enrollRunningDevice, startDevice, type ManagedDevice } from "../dev/Stack/managedDevice.ts";
import { offsetCoordinate } from "../src/Model/Location/geodesy.ts";
import { expect, test as baseTest } from "./support/fixtures.ts";
import { createGeofence } from "./support/scriptedLocations.ts";
import { getButton, getVisibleText, openDevice, openTab } from "./support/steps.ts";

/** A device at the depot whose clock moves only from one fix to the next. */
type Van = ManagedDevice & { synchronize(): Promise<void>; deliverFixes(distancesM: number[]): Promise<void> };

const test = baseTest.extend<{ van: Van }>({
  async van({ admin }, provide) {
    const clock = createManualClock();
    await admin.updateDefaultPolicy({ locationIntervalMin: 5 });
    const device = await startDevice({ clock, pushChannel: createFakePushChannel(), state: { name: "Van 7" } });
    const id = await enrollRunningDevice(admin, device, {});
    const agent = device.runner.getAgent();
    await provide({
      ...device,
      id,
      synchronize: () => agent.synchronize().then(() => agent.waitUntilIdle()),
      async deliverFixes(distancesM) {
        for (const distanceM of distancesM) {
          device.store.setState({ position: { ...DEPOT, ...offsetCoordinate(DEPOT, distanceM, 90) } });
          clock.advance(device.store.getState().locationIntervalMs);
          await agent.waitUntilIdle();
        }
      },
    });
    await device.runner.stop();
  },
});

async function getCenter(page: Page, label: string): Promise<{ x: number; y: number }> {
  const { x, y, width, height } = (await getButton(page, label).boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

test("acceptance 11: leaving a lock-on-exit geofence locks the device and adds an audit entry", async ({
  van,
  consolePage: page,
}) => {
  await openTab(page, "Map");
  await getButton(page, "Geofences").click();
  await getButton(page, "New geofence").click();
  await page.getByRole("textbox", { name: "Name", exact: true }).fill("Depot");
  await getButton(page, "Use a device’s last location").click();
  await getButton(page, /^Van 7/).click();
  await page.getByRole("radio", { name: /^Lock/ }).click();
  await getButton(page, "Save geofence").click();
  await expect(getButton(page, /^Depot/)).toBeVisible();
  await getButton(page, "Back").click();

  await openTab(page, "Policies");
  await getButton(page, /^Default policy/).click();
  await getButton(page, "Add geofence").click();
  await getButton(page, /^Depot/).click();
  await getButton(page, "Review and save").click();
  await getButton(page, /^Save/).click();
  await expect(getButton(page, /^Applied on 0 of 1/)).toBeVisible();
  await van.synchronize();
  await van.deliverFixes([0, 0]);
  expect(van.store.getState().isLocked).toBe(false);

  await van.deliverFixes([2000, 2500]);

  expect(van.store.getState().isLocked).toBe(true);
  await page.reload();
  await getButton(page, "Audit log").click();
  await expect(getVisibleText(page, "Device left Depot and was locked")).toHaveCount(1);
});

test("an alert appears in the open console and stays on the device until it is dismissed", async ({
  admin,
  van,
  consolePage: page,
}) => {
  await admin.updateDefaultPolicy({ geofenceIds: [(await createGeofence(admin, DEPOT)).id] });
  await van.synchronize();
  await expect(page.getByText("Van 7")).toBeVisible();

  await van.deliverFixes([0, 0, 2000, 2500]);

  await expect(page.getByText("Van 7 left Depot")).toBeVisible();
  await openDevice(page, "Van 7");
  await getButton(page, "Dismiss geofence alert").click();
  await expect(page.getByText("Left Depot", { exact: true })).toBeHidden();
});

test("Locate shows the device's current position", async ({ van, consolePage: page }) => {
  van.store.setState({ position: { lat: 48.8584, lng: 2.2945, accuracyM: 5 } });
  await openDevice(page, "Van 7");

  await getButton(page, "Locate").click();
  await expect(getButton(page, /^Locate, Waiting/)).toBeVisible();
  await van.synchronize();

  await expect(getVisibleText(page, "48.85840° N, 2.29450° E")).toBeVisible();
});

test("dragging the map moves its pins, and Fit brings them back", async ({ van: _, consolePage: page }) => {
  await openTab(page, "Map");
  const start = await getCenter(page, "Van 7, Active");

  await page.mouse.move(100, 200);
  await page.mouse.down();
  await page.mouse.move(160, 200, { steps: 12 });
  await expect.poll(async () => (await getCenter(page, "Van 7, Active")).x).toBeGreaterThan(start.x + 40);
  await page.mouse.up();
  await getButton(page, "Fit to devices").click();

  await expect.poll(async () => (await getCenter(page, "Van 7, Active")).x).toBeCloseTo(start.x, 0);
});

test("spreading two fingers zooms in", async ({ van: _, consolePage: page }) => {
  await openTab(page, "Map");
  await getButton(page, "Zoom out").click();
  await expect(page.getByLabel("Scale bar, 100 m")).toBeVisible();
  const session = await page.context().newCDPSession(page);
  const createTouchPoints = (gap: number) => [-gap, gap].map((offset, id) => ({ id, x: 195 + offset, y: 250 }));

  await session.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: createTouchPoints(20) });
  for (let gap = 30; gap <= 180; gap += 10) {
    await session.send("Input.dispatchTouchEvent", { type: "touchMove", touchPoints: createTouchPoints(gap) });
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });

  await expect(page.getByLabel("Scale bar, 20 m")).toBeVisible();
});

test("tapping the editor's map places the centre there", async ({ van: _, consolePage: page }) => {
  await openTab(page, "Map");
  await expect(getButton(page, "Van 7, Active")).toBeVisible();
  await getButton(page, "Geofences").click();
  await getButton(page, "New geofence").click();

  await page.getByTestId("map").filter({ visible: true }).click();

  await expect(page.getByRole("textbox", { name: "Latitude" })).toHaveValue(/^52\.110/);
  await expect(page.getByRole("textbox", { name: "Longitude" })).toHaveValue(/^5\.065/);
});
