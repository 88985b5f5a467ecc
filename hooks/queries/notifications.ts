import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { useApi } from "@/context/AppProvider";
import { PERSISTED_QUERY, usePagedQuery } from "@/hooks/queries/query-options";
import { getData } from "@/services/api/response";

const notificationKeys = {
  all: ["notifications"],
  inbox: ["notifications", "inbox"],
  unreadCount: ["notifications", "unread-count"],
} as const;

export function useInbox() {
  const api = useApi();
  return usePagedQuery({
    queryKey: notificationKeys.inbox,
    isPersisted: true,
    fetchPage: (cursor: string | undefined, signal) =>
      api.GET("/notifications", { params: { query: { cursor } }, signal }),
  });
}

export function useUnreadCount(): number {
  const api = useApi();
  const { data } = useQuery({
    ...PERSISTED_QUERY,
    queryKey: notificationKeys.unreadCount,
    queryFn: ({ signal }) => getData(api.GET("/notifications/unread-count", { signal })),
  });
  return data?.count ?? 0;
}

/** Without `ids` it marks the whole inbox. */
export function useMarkRead() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: { ids?: string[] }) => api.POST("/notifications/read", { body }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: notificationKeys.all }),
  });
}
