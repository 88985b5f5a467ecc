import { OPEN_REPORT_STATUSES } from "@/constants/statuses";
import type { Schemas } from "@/types/api";
import type { QueuedSubmission, ReportStatus, SubmissionQueueFilters } from "@/types/review";

type QueueEntry = Pick<QueuedSubmission, "id" | "syncedAt">;

export function isOpenStatus(status: ReportStatus): boolean {
  return OPEN_REPORT_STATUSES.some((openStatus) => openStatus === status);
}

/** The first one received after `current`, or else the oldest. `queue` is oldest first. */
export function findNextSubmission<Entry extends QueueEntry>(
  queue: readonly Entry[],
  current: QueueEntry,
): Entry | undefined {
  const others = queue.filter(({ id }) => id !== current.id);
  const currentTime = Date.parse(current.syncedAt);
  return others.find(({ syncedAt }) => Date.parse(syncedAt) >= currentTime) ?? others[0];
}

/** The server's count for `filters`, or undefined for a combination that it does not count. */
export function getPendingCount(
  counts: Schemas["SubmissionCounts"] | undefined,
  { reviewStatus = "pending", type, isFlagged, project }: SubmissionQueueFilters,
): number | undefined {
  if (!counts || reviewStatus !== "pending" || project || (type && isFlagged)) return undefined;
  if (type) return type === "field_update" ? counts.fieldUpdate : counts.surveyResponse;
  return isFlagged ? counts.flagged : counts.pending;
}
