import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { SECOND_MS } from "../Model/formatTime.ts";
import { readData } from "./client.ts";
import type { TopicKey } from "./invalidation.ts";
import { fetchAllPages } from "./pagination.ts";
import type { Schemas } from "./types.ts";
import { useApi } from "./useApi.ts";

export type DeviceLocation = Schemas["DeviceLocation"];
export type LocationPoint = Schemas["LocationPoint"];

/** Routine reports send no event, and a device makes one every five minutes at most. */
const POLL_INTERVAL_MS = 30 * SECOND_MS;

/** Every managed device that has reported a location. It is refreshed periodically while `isPolling`. */
export function useDeviceLocations(isPolling = false): UseQueryResult<DeviceLocation[]> {
  const api = useApi();
  return useQuery({
    queryKey: ["locations", "fleet"] satisfies TopicKey,
    queryFn: () => fetchAllPages(({ cursor }) => readData(api.GET("/locations", { params: { query: { cursor } } }))),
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
