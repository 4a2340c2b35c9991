import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { SECOND_MS } from "../Model/timeUnits.ts";
import { readData } from "./client.ts";
import type { TopicKey } from "./Connection/invalidation.ts";
import { fetchAllPages } from "./pagination.ts";
import type { Schemas } from "./types.ts";
import { useApi } from "./Connection/useApi.ts";

export type DeviceLocation = Schemas["DeviceLocation"];
export type LocationPoint = Schemas["LocationPoint"];

/** Routine reports send no event, and a device makes one every five minutes at most. */
const POLL_INTERVAL_MS = 30 * SECOND_MS;

/** About 450 kB, which leaves half of the stored cache to the other screens. */
export const MAX_STORED_LOCATION_COUNT = 2000;

/** Locations are by far the largest responses, so they must not displace anything else from the stored cache. */
const STORAGE_PRIORITIES = { fleet: -1, history: -2 };

/** `items` holds fewer than `totalCount` devices if a large fleet was restored from the stored cache. */
type FleetLocations = { items: DeviceLocation[]; totalCount: number };

function selectMostRecent(fleet: FleetLocations): FleetLocations {
  if (fleet.items.length <= MAX_STORED_LOCATION_COUNT) return fleet;
  // ISO timestamps in UTC sort as text.
  const items = [...fleet.items].sort((first, second) => (first.recordedAt < second.recordedAt ? 1 : -1));
  return { ...fleet, items: items.slice(0, MAX_STORED_LOCATION_COUNT) };
}

/** Every managed device that has reported a location. It is refreshed periodically while `isPolling`. */
export function useDeviceLocations(isPolling = false): UseQueryResult<FleetLocations> {
  const api = useApi();
  return useQuery({
    queryKey: ["locations", "fleet"] satisfies TopicKey,
    async queryFn() {
      const items = await fetchAllPages(({ cursor }) =>
        readData(api.GET("/locations", { params: { query: { cursor } } })),
      );
      return { items, totalCount: items.length };
    },
    meta: { storagePriority: STORAGE_PRIORITIES.fleet, selectStoredData: selectMostRecent },
    refetchInterval: isPolling && POLL_INTERVAL_MS,
  });
}

/** The last 7 days, newest first. It loads nothing while `deviceId` is undefined. */
export function useLocationHistory(deviceId: string | undefined): UseQueryResult<LocationPoint[]> {
  const api = useApi();
  const path = { id: deviceId ?? "" };
  return useQuery({
    queryKey: ["locations", deviceId, "history"] satisfies TopicKey,
    queryFn: () =>
      fetchAllPages(({ cursor }) =>
        readData(api.GET("/devices/{id}/locations", { params: { path, query: { cursor } } })),
      ),
    meta: { storagePriority: STORAGE_PRIORITIES.history },
    enabled: deviceId !== undefined,
    refetchInterval: POLL_INTERVAL_MS,
  });
}

/** Null if the device has no point in the last 7 days. */
export function useLatestLocation(deviceId: string): UseQueryResult<LocationPoint | null> {
  const api = useApi();
  return useQuery({
    queryKey: ["locations", deviceId, "latest"] satisfies TopicKey,
    async queryFn() {
      const params = { path: { id: deviceId }, query: { limit: 1 } };
      return (await readData(api.GET("/devices/{id}/locations", { params }))).items[0] ?? null;
    },
    refetchInterval: POLL_INTERVAL_MS,
  });
}
