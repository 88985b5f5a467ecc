import type { IconName } from "@/constants/icons";
import type { Tone } from "@/constants/theme";

/** Every status, state and condition that a record can show, across all record types. */
export const STATUS_TONES = {
  submitted: "blue",
  open: "blue",
  uploading: "blue",
  verified: "blue",
  planned: "blue",
  acknowledged: "teal",
  assigned: "violet",
  in_progress: "amber",
  pending: "amber",
  fair: "amber",
  suspended: "amber",
  fixed: "green",
  approved: "green",
  done: "green",
  paid: "green",
  good: "green",
  active: "green",
  completed: "green",
  awarded: "green",
  rejected: "red",
  returned: "red",
  failed: "red",
  off_site: "red",
  poor: "red",
  broken: "red",
  duplicate: "grey",
  cancelled: "grey",
  queued: "grey",
  draft: "grey",
  unsent: "grey",
} as const satisfies Record<string, Tone>;

export type Status = keyof typeof STATUS_TONES;

export function isStatus(value: unknown): value is Status {
  return typeof value === "string" && value in STATUS_TONES;
}

/** In workflow order. */
export const OPEN_REPORT_STATUSES = [
  "submitted",
  "acknowledged",
  "assigned",
  "in_progress",
] as const;

export const REPORT_STATUSES = [
  ...OPEN_REPORT_STATUSES,
  "fixed",
  "rejected",
  "duplicate",
] as const satisfies readonly Status[];

export const REPORT_STATUS_ICONS: Record<(typeof REPORT_STATUSES)[number], IconName> = {
  submitted: "send",
  acknowledged: "eye",
  assigned: "account-hard-hat",
  in_progress: "hammer-wrench",
  fixed: "check",
  rejected: "cancel",
  duplicate: "source-merge",
};
