import { randomUUID } from "node:crypto";
import { readData } from "../../src/Api/client.ts";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../src/Model/timeUnits.ts";
import { offsetCoordinate, type Coordinate } from "../../src/Model/Location/geodesy.ts";
import { DEFAULT_POSITION } from "../Simulator/deviceState.ts";
import type { DemoContent, DemoFleet } from "./demoContent.ts";
import { DEMO_GROUPS, type DemoDeviceName } from "./fleet.ts";

const HISTORY_DAY_COUNT = 3;
const POINTS_PER_TRIP = 8;

/** Where each van is now. On each earlier day it drove there from the depot. */
const VAN_POSITIONS = {
  "Van 4": { lat: 51.9225, lng: 4.4792 },
  "Van 7": { lat: 52.3585, lng: 4.8811 },
  "Van 9": { lat: 51.9851, lng: 5.8987 },
  "Van 12": offsetCoordinate(DEFAULT_POSITION, 120, 200),
} satisfies Partial<Record<DemoDeviceName, Coordinate>>;

/** Bends each day's trip differently, so that the days can be told apart. */
function interpolateTrip(destination: Coordinate, progress: number, daysAgo: number): Coordinate {
  const latSpan = destination.lat - DEFAULT_POSITION.lat;
  const lngSpan = destination.lng - DEFAULT_POSITION.lng;
  const bend = Math.sin(progress * Math.PI) * (daysAgo - 1.7) * 0.12;
  return {
    lat: DEFAULT_POSITION.lat + latSpan * progress + lngSpan * bend * 0.6,
    lng: DEFAULT_POSITION.lng + lngSpan * progress - latSpan * bend * 1.6,
  };
}

async function addHistory({ server }: DemoFleet, deviceId: string, destination: Coordinate): Promise<void> {
  // Enrollment reported the depot, which would interrupt today's trip.
  await server.adminDatabase.deleteFrom("locationPoints").where("deviceId", "=", deviceId).execute();
  const points = Array.from({ length: HISTORY_DAY_COUNT * POINTS_PER_TRIP }, (_, index) => {
    const daysAgo = Math.floor(index / POINTS_PER_TRIP);
    const step = index % POINTS_PER_TRIP;
    return {
      id: randomUUID(),
      deviceId,
      ...interpolateTrip(destination, step / (POINTS_PER_TRIP - 1), daysAgo),
      accuracyM: 8 + ((index * 7) % 30),
      recordedAt: new Date(Date.now() - daysAgo * DAY_MS - HOUR_MS + step * 8 * MINUTE_MS),
    };
  });
  await server.adminDatabase.insertInto("locationPoints").values(points).execute();
}

/** Puts the vans on the road, and gives their policy a geofence around the depot. */
export const locations: DemoContent = {
  name: "locations",
  async add(fleet) {
    const { api } = fleet.admin;
    for (const [name, position] of Object.entries(VAN_POSITIONS)) {
      const device = fleet.devices[name as DemoDeviceName];
      device.store.setState({ position: { ...position, accuracyM: 15 } });
      await addHistory(fleet, device.id, position);
    }

    const { lat, lng } = DEFAULT_POSITION;
    const geofence = await readData(
      api.POST("/geofences", {
        body: { name: "Depot", lat, lng, radiusM: 400, trigger: "exit", action: "alert", altPolicyId: null },
      }),
    );
    const policy = (await readData(api.GET("/policies"))).items.find(({ name }) => name === DEMO_GROUPS.Delivery.name);
    if (!policy) return;
    await api.PUT("/policies/{id}", {
      params: { path: { id: policy.id } },
      body: { ...policy, geofenceIds: [geofence.id] },
    });
    for (const name of Object.keys(VAN_POSITIONS)) {
      const agent = fleet.devices[name as DemoDeviceName].runner.getAgent();
      await agent.synchronize();
      await agent.waitUntilIdle();
    }
  },
};
