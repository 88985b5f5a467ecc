import { useNavigation } from "@react-navigation/native";

import { CountBadge } from "@/components/ui/CountBadge";
import { MenuRow } from "@/components/ui/MenuRow";
import { useUnreadCount } from "@/hooks/queries/notifications";
import { useStrings } from "@/hooks/use-strings";

export function NotificationsMenuRow() {
  const { notifications } = useStrings();
  const navigation = useNavigation();
  return (
    <MenuRow
      icon="bell"
      title={notifications.title}
      trailing={<CountBadge count={useUnreadCount()} />}
      onPress={() => navigation.navigate("Notifications")}
    />
  );
}
