import { useSubmissionCounts } from "@/hooks/queries/review";
import { useReportCounts } from "@/hooks/queries/triage";
import { useOutboxCounts } from "@/hooks/use-outbox";
import { useStaffAccess } from "@/hooks/use-staff-access";
import type { TabName } from "@/types/navigation";

/** How many items wait behind each tab: unsent items, and new reports with pending field work. */
export function useTabBadgeCounts(): Partial<Record<TabName, number>> {
  const { isSupervisor } = useStaffAccess();
  const { failedCount, waitingCount } = useOutboxCounts();
  const reportCount = useReportCounts({ enabled: isSupervisor }).data?.submitted ?? 0;
  const submissionCount = useSubmissionCounts({ enabled: isSupervisor }).data?.pending ?? 0;
  return { Outbox: failedCount + waitingCount, Review: reportCount + submissionCount };
}
