import { useCallback, useEffect, useState } from "react";
import { AppState } from "react-native";

import { useServices } from "@/context/AppProvider";
import type { Permission, PermissionState } from "@/platform/permission";

/** `state` is null until it is first read, and is read again on each return from Settings. */
export function usePermission(permission: Permission) {
  const { reportError } = useServices();
  const [state, setState] = useState<PermissionState | null>(null);

  const refresh = useCallback(
    () => void permission.getState().then(setState, reportError),
    [permission, reportError],
  );

  useEffect(() => {
    refresh();
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") refresh();
    });
    return () => subscription.remove();
  }, [refresh]);

  const request = useCallback(async () => {
    const nextState = await permission.request();
    setState(nextState);
    return nextState;
  }, [permission]);

  return { state, request, refresh };
}
