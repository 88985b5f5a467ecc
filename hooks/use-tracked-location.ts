import { useEffect, useRef } from "react";

import { useLocation } from "@/hooks/use-location";

const REFRESH_INTERVAL_MS = 25_000;

/** Asks for location, and while `isTracking` keeps the GPS warm so that a stamp arrives quickly. */
export function useTrackedLocation(isTracking: boolean) {
  const { permission, requestPermission, fix, refreshSilently } = useLocation({
    promptsOnMount: true,
  });
  const shouldRefresh = isTracking && permission === "granted";

  // Android also reports "denied" once an "Only this time" grant has expired.
  const canRequest = permission === "undetermined" || permission === "denied";
  const hasRequested = useRef(false);
  useEffect(() => {
    if (!canRequest || hasRequested.current) return;
    hasRequested.current = true;
    void requestPermission();
  }, [canRequest, requestPermission]);

  useEffect(() => {
    if (!shouldRefresh) return;
    const timer = setInterval(refreshSilently, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [shouldRefresh, refreshSilently]);

  return { fix, isDenied: permission === "denied" || permission === "blocked" };
}
