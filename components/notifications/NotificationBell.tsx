import { useNavigation } from "@react-navigation/native";

import { IconButton } from "@/components/ui/IconButton";
import { useUnreadCount } from "@/hooks/queries/notifications";
import { useStrings } from "@/hooks/use-strings";

/** A header card's action that shows the unread count and opens the inbox. */
export function NotificationBell({ variant }: { variant?: "tinted" | "onBrand" }) {
  const { notifications } = useStrings();
  const navigation = useNavigation();
  const unreadCount = useUnreadCount();
  return (
    <IconButton
      icon="bell"
      variant={variant}
      label={unreadCount > 0 ? notifications.formatBellLabel(unreadCount) : notifications.title}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate("Notifications")}
    />
  );
}
