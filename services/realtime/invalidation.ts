import { matchQuery, type Query, type QueryClient } from "@tanstack/react-query";

import { canRefetchAutomatically } from "@/services/long-lists";
import { canShowType, isChangedType, type ChangedType } from "@/services/query-invalidation";

const BATCH_DELAY_MS = 500;
/** Every phone of an agency hears of every change, and these downloads are too large to repeat. */
const LARGE_QUERY_KEYS = [["offline-tasks"], ["reports", "list", "feed"]];

interface Change {
  type: ChangedType;
  /** Null stands for any record of the type. */
  id: string | null;
}

function isAffected(query: Query, changes: Change[]): boolean {
  const ids = changes.filter(({ type }) => canShowType(query, type)).map(({ id }) => id);
  if (ids.length === 0 || !canRefetchAutomatically(query)) return false;
  const isLarge = LARGE_QUERY_KEYS.some((queryKey) => matchQuery({ queryKey }, query));
  if (!isLarge || query.state.data === undefined) return true;
  const json = JSON.stringify(query.state.data);
  return ids.some((id) => id === null || json.includes(JSON.stringify(id)));
}

/**
 * Refetches the open queries that changes affect, and a large one only if it holds a changed id.
 * One batch runs at a time, so sixty changes cost one refetch and a busy agency's events never
 * cancel a refetch on a slow link.
 */
export function createQueryInvalidator(queryClient: QueryClient) {
  let pendingChanges: Change[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleBatch() {
    if (pendingChanges.length > 0) timer ??= setTimeout(() => void runBatch(), BATCH_DELAY_MS);
  }

  async function runBatch() {
    const changes = pendingChanges;
    pendingChanges = [];
    await queryClient.invalidateQueries({ predicate: (query) => isAffected(query, changes) });
    timer = undefined;
    scheduleBatch();
  }

  return {
    /** Ignores a type that this version of the app does not show. */
    addChange(type: string, id: string | null) {
      if (isChangedType(type)) pendingChanges.push({ type, id });
      scheduleBatch();
    },

    cancel() {
      pendingChanges = [];
      clearTimeout(timer);
    },
  };
}
