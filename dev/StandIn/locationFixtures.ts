import { randomUUID } from "node:crypto";
import type { Schemas } from "../../src/Api/types.ts";
import { createTimestamp } from "./fixtures.ts";

export function createLocationPoint(overrides: Partial<Schemas["LocationPoint"]> = {}): Schemas["LocationPoint"] {
  return { id: randomUUID(), lat: 52.09, lng: 5.12, accuracyM: 12, recordedAt: createTimestamp(), ...overrides };
}

/** An alert on leaving. */
export function createGeofence(overrides: Partial<Schemas["Geofence"]> = {}): Schemas["Geofence"] {
  const area = { lat: 52.09, lng: 5.12, radiusM: 500 };
  return {
    id: randomUUID(),
    name: "Depot",
    ...area,
    trigger: "exit",
    action: "alert",
    altPolicyId: null,
    ...overrides,
  };
}
