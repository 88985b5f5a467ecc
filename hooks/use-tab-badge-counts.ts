import { useSubmissionCounts } from "@/hooks/queries/review";
import { useReportCounts } from "@/hooks/queries/triage";
import { useOutboxCounts } from "@/hooks/use-outbox";
import { useStaffAccess } from "@/hooks/use-staff-access";
import type { TabName } from "@/types/navigation";

/** How many items wait behind each tab: unsent items, and new reports with pending field work. */
export function useTabBadgeCounts(): Partial<Record<TabName, number>> {
  // An auditor reads the review queues, but nothing in them waits for an auditor.
  const canDecide = useStaffAccess().canAssign;
  const { failedCount, waitingCount } = useOutboxCounts();
  const reportCount = useReportCounts({ enabled: canDecide }).data?.submitted ?? 0;
  const submissionCount = useSubmissionCounts({ enabled: canDecide }).data?.pending ?? 0;
  return {
    Outbox: failedCount + waitingCount,
    Review: canDecide ? reportCount + submissionCount : 0,
  };
}
