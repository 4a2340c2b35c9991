import { useDevice, useListedDevice, type KnownDevice } from "../../../../Api/devices.ts";

/** The device's detail, or a list's copy of it while that loads or the console is offline. */
export function useKnownDevice(deviceId: string): KnownDevice | undefined {
  const detail = useDevice(deviceId).data;
  const listed = useListedDevice(deviceId);
  return detail ?? listed?.device;
}
