import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import type { DehydratedState } from "@tanstack/react-query";
import type { PersistedClient, Persister } from "@tanstack/react-query-persist-client";

import type { TextFiles } from "@/platform/text-files";
import { hasExtraPages, removeExtraPages } from "@/utils/paged-data";

export const QUERY_CACHE_SCHEMA_VERSION = 1;

const FILE_NAME = "query-cache.json";
const MAX_CACHE_CHARACTERS = 1_000_000;

type StoredQuery = DehydratedState["queries"][number];

/** Keeps the first pages, and drops the error of a failed refetch, which JSON cannot restore. */
function trimQuery({ state, ...query }: StoredQuery): StoredQuery {
  const data = hasExtraPages(state.data) ? removeExtraPages(state.data) : state.data;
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
