import { useCallback, useEffect, useState } from "react";

import {
  getFreshFix,
  getLastKnownFix,
  locationPermission,
  type LocationFix,
} from "@/services/location";

import { useOnResume } from "./use-on-resume";
import { usePermission } from "./use-permission";

/** A tab stays mounted for days, while the phone travels. */
const MAX_FIX_AGE_ON_RESUME_MS = 5 * 60_000;

interface LocationState {
  fix: LocationFix | null;
  /** "fresh" when `fix` came from the latest request; otherwise `fix` is older, or null. */
  status: "locating" | "fresh" | "unavailable";
}

/**
 * Once permission is granted, gives the last known position at once and a fresh fix after it.
 * With `promptsOnMount`, Android offers to turn location on, as it does for every `refresh`.
 */
export function useLocation({ promptsOnMount = false } = {}) {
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
    void getFreshFix({ canPrompt: promptsOnMount }).then(applyFreshFix);
  }, [isGranted, promptsOnMount, applyFreshFix]);

  const refreshSilently = useCallback(
    () => void getFreshFix({ canPrompt: false }).then(applyFreshFix),
    [applyFreshFix],
  );

  useOnResume(() => {
    const isOutdated = !fix || Date.now() - fix.timestamp > MAX_FIX_AGE_ON_RESUME_MS;
    if (isGranted && isOutdated && status !== "locating") refreshSilently();
  });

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
    refreshSilently,
  };
}
