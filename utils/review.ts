import { OPEN_REPORT_STATUSES } from "@/constants/statuses";
import type { Schemas } from "@/types/api";
import type { ReviewFlag } from "@/types/fieldwork";
import type {
  QueuedSubmission,
  ReportStatus,
  Submission,
  SubmissionQueueFilters,
  SubmissionType,
} from "@/types/review";
import { joinMetadata } from "@/utils/text";

type QueueEntry = Pick<QueuedSubmission, "id" | "syncedAt">;

export function isOpenStatus(status: ReportStatus): boolean {
  return OPEN_REPORT_STATUSES.some((openStatus) => openStatus === status);
}

export function isAssignedStatus(status: ReportStatus): boolean {
  return status === "assigned" || status === "in_progress";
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

const LOCATION_FLAGS: ReviewFlag[] = ["off_site", "low_accuracy", "mock_location"];

/** The two likeliest reasons to return a submission, as keys of `strings.review.presetComments`. */
export function listPresetComments(type: SubmissionType, flags: readonly ReviewFlag[]) {
  const hasLocationFlag = flags.some((flag) => LOCATION_FLAGS.includes(flag));
  return [
    hasLocationFlag ? "location" : "photo",
    type === "field_update" ? "progress" : "answers",
  ] as const;
}

/** A decision's toast appears over the next submission, so it names the one that was decided. */
export function formatDecisionMessage(message: string, submission: Submission): string {
  return joinMetadata(message, submission.taskTitle ?? submission.assetName ?? submission.siteName);
}
