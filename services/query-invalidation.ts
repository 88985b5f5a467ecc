import type { Query, QueryClient } from "@tanstack/react-query";

/** A record type of the API, or "notification" for an entry of the inbox. */
export type ChangedType = keyof typeof QUERY_ROOTS_BY_TYPE;

const PROGRESS_ROOTS = ["projects", "programmes", "overview", "map", "history"];
const TASK_ROOTS = ["tasks", "offline-tasks", "overview", "history"];
const SUBMISSION_ROOTS = ["review", "projects", "payments", ...TASK_ROOTS];

/** The first elements of the query keys whose results can show each type of record. */
const QUERY_ROOTS_BY_TYPE = {
  public_report: ["reports", "map", "updates", "offline-tasks", "overview", "history"],
  task: TASK_ROOTS,
  // A report's triage detail lists the approved updates that can be its completion photo.
  field_update: ["updates", "reports", ...SUBMISSION_ROOTS],
  survey_response: ["survey-responses", ...SUBMISSION_ROOTS],
  asset: ["assets", "map", "offline-tasks", "history"],
  component: ["assets", "history"],
  programme: PROGRESS_ROOTS,
  project: ["offline-tasks", ...PROGRESS_ROOTS],
  package: ["offline-tasks", ...PROGRESS_ROOTS],
  site: ["offline-tasks", ...PROGRESS_ROOTS],
  contract: ["contracts", "tenders", "payments", "projects", "history"],
  tender: ["tenders", "history"],
  payment_record: ["payments", "contracts", "projects", "history"],
  // The report's own change event is lost while Redis is down, but its notification is not.
  notification: ["notifications", "reports"],
};

export function isChangedType(type: string): type is ChangedType {
  return Object.hasOwn(QUERY_ROOTS_BY_TYPE, type);
}

export function canShowType({ queryKey: [root] }: Query, type: ChangedType): boolean {
  return QUERY_ROOTS_BY_TYPE[type].some((typeRoot) => typeRoot === root);
}

/** Call after a write. Refetches the open queries that can show `types`, and marks the rest stale. */
export function invalidateTypes(queryClient: QueryClient, types: ChangedType[]): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: (query) => types.some((type) => canShowType(query, type)),
  });
}
