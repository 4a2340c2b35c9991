import { DAY_MS } from "../../src/Model/timeUnits.ts";
import { captureScreenshots, captureWithText, expect, test } from "../support/fixtures.ts";
import { SERVER_ERROR_TEXT, holdThenFailRequests } from "../support/heldRequests.ts";
import { addAdmin, createEmail, sendInvite } from "../support/invites.ts";
import { enrollScriptedFleet } from "../support/scriptedFleet.ts";
import { getButton, openTab } from "../support/steps.ts";

async function openAdministrators(page) {
  await openTab(page, "Settings");
  await getButton(page, /^Administrators/).click();
}

test("the audit log and its filters", async ({ admin, advanceTime, openConsole, server }) => {
  const fleet = await enrollScriptedFleet(server, admin);
  await advanceTime(DAY_MS);
  const support = await addAdmin(server, admin);
  await support.sendCommand(fleet.van7.id, { type: "lock", payload: {} });
  const page = await openConsole();
  await getButton(page, "Audit log").click();
  await expect(page.getByRole("heading", { name: "Yesterday" })).toBeVisible();
  await captureScreenshots(page, "audit");

  await getButton(page, "Administrator").click();
  await captureScreenshots(page, "audit-administrator-filter");
  await page.getByRole("radio", { name: "All", exact: true }).click();
  await getButton(page, "Action").click();
  await captureScreenshots(page, "audit-action-filter");
  await page.getByRole("radio", { name: /^Files/ }).click();
  await getButton(page, "Device").click();
  await captureScreenshots(page, "audit-device-filter");
  await page.getByRole("searchbox").fill("forklift");
  await captureWithText(page, /^No device matches/, "audit-device-filter-no-results");
  await getButton(page, "Clear search").click();
  await page.getByRole("radio", { name: /^Northern/ }).click();
  await captureWithText(page, "No results", "audit-no-results");

  await getButton(page, "Clear filters").click();
  await page.context().setOffline(true);
  await captureWithText(page, /^Offline · Last updated/, "audit-offline");
});

test("the audit log while it loads and after it failed", async ({ browserLog, consolePage: page }) => {
  browserLog.allowStatus(500);
  const failRequests = await holdThenFailRequests(page, /\/audit/);
  await getButton(page, "Audit log").click();
  await captureScreenshots(page, "audit-loading");

  failRequests();
  await captureWithText(page, SERVER_ERROR_TEXT, "audit-error");
});

test("the owner's settings", async ({ consolePage: page }) => {
  await openTab(page, "Settings");
  await captureScreenshots(page, "settings");
  await page.getByText("Map data from Natural Earth").scrollIntoViewIfNeeded();
  await captureScreenshots(page, "about");
  await getButton(page, "Sign out").click();
  await captureScreenshots(page, "sign-out");
  await getButton(page, "Cancel").click();

  await getButton(page, /^Rename/).click();
  await captureScreenshots(page, "rename");
  await page.getByLabel("Organization name").fill("Northern Distribution and Cold Chain Logistics Cooperative 2");
  await getButton(page, "Rename").click();
  await captureWithText(page, "Organization renamed", "renamed");
  await page.context().setOffline(true);
  await page.getByText(/^Created on/).evaluate((text) => text.scrollIntoView({ block: "end" }));
  await captureWithText(page, /^Offline · Last updated/, "settings-offline");
});

test("the owner's list of administrators", async ({ admin, advanceTime, openConsole, server }) => {
  const support = await addAdmin(server, admin);
  await sendInvite(admin, createEmail("security"));
  await advanceTime(8 * DAY_MS);
  const invite = await sendInvite(admin, createEmail("northern-distribution-centre-night-shift"));
  const page = await openConsole();
  await openAdministrators(page);
  await captureWithText(page, /^Expired on/, "administrators");

  await getButton(page, "Invite").click();
  await captureScreenshots(page, "invite");
  await getButton(page, "Cancel").click();
  await getButton(page, `Actions for ${support.email}`).click();
  await page.getByRole("menuitem", { name: /^Remove/ }).click();
  await captureScreenshots(page, "remove");
  await getButton(page, "Cancel").click();
  await getButton(page, `Actions for ${invite.email}`).click();
  await captureScreenshots(page, "invite-menu");
  await page.getByRole("menuitem", { name: /^Revoke/ }).click();
  await captureScreenshots(page, "revoke-invite");
  await getButton(page, "Cancel").click();

  await page.context().setOffline(true);
  await captureWithText(page, /^Offline · Last updated/, "administrators-offline");
});

test("administrators while they load and after that failed", async ({ browserLog, consolePage: page }) => {
  browserLog.allowStatus(500);
  const failRequests = await holdThenFailRequests(page, /\/admins\?/);
  await openAdministrators(page);
  await captureScreenshots(page, "administrators-loading");

  failRequests();
  await captureWithText(page, SERVER_ERROR_TEXT, "administrators-error");
});

test("what another administrator sees", async ({ admin, openConsole, server }) => {
  const page = await openConsole(await addAdmin(server, admin));
  await openTab(page, "Settings");
  await captureScreenshots(page, "settings-not-owner");
  await getButton(page, /^Administrators/).click();
  await captureWithText(page, "Only the owner changes this list", "administrators-not-owner");
});

test("the audit log offline, before it was ever loaded", async ({ consolePage: page }) => {
  await expect(page.getByText("No devices yet")).toBeVisible();
  await page.context().setOffline(true);
  await getButton(page, "Audit log").click();
  await captureWithText(page, /^This hasn’t been saved/, "audit-not-saved");
});
