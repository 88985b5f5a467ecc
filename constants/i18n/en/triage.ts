import { statuses } from "@/constants/i18n/en/labels";
import { pluralize } from "@/constants/i18n/numerals";
import { isStatus } from "@/constants/statuses";
import type { FlagReason } from "@/types/review";

export const triage = {
  acknowledge: "Acknowledge",
  assign: "Assign",
  assignAgain: "Add another task",
  startWork: "Mark in progress",
  markFixed: "Mark fixed",
  merge: "Merge",
  reject: "Reject",
  transfer: "Transfer",
  hide: "Hide",
  moreActions: "More actions",
  publicNote: "Public note",
  notePlaceholder: "Such as: A crew will come on Monday.",
  statusMessage: "Followers are told, and your note appears on the public timeline.",
  fixedMessage: "This closes the report for good and cancels its open tasks.",
  fixedPlaceholder: "Such as: Filled and rolled.",
  completionPhoto: "Photo of the finished work",
  completionPhotoHint: "The public sees it without the stamp or the worker's name.",
  noPhoto: "No photo",
  assignTitle: "Assign this report",
  mergeTitle: "Merge into another report",
  mergeHint: "The same problem was already reported",
  duplicate: "The duplicate",
  mergeIntro: "Choose the report to keep",
  mergeIntroMessage: "These are the open reports within 1 km, nearest first.",
  mergeEmptyTitle: "No other open reports nearby",
  mergeEmptyMessage: "A report can be merged only into an open one within 1 km.",
  mergeMessage: "Followers move to the report below, which stays open. This cannot be undone.",
  similarTitle: "Similar reports",
  similarHint: "Merge the duplicates into this report",
  similarIntro: "Duplicates",
  keptReport: "The report to keep",
  inSelection: "Selected",
  rejectTitle: "Reject with a reason",
  rejectHint: "The agency will not work on this",
  rejectMessage: "The public sees your reason. This cannot be undone.",
  rejectPlaceholder: "Such as: This road is private.",
  transferTitle: "Transfer to another agency",
  transferHint: "Another agency is responsible",
  transferMessage: "Your open tasks for it are cancelled. Only the two agencies see your reason.",
  agency: "Agency",
  transferredHere: "Passed here by another agency",
  hideTitle: "Hide photos and description",
  hideHint: "For private or offensive content",
  hideMessage:
    "Nobody can see them, your agency included, unless you restore them. The report stays listed.",
  hidden: "Photos and description hidden",
  hideReason: "Reason for hiding",
  restore: "Restore",
  restoreTitle: "Restore photos and description?",
  restoreMessage: "Everyone can see them again. Your reason goes into the history.",
  restored: "Photos and description restored",
  dismissFlags: "Dismiss flags",
  flagsDismissed: "Flags dismissed",
  unroutedTitle: "No agency has this yet",
  unroutedMessage: "Your first action makes it your agency's report.",
  tasks: "Tasks",
  formatTaskTitle: (category: string) => `Fix: ${category}`,
  formatChanged: (count: number, status: string) =>
    count === 1 ? `Report is now: ${status}` : `${count} reports are now: ${status}`,
  formatRejectTitle: (count: number) =>
    count === 1 ? "Reject this report?" : `Reject ${count} reports?`,
  formatMergeTitle: (count: number) => `Merge ${pluralize(count, "report")}?`,
  formatMerged: (count: number) => `${pluralize(count, "report")} merged`,
  formatSimilarCount: (count: number, radius: string) =>
    `${pluralize(count, "similar report")} within ${radius}`,
  formatAssigned: (name: string) => `Assigned to ${name}`,
  formatFlagged: (count: number) => `Flagged ${pluralize(count, "time")}`,
};

const flagReasons: Record<FlagReason, string> = {
  private_information: "Shows a person or private details",
  offensive: "Offensive or abusive",
  spam: "Spam or not a real problem",
  other: "Something else",
};

export const sharing = {
  share: "Share",
  shareFailed: "Could not open sharing. Please try again.",
  flag: "Flag this report",
  flagTitle: "What is wrong with it?",
  flagMessage: "The agency will take a look. It is not told who flagged the report.",
  flagSent: "Thank you. The agency will take a look.",
  flagReasons,
  formatShareMessage: (category: string, status: string) =>
    `${category} · ${status}. Follow this report on Nojor:`,
};

