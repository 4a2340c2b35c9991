import type { AdminClient } from "../../dev/Stack/adminClient.ts";
import type { TestServer } from "../../dev/Stack/testServer.ts";
import { encodeEnrollmentQr } from "../../src/Model/enrollmentQr.ts";
import {
  enrollPhone,
  expectHeading,
  openDevicePanel,
  operateDevicePanel,
  PERMISSION_TITLES,
  presentQrCode,
  scanEnrollmentQr,
  toggleDeviceSwitches,
} from "../support/agentPhone.ts";
import { captureScreenshots, captureWithText, test } from "../support/fixtures.ts";
import { getButton } from "../support/steps.ts";

const LONG_ORGANIZATION_NAME = "Northern Distribution and Cold Storage Cooperative, Region 4";
const STRICT_SETTINGS = `name = 'Warehouse handhelds and vehicle terminals, night shift rules', passcode_min_length = 8,
  max_patch_age_days = 90, camera_allowed = false, usb_transfer_allowed = false, remote_control = true`;

async function updatePolicy(server: TestServer, admin: AdminClient, assignments: string): Promise<void> {
  const { id } = await admin.getDefaultPolicy();
  await server.pool.query(`UPDATE policies SET ${assignments} WHERE id = $1`, [id]);
}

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
  browserLog.allowStatus(400, 401, 403, 404);
  const page = await openPhone();
  await operateDevicePanel(page, () => page.getByRole("radio", { name: "Denied" }).click());
  await getButton(page, /^Agent/).click();
  await getButton(page, "Scan QR code").click();
  await captureWithText(page, "Camera access is needed", "camera-denied");
  await operateDevicePanel(page, () => page.getByRole("radio", { name: "Blocked" }).click());
  await getButton(page, "Allow camera").click();
  await captureWithText(page, "Camera is blocked", "camera-blocked");
  await getButton(page, "Type the token instead").click();
  await page.getByRole("textbox", { name: "Token" }).fill("7k4m q9xd");
  await getButton(page, "Enroll").click();
  await captureWithText(page, "Token invalid or expired", "typed-token-invalid");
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

test("managed home", async ({ openPhone, admin, server, browserLog }) => {
  browserLog.allowStatus(410);
  await updatePolicy(server, admin, "name = 'Warehouse policy', camera_allowed = false");
  const page = await openPhone();
  const deviceId = await enrollPhone(page, admin, { isFullyManaged: true, skippedTitles: ["Location"] });
  await expectHeading(page, "Compliant");
  await admin.sendCommand(deviceId, { type: "lock", payload: {} });
  await captureWithText(page, "lock screen", "phone-locked");
  await getButton(page, "Unlock").click();
  await admin.sendCommand(deviceId, { type: "ring", payload: {} });
  await captureWithText(page, "This device is ringing", "ringing");
  await getButton(page, "Stop ringing").click();
  await captureWithText(page, "Device was made to ring", "home");
  await admin.sendCommand(deviceId, { type: "reboot", payload: {} });
  await getButton(page, "All actions").click();
  await captureWithText(page, "Device was enrolled", "actions");
  await getButton(page, "Back").click();
  await toggleDeviceSwitches(page, "Network");
  await getButton(page, "Sync now").click();
  await captureWithText(page, "Offline", "home-offline");
  await toggleDeviceSwitches(page, "Network");
  await admin.api.POST("/devices/{id}/retire", { params: { path: { id: deviceId } } });
  await captureWithText(page, "No longer managed", "released");
});

test("violations with long names", async ({ openPhone, admin, server, browserLog }) => {
  browserLog.allowStatus(401);
  await updatePolicy(server, admin, STRICT_SETTINGS);
  await server.pool.query("UPDATE organizations SET name = $1 WHERE id = (SELECT org_id FROM policies WHERE id = $2)", [
    LONG_ORGANIZATION_NAME,
    (await admin.getDefaultPolicy()).id,
  ]);
  const page = await openPhone();
  await operateDevicePanel(page, () => page.getByRole("radio", { name: "400 days old" }).click());
  const deviceId = await enrollPhone(page, admin, { skippedTitles: ["Accessibility service"] });
  await captureWithText(page, "Security update is too old", "home-violations");
  await getButton(page, /^Not fully managed/).click();
  await captureWithText(page, "Full management needs", "not-fully-managed");
  await getButton(page, "Done").click();
  await getButton(page, /^Warehouse handhelds/).click();
  await captureWithText(page, "Not enforced on this device", "policy");
  await getButton(page, "Back").click();
  await server.pool.query("DELETE FROM devices WHERE id = $1", [deviceId]);
  await getButton(page, "Sync now").click();
  await captureWithText(page, "doesn’t recognize this device", "home-credential-rejected");
});

test("provisioning", async ({ openPhone, server, browserLog }) => {
  browserLog.allowStatus(400, 401, 403, 404);
  const provisioningExtras = { serverUrl: server.url, code: "7K4MQ9XD" };
  const page = await openPhone({
    "simulator.device": JSON.stringify({ capabilities: ["deviceOwner"], provisioningExtras }),
  });
  await captureWithText(page, "Token invalid or expired", "provisioning-failed");
  await openDevicePanel(page);
  await captureScreenshots(page, "simulated-device");
});
