import * as Location from "expo-location";

import type { Coordinates } from "@/platform/map-view";
import { createPermission } from "@/platform/permission";

const FIX_TIMEOUT_MS = 20_000;
const MAX_FIX_AGE_MS = 60_000;

export interface LocationFix extends Coordinates {
  /** Null when the phone reports none. Kilometres when the permission is approximate. */
  accuracyM: number | null;
  /** Only Android reports a mock provider. */
  isMocked: boolean;
  /** Milliseconds since the epoch. */
  timestamp: number;
}

export const locationPermission = createPermission(
  () => Location.getForegroundPermissionsAsync(),
  () => Location.requestForegroundPermissionsAsync(),
);

function toLocationFix({ coords, mocked, timestamp }: Location.LocationObject): LocationFix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    isMocked: mocked ?? false,
    timestamp,
  };
}

/** Resolves at once, to a fix of any age or to null. */
export async function getLastKnownFix(): Promise<LocationFix | null> {
  const location = await Location.getLastKnownPositionAsync().catch(() => null);
  return location && toLocationFix(location);
}

export function isFixFresh({ timestamp }: LocationFix): boolean {
  return Date.now() - timestamp <= MAX_FIX_AGE_MS;
}

/**
 * A fix can carry satellite time, so every fix looks old on a phone whose clock runs ahead. A
 * second, uncached fix with a later time proves that the receiver is live.
 */
async function requestLiveFix(canPrompt: boolean): Promise<LocationFix | null> {
  const options = {
    accuracy: Location.Accuracy.High,
    // On an Android phone with GPS but without Google's network location, the dialog would open
    // on every request, and declining it would reject the request.
    mayShowUserSettingsDialog: canPrompt && !(await Location.hasServicesEnabledAsync()),
  };
  const fix = toLocationFix(await Location.getCurrentPositionAsync(options));
  if (isFixFresh(fix)) return fix;
  const nextLocation = await Location.getCurrentPositionAsync({ ...options, timeInterval: 0 });
  if (nextLocation.timestamp <= fix.timestamp) return null;
  return { ...toLocationFix(nextLocation), timestamp: Date.now() };
}

/**
 * Resolves to a fix at most 60 s old, or to null after 20 s or when location is off or denied.
 * With `canPrompt`, Android offers to turn location on.
 */
export async function getFreshFix({ canPrompt = true } = {}): Promise<LocationFix | null> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const fix = await Promise.race([
    requestLiveFix(canPrompt).catch(() => null),
    new Promise<null>((resolve) => {
      timer = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);
    }),
  ]);
  clearTimeout(timer);
  return fix;
}
