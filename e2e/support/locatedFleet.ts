import { DEFAULT_POSITION as DEPOT } from "../../dev/Simulator/deviceState.ts";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../src/Model/timeUnits.ts";
import { offsetCoordinate } from "../../src/Model/Location/geodesy.ts";
import { test as baseTest } from "./fixtures.ts";
import { enrollScriptedFleet, type ScriptedFleet } from "./scriptedFleet.ts";
import { createGeofence, insertPoints } from "./scriptedLocations.ts";

const VAN_TRACK = [
  { lat: 51.9225, lng: 4.4792, ageMs: 4 * MINUTE_MS },
  { lat: 51.9224, lng: 4.4793, ageMs: 19 * MINUTE_MS },
  { lat: 51.98, lng: 4.62, ageMs: 34 * MINUTE_MS },
  { lat: 52.03, lng: 4.72, ageMs: DAY_MS },
  { lat: 52.07, lng: 4.9, ageMs: DAY_MS + HOUR_MS, accuracyM: 60 },
  { ...DEPOT, ageMs: 2 * DAY_MS },
];

/** Adds a geofence, Depot, and five located devices whose policy has it. */
export const test = baseTest.extend<{ fleet: ScriptedFleet; depotId: string }>({
  async depotId({ admin }, provide) {
    await provide((await createGeofence(admin, { ...DEPOT, action: "lock" })).id);
  },
  async fleet({ server, admin, depotId }, provide) {
    const fleet = await enrollScriptedFleet(server, admin);
    await server.pool.query("UPDATE policies SET location_interval_min = 15, geofence_ids = $2 WHERE id = $1", [
      (await admin.getDefaultPolicy()).id,
      [depotId],
    ]);
    await insertPoints(server, fleet.van12.id, VAN_TRACK);
    await insertPoints(server, fleet.van7.id, [{ lat: 52.3585, lng: 4.8811, ageMs: 9 * DAY_MS }]);
    await insertPoints(server, fleet.scanner.id, [{ ...offsetCoordinate(DEPOT, 200, 300), accuracyM: 120 }]);
    await insertPoints(server, fleet.kiosk.id, [offsetCoordinate(DEPOT, 220, 110)]);
    await insertPoints(server, fleet.longName.id, [offsetCoordinate(DEPOT, 222, 110)]);
    await provide(fleet);
  },
});
