import { QueryCache, QueryClient } from "@tanstack/react-query";
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from "@tanstack/react-query-persist-client";

import type { TextFiles } from "@/platform/text-files";
import { createQueryCachePersister, QUERY_CACHE_SCHEMA_VERSION } from "@/storage/query-cache";

import { ApiError } from "./api/api-error";
import type { OwnerId } from "./api/client";
import { isOnline } from "./connectivity";
import { canRefetchAutomatically, truncateList } from "./long-lists";

const STALE_TIME_MS = 30_000;
const MAX_CACHE_AGE_MS = 30 * 24 * 60 * 60_000;
const MAX_INACTIVE_QUERY_COUNT = 200;

/** One retry, and none after a timeout, which has already kept the user waiting for 20 s. */
function shouldRetryQuery(failureCount: number, error: Error): boolean {
  if (failureCount > 0 || !isOnline() || !(error instanceof ApiError)) return false;
  return error.isTransient && error.code !== "timeout" && error.code !== "throttled";
}

/** Persisted queries are never garbage collected, so their number is limited instead. */
function evictOldestQueries(queryCache: QueryCache): void {
  queryCache
    .findAll({ predicate: (query) => query.meta?.isPersisted === true })
    .filter((query) => query.getObserversCount() === 0)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .slice(MAX_INACTIVE_QUERY_COUNT)
    .forEach((query) => queryCache.remove(query));
}

// With networkMode "always", an offline call fails with the code "offline" instead of pausing.
export function createQueryClient(): QueryClient {
  const queryCache: QueryCache = new QueryCache({
    onSuccess: () => evictOldestQueries(queryCache),
  });
  const queryClient = new QueryClient({
    queryCache,
    defaultOptions: {
      queries: {
        networkMode: "always",
        refetchOnMount: canRefetchAutomatically,
        refetchOnReconnect: canRefetchAutomatically,
        refetchOnWindowFocus: canRefetchAutomatically,
        retry: shouldRetryQuery,
        staleTime: STALE_TIME_MS,
      },
      mutations: { networkMode: "always" },
    },
  });
  queryCache.subscribe(({ type, query }) => {
    const isClosed = type === "observerRemoved" && query.getObserversCount() === 0;
    if (isClosed) truncateList(queryClient, query.queryKey);
  });
  return queryClient;
}

/** Keeps persisted queries in a file that is restored only for the user who wrote it. */
export function createQueryPersistence(queryClient: QueryClient, textFiles: TextFiles) {
  const persister = createQueryCachePersister(textFiles);
  const getOptions = (ownerId: OwnerId) => ({
    queryClient,
    persister,
    buster: `${QUERY_CACHE_SCHEMA_VERSION}/${ownerId ?? "anonymous"}`,
  });

  return {
    restore: (ownerId: OwnerId) =>
      persistQueryClientRestore({
        ...getOptions(ownerId),
        maxAge: MAX_CACHE_AGE_MS,
        hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
      }),

    /** Saves after every cache change. Returns the unsubscribe function. */
    subscribe: (ownerId: OwnerId) =>
      persistQueryClientSubscribe({
        ...getOptions(ownerId),
        dehydrateOptions: {
          shouldDehydrateQuery: ({ meta, state }) =>
            meta?.isPersisted === true && state.data !== undefined,
        },
      }),

    /** Drops every cached result, and refetches those on screen. */
    async clear() {
      queryClient.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });
      void queryClient.resetQueries();
      await persister.removeClient();
    },
  };
}
