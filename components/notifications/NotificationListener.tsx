import { useEffect, useEffectEvent } from "react";

import { showToast } from "@/components/ui/Toast";
import { useServices } from "@/context/AppProvider";
import { useOpenNotification } from "@/hooks/use-open-notification";

/** Opens the record of a tapped alert, and shows messages as toasts while alerts are off. */
export function NotificationListener() {
  const { adapters, push } = useServices();
  const { localNotifications } = adapters;
  const handleTap = useEffectEvent(useOpenNotification());

  useEffect(() => localNotifications.onTap((url) => handleTap(url)), [localNotifications]);

  useEffect(
    () =>
      push.onMessage(async ({ title, body }) => {
        const permissionState = await localNotifications.permission.getState();
        if (permissionState !== "granted") showToast("info", title, body);
      }),
    [push, localNotifications],
  );

  return null;
}
