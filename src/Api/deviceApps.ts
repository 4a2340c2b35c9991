import { useQuery, useQueryClient, type UseQueryResult } from "@tanstack/react-query";
import { readData } from "./client.ts";
import { invalidateTopic, type TopicKey } from "./Connection/invalidation.ts";
import type { Schemas } from "./types.ts";
import { useApi, useConsoleEvents } from "./Connection/useApi.ts";

/** A device's inventory with its app commands. Its topic is `commands`, so that sending one waits for this query. */
export function useDeviceApps(deviceId: string): UseQueryResult<Schemas["DeviceApps"]> {
  const api = useApi();
  const queryClient = useQueryClient();
  useConsoleEvents((event) => {
    if (event.name !== "change") return;
    const isAffected = event.changes.some(
      (change) =>
        change.topic === "catalog" || (change.topic === "deviceApps" && (change.deviceId ?? deviceId) === deviceId),
    );
    if (isAffected) void invalidateTopic(queryClient, "commands", deviceId);
  });
  return useQuery({
    queryKey: ["commands", deviceId, "apps"] satisfies TopicKey,
    queryFn: () => readData(api.GET("/devices/{id}/apps", { params: { path: { id: deviceId } } })),
    // The events above reach only a mounted query.
    refetchOnMount: "always",
  });
}
