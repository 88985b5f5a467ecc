import Supercluster from "supercluster";

import type { Coordinates } from "@/types/geography";
import { isPin, type MapPoint, type Pin } from "@/utils/map-pins";
import { WORLD_SIZE, type Bounds } from "@/utils/map-viewport";

/** Every phone's map reaches this zoom, at which a cluster spans about 30 m. */
const MAX_CLUSTER_ZOOM = 18;
const CLUSTER_RADIUS = 52;
const MIN_ZOOM_STEP = 2;

/** Several records under one marker, or a weighted point, whose records are not loaded. */
export interface Cluster extends Coordinates {
  count: number;
  clusterId: number | null;
}

export type ClusterAction =
  | { type: "zoom"; zoom: number }
  | { type: "preview"; pins: Pin[] }
  // Zooming cannot separate the records, and the server has sent only their count.
  | { type: "load" };

export function createClusterIndex(points: MapPoint[]) {
  const index = new Supercluster<{ point: MapPoint }, { count: number }>({
    extent: WORLD_SIZE,
    radius: CLUSTER_RADIUS,
    maxZoom: MAX_CLUSTER_ZOOM,
    map: ({ point }) => ({ count: isPin(point) ? 1 : point.count }),
    reduce: (total, { count }) => void (total.count += count),
  }).load(
    points.map((point) => ({
      type: "Feature",
      geometry: { type: "Point", coordinates: [point.lng, point.lat] },
      properties: { point },
    })),
  );

  function listMarkers(bounds: Bounds, zoom: number): (Pin | Cluster)[] {
    const features = index.getClusters(bounds, Math.min(zoom, MAX_CLUSTER_ZOOM));
    return features.map(({ geometry, properties }) => {
      if ("cluster" in properties) {
        const [lng = 0, lat = 0] = geometry.coordinates;
        return { lat, lng, count: properties.count, clusterId: properties.cluster_id };
      }
      const { point } = properties;
      return isPin(point) ? point : { ...point, clusterId: null };
    });
  }

  /** What a tap on `cluster` does while the map is at `zoom`. */
  function getClusterAction({ clusterId }: Cluster, zoom: number): ClusterAction {
    const leaves = clusterId === null ? [] : index.getLeaves(clusterId, Infinity);
    const pins = leaves.map(({ properties }) => properties.point).filter(isPin);
    let nextZoom = zoom + MIN_ZOOM_STEP;
    if (clusterId !== null && pins.length === leaves.length) {
      const expansionZoom = index.getClusterExpansionZoom(clusterId);
      if (expansionZoom > MAX_CLUSTER_ZOOM) return { type: "preview", pins };
      nextZoom = Math.max(nextZoom, expansionZoom);
    }
    if (zoom >= MAX_CLUSTER_ZOOM) return { type: "load" };
    return { type: "zoom", zoom: Math.min(nextZoom, MAX_CLUSTER_ZOOM) };
  }

  return { listMarkers, getClusterAction };
}
