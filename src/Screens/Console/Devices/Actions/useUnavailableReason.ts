import { useIsOffline } from "../../../../Api/Connection/useApi.ts";
import type { KnownDevice } from "../../../../Api/devices.ts";
import type { CommandType } from "../../../../Api/types.ts";
import { findUnavailableReason, OFFLINE_REASON } from "../../../../Model/Commands/commandBlockers.ts";

/** Returns why the control named `action`, which sends a command of `type`, is unavailable now, or null. */
export function useUnavailableReason(device: KnownDevice, type: CommandType, action: string): string | null {
  const isOffline = useIsOffline();
  return isOffline ? OFFLINE_REASON : findUnavailableReason(device, type, action);
}
