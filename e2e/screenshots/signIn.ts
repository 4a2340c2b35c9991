import { signIn, signUpOwner } from "../../dev/Stack/adminClient.ts";
import { captureScreenshots, captureWithText, expect, test } from "../support/fixtures.ts";
import { SERVER_ERROR_TEXT, holdThenFailRequests } from "../support/heldRequests.ts";
import { createEmail, sendInvite } from "../support/invites.ts";
import { getButton, signInThroughScreens } from "../support/steps.ts";

const LONG_ORGANIZATION_NAME = "Northern Distribution and Cold Chain Logistics Cooperative 2";

test("from the first start to a new organization", async ({ browserLog, openPhone, server }) => {
  browserLog.allowStatus(400);
  const email = createEmail("it");
  const page = await openPhone();
  await expect(page.getByRole("heading", { name: "Tetherline" })).toBeVisible();
  await captureScreenshots(page, "mode-choice");

  await getButton(page, /^Console/).click();
  await expect(page.getByRole("heading", { name: "Sign in" })).toBeVisible();
  await captureScreenshots(page, "sign-in");

  await page.getByLabel("Server address").fill("http://mdm.fieldops.example");
  await page.getByLabel("E-mail address").fill("it@fieldops");
  await getButton(page, "Send code").click();
  await captureWithText(page, "isn’t encrypted", "sign-in-invalid");

  await page.getByLabel("Server address").fill(server.url);
  await page.getByLabel("E-mail address").fill(email);
  await getButton(page, "Send code").click();
  await page.getByLabel("Sign-in code").fill("4821");
  await captureScreenshots(page, "code");

  const code = server.mail.getLastCode(email);
  await page.getByLabel("Sign-in code").fill(code === "000000" ? "111111" : "000000");
  await captureWithText(page, "That code isn’t right", "code-wrong");

  await page.getByLabel("Sign-in code").fill(code);
  await page.getByLabel("Organization name").fill("Field Ops");
  await captureScreenshots(page, "create-organization");

  await page.context().setOffline(true);
  await expect(getButton(page, "Offline")).toBeVisible();
  await captureScreenshots(page, "create-organization-offline");
});

test("a request for a code that is slow and then fails", async ({ browserLog, openPhone }) => {
  browserLog.allowStatus(500);
  const page = await openPhone();
  const failRequests = await holdThenFailRequests(page, /\/auth\/code$/, "POST");
  await getButton(page, /^Console/).click();
  await page.getByLabel("E-mail address").fill("it@fieldops.example");
  await getButton(page, "Send code").click();
  await captureScreenshots(page, "sign-in-pending");

  failRequests();
  await captureWithText(page, SERVER_ERROR_TEXT, "sign-in-error");
});

test("the account while it loads and after it failed", async ({ browserLog, openPhone, server }) => {
  browserLog.allowStatus(500);
  const page = await openPhone();
  const failRequests = await holdThenFailRequests(page, /\/account$/);
  await signInThroughScreens(page, server, createEmail("it"));
  await expect(page.getByLabel("Opening the console")).toBeVisible();
  await captureScreenshots(page, "account-loading");

  failRequests();
  await captureWithText(page, SERVER_ERROR_TEXT, "account-error");
});

test("a session that the server ends", async ({ admin, browserLog, consolePage: page }) => {
  browserLog.allowStatus(401);
  await expect(page.getByText("No devices yet")).toBeVisible();
  await admin.api.POST("/auth/sign-out");
  await captureWithText(page, "You were signed out", "signed-out");
});

test("the offer to join", async ({ admin, openConsole, server }) => {
  const email = createEmail("support");
  const page = await openConsole(await signIn(server, email));
  await captureWithText(page, "Joining an existing one?", "not-invited");

  await sendInvite(admin, email);
  await getButton(page, "Check for an invite").click();
  await captureWithText(page, "You’re invited", "join");

  await sendInvite(await signUpOwner(server, LONG_ORGANIZATION_NAME), email);
  await page.reload();
  await captureWithText(page, LONG_ORGANIZATION_NAME, "join-several");
});
