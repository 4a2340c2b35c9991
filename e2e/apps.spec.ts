import { answerPackagePrompt, findPackage } from "../dev/Simulator/Apps/simulatedPackages.ts";
import { GRANTABLE_CAPABILITIES } from "../dev/Simulator/deviceState.ts";
import { addInstallerApp, sendInstall, STOCK_COUNT } from "../dev/Stack/catalog.ts";
import { createApk } from "../server/test/support/apk.ts";
import { addSetting, chooseFile, chooseInstaller, getAppRow, openCatalog, openDeviceApps } from "./support/appSteps.ts";
import { expect, test } from "./support/fixtures.ts";
import { getButton, getVisibleText, openTab } from "./support/steps.ts";

test("acceptance 7: installing a catalog app succeeds and lists the app as managed", async ({
  consolePage: page,
  enrollDevice,
}) => {
  const device = await enrollDevice({ name: "Van 12" });
  await openCatalog(page);
  await chooseInstaller(page, "stock-count.apk", createApk(STOCK_COUNT));
  await expect(page.getByRole("textbox", { name: "Package name" })).toHaveValue(STOCK_COUNT.packageName);
  await getButton(page, "Add to catalog").click();
  await openTab(page, "Devices");
  await openDeviceApps(page, "Van 12");

  await getButton(page, "Install").click();
  await getButton(page, "Install Stock Count").click();

  await expect(getButton(page, "Stock Count · Version 4.0 · Managed")).toBeVisible();
  expect(findPackage(device.store, STOCK_COUNT.packageName)?.versionCode).toBe(4);
  await getButton(page, "Back").click();
  await expect(getButton(page, /^Install Stock Count, Succeeded/)).toBeVisible();
});

test("an install that needs the device user says so, and succeeds once they confirm", async ({
  admin,
  consolePage: page,
  enrollDevice,
}) => {
  const device = await enrollDevice({ name: "Yard lead", capabilities: GRANTABLE_CAPABILITIES });
  await openDeviceApps(page, "Yard lead");
  await sendInstall(admin, device.id, await addInstallerApp(admin, STOCK_COUNT));
  await expect(getButton(page, "Stock Count · Waiting for the device user to confirm")).toBeVisible();

  answerPackagePrompt(device.store, true);

  await expect(getButton(page, "Stock Count · Version 4.0 · Managed")).toBeVisible();
});

test("a published version is offered as an update", async ({ admin, consolePage: page, enrollDevice }) => {
  const device = await enrollDevice({ name: "Van 12" });
  await sendInstall(admin, device.id, await addInstallerApp(admin, STOCK_COUNT));
  await openCatalog(page);
  await getAppRow(page, "Stock Count").click();
  const newerApk = createApk({ ...STOCK_COUNT, versionCode: 5 });
  await chooseFile(page, getButton(page, "Publish a newer version"), "stock-count-5.apk", newerApk);
  await getButton(page, "Publish version").click();
  await openTab(page, "Devices");
  await openDeviceApps(page, "Van 12");

  await getButton(page, "Update Stock Count").click();

  await expect(getButton(page, "Stock Count · Version 5.0 · Managed")).toBeVisible();
});

test("an edited managed config reaches the app", async ({ consolePage: page, enrollDevice }) => {
  const device = await enrollDevice({ name: "Van 12" });
  await openDeviceApps(page, "Van 12");
  await getAppRow(page, "Chrome").click();
  await getButton(page, /^Managed configuration/).click();

  await addSetting(page, "HomepageLocation", "https://intranet.fieldops.example");
  await getButton(page, "Send to device").click();

  await expect
    .poll(() => findPackage(device.store, "com.android.chrome")?.managedConfig)
    .toEqual([{ key: "HomepageLocation", value: "https://intranet.fieldops.example" }]);
});

test("a file that is not an APK is refused with the cause", async ({ browserLog, consolePage: page }) => {
  browserLog.allowStatus(400);
  await openCatalog(page);

  await chooseInstaller(page, "price-list.pdf", Buffer.from("%PDF-1.7"));

  await expect(getVisibleText(page, "This file isn’t an APK.")).toBeVisible();
  await expect(getButton(page, "Add to catalog")).toBeDisabled();
});
