import type { Schemas } from "@/types/api";

export type HistoryEntry = Schemas["HistoryEntry"];
export type EntityType = HistoryEntry["entityType"];
export type HistoryAction = HistoryEntry["action"];
export type SnapshotField = HistoryEntry["changedFields"][number];

/** Limits history to one project or one record. */
export interface HistoryScope {
  projectId?: string;
  entityType?: EntityType;
  entityId?: string;
}

/** Inclusive ISO 8601 dates. */
export interface DateRange {
  fromDate?: string;
  toDate?: string;
}
