import { Notice } from "@/components/ui/Notice";
import { useServices } from "@/context/AppProvider";
import { usePermission } from "@/hooks/use-permission";
import { useStrings } from "@/hooks/use-strings";

/** Offers to turn on the phone's alerts while they are off. */
export function AlertPermissionNotice() {
  const { notifications, states } = useStrings();
  const { adapters, push } = useServices();
  const { state, refresh } = usePermission(adapters.localNotifications.permission);
  if (state === null || state === "granted") return null;
  const action =
    state === "blocked"
      ? { label: states.openSettings, onPress: () => void adapters.system.openSettings() }
      : { label: notifications.turnOn, onPress: () => void push.register().then(refresh) };
  return (
    <Notice
      tone="amber"
      icon="bell-off"
      title={notifications.alertsOffTitle}
      message={notifications.alertsOffMessage}
      action={action}
    />
  );
}
