import { createPackage } from "../../dev/Simulator/Apps/packageState.ts";
import { putPackage } from "../../dev/Simulator/Apps/simulatedPackages.ts";
import { GRANTABLE_CAPABILITIES } from "../../dev/Simulator/deviceState.ts";
import type { AdminClient } from "../../dev/Stack/adminClient.ts";
import { addInstallerApp, addStoreApp, publishVersion, sendInstall, STOCK_COUNT } from "../../dev/Stack/catalog.ts";
import { createApk } from "../../server/test/support/apk.ts";
import {
  addSetting,
  chooseFile,
  chooseInstaller,
  getAppRow,
  openCatalog,
  openDeviceApps,
} from "../support/appSteps.ts";
import { captureScreenshots, captureWithText, expect, test } from "../support/fixtures.ts";
import { holdThenFailRequests, SERVER_ERROR_TEXT } from "../support/heldRequests.ts";
import { enrollScriptedDevice } from "../support/scriptedDevice.ts";
import { LONG_DEVICE_NAME } from "../support/scriptedFleet.ts";
import { getButton } from "../support/steps.ts";

const STOCK_COUNT_APK = { ...STOCK_COUNT, paddingBytes: 2_400_000 };
const ROUTE_PLANNER_APK = { packageName: "com.fieldops.routes", label: "Route Planner", versionCode: 2 };
const LONG_NAME_APK = {
  packageName: "com.fieldops.logistics.coldchain.temperaturemonitoring.enterprise",
  label: "Cold Chain Temperature Monitoring and Compliance Reporter II",
  versionCode: 20270110,
  versionName: "2027.01.10-enterprise-release-candidate.4",
};

async function fillCatalog(admin: AdminClient) {
  return {
    stockCount: await addInstallerApp(admin, STOCK_COUNT_APK, [
      { key: "server_url", value: "https://stock.fieldops.example" },
      { key: "scan_sound", value: "true" },
    ]),
    routePlanner: await addInstallerApp(admin, { ...ROUTE_PLANNER_APK, paddingBytes: 900_000 }),
    longName: await addInstallerApp(admin, LONG_NAME_APK),
    firefox: await addStoreApp(admin, "org.mozilla.firefox", "Firefox"),
  };
}

test("adding an installer file", async ({ browserLog, consolePage: page }) => {
  browserLog.allowStatus(400);
  await openCatalog(page);
  await captureWithText(page, "No apps yet", "catalog-empty");

  await chooseInstaller(page, "price-list.pdf", Buffer.from("%PDF-1.7"));
  await captureWithText(page, "isn’t an APK", "add-not-apk");

  const release = Promise.withResolvers<null>();
  await page.route("**/files?*", (route) => release.promise.then(() => route.continue()));
  await chooseFile(page, getButton(page, "Choose another file"), "stock-count-4.0.apk", createApk(STOCK_COUNT_APK));
  await captureWithText(page, "Sending to server", "add-uploading");

  release.resolve(null);
  await page.getByRole("textbox", { name: "Package name" }).fill("com.fieldops.stok");
  await getButton(page, "Add to catalog").click();
  await captureWithText(page, "doesn’t match", "add-package-mismatch");

  await getButton(page, "Add setting").click();
  await captureWithText(page, "Exactly as", "setting");
});

test("the catalog", async ({ admin, consolePage: page }) => {
  await fillCatalog(admin);
  await openCatalog(page);
  await captureWithText(page, "Firefox", "catalog");

  await getButton(page, "Add app").click();
  await captureWithText(page, "Installer file", "add-source");
  await page.getByRole("menuitem", { name: /^Google Play app/ }).click();
  await captureWithText(page, "From Google Play", "add-store");
  await getButton(page, "Back").click();

  await getAppRow(page, "Stock Count").click();
  await captureWithText(page, "Publish a newer version", "edit");
  const newerApk = createApk({ ...STOCK_COUNT_APK, versionCode: 5 });
  await chooseFile(page, getButton(page, "Publish a newer version"), "stock-count-5.0.apk", newerApk);
  await captureWithText(page, "Version 5.0", "publish");
  await getButton(page, "Remove from catalog").click();
  await captureWithText(page, "Remove Stock Count?", "remove");
});

test("an app with a long name that cannot be saved", async ({ admin, browserLog, consolePage: page }) => {
  browserLog.allowStatus(500);
  await fillCatalog(admin);
  await openCatalog(page);
  await getAppRow(page, LONG_NAME_APK.label).click();
  await chooseFile(page, getButton(page, "Publish a newer version"), "routes.apk", createApk(ROUTE_PLANNER_APK));
  await captureWithText(page, "This file is another app", "publish-other-app");

  await getButton(page, "Discard file").click();
  await addSetting(page, "threshold_celsius", "8");
  const failSave = await holdThenFailRequests(page, "**/catalog-apps/*", "PATCH");
  await getButton(page, "Save").click();
  failSave();
  await captureWithText(page, SERVER_ERROR_TEXT, "save-failed");

  await page.context().setOffline(true);
  await getButton(page, "Back").click();
  await getButton(page, "Discard").click();
  await captureWithText(page, "Last updated", "catalog-offline");
});

