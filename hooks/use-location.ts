import { useCallback, useEffect, useState } from "react";

import {
  getFreshFix,
  getLastKnownFix,
  locationPermission,
  type LocationFix,
} from "@/services/location";

import { usePermission } from "./use-permission";

interface LocationState {
  fix: LocationFix | null;
  /** "fresh" when `fix` came from the latest request; otherwise `fix` is older, or null. */
  status: "locating" | "fresh" | "unavailable";
}

/** Once permission is granted, gives the last known position at once and a fresh fix after it. */
export function useLocation() {
  const { state: permission, request: requestPermission } = usePermission(locationPermission);
  const [{ fix, status }, setState] = useState<LocationState>({ fix: null, status: "locating" });
  const isGranted = permission === "granted";

  const applyFreshFix = useCallback((freshFix: LocationFix | null) => {
    setState((state) =>
      freshFix ? { fix: freshFix, status: "fresh" } : { ...state, status: "unavailable" },
    );
    return freshFix;
  }, []);

  useEffect(() => {
    if (!isGranted) return;
    void getLastKnownFix().then((lastFix) =>
      setState((state) => ({ ...state, fix: state.fix ?? lastFix })),
    );
    void getFreshFix().then(applyFreshFix);
  }, [isGranted, applyFreshFix]);

  const refresh = useCallback(async () => {
    setState((state) => ({ ...state, status: "locating" }));
    return applyFreshFix(await getFreshFix());
  }, [applyFreshFix]);

  return {
    permission,
    requestPermission,
    fix: isGranted ? fix : null,
    isFresh: isGranted && status === "fresh",
    isLocating: isGranted && status === "locating",
    refresh,
  };
}
