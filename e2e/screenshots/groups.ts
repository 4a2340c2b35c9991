import { captureScreenshots, captureWithText, test } from "../support/fixtures.ts";
import { SERVER_ERROR_TEXT, holdThenFailRequests, reloadWithoutCache } from "../support/heldRequests.ts";
import { createPolicy } from "../support/policySteps.ts";
import { enrollScriptedFleet } from "../support/scriptedFleet.ts";
import { getButton, openDevice, openTab } from "../support/steps.ts";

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
  await captureScreenshots(page, "menu");
  await page.getByRole("menuitem", { name: "Delete" }).click();
  await captureScreenshots(page, "delete");
  await getButton(page, "Cancel").click();

  await page.context().setOffline(true);
  await captureWithText(page, /^Offline · Last updated/, "offline");
});

test("an organization without groups", async ({ consolePage: page }) => {
  await openTab(page, "Settings");
  await getButton(page, /^Groups/).click();
  await captureWithText(page, "No groups yet", "empty");
});

test("a new group whose request is slow and then fails", async ({ browserLog, consolePage: page }) => {
  browserLog.allowStatus(500);
  await openTab(page, "Settings");
  await getButton(page, /^Groups/).click();
  await getButton(page, "New group").click();
  const failRequests = await holdThenFailRequests(page, /\/groups$/, "POST");
  await page.getByLabel("Group name").fill("Warehouse");
  await getButton(page, "Create").click();
  await captureScreenshots(page, "new-pending");

  failRequests();
  await captureWithText(page, SERVER_ERROR_TEXT, "new-error");
});

test("the list while it loads and after it failed", async ({ browserLog, consolePage: page }) => {
  browserLog.allowStatus(500);
  const failRequests = await holdThenFailRequests(page, /\/groups\?/);
  await reloadWithoutCache(page);
  await openTab(page, "Settings");
  await getButton(page, /^Groups/).click();
  await captureScreenshots(page, "loading");

  failRequests();
  await captureWithText(page, SERVER_ERROR_TEXT, "error");
});
