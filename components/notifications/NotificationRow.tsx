import { Chip } from "@/components/ui/Chip";
import { IconTile } from "@/components/ui/IconTile";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { useFormatter } from "@/hooks/use-formatter";
import { useLanguage } from "@/hooks/use-language";
import { useStrings } from "@/hooks/use-strings";
import { describeNotification, type InboxNotification } from "@/utils/notifications";

interface NotificationRowProps {
  notification: InboxNotification;
  onPress: () => void;
}

export function NotificationRow({ notification, onPress }: NotificationRowProps) {
  const strings = useStrings();
  const { formatAge } = useFormatter();
  const { title, body, icon, tone } = describeNotification(notification, strings, useLanguage());
  const isUnread = !notification.isRead;
  return (
    <Row
      title={title}
      subtitle={body}
      stripeTone={isUnread ? tone : undefined}
      leading={<IconTile icon={icon} tone={tone} />}
      footer={
        <>
          <Text variant="caption" color="textMuted">
            {formatAge(notification.createdAt)}
          </Text>
          {isUnread && <Chip label={strings.notifications.unread} tone="amber" />}
        </>
      }
      onPress={onPress}
    />
  );
}
