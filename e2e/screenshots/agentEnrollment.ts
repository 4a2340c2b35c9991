import { encodeEnrollmentQr } from "../../src/Model/Enrollment/enrollmentQr.ts";
import {
  expectHeading,
  LONG_ORGANIZATION_NAME,
  operateDevicePanel,
  PERMISSION_TITLES,
  presentQrCode,
  renameOrganization,
  scanEnrollmentQr,
  toggleDeviceSwitches,
} from "../support/agentPhone.ts";
import { captureScreenshots, captureWithText, test } from "../support/fixtures.ts";
import { holdThenFailRequests, SERVER_ERROR_TEXT } from "../support/heldRequests.ts";
import { getButton } from "../support/steps.ts";

const ENROLL_URL = /\/enroll$/;

test("enrollment by QR code", async ({ openPhone, server, browserLog }) => {
  browserLog.allowStatus(400, 401, 403, 404);
  const page = await openPhone();
  await getButton(page, /^Agent/).click();
  await captureWithText(page, "Enroll this device", "enroll");
  await getButton(page, "Scan QR code").click();
  await captureWithText(page, "Point the camera", "scan");
  await presentQrCode(page, "https://fieldops.example/menu");
  await captureWithText(page, "isn’t a Tetherline enrollment token", "scan-foreign-code");
  await presentQrCode(page, encodeEnrollmentQr({ serverUrl: server.url, code: "7K4MQ9XD" }));
  await captureWithText(page, "Enroll with this server?", "scan-confirm");
  await getButton(page, "Enroll").click();
  await captureWithText(page, "Token invalid or expired", "scan-token-invalid");
});

test("enrollment without the camera", async ({ openPhone, browserLog }) => {
  browserLog.allowStatus(400, 401, 403, 404, 500);
  const page = await openPhone();
  await operateDevicePanel(page, () => page.getByRole("radio", { name: "Denied" }).click());
  await getButton(page, /^Agent/).click();
  await getButton(page, "Scan QR code").click();
  await captureWithText(page, "Camera access is needed", "camera-denied");
  await operateDevicePanel(page, () => page.getByRole("radio", { name: "Blocked" }).click());
  await getButton(page, "Allow camera").click();
  await captureWithText(page, "Camera is blocked", "camera-blocked");
  await getButton(page, "Type the token instead").click();
  await captureWithText(page, "The 8 characters", "typed-empty");
  await page.getByRole("textbox", { name: "Token" }).fill("7k4m q9xd");
  await getButton(page, "Enroll").click();
  await captureWithText(page, "Token invalid or expired", "typed-token-invalid");
  const failEnrollment = await holdThenFailRequests(page, ENROLL_URL, "POST");
  await getButton(page, "Enroll").click();
  await captureScreenshots(page, "typed-pending");
  failEnrollment();
  await captureWithText(page, SERVER_ERROR_TEXT, "typed-failed");
  await page.getByRole("textbox", { name: "Server address" }).fill("http://mdm.fieldops.example");
  await page.getByRole("textbox", { name: "Token" }).fill("7k4");
  await getButton(page, "Enroll").click();
  await captureScreenshots(page, "typed-field-errors");
});

test("permission steps", async ({ openPhone, admin }) => {
  const page = await openPhone();
  const { code } = await admin.createEnrollmentToken();
  await getButton(page, /^Agent/).click();
  await scanEnrollmentQr(page, encodeEnrollmentQr({ serverUrl: admin.serverUrl, code }));
  for (const [index, title] of PERMISSION_TITLES.entries()) {
    await expectHeading(page, title);
    await captureScreenshots(page, `step-${index + 1}`);
    if (title === "Device administration") {
      await toggleDeviceSwitches(page, "Accept prompts");
      await getButton(page, "Grant").click();
      await captureWithText(page, "Not granted yet", "step-restricted");
    }
    await getButton(page, "Skip for now").click();
  }
  await captureWithText(page, "Stay reachable", "step-battery");
  await getButton(page, "Skip for now").click();
  await captureWithText(page, "Non-compliant", "home-nothing-granted");
});

test("a refused step with a long organization name", async ({ openPhone, admin }) => {
  await renameOrganization(admin, LONG_ORGANIZATION_NAME);
  const page = await openPhone();
  const { code } = await admin.createEnrollmentToken();
  await toggleDeviceSwitches(page, "Accept prompts");
  await getButton(page, /^Agent/).click();
  await scanEnrollmentQr(page, encodeEnrollmentQr({ serverUrl: admin.serverUrl, code }));
  await getButton(page, "Grant").click();
  await captureWithText(page, "Not granted yet", "step-refused");
});

test("provisioning", async ({ openPhone, server, browserLog }) => {
  browserLog.allowStatus(400, 401, 403, 404, 500);
  const page = await openPhone();
  await getButton(page, /^Agent/).waitFor();
  const failEnrollment = await holdThenFailRequests(page, ENROLL_URL, "POST");
  const device = { capabilities: ["deviceOwner"], provisioningExtras: { serverUrl: server.url, code: "7K4MQ9XD" } };
  await page.evaluate((json) => sessionStorage.setItem("simulator.device", json), JSON.stringify(device));
  await page.reload();
  await captureWithText(page, "Enrolling this device", "provisioning");
  failEnrollment();
  await captureWithText(page, "Not enrolled yet", "provisioning-retry");
  await page.unrouteAll();
  await page.reload();
  await captureWithText(page, "Token invalid or expired", "provisioning-refused");
});
