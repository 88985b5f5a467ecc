import { create } from "zustand";

import type { Schemas } from "@/types/api";

export interface ReportFilters {
  category: Schemas["Report"]["category"] | null;
  status: Schemas["Report"]["status"] | null;
}

/** Shared by the feed and the map, so that both show the same reports. */
export const useReportFilters = create<ReportFilters>()(() => ({ category: null, status: null }));

export function clearReportFilters(): void {
  useReportFilters.setState({ category: null, status: null });
}

export function hasReportFilters({ category, status }: ReportFilters): boolean {
  return category !== null || status !== null;
}

export function toFilterQuery({ category, status }: ReportFilters) {
  return { category: category ? [category] : undefined, status: status ? [status] : undefined };
}
