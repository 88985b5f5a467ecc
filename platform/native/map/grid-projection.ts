import type { Coordinates, MapRegion } from "@/platform/map-view";
import { METERS_PER_DEGREE } from "@/utils/distance";

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** An equirectangular projection that fits `region` in `size` at one scale on both axes. */
export function createProjection(region: MapRegion, { width, height }: Size) {
  const lngScale = Math.cos((region.lat * Math.PI) / 180);
  const pixelsPerLat = Math.min(height / region.latDelta, width / (region.lngDelta * lngScale));
  const pixelsPerLng = pixelsPerLat * lngScale;

  return {
    visibleRegion: { ...region, latDelta: height / pixelsPerLat, lngDelta: width / pixelsPerLng },
    toPixels: (distanceM: number) => (distanceM / METERS_PER_DEGREE) * pixelsPerLat,
    toPoint: ({ lat, lng }: Coordinates): Point => ({
      x: width / 2 + (lng - region.lng) * pixelsPerLng,
      y: height / 2 - (lat - region.lat) * pixelsPerLat,
    }),
    toCoordinates: ({ x, y }: Point): Coordinates => ({
      lat: region.lat - (y - height / 2) / pixelsPerLat,
      lng: region.lng + (x - width / 2) / pixelsPerLng,
    }),
  };
}

const MIN_DELTA = 0.0005;
const MAX_DELTA = 20;
const MAX_LAT = 80;

const clamp = (value: number, min: number, max: number) => Math.min(Math.max(value, min), max);

/** Returns `region` after its content is dragged by `offset` pixels. */
export function panRegion(region: MapRegion, size: Size, offset: Point): MapRegion {
  const center = { x: size.width / 2 - offset.x, y: size.height / 2 - offset.y };
  const { lat, lng } = createProjection(region, size).toCoordinates(center);
  return { ...region, lat: clamp(lat, -MAX_LAT, MAX_LAT), lng: clamp(lng, -180, 180) };
}

export function zoomRegion(region: MapRegion, scale: number): MapRegion {
  const latDelta = clamp(region.latDelta / scale, MIN_DELTA, MAX_DELTA);
  return { ...region, latDelta, lngDelta: (region.lngDelta * latDelta) / region.latDelta };
}
