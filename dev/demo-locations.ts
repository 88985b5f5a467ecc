/** One point inside each demo agency's area. */
export const NORTH_LOCATION = { lat: 23.7925, lng: 90.4078 };
export const SOUTH_LOCATION = { lat: 23.733, lng: 90.4172 };
