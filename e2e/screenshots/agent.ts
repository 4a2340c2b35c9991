import type { AdminClient } from "../../dev/Stack/adminClient.ts";
import type { TestServer } from "../../dev/Stack/testServer.ts";
import { MINUTE_MS } from "../../src/Model/timeUnits.ts";
import {
  enrollPhone,
  expectHeading,
  LONG_ORGANIZATION_NAME,
  openDevicePanel,
  operateDevicePanel,
  renameOrganization,
} from "../support/agentPhone.ts";
import { captureScreenshots, captureWithText, test } from "../support/fixtures.ts";
import { holdThenFailRequests } from "../support/heldRequests.ts";
import { getButton } from "../support/steps.ts";

const AUDIT_URL = /\/agent\/audit/;
const STRICT_SETTINGS = `name = 'Warehouse handhelds and vehicle terminals, night shift rules', passcode_min_length = 8,
  max_patch_age_days = 90, camera_allowed = false, usb_transfer_allowed = false, remote_control = true`;

async function updatePolicy(server: TestServer, admin: AdminClient, assignments: string): Promise<void> {
  const { id } = await admin.getDefaultPolicy();
  await server.pool.query(`UPDATE policies SET ${assignments} WHERE id = $1`, [id]);
}

test("managed home", async ({ openPhone, admin, server, browserLog }) => {
  browserLog.allowStatus(410, 500);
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
  await getButton(page, "Grant Location").click();
  await captureWithText(page, "Grant permission", "grant");
  await getButton(page, "Back").click();
  await page.route(`${server.url}/**`, (route) => route.abort());
  await page.clock.setSystemTime(Date.now() + 5 * MINUTE_MS);
  await page.reload();
  await captureWithText(page, "Device was rebooted", "home-offline-after-restart");
  await getButton(page, "All actions").click();
  await captureWithText(page, /^Offline · Last updated/, "actions-offline");
  const failAudit = await holdThenFailRequests(page, AUDIT_URL);
  failAudit();
  await getButton(page, "Retry").click();
  await captureWithText(page, "This may be out of date", "actions-refresh-failed");
  await page.unrouteAll();
  await admin.api.POST("/devices/{id}/retire", { params: { path: { id: deviceId } } });
  await page.reload();
  await captureWithText(page, "No longer managed", "released");
});

test("violations with long names", async ({ openPhone, admin, server, browserLog }) => {
  browserLog.allowStatus(401);
  await updatePolicy(server, admin, STRICT_SETTINGS);
  await renameOrganization(admin, LONG_ORGANIZATION_NAME);
  const page = await openPhone();
  await operateDevicePanel(page, () => page.getByRole("radio", { name: "400 days old" }).click());
  const deviceId = await enrollPhone(page, admin, { skippedTitles: ["Accessibility service"] });
  await captureWithText(page, "Security patch is too old", "home-violations");
  await getButton(page, /^Not fully managed/).click();
  await captureWithText(page, "Full management needs", "not-fully-managed");
  await getButton(page, "Done").click();
  await getButton(page, /^Warehouse handhelds/).click();
  await captureWithText(page, "Not enforced on this device", "policy");
  await getButton(page, "Back").click();
  await server.pool.query("DELETE FROM devices WHERE id = $1", [deviceId]);
  await getButton(page, "Sync now").click();
  await captureWithText(page, "doesn’t recognize this device", "home-credential-rejected");
  await getButton(page, "Enroll again").click();
  await getButton(page, "Type the token instead").click();
  await captureWithText(page, "only with this server", "enroll-again");
});

test("a passcode whose length Android does not confirm", async ({ openPhone, admin, server }) => {
  await updatePolicy(server, admin, "passcode_min_length = 12");
  const page = await openPhone();
  await operateDevicePanel(page, () => page.getByRole("textbox", { name: "Passcode" }).fill("harbour-lantern-72"));
  await enrollPhone(page, admin);
  await captureWithText(page, "Passcode can’t be confirmed", "home-passcode-unverifiable");
});

test("the states of the actions", async ({ openPhone, admin, browserLog }) => {
  browserLog.allowStatus(500);
  const page = await openPhone();
  const failAudit = await holdThenFailRequests(page, AUDIT_URL);
  await enrollPhone(page, admin, { isFullyManaged: true });
  await captureWithText(page, "Actions on this device", "actions-loading");
  failAudit();
  await captureWithText(page, "Couldn’t load the actions", "actions-error");
  await page.route(AUDIT_URL, (route) => route.fulfill({ json: { items: [], nextCursor: null } }));
  await getButton(page, "Retry").click();
  await captureWithText(page, "No actions yet", "actions-empty");
});

test("the first check-in", async ({ openPhone, admin, browserLog }) => {
  browserLog.allowStatus(500);
  const page = await openPhone();
  const failCheckIn = await holdThenFailRequests(page, /\/agent\/checkin/, "POST");
  await enrollPhone(page, admin, { isFullyManaged: true });
  await getButton(page, "Sync now").click();
  await captureWithText(page, "Not synced yet", "home-first-sync");
  failCheckIn();
  await captureWithText(page, "Couldn’t sync", "home-sync-failed");
});

test("a policy that is not applied yet", async ({ openPhone, admin }) => {
  const page = await openPhone();
  await enrollPhone(page, admin, { isFullyManaged: true });
  await expectHeading(page, "Compliant");
  await page.route(/\/agent\/commands\//, (route) => route.abort());
  await admin.updateDefaultPolicy({ cameraAllowed: false });
  await captureWithText(page, "Policy isn’t applied yet", "home-policy-pending");
  await getButton(page, /^Default policy/).click();
  await captureWithText(page, "is assigned but not applied yet", "policy-pending");
});

const HANGING_RELEASE = { "simulator.device": JSON.stringify({ faults: { releaseAdministration: "hang" } }) };

test("a retirement in progress", async ({ openPhone, admin, browserLog }) => {
  browserLog.allowStatus(410);
  const page = await openPhone(HANGING_RELEASE);
  const id = await enrollPhone(page, admin);
  await admin.api.POST("/devices/{id}/retire", { params: { path: { id } } });
  await captureWithText(page, "Ending management", "home-retiring");
});

test("a retirement that Android did not complete", async ({ openPhone }) => {
  const agentState = { retiredBy: LONG_ORGANIZATION_NAME, isReleasePending: true };
  const page = await openPhone({ ...HANGING_RELEASE, "simulator.storage.agent.state": JSON.stringify(agentState) });
  await captureWithText(page, "Android still lists Tetherline", "released-incompletely");
});

test("the simulated device's panel", async ({ openPhone }) => {
  const page = await openPhone();
  await openDevicePanel(page);
  await captureScreenshots(page, "simulated-device");
});
