import { MINUTE_MS } from "../src/Model/timeUnits.ts";
import { expect, test } from "./support/fixtures.ts";
import { createEmail } from "./support/invites.ts";
import { createOrganizationThroughScreens, requestSignInCode, signInThroughScreens } from "./support/steps.ts";

test("acceptance 1: a new user who creates an organization sees an empty device list", async ({
  openPhone,
  server,
}) => {
  const page = await openPhone();

  await signInThroughScreens(page, server, createEmail("it"));
  await createOrganizationThroughScreens(page, "Field Ops");

  await expect(page.getByText("No devices yet")).toBeVisible();
  await expect(page.getByText("Field Ops", { exact: true })).toBeVisible();
});

test("an administrator is still signed in after restarting the app", async ({ admin, openPhone, server }) => {
  const page = await openPhone();
  await signInThroughScreens(page, server, admin.email);
  await expect(page.getByText("No devices yet")).toBeVisible();

  await page.reload();

  await expect(page.getByText("No devices yet")).toBeVisible();
});

test("a code that is older than 10 minutes is refused", async ({ admin, browserLog, openPhone, server }) => {
  browserLog.allowStatus(400);
  const page = await openPhone();
  await requestSignInCode(page, admin.email);
  await server.advanceTime(11 * MINUTE_MS);

  await page.getByLabel("Sign-in code").fill(server.mail.getLastCode(admin.email));

  await expect(page.getByRole("alert")).toContainText("expired");
});

test("revoking the session returns the console to sign-in", async ({ admin, browserLog, consolePage }) => {
  browserLog.allowStatus(401);
  await expect(consolePage.getByText("No devices yet")).toBeVisible();

  await admin.api.POST("/auth/sign-out");

  await expect(consolePage.getByText("You were signed out")).toBeVisible();
});
