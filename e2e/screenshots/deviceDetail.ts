import { randomBytes } from "node:crypto";
import type { Page } from "@playwright/test";
import { createNodeApiClient } from "../../dev/Stack/adminClient.ts";
import { HOUR_MS } from "../../src/Model/timeUnits.ts";
import { captureScreenshots, captureWithText, expect, test as baseTest } from "../support/fixtures.ts";
import { SERVER_ERROR_TEXT, holdThenFailRequests } from "../support/heldRequests.ts";
import { enrollScriptedFleet, LONG_DEVICE_NAME, type ScriptedFleet } from "../support/scriptedFleet.ts";
import { chooseMenuItem, getButton, getDeviceRow } from "../support/steps.ts";

const test = baseTest.extend<{ fleet: ScriptedFleet; openDevice(name: string): Promise<Page> }>({
  async fleet({ server, admin }, provide) {
    await provide(await enrollScriptedFleet(server, admin));
  },
  async openDevice({ fleet: _, openConsole }, provide) {
    await provide(async (name) => {
      const page = await openConsole();
      await page.getByRole("searchbox").fill(name);
      await getDeviceRow(page, name).click();
      await expect(getButton(page, "More actions")).toBeVisible();
      return page;
    });
  },
});

test("a device with a violation and a command history", async ({ admin, fleet: { scanner }, openDevice }) => {
  const reports = [
    ["ring", { state: "succeeded" }],
    ["lock", { state: "succeeded", result: { hasPasscode: false } }],
    ["reboot", { state: "failed", errorCode: "call_in_progress" }],
    ["lock", { state: "succeeded" }],
    ["ring", { state: "running" }],
  ] as const;
  for (const [type, report] of reports) {
    const { id } = await admin.sendCommand(scanner.id, { type, payload: {} });
    await scanner.reportCommand(id, { state: "running" });
    await scanner.reportCommand(id, report);
  }
  const page = await openDevice("Dock 3 scanner");
  await captureWithText(page, "Running", "violation");

  await getButton(page, "All commands").click();
  await captureWithText(page, /^Today$/, "history");

  await getButton(page, /^Reboot, Failed/).click();
  await captureWithText(page, "Send again", "failed-command");
});

test("a device that is not fully managed", async ({ openDevice }) => {
  const page = await openDevice(LONG_DEVICE_NAME);
  await captureWithText(page, "Reboot needs a fully managed device.", "long-name");

  await page.getByText(/^This device is not fully managed/).evaluate((footnote) => footnote.scrollIntoView());
  await captureScreenshots(page, "capabilities");

  await getButton(page, "More actions").click();
  await captureWithText(page, "Wipe needs a fully managed device.", "menu");

  await page.getByRole("menuitem", { name: "Rename" }).click();
  await page.getByLabel("Device name").fill("");
  await getButton(page, "Rename").click();
  await captureWithText(page, "Enter a name.", "rename");
});

test("a device before its first check-in", async ({ openDevice }) => {
  await captureWithText(await openDevice("Yard lead"), "Waiting for the first check-in", "pending");
});

test("a reboot confirmation, then airplane mode", async ({ openDevice }) => {
  const page = await openDevice("Van 12");
  await getButton(page, "Reboot").click();
  await captureWithText(page, "Reboot Van 12?", "reboot-confirmation");
  await getButton(page, "Cancel").click();

  await page.context().setOffline(true);
  await expect(getButton(page, "Lock")).toBeDisabled();
  await captureScreenshots(page, "console-offline");
});

test("a wipe of an unreachable device", async ({ openDevice, advanceTime }) => {
  const page = await openDevice("Van 7");
  await getButton(page, "Lock").click();
  await captureWithText(page, /^Waiting for the device/, "unreachable");

  await getButton(page, /^Lock, Waiting/).click();
  await captureWithText(page, "Cancel command", "waiting-command");
  await page.keyboard.press("Escape");

  await chooseMenuItem(page, "Wipe");
  await page.getByLabel("Type the device name").fill("Van 7");
  await captureScreenshots(page, "wipe-confirmation");

  await getButton(page, "Wipe device").click();
  await captureWithText(page, "Wipe is waiting", "wipe-waiting");

  await advanceTime(73 * HOUR_MS);
  await captureWithText(page, "Wipe expired", "wipe-expired");
});

