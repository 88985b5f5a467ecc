import { useCallback, useState } from "react";

import type { QueuedReport } from "@/types/review";
import { isOpenStatus } from "@/utils/review";

/** The most reports that the server changes in one request. */
export const MAX_SELECTION_COUNT = 100;

/** A report that leaves `reports`, or is closed, leaves the selection too. */
export function useReportSelection(reports: readonly QueuedReport[] = []) {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const openReports = reports.filter((report) => isOpenStatus(report.status));
  const selectedReports = openReports.filter(({ id }) => selectedIds?.has(id));

  function toggle(id: string) {
    setSelectedIds((previousIds) => {
      const ids = new Set(previousIds);
      if (!ids.delete(id)) ids.add(id);
      return ids;
    });
  }

  return {
    isActive: selectedIds !== null,
    canStart: openReports.length > 0,
    selectedReports,
    toggle,
    start: () => setSelectedIds(new Set()),
    stop: useCallback(() => setSelectedIds(null), []),
    selectAll: () =>
      setSelectedIds(new Set(openReports.slice(0, MAX_SELECTION_COUNT).map(({ id }) => id))),
  };
}

export type ReportSelection = ReturnType<typeof useReportSelection>;
