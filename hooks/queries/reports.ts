import { useMutation, useQuery, useQueryClient, type InfiniteData } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";

import { DUPLICATE_RADIUS_M, FEED_RADIUS_M } from "@/constants/limits";
import { OPEN_REPORT_STATUSES } from "@/constants/statuses";
import { useApi, useServices } from "@/context/AppProvider";
import { PERSISTED_QUERY, usePagedQuery } from "@/hooks/queries/query-options";
import type { Coordinates } from "@/platform/map-view";
import { getData } from "@/services/api/response";
import { toFilterQuery, type ReportFilters } from "@/stores/report-filters";
import type { Schemas } from "@/types/api";

export type Report = Schemas["Report"];
export type ReportSummary = Schemas["ReportSummary"];
export type ReportRelation = "own" | "followed";

export const reportKeys = {
  all: ["reports"],
  lists: ["reports", "list"],
  feed: ["reports", "list", "feed"],
  getMine: (relation: ReportRelation) => ["reports", "list", "mine", relation],
  getDetail: (reportId: string) => ["reports", "detail", reportId],
} as const;

/**
 * The phone's location is not part of the query key, so the cached feed still opens offline after
 * the phone has moved. A move refetches the same query instead. A null `center` loads nothing.
 */
export function useFeed(center: Coordinates | null, isChosen: boolean, filters: ReportFilters) {
  const api = useApi();
  const queryClient = useQueryClient();
  const query = usePagedQuery({
    queryKey: [...reportKeys.feed, center && !isChosen ? "location" : center, filters],
    enabled: center !== null,
    isPersisted: true,
    fetchPage: (page, signal) =>
      api.GET("/reports", {
        params: { query: { ...center, radius: FEED_RADIUS_M, ...toFilterQuery(filters), page } },
        signal,
      }),
  });

  const previousCenter = useRef(center);
  useEffect(() => {
    const hasMoved = previousCenter.current !== null && previousCenter.current !== center;
    previousCenter.current = center;
    if (!hasMoved) return;
    const feeds = { queryKey: reportKeys.feed };
    void queryClient.cancelQueries(feeds).then(() => queryClient.invalidateQueries(feeds));
  }, [center, queryClient]);

  return query;
}

export function useMyReports(relation: ReportRelation) {
  const api = useApi();
  return usePagedQuery({
    queryKey: reportKeys.getMine(relation),
    isPersisted: true,
    fetchPage: (cursor: string | undefined, signal) =>
      api.GET("/me/reports", { params: { query: { relation, cursor } }, signal }),
  });
}

/** Open reports of the same category beside a pin. */
export function usePossibleDuplicates(pin: Coordinates, category: Report["category"]) {
  const api = useApi();
  const query = {
    ...pin,
    radius: DUPLICATE_RADIUS_M,
    category: [category],
    status: [...OPEN_REPORT_STATUSES],
  };
  return usePagedQuery({
    queryKey: [...reportKeys.lists, "duplicates", query],
    fetchPage: (page, signal) =>
      api.GET("/reports", { params: { query: { ...query, page } }, signal }),
  });
}

export function useReport(reportId: string, { enabled = true } = {}) {
  const api = useApi();
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: reportKeys.getDetail(reportId),
    queryFn: ({ signal }) =>
      getData(api.GET("/reports/{id}", { params: { path: { id: reportId } }, signal })),
    enabled,
    staleTime: 0,
  });
}

/** The report as a loaded list shows it, which lets its detail open before the network answers. */
export function useCachedReportSummary(reportId: string): ReportSummary | undefined {
  const queryClient = useQueryClient();
  const [summary] = useState(() =>
    queryClient
      .getQueriesData<InfiniteData<{ results: ReportSummary[] }>>({ queryKey: reportKeys.lists })
      .flatMap(([, data]) => data?.pages.flatMap((page) => page.results) ?? [])
      .find((report) => report.id === reportId),
  );
  return summary;
}

export function useSetFollowing(reportId: string) {
  const api = useApi();
  const { push } = useServices();
  const queryClient = useQueryClient();
  const params = { path: { id: reportId } };
  return useMutation({
    mutationFn: async (isFollowing: boolean) =>
      getData(
        isFollowing
          ? api.PUT("/reports/{id}/follow", { params, body: { pushToken: await push.register() } })
          : api.DELETE("/reports/{id}/follow", { params }),
      ),
    onSuccess(report) {
      queryClient.setQueryData(reportKeys.getDetail(reportId), report);
      void queryClient.invalidateQueries({ queryKey: reportKeys.getMine("followed") });
    },
  });
}
