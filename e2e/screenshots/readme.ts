import { chooseEntryAction, openDirectories, test as filesTest } from "../support/fileBrowser.ts";
import { captureScreenshots, expect, test } from "../support/fixtures.ts";
import { getSwitch, openPolicy } from "../support/policySteps.ts";
import { setRemoteControlSwitch } from "../support/remoteSessions.ts";
import { enrollScriptedDevice } from "../support/scriptedDevice.ts";
import { getButton, getVisibleText, openDevice } from "../support/steps.ts";

const VAN_COUNT = 18;

/** A fleet of 23 devices on version 2 of its policy, with one violation and two devices that are offline. */
async function arrangeFleet(server, admin) {
  await admin.updateDefaultPolicy({
    name: "Warehouse policy",
    passcodeMinLength: 8,
    lockTimeoutSec: 120,
    maxPatchAgeDays: 90,
    locationIntervalMin: 15,
    remoteControl: true,
  });
  await setRemoteControlSwitch(admin, true);
  const { id: groupId } = await admin.createGroup("Warehouse");
  const enrollDevice = async (identity, checkInFields) => {
    const device = await enrollScriptedDevice(admin, { groupId, ...identity });
    await device.checkIn(checkInFields);
    return device;
  };
  const tablet = { model: "Galaxy Tab Active5", formFactor: "tablet" };
  await enrollDevice({ name: "Cold store tablet", ...tablet }, { batteryPct: 100, isCharging: true });
  const scanner = await enrollDevice(
    { name: "Dock 3 scanner", model: "Zebra TC58" },
    { passcodeStatus: "insufficient" },
  );
  const forklift = await enrollDevice({ name: "Forklift 2", model: "Honeywell CT47" }, { batteryPct: 9 });
  await enrollDevice({ name: "Goods-in desk", ...tablet }, { batteryPct: 64 });
  const yardLead = await enrollDevice({ name: "Yard lead", model: "Pixel 9" }, { batteryPct: 31 });
  for (let number = 1; number <= VAN_COUNT; number++) {
    await enrollDevice({ name: `Van ${number}`, model: "Galaxy XCover7" }, { batteryPct: 47 });
  }
  await server.pool.query("UPDATE devices SET last_seen_at = last_seen_at - interval '5 hours' WHERE id = ANY($1)", [
    [forklift.id, yardLead.id],
  ]);
  // Enrollment queues the policy, which each check-in above has reported as applied.
  await server.pool.query("DELETE FROM commands WHERE device_id = $1", [scanner.id]);
  return scanner;
}

test("the device list, a device and the policy editor", async ({ server, admin, openConsole }) => {
  const scanner = await arrangeFleet(server, admin);
  for (const type of ["ring", "lock"] as const) {
    const { id } = await admin.sendCommand(scanner.id, { type, payload: {} });
    await scanner.reportCommand(id, { state: "running" });
    await scanner.reportCommand(id, { state: "succeeded" });
  }
  const page = await openConsole();
  await expect(page.getByText("Field Ops · 23 devices")).toBeVisible();
  await captureScreenshots(page, "devices");

  await openDevice(page, "Dock 3 scanner");
  await expect(getVisibleText(page, "Succeeded")).toHaveCount(2);
  await captureScreenshots(page, "device-detail");

  await getButton(page, "Back").click();
  await openPolicy(page, "Warehouse policy");
  await getSwitch(page, "USB file transfer").click();
  await captureScreenshots(page, "policy-editor");
});

filesTest("a directory during a download", async ({ page, device }) => {
  await openDirectories(page, "Documents", "Site 4");
  device.services.fileTransfer.upload = ({ onProgress }) => new Promise(() => onProgress(18_000_000));
  await chooseEntryAction(page, "scanner-logs.zip", "Download");
  await expect(getVisibleText(page, /18 of 27 MB/)).toBeVisible();
  await captureScreenshots(page, "files");
});
