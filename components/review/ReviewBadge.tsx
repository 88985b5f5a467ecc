import { CountBadge } from "@/components/ui/CountBadge";
import { useSubmissionCounts } from "@/hooks/queries/review";
import { useReportCounts } from "@/hooks/queries/triage";

/** New reports and pending field work. */
export function ReviewBadge() {
  const reportCount = useReportCounts().data?.submitted ?? 0;
  const submissionCount = useSubmissionCounts().data?.pending ?? 0;
  return <CountBadge count={reportCount + submissionCount} />;
}
