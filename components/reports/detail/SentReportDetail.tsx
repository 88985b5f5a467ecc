import { useNavigation } from "@react-navigation/native";

import { FollowButton } from "@/components/reports/detail/FollowButton";
import { RelatedRecords } from "@/components/reports/detail/RelatedRecords";
import { ReportDetailLayout } from "@/components/reports/detail/ReportDetailLayout";
import { ReportTimeline } from "@/components/reports/detail/ReportTimeline";
import { Button } from "@/components/ui/Button";
import { StaleDataNotice } from "@/components/ui/StaleDataNotice";
import { OPEN_REPORT_STATUSES } from "@/constants/statuses";
import type { QueryState } from "@/hooks/queries/query-state";
import type { Report } from "@/hooks/queries/reports";
import { useStrings } from "@/hooks/use-strings";
import { useCurrentUser } from "@/stores/session";

export function SentReportDetail({ report, query }: { report: Report; query: QueryState }) {
  const navigation = useNavigation();
  const strings = useStrings();
  const canWrite = !useCurrentUser()?.isReadOnly;
  const isOpen = OPEN_REPORT_STATUSES.some((status) => status === report.status);

  function reportAgain() {
    const { id, category, description, lat, lng } = report;
    navigation.navigate("NewReport", { previousReport: { id, category, description, lat, lng } });
  }

  return (
    <ReportDetailLayout report={report} onRefresh={query.refetch}>
      <StaleDataNotice query={query} />
      <RelatedRecords report={report} />
      {canWrite && (isOpen || report.isFollowing) && <FollowButton report={report} />}
      <ReportTimeline report={report} />
      {canWrite && report.status === "fixed" && (
        <Button
          variant="secondary"
          icon="alert-circle-outline"
          label={strings.report.stillAProblem}
          onPress={reportAgain}
        />
      )}
    </ReportDetailLayout>
  );
}
