import type { Coordinates, MapRegion } from "@/types/geography";

/** West, south, east and north, in degrees. */
export type Bounds = [number, number, number, number];

export interface ViewSize {
  width: number;
  height: number;
}

/** The world's width in dp at zoom 0. Each zoom level doubles it. */
export const WORLD_SIZE = 256;

/** Zoom levels are rounded, so that clusters do not regroup during a small pinch. */
export function getZoom(region: MapRegion, { width }: ViewSize): number {
  return Math.round(Math.log2((360 * width) / (WORLD_SIZE * region.lngDelta)));
}

export function buildRegion({ lat, lng }: Coordinates, zoom: number, size: ViewSize): MapRegion {
  const lngDelta = (360 * size.width) / (WORLD_SIZE * 2 ** zoom);
  const latDelta = (lngDelta * Math.cos((lat * Math.PI) / 180) * size.height) / size.width;
  return { lat, lng, latDelta, lngDelta };
}

/** The region centred on `positions`, `paddingRatio` times their extent and at least `minSpan`. */
export function fitRegion(positions: Coordinates[], paddingRatio: number, minSpan = 0): MapRegion {
  function fitAxis(axis: keyof Coordinates) {
    const values = positions.map((position) => position[axis]);
    const [minimum, maximum] = [Math.min(...values), Math.max(...values)];
    const span = Math.max(minSpan, (maximum - minimum) * paddingRatio);
    return [(minimum + maximum) / 2, span] as const;
  }

  const [lat, latDelta] = fitAxis("lat");
  const [lng, lngDelta] = fitAxis("lng");
  return { lat, lng, latDelta, lngDelta };
}

/** The region rounded outwards to a coarse grid, so that a small pan repeats the same request. */
export function getRequestBounds({ lat, lng, latDelta, lngDelta }: MapRegion): Bounds {
  const step = 2 ** Math.floor(Math.log2(Math.max(latDelta, lngDelta) / 4));
  const clamp = (degrees: number, limit: number) => Math.min(Math.max(degrees, -limit), limit);
  return [
    clamp(Math.floor((lng - lngDelta / 2) / step) * step, 180),
    clamp(Math.floor((lat - latDelta / 2) / step) * step, 90),
    clamp(Math.ceil((lng + lngDelta / 2) / step) * step, 180),
    clamp(Math.ceil((lat + latDelta / 2) / step) * step, 90),
  ];
}
