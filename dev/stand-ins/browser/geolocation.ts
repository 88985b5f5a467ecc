import type { Coordinates } from "@/platform/map-view";

/** Makes the browser report `position`, so the demo data is nearby wherever the developer is. */
export function overrideGeolocation({ lat, lng }: Coordinates): void {
  const getCurrentPosition = (onPosition: (position: object) => void) =>
    window.setTimeout(() =>
      onPosition({ coords: { latitude: lat, longitude: lng, accuracy: 8 }, timestamp: Date.now() }),
    );
  Object.defineProperties(navigator, {
    geolocation: {
      value: { getCurrentPosition, watchPosition: getCurrentPosition, clearWatch: () => {} },
    },
    permissions: { value: { query: async () => ({ state: "granted" }) } },
  });
}
