import * as Notifications from "expo-notifications";

import type { LocalNotifications } from "@/platform/local-notifications";
import { createPermission } from "@/platform/permission";

const CHANNEL_ID = "updates";

export function createNativeLocalNotifications(): LocalNotifications {
  // Without a handler, a notification is not shown while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    permission: createPermission(
      () => Notifications.getPermissionsAsync(),
      () => Notifications.requestPermissionsAsync(),
    ),

    async configureChannel(name) {
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name,
        importance: Notifications.AndroidImportance.DEFAULT,
      });
    },

    async show({ id, title, body, url }) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data: { url } },
        // A trigger that holds only a channel is delivered at once, on iOS too.
        trigger: { channelId: CHANNEL_ID },
      });
    },

    dismissAll: () => Notifications.dismissAllNotificationsAsync(),

    onTap(listener) {
      const handleResponse = (response: Notifications.NotificationResponse) => {
        Notifications.clearLastNotificationResponse();
        const url = response.notification.request.content.data?.url;
        if (typeof url === "string") listener(url);
      };
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscription.remove();
    },
  };
}
