import { captureScreenshots, expect, test } from "../support/fixtures.ts";
import { createPolicy, startSelection } from "../support/policySteps.ts";
import { enrollScriptedFleet } from "../support/scriptedFleet.ts";
import { getButton, openDevice, openTab } from "../support/steps.ts";

test("selection and a bulk action", async ({ server, admin, openConsole }) => {
  await enrollScriptedFleet(server, admin);
  const page = await openConsole();
  await startSelection(page, "Dock 3 scanner");
  await captureScreenshots(page, "selection");

  await getButton(page, "Select all 6").click();
  await getButton(page, "Reboot").click();
  await captureScreenshots(page, "bulk-confirmation");
  await getButton(page, "Reboot 6").click();
  await expect(page.getByText("2 devices skipped")).toBeVisible();
  await captureScreenshots(page, "bulk-outcome");
});

test("a device's policy and group", async ({ server, admin, openConsole }) => {
  await enrollScriptedFleet(server, admin);
  await admin.createGroup("Northern distribution centre, cold store and returns benches");
  await createPolicy(admin, { name: "Drivers", cameraAllowed: false, locationIntervalMin: 15 });
  const page = await openConsole();
  await openDevice(page, "Dock 3 scanner");
  await getButton(page, /^Warehouse policy, /).click();
  await captureScreenshots(page, "device-policy-menu");
  await page.getByRole("menuitem", { name: "Change policy" }).click();
  await captureScreenshots(page, "policy-picker");
  await page.getByRole("radio", { name: /^Drivers/ }).click();
  await captureScreenshots(page, "assign-policy");
  await getButton(page, "Cancel").click();

  await getButton(page, "Warehouse, Group").click();
  await captureScreenshots(page, "group-picker");
  await getButton(page, "Manage groups").click();
  await captureScreenshots(page, "list");
  await getButton(page, "Actions for Delivery").click();
  await page.getByRole("menuitem", { name: "Delete" }).click();
  await captureScreenshots(page, "delete");
});

test("an organization without groups", async ({ consolePage: page }) => {
  await openTab(page, "Settings");
  await getButton(page, /^Groups/).click();
  await expect(page.getByText("No groups yet")).toBeVisible();
  await captureScreenshots(page, "empty");
});
