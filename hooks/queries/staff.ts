import { useApi } from "@/context/AppProvider";
import { usePagedQuery } from "@/hooks/queries/query-options";

/** The people of the user's agency who can take a task. */
export function useStaff(q: string) {
  const api = useApi();
  return usePagedQuery({
    queryKey: ["staff", q],
    fetchPage: (page, signal) => api.GET("/staff", { params: { query: { q, page } }, signal }),
  });
}
