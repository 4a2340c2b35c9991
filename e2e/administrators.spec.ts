import type { Page } from "@playwright/test";
import { expect, test } from "./support/fixtures.ts";
import { addAdmin, createEmail, sendInvite } from "./support/invites.ts";
import { getButton, getVisibleText, openTab, signInThroughScreens } from "./support/steps.ts";

async function openAdministrators(page: Page): Promise<void> {
  await openTab(page, "Settings");
  await getButton(page, /^Administrators/).click();
}

test("an invite is mailed with the server's address", async ({ consolePage, server }) => {
  const email = createEmail("support");
  await openAdministrators(consolePage);

  await getButton(consolePage, "Invite").click();
  await consolePage.getByRole("textbox", { name: "E-mail address" }).fill(` ${email.toUpperCase()} `);
  await getButton(consolePage, "Send invite").click();

  await expect(consolePage.getByText(/^Expires on/)).toBeVisible();
  expect(server.mail.getLastMail(email)).toMatchObject({
    subject: "Join Field Ops on Tetherline",
    text: expect.stringContaining(`Server address: ${server.url}`),
  });
});

test("an invited address joins the organization", async ({ admin, consolePage: ownerPage, openPhone, server }) => {
  const { email } = await sendInvite(admin, createEmail("support"));
  await openAdministrators(ownerPage);
  const invitedPage = await openPhone();

  await signInThroughScreens(invitedPage, server, email);
  await getButton(invitedPage, "Join organization").click();

  await expect(invitedPage.getByText("No devices yet")).toBeVisible();
  await expect(ownerPage.getByText(/^Joined/)).toBeVisible();
});

test("a removed administrator is signed out at once", async ({ admin, browserLog, openConsole, server }) => {
  browserLog.allowStatus(401);
  const secondAdmin = await addAdmin(server, admin);
  const secondAdminPage = await openConsole(secondAdmin);
  await expect(secondAdminPage.getByText("No devices yet")).toBeVisible();
  const ownerPage = await openConsole();
  await openAdministrators(ownerPage);

  await getButton(ownerPage, `Actions for ${secondAdmin.email}`).click();
  await ownerPage.getByRole("menuitem", { name: /^Remove/ }).click();
  await getButton(ownerPage, "Remove access").click();

  await expect(secondAdminPage.getByText("You were signed out")).toBeVisible();
});

test("an open audit log shows a new entry by itself", async ({ admin, consolePage }) => {
  await getButton(consolePage, "Audit log").click();
  await expect(getVisibleText(consolePage, "Field Ops was created")).toBeVisible();

  await admin.createGroup("Warehouse");

  await expect(getVisibleText(consolePage, "Group Warehouse was created")).toBeInViewport();
});