test("a wipe that starts and is then confirmed", async ({ admin, fleet: { van12 }, openDevice }) => {
  const page = await openDevice("Van 12");
  const { id } = await admin.sendCommand(van12.id, { type: "wipe", payload: {} });
  await van12.reportCommand(id, { state: "running" });
  await captureWithText(page, /^The device began erasing/, "wipe-unconfirmed");

  await van12.reportCommand(id, { state: "succeeded" });
  await captureWithText(page, /^The device confirmed the wipe/, "wiped");
});

test("a retirement before and after its delivery", async ({ fleet: { van7 }, openDevice }) => {
  const page = await openDevice("Van 7");
  await chooseMenuItem(page, "Retire");
  await captureWithText(page, "Retire Van 7?", "retire-confirmation");

  await getButton(page, "Retire device").click();
  await captureWithText(page, "Retired, but the device has not been told", "retirement-undelivered");

  await expect(van7.checkIn()).rejects.toMatchObject({ problem: { code: "device_retired" } });
  await captureWithText(page, /^The device was told/, "retirement-delivered");
});

test("a wipe of a device with a long name that the server refuses", async ({ browserLog, fleet, openDevice }) => {
  browserLog.allowStatus(500);
  await fleet.longName.checkIn();
  const page = await openDevice(LONG_DEVICE_NAME);
  await chooseMenuItem(page, "Wipe");
  await captureScreenshots(page, "wipe-long-name");

  const failRequests = await holdThenFailRequests(page, /\/commands$/, "POST");
  await page.getByLabel("Type the device name").fill(LONG_DEVICE_NAME);
  await getButton(page, "Wipe device").click();
  await captureScreenshots(page, "wipe-pending");

  failRequests();
  await captureWithText(page, SERVER_ERROR_TEXT, "wipe-error");
});

test("a policy that the device has not applied", async ({ fleet: { van12 }, openDevice }) => {
  await van12.checkIn({ appliedPolicyVersion: null, appliedPolicyId: null });
  await captureWithText(await openDevice("Van 12"), /^Non-compliant: /, "policy-violation");
});

test("the details while they load and after that failed", async ({ browserLog, fleet: { van12 }, openConsole }) => {
  browserLog.allowStatus(500);
  const page = await openConsole();
  const failRequests = await holdThenFailRequests(page, new RegExp(`/devices/${van12.id}`));
  await getDeviceRow(page, "Van 12").click();
  await captureScreenshots(page, "loading");

  failRequests();
  await captureWithText(page, "This may be out of date", "error");
});

test("a device whose record is removed", async ({ browserLog, fleet: { van7 }, openDevice, server }) => {
  browserLog.allowStatus(404);
  const page = await openDevice("Van 7");
  await server.pool.query("DELETE FROM devices WHERE id = $1", [van7.id]);
  // Reconnecting refetches the open screen.
  await page.context().setOffline(true);
  await expect(getButton(page, "Lock")).toBeDisabled();
  await page.context().setOffline(false);
  await captureWithText(page, "Device not found", "not-found");
});

test("a wipe that fails", async ({ admin, fleet: { van12 }, openDevice }) => {
  const { id } = await admin.sendCommand(van12.id, { type: "wipe", payload: {} });
  await van12.reportCommand(id, { state: "running" });
  await van12.reportCommand(id, {
    state: "failed",
    errorCode: "platform_error",
    error: "Factory reset is disallowed.",
  });
  await captureWithText(await openDevice("Van 12"), "Wipe failed", "wipe-failed");
});

test("a device that is enrolled again", async ({ admin, fleet: { van12 }, openDevice, server }) => {
  const page = await openDevice("Van 12");
  const { rows } = await server.pool.query("SELECT hardware_id FROM devices WHERE id = $1", [van12.id]);
  const { code } = await admin.createEnrollmentToken();
  const identity = { name: "Van 12", model: "Galaxy XCover7", osVersion: "15", hardwareId: rows[0].hardware_id };
  const body = { ...identity, code, deviceSecret: randomBytes(32).toString("hex") };
  await createNodeApiClient(admin.serverUrl).POST("/enroll", { body });
  await captureWithText(page, /^Enrolled again$/, "enrolled-again");
});
