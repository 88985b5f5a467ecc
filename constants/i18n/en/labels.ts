import type { ReportCategory } from "@/constants/categories";
import type { Status } from "@/constants/statuses";
import type { TabName } from "@/types/navigation";

export const categories: Record<ReportCategory, string> = {
  pothole: "Pothole",
  broken_road: "Broken road",
  blocked_drain: "Blocked drain",
  waterlogging: "Waterlogging",
  water_supply: "Water supply",
  footpath: "Footpath",
  streetlight: "Streetlight",
  sanitation: "Sanitation",
  other: "Other",
};

export const statuses: Record<Status, string> = {
  submitted: "Submitted",
  open: "Open",
  uploading: "Uploading",
  verified: "Verified",
  planned: "Planned",
  acknowledged: "Acknowledged",
  assigned: "Assigned",
  in_progress: "In progress",
  pending: "Pending",
  fair: "Fair",
  suspended: "Suspended",
  fixed: "Fixed",
  approved: "Approved",
  done: "Done",
  paid: "Paid",
  good: "Good",
  active: "Active",
  completed: "Completed",
  awarded: "Awarded",
  rejected: "Rejected",
  returned: "Returned",
  failed: "Failed",
  off_site: "Off-site",
  poor: "Poor",
  broken: "Broken",
  duplicate: "Duplicate",
  cancelled: "Cancelled",
  queued: "Queued",
  draft: "Draft",
  unsent: "Waiting to send",
};

export const tabs: Record<TabName, string> = {
  Home: "Home",
  Map: "Map",
  Scan: "Scan",
  MyReports: "My Reports",
  Tasks: "Tasks",
  Review: "Review",
  Programmes: "Programmes",
  Outbox: "Outbox",
  More: "More",
};
