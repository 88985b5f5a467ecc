import { useCallback, useEffect, useState } from "react";
import { AppState } from "react-native";

import { useServices } from "@/context/AppProvider";
import type { Permission, PermissionState } from "@/platform/permission";

/** `state` is null until it is first read, and is read again on each return from Settings. */
export function usePermission(permission: Permission) {
  const { reportError } = useServices();
  const [state, setState] = useState<PermissionState | null>(null);

  useEffect(() => {
    const readState = () => void permission.getState().then(setState, reportError);
    readState();
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") readState();
    });
    return () => subscription.remove();
  }, [permission, reportError]);

  const request = useCallback(async () => {
    const nextState = await permission.request();
    setState(nextState);
    return nextState;
  }, [permission]);

  return { state, request };
}
