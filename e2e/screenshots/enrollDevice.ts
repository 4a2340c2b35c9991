import { randomBytes, randomUUID } from "node:crypto";
import { createNodeApiClient, signUpOwner } from "../../dev/Stack/adminClient.ts";
import { startTestServer } from "../../dev/Stack/testServer.ts";
import { DAY_MS } from "../../src/Model/timeUnits.ts";
import { captureScreenshots, captureWithText, expect, test } from "../support/fixtures.ts";
import { SERVER_ERROR_TEXT, holdThenFailRequests } from "../support/heldRequests.ts";
import { addAdmin } from "../support/invites.ts";
import { getButton } from "../support/steps.ts";

async function openEnrollScreen(page) {
  await expect(page.getByText("No devices yet")).toBeVisible();
  await page.getByRole("button", { name: "Enroll" }).click();
  await expect(getButton(page, "Create token")).toBeVisible();
}

async function createToken(page) {
  const response = page.waitForResponse((candidate) => candidate.request().method() === "POST");
  await getButton(page, "Create token").click();
  await expect(page.getByText("Waiting for the device")).toBeVisible();
  return (await response).json();
}

test("a token from its creation to its use", async ({ admin, consolePage: page }) => {
  await admin.createGroup("Warehouse");
  await admin.createGroup("Delivery vans of the northern region, night and late shift");
  await openEnrollScreen(page);
  await captureScreenshots(page, "choices");

  await getButton(page, "No group, Group").click();
  await captureScreenshots(page, "groups");
  await page.getByRole("radio", { name: /^Warehouse/ }).click();
  const { code } = await createToken(page);
  await captureScreenshots(page, "token");

  await getButton(page, /^Full management/).click();
  await captureScreenshots(page, "full-management");
  await getButton(page, "Done").click();

  const identity = { name: "Dock 3 scanner", model: "Zebra TC58", osVersion: "14", hardwareId: randomUUID() };
  const body = { ...identity, code, deviceSecret: randomBytes(32).toString("hex") };
  await createNodeApiClient(admin.serverUrl).POST("/enroll", { body });
  await captureWithText(page, "Dock 3 scanner is enrolled", "enrolled");
});

test("open tokens, and tokens that close unused", async ({ admin, advanceTime, consolePage: page }) => {
  await admin.createEnrollmentToken();
  await openEnrollScreen(page);
  await createToken(page);
  await getButton(page, "Back").click();
  await captureScreenshots(page, "open-tokens");

  await page.context().setOffline(true);
  await expect(page.getByRole("button", { name: "Offline" })).toBeVisible();
  await captureScreenshots(page, "offline");
  await page.context().setOffline(false);

  await getButton(page, /^Created by you/).click();
  await captureScreenshots(page, "other-phone");

  await getButton(page, "Revoke token").click();
  await captureScreenshots(page, "revoke");
  await getButton(page, "Revoke").click();
  await captureWithText(page, "Token revoked", "revoked");

  await getButton(page, "Create a new token").click();
  await expect(page.getByText("Waiting for the device")).toBeVisible();
  await advanceTime(DAY_MS);
  // Another token's event refetches this one sooner than the screen's next tick.
  await admin.createEnrollmentToken();
  await captureWithText(page, "Token expired", "expired");
});

test("a factory-reset device", async ({ openConsole }) => {
  const server = await startTestServer({
    variables: {
      AGENT_APK_URL: "https://mdm.fieldops.example/tetherline.apk",
      AGENT_APK_CHECKSUM: randomBytes(32).toString("base64url"),
    },
  });
  try {
    const page = await openConsole(await signUpOwner(server));
    await openEnrollScreen(page);
    await createToken(page);
    await captureScreenshots(page, "device-in-use");
    await page.getByRole("radio", { name: "Factory reset" }).click();
    await captureScreenshots(page, "factory-reset");
    await page.close();
  } finally {
    await server.stop();
  }
});

test("the choices while they load and after that failed", async ({ browserLog, consolePage: page }) => {
  browserLog.allowStatus(500);
  const failRequests = await holdThenFailRequests(page, /\/policies\?/);
  await expect(page.getByText("No devices yet")).toBeVisible();
  await getButton(page, "Enroll").click();
  await captureScreenshots(page, "loading");

  failRequests();
  await captureWithText(page, SERVER_ERROR_TEXT, "error");
});

test("open tokens that fail to load, and a token that is not created", async ({ browserLog, consolePage: page }) => {
  browserLog.allowStatus(500);
  const failList = await holdThenFailRequests(page, /\/enrollment-tokens\?/);
  const failCreation = await holdThenFailRequests(page, /\/enrollment-tokens$/, "POST");
  await openEnrollScreen(page);
  await getButton(page, "Create token").click();
  await captureScreenshots(page, "creation-pending");

  failList();
  failCreation();
  await captureWithText(page, SERVER_ERROR_TEXT, "creation-error");
});

test("a token as another administrator sees it", async ({ admin, openConsole, server }) => {
  await admin.createEnrollmentToken();
  const page = await openConsole(await addAdmin(server, admin));
  await openEnrollScreen(page);
  await getButton(page, /^Created by/).click();
  await page.getByText(/owner can revoke/).scrollIntoViewIfNeeded();
  await captureScreenshots(page, "not-owner");
});

test("a token that cannot be refreshed", async ({ admin, browserLog, consolePage: page }) => {
  browserLog.allowStatus(500);
  await openEnrollScreen(page);
  const { id } = await createToken(page);
  const failRequests = await holdThenFailRequests(page, `**/enrollment-tokens/${id}`);
  failRequests();
  // Another token's event refetches this one.
  await admin.createEnrollmentToken();
  await captureWithText(page, SERVER_ERROR_TEXT, "token-refresh-failed");
});
