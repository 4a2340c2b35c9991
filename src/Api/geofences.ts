import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { readData } from "./client.ts";
import { invalidateTopic, type TopicKey } from "./invalidation.ts";
import { fetchAllPages } from "./pagination.ts";
import type { Schemas } from "./types.ts";
import { useApi } from "./useApi.ts";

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
function useInvalidateGeofences(): () => Promise<unknown> {
  const queryClient = useQueryClient();
  return () => Promise.all([invalidateTopic(queryClient, "geofences"), invalidateTopic(queryClient, "policies")]);
}

/** Creates a geofence if `geofenceId` is undefined. */
export function useSaveGeofence(geofenceId: string | undefined): UseMutationResult<Geofence, Error, GeofenceInput> {
  const api = useApi();
  const invalidateGeofences = useInvalidateGeofences();
  return useMutation({
    mutationFn: (body) =>
      geofenceId === undefined
        ? readData(api.POST("/geofences", { body }))
        : readData(api.PUT("/geofences/{id}", { params: { path: { id: geofenceId } }, body })),
    onSuccess: invalidateGeofences,
  });
}

export function useDeleteGeofence(geofenceId: string): UseMutationResult<unknown, Error, void> {
  const api = useApi();
  const invalidateGeofences = useInvalidateGeofences();
  return useMutation({
    mutationFn: () => api.DELETE("/geofences/{id}", { params: { path: { id: geofenceId } } }),
    onSuccess: invalidateGeofences,
  });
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
