import { useIsFocused } from "@react-navigation/native";
import { skipToken, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect, useMemo } from "react";

import { useApi } from "@/context/AppProvider";
import { PERSISTED_QUERY } from "@/hooks/queries/query-options";
import type { Coordinates } from "@/platform/map-view";
import { getData } from "@/services/api/response";
import { toFilterQuery, type ReportFilters } from "@/stores/report-filters";
import type { Schemas } from "@/types/api";
import { isPin, listMapPoints, type MapLayer } from "@/utils/map-pins";
import type { Bounds } from "@/utils/map-viewport";

const LAST_RESPONSE_KEY = ["map", "last-response"];
const VIEWPORT_CACHE_TIME_MS = 60_000;
/** About 30 m, the radius of a cluster at the closest zoom. */
const CLUSTER_RADIUS_DEGREES = 0.0003;

interface LastResponse {
  response: Schemas["MapPins"];
  filters: ReportFilters;
}

/**
 * The points in `bounds`. While they load, and after a failure, the points of the last response
 * stand in. Only that response is persisted, because every pan makes a new query.
 */
export function useMapPoints(bounds: Bounds, layers: MapLayer[], filters: ReportFilters) {
  const api = useApi();
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const parameters = { bbox: bounds.join(","), layer: layers, ...toFilterQuery(filters) };
  const query = useQuery({
    queryKey: ["map", "pins", parameters],
    queryFn: ({ signal }) =>
      getData(api.GET("/map/pins", { params: { query: parameters }, signal })),
    enabled: isFocused && layers.length > 0,
    gcTime: VIEWPORT_CACHE_TIME_MS,
  });
  const last = useQuery<LastResponse>({
    ...PERSISTED_QUERY,
    queryKey: LAST_RESPONSE_KEY,
    queryFn: skipToken,
  });

  const { data, dataUpdatedAt: updatedAt } = query;
  useEffect(() => {
    if (!data) return;
    const lastResponse = { response: data, filters };
    queryClient.setQueryData<LastResponse>(LAST_RESPONSE_KEY, lastResponse, { updatedAt });
  }, [data, filters, queryClient, updatedAt]);

  const response = data ?? last.data?.response;
  const responseFilters = data ? filters : last.data?.filters;
  const hasMatchingReports =
    responseFilters?.category === filters.category && responseFilters.status === filters.status;
  const points = useMemo(
    () =>
      (response ? listMapPoints(response) : []).filter(
        ({ layer }) => layers.includes(layer) && (layer !== "reports" || hasMatchingReports),
      ),
    [response, layers, hasMatchingReports],
  );

  return { query, points, updatedAt: updatedAt || last.dataUpdatedAt };
}

/** Loads the records of a cluster for which the server has sent only a count. */
export function useLoadClusterPins(layers: MapLayer[], filters: ReportFilters) {
  const api = useApi();
  return useMutation({
    async mutationFn({ lat, lng }: Coordinates) {
      const radius = CLUSTER_RADIUS_DEGREES;
      const bbox = [lng - radius, lat - radius, lng + radius, lat + radius].join(",");
      const query = { bbox, layer: layers, isWeighted: false, ...toFilterQuery(filters) };
      return listMapPoints(await getData(api.GET("/map/pins", { params: { query } }))).filter(
        isPin,
      );
    },
  });
}
