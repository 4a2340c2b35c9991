import { expect, test } from "./support/fixtures.ts";
import { getButton, getDeviceRow, getVisibleText, openDevice } from "./support/steps.ts";

test.beforeEach(async ({ enrollDevice, consolePage }) => {
  await enrollDevice({ name: "Van 12" });
  await expect(getDeviceRow(consolePage, "Van 12")).toContainText("Active");
  await consolePage.context().setOffline(true);
});

test("acceptance 12: in airplane mode the console shows cached devices and disables Lock", async ({ consolePage }) => {
  await expect(getVisibleText(consolePage, "Last updated")).toBeVisible();
  await expect(getDeviceRow(consolePage, "Van 12")).toBeVisible();

  await openDevice(consolePage, "Van 12");

  await expect(getButton(consolePage, "Lock")).toBeDisabled();
  await expect(consolePage.getByText("Offline", { exact: true }).filter({ visible: true }).first()).toBeVisible();
});

test("Lock is enabled again when the connection returns", async ({ consolePage }) => {
  await openDevice(consolePage, "Van 12");
  await expect(getButton(consolePage, "Lock")).toBeDisabled();

  await consolePage.context().setOffline(false);

  await expect(getButton(consolePage, "Lock")).toBeEnabled();
});
