import { randomUUID } from "node:crypto";
import { createDevice, createPolicy } from "./factories.ts";

export function createGeofenceInput(overrides = {}) {
  const defaults = { lat: 52.09, lng: 5.12, radiusM: 500, trigger: "exit", action: "alert", altPolicyId: null };
  return { name: `Geofence ${randomUUID()}`, ...defaults, ...overrides };
}

export async function createGeofence(admin, overrides) {
  return (await admin.post("/geofences", createGeofenceInput(overrides)).expect(200)).body;
}

/** A device whose policy has location reporting on. */
export async function createReportingDevice(admin, policyOverrides = {}) {
  const policy = await createPolicy(admin, { locationIntervalMin: 15, ...policyOverrides });
  return { ...(await createDevice(admin, { policyId: policy.id })), policy };
}

export function createPoint(server, overrides = {}) {
  return { id: randomUUID(), lat: 52.09, lng: 5.12, accuracyM: 12, deviceTimeMs: server.now.getTime(), ...overrides };
}

export function createCrossing(server, overrides = {}) {
  const defaults = { geofenceName: "Depot", direction: "exit", outcome: "alerted" };
  return { id: randomUUID(), ...defaults, deviceTimeMs: server.now.getTime(), ...overrides };
}

export function createLocationReport(server, overrides = {}) {
  return { deviceTimeMs: server.now.getTime(), points: [], crossings: [], ...overrides };
}

export function sendLocationReport(device, report) {
  return device.post("/agent/locations", createLocationReport(device.server, report)).expect(204);
}
