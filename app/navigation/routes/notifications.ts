import type { RouteGroup } from "@/app/navigation/route-group";
import { NotificationsScreen } from "@/app/screens/notifications/NotificationsScreen";
import { NotificationListener } from "@/components/notifications/NotificationListener";
import { NotificationsMenuRow } from "@/components/notifications/NotificationsMenuRow";

declare module "@/types/navigation" {
  interface StackParams {
    Notifications: undefined;
  }
}

export const notificationRoutes: RouteGroup = {
  stackScreens: { Notifications: NotificationsScreen },
  moreRows: [{ key: "notifications", Row: NotificationsMenuRow }],
  Root: NotificationListener,
};
