import type { Schemas } from "@/types/api";

export type WeightedPoint = Schemas["WeightedPoint"];
export type MapLayer = WeightedPoint["layer"];

export interface ReportPin extends Omit<Schemas["ReportPin"], "status"> {
  layer: "reports";
  status: Schemas["ReportPin"]["status"] | "unsent" | "failed";
}

/** One record on the map. */
export type Pin =
  | ReportPin
  | (Schemas["AssetPin"] & { layer: "assets" })
  | (Schemas["SitePin"] & { layer: "sites" })
  | (Schemas["ProjectPin"] & { layer: "projects" });

export type MapPoint = Pin | WeightedPoint;

export function isPin(point: MapPoint): point is Pin {
  return "id" in point;
}

/** Ids are unique only within a layer. */
export function getPinKey({ layer, id }: Pin): string {
  return `${layer}-${id}`;
}

export function listMapPoints(response: Schemas["MapPins"]): MapPoint[] {
  return [
    ...response.reports.map((pin) => ({ ...pin, layer: "reports" as const })),
    ...response.assets.map((pin) => ({ ...pin, layer: "assets" as const })),
    ...response.sites.map((pin) => ({ ...pin, layer: "sites" as const })),
    ...response.projects.map((pin) => ({ ...pin, layer: "projects" as const })),
    ...response.weightedPoints,
  ];
}
