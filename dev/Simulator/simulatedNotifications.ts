import type { Notice, Notifications } from "../../src/Services/Notifications.ts";
import type { DeviceStore } from "./deviceState.ts";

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
