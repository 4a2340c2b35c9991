import { randomBytes, randomUUID } from "node:crypto";
import { createNodeApiClient, signUpOwner } from "../../dev/Stack/adminClient.ts";
import { startTestServer } from "../../dev/Stack/testServer.ts";
import { DAY_MS } from "../../src/Model/formatTime.ts";
import { captureScreenshots, expect, test } from "../support/fixtures.ts";

async function openEnrollScreen(page) {
  await expect(page.getByText("No devices yet")).toBeVisible();
  await page.getByRole("button", { name: "Enroll" }).click();
  await expect(page.getByRole("button", { name: "Create token" })).toBeVisible();
}

async function createToken(page) {
  const response = page.waitForResponse((candidate) => candidate.request().method() === "POST");
  await page.getByRole("button", { name: "Create token" }).click();
  await expect(page.getByText("Waiting for the device")).toBeVisible();
  return (await response).json();
}

test("a token from its creation to its use", async ({ admin, consolePage: page }) => {
  await admin.createGroup("Warehouse");
  await admin.createGroup("Delivery vans of the northern region, night and late shift");
  await openEnrollScreen(page);
  await captureScreenshots(page, "choices");

  await page.getByRole("button", { name: "No group, Group" }).click();
  await captureScreenshots(page, "groups");
  await page.getByRole("radio", { name: /^Warehouse/ }).click();
  const { code } = await createToken(page);
  await captureScreenshots(page, "token");

  await page.getByRole("button", { name: /^Full management/ }).click();
  await captureScreenshots(page, "full-management");
  await page.getByRole("button", { name: "Done" }).click();

  const identity = { name: "Dock 3 scanner", model: "Zebra TC58", osVersion: "14", hardwareId: randomUUID() };
  const body = { ...identity, code, deviceSecret: randomBytes(32).toString("hex") };
  await createNodeApiClient(admin.serverUrl).POST("/enroll", { body });
  await expect(page.getByText("Dock 3 scanner is enrolled")).toBeVisible();
  await captureScreenshots(page, "enrolled");
});

test("open tokens, and tokens that close unused", async ({ admin, advanceTime, consolePage: page }) => {
  await admin.createEnrollmentToken();
  await openEnrollScreen(page);
  await createToken(page);
  await page.getByRole("button", { name: "Back" }).click();
  await captureScreenshots(page, "open-tokens");

  await page.context().setOffline(true);
  await expect(page.getByRole("button", { name: "Offline" })).toBeVisible();
  await captureScreenshots(page, "offline");
  await page.context().setOffline(false);

  await page.getByRole("button", { name: /^Created by you/ }).click();
  await captureScreenshots(page, "other-phone");

  await page.getByRole("button", { name: "Revoke token" }).click();
  await captureScreenshots(page, "revoke");
  await page.getByRole("button", { name: "Revoke", exact: true }).click();
  await expect(page.getByText("Token revoked")).toBeVisible();
  await captureScreenshots(page, "revoked");

  await page.getByRole("button", { name: "Create a new token" }).click();
  await expect(page.getByText("Waiting for the device")).toBeVisible();
  await advanceTime(DAY_MS);
  // Another token's event refetches this one sooner than the screen's next tick.
  await admin.createEnrollmentToken();
  await expect(page.getByText("Token expired")).toBeVisible();
  await captureScreenshots(page, "expired");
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
    await page.getByRole("radio", { name: "Factory-reset device" }).click();
    await captureScreenshots(page, "factory-reset");
    await page.close();
  } finally {
    await server.stop();
  }
});
