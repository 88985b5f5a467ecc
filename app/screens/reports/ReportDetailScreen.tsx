import { ReportDetailLayout } from "@/components/reports/detail/ReportDetailLayout";
import { SentReportDetail } from "@/components/reports/detail/SentReportDetail";
import { UnsentReportDetail } from "@/components/reports/detail/UnsentReportDetail";
import { QueryFallback } from "@/components/ui/QueryView";
import { ScrollScreen } from "@/components/ui/ScrollScreen";
import { Skeleton, SkeletonGroup } from "@/components/ui/Skeleton";
import { useAdapters } from "@/context/AppProvider";
import { useCachedReportSummary, useReport } from "@/hooks/queries/reports";
import { useOutboxItem } from "@/hooks/use-outbox";
import { useStrings } from "@/hooks/use-strings";
import { toReportPreview } from "@/hooks/use-unsent-reports";
import type { ScreenProps } from "@/types/navigation";

const PROGRESS_SKELETON = (
  <SkeletonGroup>
    <Skeleton height={52} />
    <Skeleton width="30%" height={20} />
    <Skeleton height={200} />
  </SkeletonGroup>
);

export function ReportDetailScreen({ route }: ScreenProps<"ReportDetail">) {
  const { reportId } = route.params;
  const strings = useStrings();
  const { photoFiles } = useAdapters();
  const item = useOutboxItem("report", reportId);
  const isUnsent = item !== undefined && item.state !== "done";
  const query = useReport(reportId, { enabled: !isUnsent });
  const cachedSummary = useCachedReportSummary(reportId);

  if (isUnsent) return <UnsentReportDetail item={item} />;
  if (query.data) return <SentReportDetail report={query.data} query={query} />;

  const preview = cachedSummary ?? (item && toReportPreview(item, photoFiles));
  if (preview) {
    return (
      <ReportDetailLayout report={preview}>
        <QueryFallback query={query} skeleton={PROGRESS_SKELETON} />
      </ReportDetailLayout>
    );
  }
  return (
    <ScrollScreen title={strings.report.title}>
      <QueryFallback query={query} />
    </ScrollScreen>
  );
}
