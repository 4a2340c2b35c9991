import {
  AndroidImportance,
  dismissNotificationAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from "expo-notifications";
import type { Notifications } from "../Notifications.ts";

const CHANNEL_ID = "notices";

export const androidNotifications: Notifications = {
  async show({ id, title, body }) {
    // Created on first use, so that a phone that only runs the console has no channel.
    await setNotificationChannelAsync(CHANNEL_ID, {
      name: "Notices from your organization",
      importance: AndroidImportance.HIGH,
    });
    await scheduleNotificationAsync({ identifier: id, content: { title, body }, trigger: { channelId: CHANNEL_ID } });
  },
  dismiss: (id) => dismissNotificationAsync(id),
};
