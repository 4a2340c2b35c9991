import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { readData } from "./client.ts";
import { invalidateTopic, type TopicKey } from "./Connection/invalidation.ts";
import { cursorPaging, flattenPages, type Page } from "./pagination.ts";
import type { operations } from "./schema.ts";
import type { Device, DeviceDetail, Schemas } from "./types.ts";
import { useApi } from "./Connection/useApi.ts";

export type DeviceFilter = NonNullable<operations["countDevices"]["parameters"]["query"]>;

/** A device of which at least the list's fields are loaded. */
export type KnownDevice = Device & Partial<DeviceDetail>;

const DEVICE_LISTS_KEY = ["devices", "list"] satisfies TopicKey;

function getDetailKey(deviceId: string): TopicKey {
  return ["devices", deviceId, "detail"];
}

/** While the devices of a new `filter` load, the previous ones stay as placeholder data. */
export function useDevices(filter: DeviceFilter): UseInfiniteQueryResult<Device[]> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: [...DEVICE_LISTS_KEY, filter],
    queryFn: ({ pageParam }) => readData(api.GET("/devices", { params: { query: { ...filter, cursor: pageParam } } })),
    ...cursorPaging,
    select: flattenPages,
    placeholderData: keepPreviousData,
    meta: { persist: !filter.search },
  });
}

export function useDeviceCounts(filter: DeviceFilter = {}): UseQueryResult<Schemas["DeviceCounts"]> {
  const api = useApi();
  return useQuery({
    queryKey: ["devices", "counts", filter] satisfies TopicKey,
    queryFn: () => readData(api.GET("/devices/counts", { params: { query: filter } })),
  });
}

export function useDevice(deviceId: string): UseQueryResult<DeviceDetail> {
  const api = useApi();
  return useQuery({
    queryKey: getDetailKey(deviceId),
    queryFn: () => readData(api.GET("/devices/{id}", { params: { path: { id: deviceId } } })),
  });
}

/** Returns the newest copy of a device in any cached list, to show before its detail loads or while offline. */
export function useListedDevice(deviceId: string): { device: Device; updatedAt: number } | undefined {
  const queries = useQueryClient().getQueryCache().findAll({ queryKey: DEVICE_LISTS_KEY });
  const copies = queries.flatMap(({ state }) => {
    const list = state.data as InfiniteData<Page<Device>> | undefined;
    const device = list && flattenPages(list).find(({ id }) => id === deviceId);
    return device ? [{ device, updatedAt: state.dataUpdatedAt }] : [];
  });
  return copies.sort((first, second) => second.updatedAt - first.updatedAt)[0];
}

async function cacheChangedDevice(queryClient: QueryClient, device: DeviceDetail): Promise<void> {
  const queryKey = getDetailKey(device.id);
  // A response in flight may predate the change, and would overwrite it.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, device);
  void invalidateTopic(queryClient, "devices", device.id);
  void invalidateTopic(queryClient, "commands", device.id);
}

export function useUpdateDevice(deviceId: string): UseMutationResult<DeviceDetail, Error, Schemas["DeviceUpdate"]> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => readData(api.PATCH("/devices/{id}", { params: { path: { id: deviceId } }, body })),
    onSuccess: (device) => cacheChangedDevice(queryClient, device),
  });
}

export function useRetireDevice(deviceId: string): UseMutationResult<DeviceDetail, Error, void> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => readData(api.POST("/devices/{id}/retire", { params: { path: { id: deviceId } } })),
    onSuccess: (device) => cacheChangedDevice(queryClient, device),
  });
}
