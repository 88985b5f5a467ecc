import { isToday } from "date-fns/isToday";

import { AlertPermissionNotice } from "@/components/notifications/AlertPermissionNotice";
import { NotificationRow } from "@/components/notifications/NotificationRow";
import { IconButton } from "@/components/ui/IconButton";
import { PagedList } from "@/components/ui/PagedList";
import { Screen } from "@/components/ui/Screen";
import { RowsSkeleton } from "@/components/ui/Skeleton";
import { showErrorToast } from "@/components/ui/Toast";
import { useInbox, useMarkRead, useUnreadCount } from "@/hooks/queries/notifications";
import { useOpenNotification } from "@/hooks/use-open-notification";
import { useOpenTab } from "@/hooks/use-open-tab";
import { useRole } from "@/hooks/use-role";
import { useStrings } from "@/hooks/use-strings";
import { buildNotificationUrl } from "@/utils/notifications";

function MarkAllReadButton() {
  const { notifications } = useStrings();
  const markRead = useMarkRead();
  if (useUnreadCount() === 0) return null;
  return (
    <IconButton
      icon="check-all"
      label={notifications.markAllRead}
      isDisabled={markRead.isPending}
      onPress={() => markRead.mutate({}, { onError: showErrorToast })}
    />
  );
}

export function NotificationsScreen() {
  const { notifications, units } = useStrings();
  const inbox = useInbox();
  const openNotification = useOpenNotification();
  const openTab = useOpenTab();
  const isCitizen = useRole() === "citizen";
  const emptyText = isCitizen ? notifications.citizenEmpty : notifications.staffEmpty;
  return (
    <Screen title={notifications.title} headerTrailing={<MarkAllReadButton />}>
      <PagedList
        query={inbox}
        items={inbox.data}
        getKey={({ id }) => id}
        getSection={({ createdAt }) => ({
          title: isToday(createdAt) ? units.today : notifications.earlier,
        })}
        renderItem={(notification) => (
          <NotificationRow
            notification={notification}
            onPress={() => openNotification(buildNotificationUrl(notification))}
          />
        )}
        header={<AlertPermissionNotice />}
        skeleton={<RowsSkeleton leadingSize={44} />}
        empty={{
          icon: "bell",
          title: notifications.emptyTitle,
          message: emptyText.message,
          action: { label: emptyText.action, onPress: () => openTab(isCitizen ? "Home" : "Tasks") },
        }}
      />
    </Screen>
  );
}
