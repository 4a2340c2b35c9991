import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { readData } from "./client.ts";
import { invalidateTopic, type Topic, type TopicKey } from "./Connection/invalidation.ts";
import { fetchAllPages } from "./pagination.ts";
import type { Schemas } from "./types.ts";
import { useApi } from "./Connection/useApi.ts";
import { useTopicMutation } from "./Connection/useTopicMutation.ts";

export type Geofence = Schemas["Geofence"];
export type GeofenceInput = Schemas["GeofenceInput"];

/** Every geofence, by name. */
export function useGeofences(): UseQueryResult<Geofence[]> {
  const api = useApi();
  return useQuery({
    queryKey: ["geofences", "list"] satisfies TopicKey,
    queryFn: () => fetchAllPages((query) => readData(api.GET("/geofences", { params: { query } }))),
  });
}

/** A change to a geofence also gives the policies that use it a new version. */
const AFFECTED_TOPICS: Topic[] = ["geofences", "policies"];

/** Creates a geofence if `geofenceId` is undefined. */
export function useSaveGeofence(geofenceId: string | undefined): UseMutationResult<Geofence, Error, GeofenceInput> {
  const api = useApi();
  return useTopicMutation(AFFECTED_TOPICS, (body) =>
    geofenceId === undefined
      ? readData(api.POST("/geofences", { body }))
      : readData(api.PUT("/geofences/{id}", { params: { path: { id: geofenceId } }, body })),
  );
}

export function useDeleteGeofence(geofenceId: string): UseMutationResult<unknown, Error, void> {
  const api = useApi();
  return useTopicMutation(AFFECTED_TOPICS, () =>
    api.DELETE("/geofences/{id}", { params: { path: { id: geofenceId } } }),
  );
}

export function useGeofenceStatus(deviceId: string): UseQueryResult<Schemas["GeofenceStatus"]> {
  const api = useApi();
  return useQuery({
    queryKey: ["devices", deviceId, "geofenceStatus"] satisfies TopicKey,
    queryFn: () => readData(api.GET("/devices/{id}/geofence-status", { params: { path: { id: deviceId } } })),
  });
}

/** Takes the ID of the latest alert that the administrator has seen. */
export function useDismissGeofenceAlerts(deviceId: string): UseMutationResult<unknown, Error, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (alertId) =>
      api.POST("/devices/{id}/geofence-alerts/{alertId}/dismiss", { params: { path: { id: deviceId, alertId } } }),
    onSuccess: () => invalidateTopic(queryClient, "devices", deviceId),
  });
}
