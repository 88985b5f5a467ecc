import { CATEGORY_ICONS } from "@/constants/categories";
import type { Language, Strings } from "@/constants/i18n";
import type { IconName } from "@/constants/icons";
import { REPORT_STATUSES, STATUS_TONES } from "@/constants/statuses";
import type { Tone } from "@/constants/theme";
import type { Schemas } from "@/types/api";

export type InboxNotification = Schemas["Notification"];

interface NotificationContent {
  title: string;
  body: string;
  icon: IconName;
  tone: Tone;
}

const SUBMISSION_STYLES = {
  submission_approved: { icon: "check-decagram", tone: STATUS_TONES.approved },
  submission_returned: { icon: "undo-variant", tone: STATUS_TONES.returned },
  submission_reopened: { icon: "history", tone: STATUS_TONES.pending },
} as const;

/** Turns a notification's type and parameters into the reader's own sentences. */
export function describeNotification(
  { type, params }: InboxNotification,
  { notifications: text, categories }: Strings,
  language: Language,
): NotificationContent {
  const category = params.category ?? "other";
  const report = { body: text.formatReport(categories[category]), icon: CATEGORY_ICONS[category] };
  switch (type) {
    case "report_status_changed": {
      const status = REPORT_STATUSES.find((name) => name === params.status) ?? "submitted";
      return { ...report, title: text.reportStatuses[status], tone: STATUS_TONES[status] };
    }
    case "report_merged":
      return { title: text.merged, body: text.mergedBody, icon: "call-merge", tone: "grey" };
    case "report_transferred": {
      const agencyName = (language === "bn" && params.agencyNameBn) || params.agencyName;
      return { ...report, title: text.formatTransferred(agencyName ?? ""), tone: "blue" };
    }
    case "task_assigned":
      return {
        title: text.taskAssigned,
        body: params.title ?? "",
        icon: "clipboard-text",
        tone: STATUS_TONES.assigned,
      };
    case "submission_approved":
    case "submission_returned":
    case "submission_reopened":
      return {
        title: text.submissions[params.submissionType ?? "field_update"][type],
        body: params.title ?? "",
        ...SUBMISSION_STYLES[type],
      };
    default:
      // A newer server can send a type that this version of the app does not know.
      return { title: text.unknown, body: "", icon: "bell", tone: "grey" };
  }
}

const LINK_PATTERN = /^nojor:\/\/([a-z-]+)\/([\w-]+)(?:\?notificationId=([\w-]+))?$/;

/** A decision links to its task, where the worker reads the comment and resubmits. */
export function buildNotificationUrl({ id, params }: InboxNotification): string {
  const submissionPath = params.submissionType === "field_update" ? "updates" : "survey-responses";
  const recordPath =
    (params.reportId && `reports/${params.reportId}`) ??
    (params.taskId && `tasks/${params.taskId}`) ??
    (params.submissionId && `${submissionPath}/${params.submissionId}`) ??
    `notifications/${id}`;
  return `nojor://${recordPath}?notificationId=${id}`;
}

export function parseNotificationUrl(url: string) {
  const [, resource, recordId, notificationId] = LINK_PATTERN.exec(url) ?? [];
  return resource && recordId ? { resource, recordId, notificationId } : null;
}
