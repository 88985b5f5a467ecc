import { useApi } from "@/context/AppProvider";
import { usePagedQuery, type QueryActivation } from "@/hooks/queries/query-options";
import type { DateRange, HistoryScope } from "@/types/history";

export function useHistory(filters: HistoryScope & DateRange, activation?: QueryActivation) {
  const api = useApi();
  return usePagedQuery({
    ...activation,
    queryKey: ["history", filters],
    fetchPage: (cursor: string | undefined, signal) =>
      api.GET("/history", { params: { query: { ...filters, cursor } }, signal }),
    // Every write adds an entry, so a cached page is never known to be current.
    staleTime: 0,
  });
}
