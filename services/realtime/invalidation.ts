import type { QueryClient } from "@tanstack/react-query";

const BATCH_DELAY_MS = 500;

const PROGRESS_ROOTS = ["projects", "programmes", "overview", "history"];
const SUBMISSION_ROOTS = ["review", "tasks", "payments", ...PROGRESS_ROOTS];

/** The first elements of the query keys whose results can show each kind of record. */
const QUERY_ROOTS_BY_ENTITY_TYPE: Record<string, string[] | undefined> = {
  public_report: ["reports", "review", "overview", "history"],
  task: ["tasks", "overview", "history"],
  field_update: ["updates", ...SUBMISSION_ROOTS],
  survey_response: ["survey-responses", ...SUBMISSION_ROOTS],
  // Map pins are cached under "reports".
  asset: ["assets", "reports", "history"],
  component: ["assets", "history"],
  programme: PROGRESS_ROOTS,
  project: PROGRESS_ROOTS,
  package: PROGRESS_ROOTS,
  site: PROGRESS_ROOTS,
  contract: ["contracts", ...PROGRESS_ROOTS],
  tender: ["tenders", ...PROGRESS_ROOTS],
  payment_record: ["payments", "contracts", ...PROGRESS_ROOTS],
  notification: ["notifications"],
};

/**
 * Refetches the open queries that changes affect. One batch runs at a time, so sixty changes cost
 * one refetch and a busy agency's events never cancel a refetch on a slow link.
 */
export function createQueryInvalidator(queryClient: QueryClient) {
  let pendingRoots = new Set<unknown>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleBatch() {
    if (pendingRoots.size > 0) timer ??= setTimeout(() => void runBatch(), BATCH_DELAY_MS);
  }

  async function runBatch() {
    const roots = pendingRoots;
    pendingRoots = new Set();
    await queryClient.invalidateQueries({ predicate: ({ queryKey }) => roots.has(queryKey[0]) });
    timer = undefined;
    scheduleBatch();
  }

  return {
    invalidateEntityType(entityType: string) {
      QUERY_ROOTS_BY_ENTITY_TYPE[entityType]?.forEach((root) => pendingRoots.add(root));
      scheduleBatch();
    },

    cancel() {
      pendingRoots.clear();
      clearTimeout(timer);
    },
  };
}
