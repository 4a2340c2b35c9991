import { GRANTABLE_CAPABILITIES } from "../dev/Simulator/deviceState.ts";
import { expect, test } from "./support/fixtures.ts";
import { createPolicy, startSelection } from "./support/policySteps.ts";
import { getButton, getDeviceRow } from "./support/steps.ts";

test("a policy assigned to all that match reaches only those devices", async ({
  admin,
  consolePage: page,
  enrollDevice,
}) => {
  const devices = [
    await enrollDevice({ name: "Van 7" }),
    await enrollDevice({ name: "Van 12" }),
    await enrollDevice({ name: "Lobby kiosk" }),
  ];
  await createPolicy(admin, { name: "Drivers", cameraAllowed: false });
  await expect(getDeviceRow(page, "Lobby kiosk")).toBeVisible();
  await page.getByRole("searchbox").fill("van");
  await expect(getDeviceRow(page, "Lobby kiosk")).toBeHidden();

  await startSelection(page, "Van 7");
  await getButton(page, "Select all 2").click();
  await getButton(page, "Assign policy").click();
  await page.getByRole("radio", { name: /^Drivers/ }).click();
  await getButton(page, "Assign 2").click();

  await expect
    .poll(() => devices.map(({ store }) => store.getState().restrictions.cameraAllowed))
    .toEqual([false, false, true]);
});

test("a bulk reboot names the device that it skipped and the reason", async ({ consolePage: page, enrollDevice }) => {
  await enrollDevice({ name: "Van 7" });
  await enrollDevice({ name: "Van 12", capabilities: GRANTABLE_CAPABILITIES });

  await startSelection(page, "Van 7");
  await getButton(page, "Select all 2").click();
  await getButton(page, "Reboot").click();
  await getButton(page, "Reboot 2").click();

  const sheet = page.getByRole("dialog");
  await expect(sheet.getByText("Reboot sent to 1 device")).toBeVisible();
  await expect(sheet.getByText("Not fully managed · 1")).toBeVisible();
  await expect(sheet.getByText("Van 12")).toBeVisible();
});

test("a selection moves to a group that is created in the picker", async ({
  admin,
  consolePage: page,
  enrollDevice,
}) => {
  const device = await enrollDevice({ name: "Van 7" });

  await startSelection(page, "Van 7");
  await getButton(page, "Move to group").click();
  await getButton(page, "New group").click();
  await page.getByRole("textbox", { name: "Group name" }).fill("Delivery");
  await getButton(page, "Create").click();
  await getButton(page, "Move 1").click();

  await expect.poll(() => admin.getDevice(device.id)).toMatchObject({ groupName: "Delivery" });
});
