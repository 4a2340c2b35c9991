import { randomUUID } from "node:crypto";
import { signIn, signUpOwner } from "../../dev/Stack/adminClient.ts";
import { readData } from "../../src/Api/client.ts";
import { captureScreenshots, expect, test } from "../support/fixtures.ts";
import { enrollScriptedFleet } from "../support/scriptedFleet.ts";
import { getButton, getVisibleText, openTab } from "../support/steps.ts";

const LONG_ORGANIZATION_NAME = "Northern Distribution and Cold Chain Logistics Cooperative 2";

const createEmail = (role) => `${role}-${randomUUID().slice(0, 4)}@fieldops.example`;

function sendInvite(owner, email) {
  return readData(owner.api.POST("/invites", { body: { email, serverUrl: owner.serverUrl } }));
}

async function addAdmin(server, owner, email) {
  const { id } = await sendInvite(owner, email);
  const admin = await signIn(server, email);
  await admin.api.POST("/account/invites/{id}/accept", { params: { path: { id } } });
  return admin;
}

test("the audit log and its filters", async ({ admin, advanceTime, openConsole, server }) => {
  const fleet = await enrollScriptedFleet(server, admin);
  await advanceTime(24 * 60 * 60_000);
  const support = await addAdmin(server, admin, createEmail("support"));
  await support.sendCommand(fleet.van7.id, { type: "lock", payload: {} });
  const page = await openConsole();
  await getButton(page, "Audit log").click();
  await expect(page.getByRole("heading", { name: "Yesterday" })).toBeVisible();
  await captureScreenshots(page, "audit");

  await getButton(page, "Action").click();
  await captureScreenshots(page, "audit-action-filter");
  await page.getByRole("radio", { name: /^Files/ }).click();
  await getButton(page, "Device").click();
  await captureScreenshots(page, "audit-device-filter");
  await page.getByRole("radio", { name: /^Northern/ }).click();
  await expect(getVisibleText(page, "No results")).toBeVisible();
  await captureScreenshots(page, "audit-no-results");

  await getButton(page, "Clear filters").click();
  await page.context().setOffline(true);
  await expect(getVisibleText(page, /^Offline · Last updated/)).toBeVisible();
  await captureScreenshots(page, "audit-offline");
});

test("the audit log while it loads and after it failed", async ({ browserLog, consolePage: page }) => {
  browserLog.allowStatus(500);
  const failure = Promise.withResolvers();
  await page.route(/\/audit/, async (route) => {
    await failure.promise;
    const json = { status: 500, code: "internal_error", title: "Internal error" };
    await route.fulfill({ status: 500, contentType: "application/problem+json", json });
  });
  await getButton(page, "Audit log").click();
  await captureScreenshots(page, "audit-loading");

  failure.resolve(undefined);
  await expect(page.getByText("The server had a problem. Try again.")).toBeVisible();
  await captureScreenshots(page, "audit-error");
});

test("settings and administrators", async ({ admin, advanceTime, openConsole, server }) => {
  const support = await addAdmin(server, admin, createEmail("support"));
  await sendInvite(admin, createEmail("security"));
  await advanceTime(8 * 24 * 60 * 60_000);
  await sendInvite(admin, createEmail("northern-distribution-centre-night-shift"));
  const page = await openConsole();
  await openTab(page, "Settings");
  await captureScreenshots(page, "settings");
  await page.getByText("Map data from Natural Earth").scrollIntoViewIfNeeded();
  await captureScreenshots(page, "about");
  await getButton(page, /^Rename/).click();
  await captureScreenshots(page, "rename");
  await getButton(page, "Cancel").click();

  await getButton(page, /^Administrators/).click();
  await expect(page.getByText(/^Expired on/)).toBeVisible();
  await captureScreenshots(page, "administrators");
  await getButton(page, "Invite").click();
  await captureScreenshots(page, "invite");
  await getButton(page, "Cancel").click();
  await getButton(page, `Actions for ${support.email}`).click();
  await page.getByRole("menuitem", { name: /^Remove/ }).click();
  await captureScreenshots(page, "remove");

  const supportPage = await openConsole(support);
  await openTab(supportPage, "Settings");
  await captureScreenshots(supportPage, "settings-not-owner");
  await getButton(supportPage, /^Administrators/).click();
  await expect(supportPage.getByText("Only the owner changes this list")).toBeVisible();
  await captureScreenshots(supportPage, "administrators-not-owner");
});

test("the offer to join", async ({ admin, openConsole, server }) => {
  const email = createEmail("support");
  const page = await openConsole(await signIn(server, email));
  await expect(page.getByText("Joining an existing one?")).toBeVisible();
  await captureScreenshots(page, "not-invited");

  await sendInvite(admin, email);
  await getButton(page, "Check for an invite").click();
  await expect(page.getByText("You’re invited")).toBeVisible();
  await captureScreenshots(page, "join");

  await sendInvite(await signUpOwner(server, LONG_ORGANIZATION_NAME), email);
  await page.reload();
  await expect(page.getByText(LONG_ORGANIZATION_NAME)).toBeVisible();
  await captureScreenshots(page, "join-several");
});
