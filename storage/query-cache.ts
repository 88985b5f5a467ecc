import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import type { DehydratedState } from "@tanstack/react-query";
import type { PersistedClient, Persister } from "@tanstack/react-query-persist-client";

import type { TextFiles } from "@/platform/text-files";

export const QUERY_CACHE_SCHEMA_VERSION = 1;

const FILE_NAME = "query-cache.json";
const MAX_CACHE_CHARACTERS = 1_000_000;
const MAX_PAGE_COUNT = 2;

type StoredQuery = DehydratedState["queries"][number];

function isPaged(data: unknown): data is { pages: unknown[]; pageParams: unknown[] } {
  return typeof data === "object" && data !== null && "pages" in data && "pageParams" in data;
}

/** Keeps the first pages, and drops the error of a failed refetch, which JSON cannot restore. */
function trimQuery({ state, ...query }: StoredQuery): StoredQuery {
  const data = isPaged(state.data)
    ? {
        pages: state.data.pages.slice(0, MAX_PAGE_COUNT),
        pageParams: state.data.pageParams.slice(0, MAX_PAGE_COUNT),
      }
    : state.data;
  return {
    ...query,
    state: { ...state, data, status: "success", error: null, fetchFailureReason: null },
  };
}

/** Keeps the most recently fetched queries that fit in `MAX_CACHE_CHARACTERS`. */
function serializeCache(client: PersistedClient): string {
  const newestFirst = client.clientState.queries
    .map(trimQuery)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);

  const queries: StoredQuery[] = [];
  let remainingCharacters = MAX_CACHE_CHARACTERS;
  for (const query of newestFirst) {
    const characterCount = JSON.stringify(query).length;
    if (characterCount > remainingCharacters) continue;
    remainingCharacters -= characterCount;
    queries.push(query);
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

export function createQueryCachePersister(textFiles: TextFiles): Persister {
  return createAsyncStoragePersister({
    key: FILE_NAME,
    storage: {
      getItem: (fileName) => textFiles.read(fileName),
      setItem: (fileName, content) => textFiles.write(fileName, content),
      removeItem: (fileName) => textFiles.delete(fileName),
    },
    serialize: serializeCache,
  });
}
