import type { Schemas } from "@/types/api";

export type QueuedReport = Schemas["QueuedReport"];
export type QueuedSubmission = Schemas["QueuedSubmission"];
export type SubmissionType = QueuedSubmission["type"];
export type Submission = Schemas["FieldUpdate"] | Schemas["SurveyResponse"];
export type ReportStatus = QueuedReport["status"];
export type FlagReason = Schemas["FlagCount"]["reason"];

export interface ReportQueueFilters {
  /** Empty or omitted means the open statuses. */
  statuses?: readonly ReportStatus[];
  category?: QueuedReport["category"];
  isFlagged?: boolean;
  isUnrouted?: boolean;
  isOldestFirst?: boolean;
}

export interface SubmissionQueueFilters {
  /** Defaults to pending. */
  reviewStatus?: QueuedSubmission["reviewStatus"];
  type?: SubmissionType;
  isFlagged?: boolean;
  project?: { id: string; name: string };
}

/** Opens the Review tab on one section, with that section's filters preset. */
export type ReviewTabParams =
  | ({ section: "reports" } & ReportQueueFilters)
  | ({ section: "fieldwork" } & SubmissionQueueFilters);
