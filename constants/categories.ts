import type { IconName } from "@/constants/icons";

/** In display order. */
export const REPORT_CATEGORIES = [
  "pothole",
  "broken_road",
  "blocked_drain",
  "waterlogging",
  "water_supply",
  "footpath",
  "streetlight",
  "sanitation",
  "other",
] as const;

export type ReportCategory = (typeof REPORT_CATEGORIES)[number];

export const CATEGORY_ICONS: Record<ReportCategory, IconName> = {
  pothole: "hammer-wrench",
  broken_road: "road-variant",
  blocked_drain: "pipe-leak",
  waterlogging: "waves",
  water_supply: "water",
  footpath: "walk",
  streetlight: "lightbulb",
  sanitation: "human-male-female",
  other: "dots-horizontal",
};
