import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { useApi } from "@/context/AppProvider";
import { PERSISTED_QUERY, usePagedQuery } from "@/hooks/queries/query-options";
import { reportKeys, type Report } from "@/hooks/queries/reports";
import { getData } from "@/services/api/response";
import { invalidateTypes } from "@/services/query-invalidation";
import type { Schemas } from "@/types/api";
import type { FlagReason, ReportQueueFilters } from "@/types/review";

export function useReportQueue(filters: ReportQueueFilters) {
  const api = useApi();
  const query = {
    status: [...(filters.statuses ?? [])],
    category: filters.category ? [filters.category] : [],
    isFlagged: filters.isFlagged ?? false,
    routing: filters.isUnrouted ? ("unrouted" as const) : ("all" as const),
    order: filters.isOldestFirst ? ("oldest" as const) : ("newest" as const),
  };
  return usePagedQuery({
    queryKey: [...reportKeys.lists, "queue", query],
    fetchPage: (cursor: string | undefined, signal) =>
      api.GET("/triage/reports", { params: { query: { ...query, cursor } }, signal }),
    isPersisted: true,
  });
}

export function useReportCounts({ enabled = true } = {}) {
  const api = useApi();
  return useQuery({
    queryKey: [...reportKeys.all, "counts"],
    queryFn: ({ signal }) => getData(api.GET("/triage/counts", { signal })),
    enabled,
    ...PERSISTED_QUERY,
  });
}

export function useTriageDetail(id: string) {
  const api = useApi();
  return useQuery({
    queryKey: [...reportKeys.all, "triage", id],
    queryFn: ({ signal }) =>
      getData(api.GET("/reports/{id}/triage", { params: { path: { id } }, signal })),
  });
}

export function useReportTasks(reportId: string) {
  const api = useApi();
  return usePagedQuery({
    queryKey: ["tasks", "report", reportId],
    fetchPage: (page, signal) =>
      api.GET("/tasks", { params: { query: { reportId, page } }, signal }),
    isPersisted: true,
  });
}

export function useMergeCandidates(id: string) {
  const api = useApi();
  return usePagedQuery({
    queryKey: [...reportKeys.lists, "merge-candidates", id],
    fetchPage: (page, signal) =>
      api.GET("/reports/{id}/merge-candidates", {
        params: { path: { id }, query: { page } },
        signal,
      }),
  });
}

/** Only the first page, which holds as many reports as one request can merge. */
export function useSimilarReports(id: string) {
  const api = useApi();
  return useQuery({
    queryKey: [...reportKeys.all, "similar", id],
    queryFn: ({ signal }) =>
      getData(api.GET("/reports/{id}/similar", { params: { path: { id } }, signal })),
    select: (page) => page.results,
  });
}

export function useOtherAgencies(q: string) {
  const api = useApi();
  return usePagedQuery({
    queryKey: ["agencies", q],
    fetchPage: (page, signal) =>
      api.GET("/triage/agencies", { params: { query: { q, page } }, signal }),
  });
}

/** A refusal refetches too, so that a lost race shows the current state. */
function useTriageMutation<Body>(send: (body: Body) => Promise<{ data?: Report }>) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: send,
    onSuccess({ data: report }) {
      if (report) queryClient.setQueryData(reportKeys.getDetail(report.id), report);
    },
    onSettled: () => void invalidateTypes(queryClient, ["public_report", "task"]),
  });
}

export function useChangeStatus(id: string) {
  const api = useApi();
  return useTriageMutation((body: Schemas["SingleStatusChangeRequest"]) =>
    api.POST("/reports/{id}/status", { params: { path: { id } }, body }),
  );
}

export function useChangeStatuses() {
  const api = useApi();
  return useTriageMutation((body: Schemas["BulkStatusChangeRequest"]) =>
    api.POST("/triage/status", { body }),
  );
}

export function useAssignReport(id: string) {
  const api = useApi();
  return useTriageMutation((body: Schemas["AssignmentRequest"]) =>
    api.POST("/reports/{id}/assign", { params: { path: { id } }, body }),
  );
}

export function useTransferReport(id: string) {
  const api = useApi();
  return useTriageMutation((body: Schemas["TransferRequest"]) =>
    api.POST("/reports/{id}/transfer", { params: { path: { id } }, body }),
  );
}

export function useHideReport(id: string) {
  const api = useApi();
  return useTriageMutation((reason: string) =>
    api.POST("/reports/{id}/hide", { params: { path: { id } }, body: { reason } }),
  );
}

export function useRestoreReport(id: string) {
  const api = useApi();
  return useTriageMutation((reason: string) =>
    api.POST("/reports/{id}/restore", { params: { path: { id } }, body: { reason } }),
  );
}

export function useDismissFlags(id: string) {
  const api = useApi();
  return useTriageMutation<void>(() =>
    api.POST("/reports/{id}/dismiss-flags", { params: { path: { id } } }),
  );
}

export function useFlagReport(id: string) {
  const api = useApi();
  return useMutation({
    mutationFn: (reason: FlagReason) =>
      api.POST("/reports/{id}/flag", { params: { path: { id } }, body: { reason } }),
  });
}
