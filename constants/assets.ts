import type { ReportCategory } from "@/constants/categories";
import type { IconName } from "@/constants/icons";
import type { Schemas } from "@/types/api";

export type AssetType = Schemas["Asset"]["type"];

export const MAX_ASSET_CODE_LENGTH = 100;

export const ASSET_ICONS: Record<AssetType, IconName> = {
  tubewell: "water-pump",
  pump: "pump",
  latrine: "toilet",
  drain: "pipe",
  streetlight: "post-lamp",
  other: "domain",
};

/** The category that a report about each type of asset starts with. */
export const ASSET_CATEGORIES: Record<AssetType, ReportCategory> = {
  tubewell: "water_supply",
  pump: "water_supply",
  latrine: "sanitation",
  drain: "blocked_drain",
  streetlight: "streetlight",
  other: "other",
};
