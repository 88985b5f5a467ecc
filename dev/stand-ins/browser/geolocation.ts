import { NORTH_LOCATION } from "@/dev/demo-locations";

/** `value` is "lat,lng", "lat,lng,accuracyM", "denied" or "undetermined". It survives a reload. */
export function setLocation(value: string): void {
  const url = new URL(location.href);
  url.searchParams.set("location", value);
  history.replaceState(null, "", url);
}

function getLocation(): string | null {
  return new URLSearchParams(location.search).get("location");
}

function getCurrentPosition(
  onPosition: (position: object) => void,
  onError?: (error: object) => void,
): number {
  // Asking for a position is the browser's permission prompt, which this stand-in accepts.
  if (getLocation() === "undetermined") setLocation(`${NORTH_LOCATION.lat},${NORTH_LOCATION.lng}`);
  return window.setTimeout(() => {
    const [latitude, longitude, accuracy = 8] = getLocation()?.split(",").map(Number) ?? [];
    if (longitude === undefined) return onError?.({ code: 1, PERMISSION_DENIED: 1 });
    onPosition({ coords: { latitude, longitude, accuracy }, timestamp: Date.now() });
  });
}

async function queryPermission() {
  if (getLocation() === "undetermined") return { state: "prompt" };
  return { state: getLocation() === "denied" ? "denied" : "granted" };
}

/** Makes the `location` query parameter, when there is one, replace the browser's position. */
export function installGeolocation(): void {
  if (getLocation() === null) return;
  const watchPosition: typeof getCurrentPosition = (onPosition) =>
    getLocation() === "undetermined" ? 0 : getCurrentPosition(onPosition);
  Object.defineProperties(navigator, {
    geolocation: {
      value: { getCurrentPosition, watchPosition, clearWatch: clearTimeout.bind(window) },
    },
    permissions: { value: { query: queryPermission } },
  });
}
