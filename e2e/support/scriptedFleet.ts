import type { AdminClient } from "../../dev/Stack/adminClient.ts";
import type { TestServer } from "../../dev/Stack/testServer.ts";
import { enrollScriptedDevice, type ScriptedDevice } from "./scriptedDevice.ts";

export const LONG_DEVICE_NAME = "Northern distribution centre, cold store 2, loading bay 14 B";

export type ScriptedFleet = Record<"scanner" | "van12" | "kiosk" | "van7" | "longName" | "pending", ScriptedDevice>;

/** Devices in every status that enrollment and check-ins can reach, under a policy with passcode and patch rules. */
export async function enrollScriptedFleet(server: TestServer, admin: AdminClient): Promise<ScriptedFleet> {
  const policy = await admin.getDefaultPolicy();
  await server.pool.query(
    "UPDATE policies SET name = 'Warehouse policy', passcode_min_length = 8, max_patch_age_days = 90 WHERE id = $1",
    [policy.id],
  );
  const warehouse = await admin.createGroup("Warehouse");
  const delivery = await admin.createGroup("Delivery");
  const fleet = {
    scanner: await enrollScriptedDevice(admin, { name: "Dock 3 scanner", model: "Zebra TC58", groupId: warehouse.id }),
    van12: await enrollScriptedDevice(admin, { name: "Van 12", model: "Galaxy XCover7", groupId: delivery.id }),
    kiosk: await enrollScriptedDevice(admin, { name: "Lobby kiosk", model: "Galaxy Tab A9", formFactor: "tablet" }),
    van7: await enrollScriptedDevice(admin, { name: "Van 7", model: "Pixel 8a", groupId: delivery.id }),
    longName: await enrollScriptedDevice(admin, {
      name: LONG_DEVICE_NAME,
      model: "Honeywell ScanPal EDA52 Enterprise Mobile Computer",
      groupId: warehouse.id,
    }),
    pending: await enrollScriptedDevice(admin, { name: "Yard lead", model: "Pixel 9" }),
  };
  await fleet.scanner.checkIn({ passcodeStatus: "insufficient" });
  await fleet.van12.checkIn({ batteryPct: 64 });
  await fleet.kiosk.checkIn({ batteryPct: 100, isCharging: true, kioskActive: true });
  await fleet.van7.checkIn({ batteryPct: 9 });
  await fleet.longName.checkIn({
    batteryPct: 47,
    patchDate: "2024-03-05",
    capabilities: ["notifications", "deviceAdmin", "allFiles"],
  });
  await server.pool.query("UPDATE devices SET last_seen_at = last_seen_at - interval '5 hours' WHERE id = $1", [
    fleet.van7.id,
  ]);
  // Enrollment queues the policy, which every check-in above has reported as applied.
  await server.pool.query("DELETE FROM commands WHERE org_id = (SELECT org_id FROM policies WHERE id = $1)", [
    policy.id,
  ]);
  return fleet;
}
