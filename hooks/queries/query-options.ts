import {
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
  type QueryKey,
} from "@tanstack/react-query";
import { useCallback } from "react";

import { getData } from "@/services/api/response";
import { truncateList } from "@/services/long-lists";

/** Spread into a query's options to keep its result for offline use, across restarts. */
export const PERSISTED_QUERY = { meta: { isPersisted: true }, gcTime: Infinity } as const;

export interface Page<Row, PageParam> {
  results: Row[];
  next: PageParam | null;
}

export interface QueryActivation {
  /** False fetches nothing, such as for a list that is not on screen. */
  enabled?: boolean;
}

interface PagedQueryOptions<PageData, PageParam> extends QueryActivation {
  queryKey: QueryKey;
  /** `pageParam` is undefined for the first page, then the previous page's `next`. */
  fetchPage: (
    pageParam: PageParam | undefined,
    signal: AbortSignal,
  ) => Promise<{ data?: PageData }>;
  staleTime?: number;
  isPersisted?: boolean;
}

// A row that is inserted between two page requests makes the next page repeat a row.
function flattenPages<Row extends { id: string | number }>(pages: { results: Row[] }[]): Row[] {
  const rows = pages.flatMap((page) => page.results);
  return [...new Map(rows.map((row) => [row.id, row])).values()];
}

/** Pages through a `{results, next}` route. `data` is the flat list of rows. */
export function usePagedQuery<Row extends { id: string | number }, PageParam = number>({
  fetchPage,
  isPersisted = false,
  ...options
}: PagedQueryOptions<Page<Row, NoInfer<PageParam>>, PageParam>) {
  type PageData = Page<Row, PageParam>;
  const queryClient = useQueryClient();
  const query = useInfiniteQuery({
    ...options,
    ...(isPersisted && PERSISTED_QUERY),
    // Null, because undefined does not survive the persisted cache's JSON.
    initialPageParam: null as PageParam | null,
    queryFn: ({ pageParam, signal }) =>
      getData(fetchPage((pageParam as PageParam | null) ?? undefined, signal)),
    getNextPageParam: (lastPage: PageData) => lastPage.next,
    select: useCallback((data: InfiniteData<PageData>) => flattenPages(data.pages), []),
  });
  return { ...query, truncatePages: () => truncateList(queryClient, options.queryKey) };
}
