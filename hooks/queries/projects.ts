import { skipToken, useQuery } from "@tanstack/react-query";

import { useApi } from "@/context/AppProvider";
import { PERSISTED_QUERY, usePagedQuery } from "@/hooks/queries/query-options";
import { getData } from "@/services/api/response";

export interface ProjectFilters {
  programmeId?: string;
  q?: string;
}

export function useProgrammes() {
  const api = useApi();
  return usePagedQuery({
    queryKey: ["programmes"],
    fetchPage: (page, signal) => api.GET("/programmes", { params: { query: { page } }, signal }),
    isPersisted: true,
  });
}

export function useProjects(filters: ProjectFilters = {}) {
  const api = useApi();
  return usePagedQuery({
    queryKey: ["projects", "list", filters],
    fetchPage: (page, signal) =>
      api.GET("/projects", { params: { query: { ...filters, page } }, signal }),
    isPersisted: !filters.q,
  });
}

/** Fetches nothing while `id` is empty. */
export function useProject(id: string | null | undefined) {
  const api = useApi();
  return useQuery({
    queryKey: ["projects", "detail", id],
    queryFn: id
      ? ({ signal }) => getData(api.GET("/projects/{id}", { params: { path: { id } }, signal }))
      : skipToken,
    ...PERSISTED_QUERY,
  });
}

export function useProjectTotals(id: string) {
  const api = useApi();
  return useQuery({
    queryKey: ["projects", "totals", id],
    queryFn: ({ signal }) =>
      getData(api.GET("/projects/{id}/totals", { params: { path: { id } }, signal })),
    ...PERSISTED_QUERY,
  });
}

export function useOverview() {
  const api = useApi();
  return useQuery({
    queryKey: ["overview"],
    queryFn: ({ signal }) => getData(api.GET("/overview", { signal })),
    ...PERSISTED_QUERY,
  });
}
