import type { Permissions } from "../../src/Services/Permissions.ts";
import { setCapability, type DeviceStore } from "./deviceState.ts";

export function createSimulatedPermissions(store: DeviceStore): Permissions {
  return {
    async request(permission) {
      if (!store.getState().acceptsPrompts) return;
      setCapability(store, permission, true);
      if (permission === "location") store.setState({ isLocationEnabled: true });
    },
    isBatteryOptimizationExempt: async () => store.getState().isBatteryOptimizationExempt,
    async requestBatteryOptimizationExemption() {
      if (store.getState().acceptsPrompts) store.setState({ isBatteryOptimizationExempt: true });
    },
    openSettings: async (screen) => store.setState({ lastOpenedSettings: screen }),
  };
}
