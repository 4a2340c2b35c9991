import type { Page } from "@playwright/test";
import { HOUR_MS } from "../../src/Model/formatTime.ts";
import { captureScreenshots, captureWithText, expect, test as baseTest } from "../support/fixtures.ts";
import { enrollScriptedFleet, LONG_DEVICE_NAME, type ScriptedFleet } from "../support/scriptedFleet.ts";
import { chooseMenuItem } from "../support/steps.ts";

const test = baseTest.extend<{ fleet: ScriptedFleet; openDevice(name: string): Promise<Page> }>({
  async fleet({ server, admin }, provide) {
    await provide(await enrollScriptedFleet(server, admin));
  },
  async openDevice({ fleet: _, openConsole }, provide) {
    await provide(async (name) => {
      const page = await openConsole();
      await page.getByRole("searchbox").fill(name);
      await page.getByRole("button", { name: `${name} · ` }).click();
      await expect(page.getByRole("button", { name: "More actions" })).toBeVisible();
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

  await page.getByRole("button", { name: "All commands" }).click();
  await captureWithText(page, /^Today$/, "history");

  await page.getByRole("button", { name: /^Reboot, Failed/ }).click();
  await captureWithText(page, "Send again", "failed-command");
});

test("a device that is not fully managed", async ({ openDevice }) => {
  const page = await openDevice(LONG_DEVICE_NAME);
  await captureWithText(page, "Reboot needs a fully managed device.", "long-name");

  await page.getByText(/^This device is not fully managed/).evaluate((footnote) => footnote.scrollIntoView());
  await captureScreenshots(page, "capabilities");

  await page.getByRole("button", { name: "More actions" }).click();
  await captureWithText(page, "Wipe needs a fully managed device.", "menu");

  await page.getByRole("menuitem", { name: "Rename" }).click();
  await page.getByLabel("Device name").fill("");
  await page.getByRole("button", { name: "Save" }).click();
  await captureWithText(page, "Enter a name.", "rename");
});

test("a device before its first check-in", async ({ openDevice }) => {
  await captureWithText(await openDevice("Yard lead"), "Waiting for the first check-in", "pending");
});

test("a reboot confirmation, then airplane mode", async ({ openDevice }) => {
  const page = await openDevice("Van 12");
  await page.getByRole("button", { name: "Reboot", exact: true }).click();
  await captureWithText(page, "Reboot Van 12?", "reboot-confirmation");
  await page.getByRole("button", { name: "Cancel" }).click();

  await page.context().setOffline(true);
  await expect(page.getByRole("button", { name: "Lock", exact: true })).toBeDisabled();
  await captureScreenshots(page, "console-offline");
});

test("a wipe of an unreachable device", async ({ openDevice, advanceTime }) => {
  const page = await openDevice("Van 7");
  await page.getByRole("button", { name: "Lock", exact: true }).click();
  await captureWithText(page, /^Waiting for the device/, "unreachable");

  await page.getByRole("button", { name: /^Lock, Waiting/ }).click();
  await captureWithText(page, "Cancel command", "waiting-command");
  await page.keyboard.press("Escape");

  await chooseMenuItem(page, "Wipe");
  await page.getByLabel("Type the device name").fill("Van 7");
  await captureScreenshots(page, "wipe-confirmation");

  await page.getByRole("button", { name: "Wipe device" }).click();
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

  await page.getByRole("button", { name: "Retire device" }).click();
  await captureWithText(page, "Retired, but the device has not been told", "retirement-undelivered");

  await expect(van7.checkIn()).rejects.toMatchObject({ problem: { code: "device_retired" } });
  await captureWithText(page, /^The device was told/, "retirement-delivered");
});
