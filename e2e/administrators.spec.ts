import { randomUUID } from "node:crypto";
import { expect, test } from "./support/fixtures.ts";
import { getButton, getVisibleText, openTab, signInThroughScreens } from "./support/steps.ts";

test("an invited address joins from its e-mail, and loses access when the owner removes it", async ({
  browserLog,
  consolePage: ownerPage,
  openPhone,
  server,
}) => {
  browserLog.allowStatus(401);
  const email = `support-${randomUUID().slice(0, 8)}@fieldops.example`;
  await openTab(ownerPage, "Settings");
  await getButton(ownerPage, /^Administrators/).click();
  await getButton(ownerPage, "Invite").click();
  await ownerPage.getByRole("textbox", { name: "E-mail address" }).fill(` ${email.toUpperCase()} `);
  await getButton(ownerPage, "Send invite").click();
  await expect(ownerPage.getByText(/^Expires on/)).toBeVisible();
  expect(server.mail.getLastMail(email)).toMatchObject({
    subject: "Join Field Ops on Tetherline",
    text: expect.stringContaining(`Server address: ${server.url}`),
  });

  const invitedPage = await openPhone();
  await signInThroughScreens(invitedPage, server, email);
  await getButton(invitedPage, "Join organization").click();
  await expect(invitedPage.getByText("No devices yet")).toBeVisible();
  await expect(ownerPage.getByText(/^Joined/)).toBeVisible();

  await getButton(ownerPage, `Actions for ${email}`).click();
  await ownerPage.getByRole("menuitem", { name: /^Remove/ }).click();
  await getButton(ownerPage, "Remove access").click();
  await expect(invitedPage.getByText("You were signed out")).toBeVisible();
});

test("an open audit log shows a new entry by itself", async ({ admin, consolePage }) => {
  await getButton(consolePage, "Audit log").click();
  await expect(getVisibleText(consolePage, "Field Ops was created")).toBeVisible();

  await admin.createGroup("Warehouse");

  await expect(getVisibleText(consolePage, "Group Warehouse was created")).toBeInViewport();
});
