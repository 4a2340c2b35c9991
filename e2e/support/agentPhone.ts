import { expect, type Page } from "@playwright/test";
import type { PreviewControls } from "../../dev/Preview/previewControls.ts";
import type { AdminClient } from "../../dev/Stack/adminClient.ts";
import { encodeEnrollmentQr } from "../../src/Model/Enrollment/enrollmentQr.ts";
import { getButton } from "./steps.ts";

/** The preview defines it in the page, where the callbacks of `page.evaluate` run. */
declare const preview: PreviewControls;

export const PERMISSION_TITLES = [
  "Notifications",
  "Location",
  "All-files access",
  "Accessibility service",
  "Device administration",
];

export async function expectHeading(page: Page, name: string): Promise<void> {
  await expect(page.getByRole("heading", { name, exact: true })).toBeVisible();
}

/** Holds a QR code with `text` in front of the simulated camera. */
export async function presentQrCode(page: Page, text: string): Promise<void> {
  await page.evaluate((qrText) => preview.presentQrCode(qrText), text);
}

export async function hangPlatformCall(page: Page, functionName: string): Promise<void> {
  await page.evaluate((name) => preview.hangPlatformCall(name), functionName);
}

export async function openDevicePanel(page: Page): Promise<void> {
  await page.waitForFunction(() => "preview" in globalThis);
  await page.evaluate(() => preview.openPanel());
  await expectHeading(page, "Simulated device");
}

/** Runs `operate` while the simulated device's control panel is open. */
export async function operateDevicePanel(page: Page, operate: () => Promise<void>): Promise<void> {
  await openDevicePanel(page);
  await operate();
  await page.evaluate(() => preview.closePanel());
}

/** Flips switches of the control panel, such as "Network" or "Fully managed". */
export async function toggleDeviceSwitches(page: Page, ...names: string[]): Promise<void> {
  await operateDevicePanel(page, async () => {
    for (const name of names) await page.getByRole("switch", { name, exact: true }).click();
  });
}

/** Starts on the Enroll screen and confirms the server. */
export async function scanEnrollmentQr(page: Page, qrText: string): Promise<void> {
  await getButton(page, "Scan QR code").click();
  await presentQrCode(page, qrText);
  await getButton(page, "Enroll").click();
}

/** Grants each permission except those in `skippedTitles`, and the battery exemption. */
export async function completePermissionSteps(page: Page, skippedTitles: string[] = []): Promise<void> {
  const isFullyManaged = await page.evaluate(() => preview.isFullyManaged());
  for (const title of PERMISSION_TITLES) {
    if (isFullyManaged && title === "Device administration") continue;
    await expectHeading(page, title);
    await getButton(page, skippedTitles.includes(title) ? "Skip for now" : "Grant").click();
  }
  await getButton(page, "Allow").click();
  await expect(page.getByText("manages this device")).toBeVisible();
}

type EnrollmentOptions = { isFullyManaged?: boolean; skippedTitles?: string[] };

/** Takes a fresh install to the managed home of `admin`'s organization, and returns the device's ID. */
export async function enrollPhone(page: Page, admin: AdminClient, options: EnrollmentOptions = {}): Promise<string> {
  const { code } = await admin.createEnrollmentToken();
  if (options.isFullyManaged) await toggleDeviceSwitches(page, "Fully managed");
  else await getButton(page, /^Agent/).click();
  const [response] = await Promise.all([
    page.waitForResponse((candidate) => candidate.url().endsWith("/enroll") && candidate.request().method() === "POST"),
    scanEnrollmentQr(page, encodeEnrollmentQr({ serverUrl: admin.serverUrl, code })),
  ]);
  await completePermissionSteps(page, options.skippedTitles);
  return ((await response.json()) as { deviceId: string }).deviceId;
}

export const LONG_ORGANIZATION_NAME = "Northern Distribution and Cold Storage Cooperative, Region 4";

export async function renameOrganization(admin: AdminClient, name: string): Promise<void> {
  await admin.api.PATCH("/organization", { body: { name } });
}
