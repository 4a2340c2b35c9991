import { randomUUID } from "node:crypto";
import type { AdminClient } from "../../dev/Stack/adminClient.ts";
import type { TestServer } from "../../dev/Stack/testServer.ts";
import { readData } from "../../src/Api/client.ts";
import type { Schemas } from "../../src/Api/types.ts";
import type { Coordinate } from "../../src/Model/Location/geodesy.ts";

type ScriptedPoint = Coordinate & { accuracyM?: number; ageMs?: number };

/** Stores points for a device as if it had reported each one `ageMs` ago. */
export async function insertPoints(server: TestServer, deviceId: string, points: ScriptedPoint[]): Promise<void> {
  for (const { lat, lng, accuracyM = 14, ageMs = 0 } of points) {
    await server.pool.query(
      "INSERT INTO location_points (device_id, id, lat, lng, accuracy_m, recorded_at) VALUES ($1, $2, $3, $4, $5, $6)",
      [deviceId, randomUUID(), lat, lng, accuracyM, new Date(Date.now() - ageMs)],
    );
  }
}

/** By default an alert on leaving. */
export function createGeofence(
  admin: AdminClient,
  fields: Coordinate & Partial<Schemas["GeofenceInput"]>,
): Promise<Schemas["Geofence"]> {
  const body = { name: "Depot", radiusM: 400, trigger: "exit", action: "alert", altPolicyId: null, ...fields } as const;
  return readData(admin.api.POST("/geofences", { body }));
}
