import { useCallback, useEffect, useState } from "react";

import { useServices } from "@/context/AppProvider";
import type { Permission, PermissionState } from "@/platform/permission";

import { useOnResume } from "./use-on-resume";

/** `state` is null until it is first read, and is read again on each return from Settings. */
export function usePermission(permission: Permission) {
  const { reportError } = useServices();
  const [state, setState] = useState<PermissionState | null>(null);

  const refresh = useCallback(
    () => void permission.getState().then(setState, reportError),
    [permission, reportError],
  );

  useEffect(refresh, [refresh]);
  useOnResume(refresh);

  const request = useCallback(async () => {
    const nextState = await permission.request();
    setState(nextState);
    return nextState;
  }, [permission]);

  return { state, request, refresh };
}
