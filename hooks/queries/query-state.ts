import type { UseInfiniteQueryResult, UseQueryResult } from "@tanstack/react-query";

import { hasErrorStatus } from "@/services/api/api-error";

/** The part of a plain or an infinite query's result that the state views read. */
export interface QueryState<Data = unknown>
  extends
    Pick<UseQueryResult, "error" | "fetchStatus" | "dataUpdatedAt">,
    Partial<Pick<UseInfiniteQueryResult, "hasNextPage" | "isFetchNextPageError">> {
  data: Data | undefined;
  refetch: () => Promise<unknown>;
  fetchNextPage?: (options?: { cancelRefetch: boolean }) => Promise<unknown>;
  /** Drops the pages of a long list that are far from its top. */
  truncatePages?: () => void;
}

export type QueryPhase = "denied" | "notFound" | "ready" | "error" | "loading";

/** A refusal outranks cached data, which outranks every other failure. */
export function getQueryPhase({ data, error, fetchStatus }: QueryState): QueryPhase {
  if (hasErrorStatus(error, 403)) return "denied";
  if (hasErrorStatus(error, 404)) return "notFound";
  if (data !== undefined) return "ready";
  return error && fetchStatus === "idle" ? "error" : "loading";
}

/** The state of a list that merges the rows of two paged queries, and pages through both. */
export function combinePagedQueries(first: QueryState, second: QueryState): QueryState {
  const queries = [first, second];
  const unfinishedQueries = queries.filter((query) => query.hasNextPage);
  return {
    ...first,
    fetchStatus: first.fetchStatus === "idle" ? second.fetchStatus : first.fetchStatus,
    hasNextPage: unfinishedQueries.length > 0,
    isFetchNextPageError: queries.some((query) => query.isFetchNextPageError),
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
    truncatePages: () => queries.forEach((query) => query.truncatePages?.()),
    fetchNextPage: (options) =>
      Promise.all(unfinishedQueries.map(async (query) => query.fetchNextPage?.(options))),
  };
}
