import { useMemo } from "react";

import { useMapPoints } from "@/hooks/queries/map";
import { useUnsentReports } from "@/hooks/use-unsent-reports";
import { useReportFilters } from "@/stores/report-filters";
import { createClusterIndex } from "@/utils/map-clusters";
import { getPinKey, isPin, type MapLayer, type Pin } from "@/utils/map-pins";
import type { Bounds } from "@/utils/map-viewport";

/** Clusters the server's points together with the reports that wait in the outbox. */
export function useMapContent(bounds: Bounds, layers: MapLayer[]) {
  const filters = useReportFilters();
  const { points, ...status } = useMapPoints(bounds, layers, filters);
  const unsentReports = useUnsentReports(status.updatedAt);

  const clusterIndex = useMemo(() => {
    // An unsent report is about to be a submitted one.
    const isUnsentShown =
      layers.includes("reports") && [null, "submitted"].includes(filters.status);
    // The server already has an unsent report if only its response was lost.
    const sentKeys = new Set(points.filter(isPin).map(getPinKey));
    const unsentPins = (isUnsentShown ? unsentReports : [])
      .filter(({ category }) => filters.category === null || category === filters.category)
      .map((report): Pin => ({ ...report, layer: "reports" }))
      .filter((pin) => !sentKeys.has(getPinKey(pin)));
    return createClusterIndex([...unsentPins, ...points]);
  }, [points, unsentReports, layers, filters]);

  return { clusterIndex, filters, ...status };
}
