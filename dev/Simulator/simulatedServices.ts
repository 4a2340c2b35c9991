import type { Network } from "../../src/Services/Network.ts";
import type { Notice, Notifications } from "../../src/Services/Notifications.ts";
import type { Permissions } from "../../src/Services/Permissions.ts";
import { setCapability, type DeviceStore } from "./deviceState.ts";

export function createSimulatedNetwork(store: DeviceStore, sendRequest: typeof fetch): Network {
  function assertOnline(): void {
    if (!store.getState().isOnline) throw new TypeError("Network request failed");
  }

  return {
    async fetch(input, init) {
      assertOnline();
      const response = await sendRequest(input, init);
      assertOnline();
      return response;
    },
    onConnectivityChange: (listener) =>
      store.subscribe(({ isOnline }, previous) => {
        if (isOnline !== previous.isOnline) listener(isOnline);
      }),
  };
}

export function createSimulatedNotifications(store: DeviceStore): Notifications {
  const listOtherNotices = (id: string): Notice[] => store.getState().notices.filter((notice) => notice.id !== id);

  return {
    async show(notice) {
      // Android drops the notices of an app that lacks the permission, without an error.
      if (!store.getState().capabilities.includes("notifications")) return;
      store.setState({ notices: [...listOtherNotices(notice.id), notice] });
    },
    dismiss: async (id) => store.setState({ notices: listOtherNotices(id) }),
  };
}

export function createSimulatedPermissions(store: DeviceStore): Permissions {
  return {
    async request(permission) {
      if (store.getState().acceptsPrompts) setCapability(store, permission, true);
    },
    isBatteryOptimizationExempt: async () => store.getState().isBatteryOptimizationExempt,
    async requestBatteryOptimizationExemption() {
      if (store.getState().acceptsPrompts) store.setState({ isBatteryOptimizationExempt: true });
    },
    openSettings: async (screen) => store.setState({ lastOpenedSettings: screen }),
  };
}
