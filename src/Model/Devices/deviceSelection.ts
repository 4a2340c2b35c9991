import type { DeviceSelection } from "../../Api/bulkActions.ts";

function toggleId(ids: string[], id: string): string[] {
  return ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id];
}

export function isDeviceSelected(selection: DeviceSelection, deviceId: string): boolean {
  return selection.type === "devices"
    ? selection.deviceIds.includes(deviceId)
    : !selection.excludedDeviceIds.includes(deviceId);
}

/** Null means that nothing is selected. */
export function toggleDevice(selection: DeviceSelection | null, deviceId: string): DeviceSelection | null {
  if (selection?.type === "filter") {
    return { ...selection, excludedDeviceIds: toggleId(selection.excludedDeviceIds, deviceId) };
  }
  const deviceIds = toggleId(selection?.deviceIds ?? [], deviceId);
  return deviceIds.length > 0 ? { type: "devices", deviceIds } : null;
}

/** `matchCount` devices match the filter. An excluded device that is no longer listed is not among them. */
export function countSelectedDevices(
  selection: DeviceSelection,
  matchCount: number,
  listedDevices: { id: string }[],
): number {
  if (selection.type === "devices") return selection.deviceIds.length;
  const excludedCount = listedDevices.filter(({ id }) => selection.excludedDeviceIds.includes(id)).length;
  return Math.max(0, matchCount - excludedCount);
}