export const reviewQueue = {
  sections: "What to review",
  reports: "Reports",
  fieldwork: "Field work",
  subtitle: "Citizen reports and field work",
  allOpen: "All open",
  flagged: "Flagged",
  unrouted: "No agency",
  oldestFirst: "Oldest first",
  reportedAgain: "Reported again",
  select: "Select reports",
  selectAll: "Select all",
  stopSelecting: "Stop selecting",
  types: { field_update: "Updates", survey_response: "Surveys" },
  project: "Project",
  reportsEmptyTitle: "No open reports",
  reportsEmptyMessage: "New citizen reports in your area appear here as they arrive.",
  fieldworkEmptyTitle: "All caught up",
  fieldworkEmptyMessage: "Field updates and surveys appear here as they arrive.",
  showReports: "See citizen reports",
  showFieldwork: "See field work",
  offlineMessage: "Decisions need a connection.",
  formatSummary: (reportCount: string, submissionCount: string) =>
    `${reportCount} new · ${submissionCount} to approve`,
  formatSelected: (count: number) => `${count} selected`,
  formatSelectionLimit: (count: number) => `Select up to ${count} reports at a time.`,
};

export const review = {
  updateTitle: "Review update",
  surveyTitle: "Review survey",
  approve: "Approve",
  approveTitle: "Approve this work?",
  approveMessage: "Approval is final. Only a manager can reopen it.",
  approveOnly: "Approve only",
  approveAndFix: "Approve and mark fixed",
  fixTitle: "Is the citizen's problem fixed?",
  fixMessage: "Marking it fixed publishes this photo, without the stamp or the worker's name.",
  return: "Return",
  returnTitle: "Return for correction",
  returnMessage: "Tap a comment to send it, or write your own.",
  presetComments: {
    location: "Do it again at the site, with GPS on.",
    photo: "Take a clearer photo.",
    progress: "Check the progress figure.",
    answers: "Check your answers.",
  },
  skip: "Skip to the next one",
  comment: "Comment",
  commentPlaceholder: "What should be corrected?",
  commentRequired: "Write what should be corrected.",
  reopen: "Reopen",
  reopenTitle: "Reopen this approval?",
  reopenMessage: "It goes back to the review queue, and your reason goes into the history.",
  reopenUpdateMessage:
    "Progress is worked out again. Verified bills that use it go back to draft, and paid ones are flagged.",
  approved: "Approved",
  approvedAndFixed: "Approved, and the report is marked fixed",
  returned: "Returned for correction",
  reopened: "Reopened",
  ownTitle: "This is your own work",
  ownMessage: "Another supervisor or a manager will review it.",
  comparison: "Before and after",
  lastApproved: "Last approved",
  thisUpdate: "This update",
  answers: "Answers",
  details: "Details",
  submittedBy: "Submitted by",
  captured: "Taken",
  received: "Received",
  openTask: "Task",
  openReport: "Citizen report",
  openSuperseded: "The returned version",
  openCorrection: "The corrected version",
  openHistory: "History",
  formatPosition: (position: string, total: string) => `${position} of ${total}`,
  formatDecidedBy: {
    approved: (name: string) => `Approved by ${name}`,
    returned: (name: string) => `Returned by ${name}`,
    pending: (name: string) => `Reopened by ${name}`,
  },
};

const getStatusName = ({ status }: Record<string, unknown>) =>
  isStatus(status) ? statuses[status] : "";

export const triageErrors = {
  invalid_transition: (params: Record<string, unknown>) =>
    `Nothing was changed: a report has already moved to “${getStatusName(params)}”.`,
  report_changed: (params: Record<string, unknown>) =>
    `Someone else acted first. The report is now “${getStatusName(params)}”.`,
  report_closed: (params: Record<string, unknown>) =>
    `Nothing was changed: a report is already closed as “${getStatusName(params)}”.`,
  merge_target_closed: (params: Record<string, unknown>) =>
    `The report you chose is now “${getStatusName(params)}”. Choose another.`,
  already_reviewed: (params: Record<string, unknown>) =>
    `This was already decided. It is now “${getStatusName(params)}”.`,
  not_approved: (params: Record<string, unknown>) =>
    `Only approved work can be reopened. This is now “${getStatusName(params)}”.`,
  report_other_agency: "Nothing was changed: another agency has taken this report.",
  own_submission: "You cannot review your own work.",
  reason_required: "Write a reason.",
  comment_required: review.commentRequired,
  duplicate_of_required: "Choose the report to keep.",
  duplicate_of_self: "A report cannot be merged into itself.",
  transfer_to_own_agency: "Choose another agency.",
  completion_photo_unavailable: "That photo is no longer approved. Choose another, or no photo.",
};
