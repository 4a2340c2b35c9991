import type { Page } from "@playwright/test";
import { decode as decodeJpeg } from "jpeg-js";
import decodeQr from "jsqr";
import { encodeEnrollmentQr } from "../src/Model/Enrollment/enrollmentQr.ts";
import { completePermissionSteps, scanEnrollmentQr } from "./support/agentPhone.ts";
import { expect, test } from "./support/fixtures.ts";
import { createEmail } from "./support/invites.ts";
import {
  createOrganizationThroughScreens,
  createTokenThroughScreens,
  getButton,
  getDeviceRow,
  signInThroughScreens,
} from "./support/steps.ts";

/** Decodes the QR code as the console draws it. */
async function readEnrollmentQr(consolePage: Page): Promise<string> {
  const qrImage = consolePage.getByRole("img", { name: "Enrollment QR code" });
  const { data, width, height } = decodeJpeg(await qrImage.screenshot({ type: "jpeg" }));
  return decodeQr(new Uint8ClampedArray(data), width, height)!.data;
}

/** Starts on a fresh install. */
async function submitTypedToken(phone: Page, token: string): Promise<void> {
  await getButton(phone, /^Agent/).click();
  await getButton(phone, "Type the token").click();
  await phone.getByRole("textbox", { name: "Token" }).fill(token);
  await getButton(phone, "Enroll").click();
}

test("acceptance 2: a second phone that scans the token appears as active", async ({ consolePage, openPhone }) => {
  await createTokenThroughScreens(consolePage);
  const qrText = await readEnrollmentQr(consolePage);
  const phone = await openPhone();

  await getButton(phone, /^Agent/).click();
  await scanEnrollmentQr(phone, qrText);
  await completePermissionSteps(phone);

  await expect(consolePage.getByText("Pixel 8a is enrolled")).toBeVisible();
  await getButton(consolePage, "Back").click();
  await getButton(consolePage, "Back").click();
  await expect(getDeviceRow(consolePage, "Pixel 8a")).toContainText("Active");
});

test("acceptance 3: a third phone is refused the same token", async ({ admin, browserLog, openPhone, server }) => {
  browserLog.allowStatus(400);
  const { code } = await admin.createEnrollmentToken();
  const secondPhone = await openPhone();
  await getButton(secondPhone, /^Agent/).click();
  await scanEnrollmentQr(secondPhone, encodeEnrollmentQr({ serverUrl: server.url, code }));
  await expect(getButton(secondPhone, "Grant")).toBeVisible();

  const thirdPhone = await openPhone();
  await submitTypedToken(thirdPhone, code);

  await expect(thirdPhone.getByText("Token invalid or expired")).toBeVisible();
});

test("a new administrator signs in, enrolls a phone, locks it and sees Succeeded", async ({ openPhone, server }) => {
  test.slow();
  const consolePage = await openPhone();
  await signInThroughScreens(consolePage, server, createEmail("it"));
  await createOrganizationThroughScreens(consolePage, "Field Ops");
  const token = await createTokenThroughScreens(consolePage);

  const phone = await openPhone();
  await submitTypedToken(phone, token.toLowerCase());
  await completePermissionSteps(phone);

  await getButton(consolePage, "Open device").click();
  await getButton(consolePage, "Lock").click();

  await expect(getButton(consolePage, /^Lock, Succeeded/)).toBeVisible();
  await expect(getButton(phone, "Unlock")).toBeVisible();
});