test("a device with an empty catalog", async ({ enrollDevice, consolePage: page }) => {
  await enrollDevice({ name: "Yard lead", capabilities: GRANTABLE_CAPABILITIES });
  await openDeviceApps(page, "Yard lead");
  await getAppRow(page, "Chrome").click();
  await captureWithText(page, "needs a fully managed device", "actions-unmanaged");
  await getButton(page, "Close sheet").click();

  await getButton(page, "Install").click();
  await captureWithText(page, "The catalog is empty", "install-empty");
});

test("a catalog that loads, fails and has no match", async ({ admin, browserLog, consolePage: page }) => {
  browserLog.allowStatus(500);
  await addStoreApp(admin, "org.mozilla.firefox", "Firefox");
  const failCatalog = await holdThenFailRequests(page, "**/catalog-apps*");
  await openCatalog(page);
  await captureScreenshots(page, "catalog-loading");

  failCatalog();
  await captureWithText(page, SERVER_ERROR_TEXT, "catalog-error");

  await page.unrouteAll();
  await getButton(page, "Retry").click();
  await page.getByRole("searchbox", { name: "Search name or package" }).fill("payroll");
  await captureWithText(page, "No results", "catalog-no-results");
});

test("the apps of a fully managed device", async ({ admin, enrollDevice, openConsole }) => {
  const { stockCount, routePlanner, longName } = await fillCatalog(admin);
  const device = await enrollDevice({ name: "Dock 3 scanner" });
  putPackage(device.store, createPackage(ROUTE_PLANNER_APK.packageName, "Route Planner", { signer: "other" }));
  for (const app of [stockCount, longName, routePlanner]) await sendInstall(admin, device.id, app);
  await publishVersion(admin, stockCount, { ...STOCK_COUNT_APK, versionCode: 5 });
  const page = await openConsole();
  await openDeviceApps(page, "Dock 3 scanner");
  await captureWithText(page, "different key", "device");

  await getButton(page, "Install").click();
  await captureWithText(page, "Firefox", "install");
  await getButton(page, "Back").click();

  await getAppRow(page, "Route Planner").click();
  await captureWithText(page, "Send again", "actions-failed");
  await getButton(page, "Close sheet").click();
  await getAppRow(page, "Stock Count").click();
  await captureWithText(page, "2 settings", "actions");
  await getButton(page, "Uninstall").click();
  await captureWithText(page, "Uninstall Stock Count?", "uninstall");
  await getButton(page, "Cancel").click();

  await getAppRow(page, "Stock Count").click();
  await getButton(page, /^Managed configuration/).click();
  await addSetting(page, "allowed_warehouses", "North, South, Harbour, Airport, ".repeat(4));
  await captureWithText(page, "allowed_warehouses", "config");
  await getButton(page, "Send to device").click();
  await expect(getButton(page, "Update Stock Count")).toBeVisible();

  await page.context().setOffline(true);
  await captureWithText(page, "Last updated", "device-offline");
});

test("installs that are under way", async ({ admin, openConsole }) => {
  const { stockCount, routePlanner, longName, firefox } = await fillCatalog(admin);
  const device = await enrollScriptedDevice(admin, { name: LONG_DEVICE_NAME, model: "Zebra TC58" });
  await device.checkIn({ capabilities: GRANTABLE_CAPABILITIES });
  const page = await openConsole();
  await openDeviceApps(page, LONG_DEVICE_NAME);
  await captureWithText(page, "No apps reported yet", "device-empty");

  const progressByApp = [
    [stockCount, { phase: "transferring", transferredBytes: 1_500_000, totalBytes: 2_400_000 }],
    [routePlanner, { phase: "installing" }],
    [firefox, { phase: "waitingForUser" }],
  ] as const;
  for (const [app, progress] of progressByApp) {
    const { id } = await sendInstall(admin, device.id, app);
    await device.reportCommand(id, { state: "running", progress });
  }
  await sendInstall(admin, device.id, longName);
  await captureWithText(page, "Install · Waiting for the device", "device-progress");

  await getAppRow(page, "Firefox").click();
  await captureWithText(page, "Cancel command", "actions-waiting");
  await getButton(page, "Close sheet").click();
  await getButton(page, "Install").click();
  await captureWithText(page, "In progress", "install-progress");
});

test("installs that are blocked", async ({ admin, openConsole }) => {
  const stockCount = await addInstallerApp(admin, STOCK_COUNT_APK);
  const device = await enrollScriptedDevice(admin, { name: "Van 12", model: "Galaxy XCover7" });
  await device.checkIn();
  const { id } = await sendInstall(admin, device.id, stockCount);
  await device.reportCommand(id, { state: "running" });
  await device.reportCommand(id, { state: "failed", errorCode: "app_blocked" });
  const page = await openConsole();
  await openDeviceApps(page, "Van 12");
  await captureWithText(page, "Play Protect", "install-blocked");

  await admin.sendCommand(device.id, { type: "wipe", payload: {} });
  await captureWithText(page, /^Unavailable while a wipe/, "install-unavailable");
});

test("a device's apps while they load and after that failed", async ({
  browserLog,
  enrollDevice,
  consolePage: page,
}) => {
  browserLog.allowStatus(500);
  const failRequests = await holdThenFailRequests(page, /\/devices\/[^/]+\/apps/);
  await enrollDevice({ name: "Van 12" });
  await openDeviceApps(page, "Van 12");
  await captureScreenshots(page, "device-loading");

  failRequests();
  await captureWithText(page, SERVER_ERROR_TEXT, "device-error");
});
