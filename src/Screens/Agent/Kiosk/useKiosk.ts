import { useStore } from "zustand";
import type { KioskState } from "../../../Agent/Kiosk/kioskMode.ts";
import { useAgent } from "../AgentContext.ts";

export function useKioskState(): KioskState {
  return useStore(useAgent().features.kiosk.store);
}

export function useIsKioskActive(): boolean {
  const isDeviceOwner = useStore(useAgent().store, ({ capabilities }) => capabilities.includes("deviceOwner"));
  return useKioskState().isActive && isDeviceOwner;
}
