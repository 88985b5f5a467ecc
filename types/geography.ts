export interface Coordinates {
  lat: number;
  lng: number;
}

/** A viewport: its centre and its full height and width in degrees. */
export interface MapRegion extends Coordinates {
  latDelta: number;
  lngDelta: number;
}
