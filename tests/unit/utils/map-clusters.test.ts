import { createClusterIndex } from "@/utils/map-clusters";
import type { MapPoint, Pin } from "@/utils/map-pins";

const CITY_ZOOM = 12;

function buildPin(id: string, lng = 90.4): Pin {
  return { layer: "reports", id, lat: 23.8, lng, category: "pothole", status: "submitted" };
}

function buildWeightedPoint(count: number): MapPoint {
  return { layer: "assets", lat: 23.8, lng: 90.4, count };
}

function getOnlyCluster(points: MapPoint[], zoom: number) {
  const index = createClusterIndex(points);
  const [cluster, ...otherMarkers] = index.listMarkers([90, 23, 91, 24], zoom);
  if (!cluster || !("clusterId" in cluster) || otherMarkers.length > 0) {
    throw new Error(`Expected one cluster at zoom=${zoom}`);
  }
  return { count: cluster.count, action: index.getClusterAction(cluster, zoom) };
}

test("a cluster counts pins and the weights of weighted points", () => {
  const points = [buildPin("a"), buildWeightedPoint(700), buildWeightedPoint(40)];

  expect(getOnlyCluster(points, CITY_ZOOM).count).toBe(741);
});

test("a tap zooms to the level at which a cluster splits", () => {
  const points = [buildPin("a"), buildPin("b", 90.401)];

  expect(getOnlyCluster(points, CITY_ZOOM).action).toEqual({ type: "zoom", zoom: 17 });
});

test.each([CITY_ZOOM, 21])("a tap at zoom %d previews every pin at one location", (zoom) => {
  const pins = Array.from({ length: 12 }, (_, index) => buildPin(`report-${index}`));

  expect(getOnlyCluster(pins, zoom).action).toEqual({ type: "preview", pins });
});

test("a tap on a weighted point zooms in", () => {
  expect(getOnlyCluster([buildWeightedPoint(700)], CITY_ZOOM).action).toEqual({
    type: "zoom",
    zoom: 14,
  });
});

test("a tap on a weighted point at the closest zoom loads its records", () => {
  const points = [buildPin("a"), buildWeightedPoint(700)];

  expect(getOnlyCluster(points, 18).action).toEqual({ type: "load" });
});
