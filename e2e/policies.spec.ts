import { expect, test } from "./support/fixtures.ts";
import { createPolicy, getChange, getSwitch, openPolicy, saveDraft } from "./support/policySteps.ts";
import { getButton, getDeviceRow, getVisibleText, openDevice, openTab } from "./support/steps.ts";

const USB_FAULT = { setUsbTransferAllowed: { code: "platform_error", message: "The restriction was refused." } };

test("acceptance 4: a passcode minimum of 8 makes a device with a 4-digit PIN non-compliant", async ({
  consolePage: page,
  enrollDevice,
}) => {
  await enrollDevice({ name: "Van 7", passcode: "2580" });
  await openPolicy(page);

  for (let length = 0; length < 8; length += 1) await getButton(page, "Increase passcode length").click();
  await saveDraft(page);
  await getButton(page, "Back").click();
  await openTab(page, "Devices");

  await expect(getDeviceRow(page, "Van 7")).toHaveAccessibleName(/Non-compliant: passcode/);
  await openDevice(page, "Van 7");
  await expect(
    getVisibleText(page, "needs at least 8 characters. Ask the device user to set a longer passcode."),
  ).toBeVisible();
});

test("a reviewed change reaches the device and shows in the rollout", async ({ consolePage: page, enrollDevice }) => {
  const device = await enrollDevice();
  await openPolicy(page);
  await getSwitch(page, "Camera").click();

  await getButton(page, "Review and save").click();
  await expect(getChange(page, "Camera: from Allowed to Blocked")).toBeVisible();
  await expect(page.getByText("Version 2 · Goes to 1 device")).toBeVisible();
  await getButton(page, "Save").click();

  await expect.poll(() => device.store.getState().restrictions.cameraAllowed).toBe(false);
  await expect(getButton(page, /^Applied on 1 of 1 device/)).toBeVisible();
});

test("a conflict shows the other change, and combining keeps both", async ({ admin, consolePage: page }) => {
  await openPolicy(page);
  await getSwitch(page, "Camera").click();
  await admin.updateDefaultPolicy({ lockTimeoutSec: 60 });

  await getButton(page, "Compare").click();
  await expect(getChange(page, "Screen lock timeout: from 5 minutes to 1 minute")).toBeVisible();
  await getButton(page, "Combine and review").click();
  await getButton(page, "Save").click();

  await expect
    .poll(() => admin.getDefaultPolicy())
    .toMatchObject({ version: 3, lockTimeoutSec: 60, cameraAllowed: false });
});

test("restoring an old version saves its settings as a new version", async ({ admin, openConsole }) => {
  await admin.updateDefaultPolicy({ usbTransferAllowed: false });
  const page = await openConsole();
  await openPolicy(page);

  await getButton(page, "Version history").click();
  await getButton(page, "Load version 1 as draft").click();
  await saveDraft(page);

  expect(await admin.getDefaultPolicy()).toMatchObject({ version: 3, usbTransferAllowed: true });
});

test("the rollout names the device that failed and the reason", async ({ consolePage: page, enrollDevice }) => {
  const device = await enrollDevice({ name: "Van 7" });
  device.store.setState({ faults: USB_FAULT });
  await openPolicy(page);
  await getSwitch(page, "USB file transfer").click();
  await saveDraft(page);

  await getButton(page, "Applied on 0 of 1 device · 1 failed").click();

  const reason = "Android refused the request. The device reported: The restriction was refused.";
  await expect(getButton(page, `Van 7, ${reason}`)).toBeVisible();
});

test("a taken name is refused beside the field", async ({ consolePage: page, browserLog }) => {
  browserLog.allowStatus(409);
  await openTab(page, "Policies");
  await getButton(page, "New policy").click();

  await page.getByRole("textbox", { name: "Policy name" }).fill("Default policy");
  await getButton(page, "Create policy").click();

  await expect(page.getByText("That name is already in use.")).toBeVisible();
});

test("a policy assigned on the detail screen is enforced by the device", async ({
  admin,
  consolePage: page,
  enrollDevice,
}) => {
  const device = await enrollDevice({ name: "Van 7" });
  await createPolicy(admin, { name: "Drivers", lockTimeoutSec: 30 });
  await openDevice(page, "Van 7");

  await getButton(page, /^Default policy, /).click();
  await page.getByRole("menuitem", { name: "Change policy" }).click();
  await page.getByRole("radio", { name: /^Drivers/ }).click();
  await getButton(page, "Assign policy").click();

  await expect(getButton(page, "Drivers, Version 1 applied")).toBeVisible();
  expect(device.store.getState().restrictions.lockTimeoutSec).toBe(30);
});
