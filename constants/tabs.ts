import type { IconName } from "@/constants/icons";
import type { TabName } from "@/types/navigation";

/** The first tab of a role is its initial route. */
export const ROLE_TABS = {
  citizen: ["Home", "Map", "Scan", "MyReports", "More"],
  field: ["Tasks", "Map", "Scan", "Outbox", "More"],
  supervisor: ["Tasks", "Review", "Map", "Scan", "More"],
  manager: ["Tasks", "Review", "Programmes", "Map", "More"],
} satisfies Record<string, TabName[]>;

export type TabRole = keyof typeof ROLE_TABS;

/** Tab screens that a role has no tab for. More lists them, and they open on the stack. */
export const ROLE_SECONDARY_TABS: Record<TabRole, TabName[]> = {
  citizen: ["Outbox"],
  field: ["Home", "Programmes"],
  supervisor: ["Home", "Programmes", "Outbox"],
  manager: ["Home", "Scan", "Outbox"],
};

export const TAB_ICONS: Record<TabName, IconName> = {
  Home: "home",
  Map: "map",
  Scan: "qrcode-scan",
  MyReports: "bookmark",
  Tasks: "clipboard-text",
  Review: "check-decagram",
  Programmes: "chart-box",
  Outbox: "cloud-upload",
  More: "account",
};
