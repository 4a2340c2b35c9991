import { randomUUID } from "node:crypto";
import { captureScreenshots, expect, test } from "../support/fixtures.ts";
import { openTab } from "../support/steps.ts";

test("from the first start to a new organization", async ({ browserLog, openPhone, server }) => {
  browserLog.allowStatus(400);
  const email = `it-${randomUUID().slice(0, 4)}@fieldops.example`;
  const page = await openPhone();
  await expect(page.getByRole("heading", { name: "Tetherline" })).toBeVisible();
  await captureScreenshots(page, "mode-choice");

  await page.getByRole("button", { name: /^Console/ }).click();
  await expect(page.getByRole("heading", { name: "Sign in" })).toBeVisible();
  await captureScreenshots(page, "sign-in");

  await page.getByLabel("Server address").fill("http://mdm.fieldops.example");
  await page.getByLabel("E-mail address").fill("it@fieldops");
  await page.getByRole("button", { name: "Send code" }).click();
  await expect(page.getByText("isn’t encrypted")).toBeVisible();
  await captureScreenshots(page, "sign-in-invalid");

  await page.getByLabel("Server address").fill(server.url);
  await page.getByLabel("E-mail address").fill(email);
  await page.getByRole("button", { name: "Send code" }).click();
  await page.getByLabel("Sign-in code").fill("4821");
  await captureScreenshots(page, "code");

  const code = server.mail.getLastCode(email);
  await page.getByLabel("Sign-in code").fill(code === "000000" ? "111111" : "000000");
  await expect(page.getByText("That code isn’t right")).toBeVisible();
  await captureScreenshots(page, "code-wrong");

  await page.getByLabel("Sign-in code").fill(code);
  await page.getByLabel("Organization name").fill("Field Ops");
  await captureScreenshots(page, "create-organization");
});

test("settings, and a session that the server ends", async ({ admin, browserLog, consolePage: page }) => {
  browserLog.allowStatus(401);
  await openTab(page, "Settings");
  await captureScreenshots(page, "settings");

  await page.getByRole("button", { name: "Sign out" }).click();
  await captureScreenshots(page, "sign-out");
  await page.getByRole("button", { name: "Cancel" }).click();

  await admin.api.POST("/auth/sign-out");
  await expect(page.getByText("You were signed out")).toBeVisible();
  await captureScreenshots(page, "signed-out");
});
