import type { Query, QueryClient, QueryKey } from "@tanstack/react-query";

import { hasExtraPages, removeExtraPages } from "@/utils/paged-data";

/**
 * A refetch requests every loaded page in turn, so a long list is refetched only after the user's
 * own write, and catches up when `truncateList` shortens it.
 */
export function canRefetchAutomatically(query: Query): boolean {
  return !hasExtraPages(query.state.data);
}

/** Shortens a long list to its first pages, and refetches those if a screen shows them. */
export function truncateList(queryClient: QueryClient, queryKey: QueryKey): void {
  const state = queryClient.getQueryState(queryKey);
  if (!hasExtraPages(state?.data)) return;
  const updatedAt = state.dataUpdatedAt;
  queryClient.setQueryData(queryKey, removeExtraPages(state.data), { updatedAt });
  void queryClient.invalidateQueries({ queryKey, exact: true });
}
