import { skipToken, useQuery } from "@tanstack/react-query";

import { useApi } from "@/context/AppProvider";
import { usePagedQuery, type QueryActivation } from "@/hooks/queries/query-options";
import { getData } from "@/services/api/response";

export function useContracts(
  filters: { projectId?: string; q?: string },
  activation?: QueryActivation,
) {
  const api = useApi();
  return usePagedQuery({
    ...activation,
    queryKey: ["contracts", "list", filters],
    fetchPage: (page, signal) =>
      api.GET("/contracts", { params: { query: { ...filters, page } }, signal }),
  });
}

/** Fetches nothing while `id` is empty. */
export function useContract(id: string | null) {
  const api = useApi();
  return useQuery({
    queryKey: ["contracts", "detail", id],
    queryFn: id
      ? ({ signal }) => getData(api.GET("/contracts/{id}", { params: { path: { id } }, signal }))
      : skipToken,
  });
}

/** The limit calculation of an unsaved draft. Fetches nothing while `progressPct` is null. */
export function useBillFigures(id: string, progressPct: number | null) {
  const api = useApi();
  return useQuery({
    queryKey: ["contracts", "bill-figures", id, progressPct],
    queryFn:
      progressPct === null
        ? skipToken
        : ({ signal }) => {
            const params = { path: { id }, query: { progressPct } };
            return getData(api.GET("/contracts/{id}/bill-figures", { params, signal }));
          },
    staleTime: 0,
  });
}

export function useTenders(projectId: string, activation?: QueryActivation) {
  const api = useApi();
  return usePagedQuery({
    ...activation,
    queryKey: ["tenders", "list", projectId],
    fetchPage: (page, signal) =>
      api.GET("/tenders", { params: { query: { projectId, page } }, signal }),
  });
}

export function useTender(id: string) {
  const api = useApi();
  return useQuery({
    queryKey: ["tenders", "detail", id],
    queryFn: ({ signal }) =>
      getData(api.GET("/tenders/{id}", { params: { path: { id } }, signal })),
  });
}
