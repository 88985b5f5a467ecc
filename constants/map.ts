/** Central Dhaka, where a map opens when nothing else is known. */
export const DEFAULT_MAP_CENTER = { lat: 23.7808, lng: 90.4074 };

/** Viewport sizes in degrees. */
export const STREET_SPAN = { latDelta: 0.004, lngDelta: 0.004 };
export const CITY_SPAN = { latDelta: 0.12, lngDelta: 0.12 };
