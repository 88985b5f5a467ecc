import { useNavigation } from "@react-navigation/native";

import { FollowButton } from "@/components/reports/detail/FollowButton";
import { RelatedRecords } from "@/components/reports/detail/RelatedRecords";
import { ReportDetailLayout } from "@/components/reports/detail/ReportDetailLayout";
import { ReportTimeline } from "@/components/reports/detail/ReportTimeline";
import { FlagButton } from "@/components/triage/FlagButton";
import { HideButton } from "@/components/triage/HideButton";
import { ReportTasks } from "@/components/triage/ReportTasks";
import { ShareButton } from "@/components/triage/ShareButton";
import { TriageActions } from "@/components/triage/TriageActions";
import { TriageNotices } from "@/components/triage/TriageNotices";
import { Button } from "@/components/ui/Button";
import { StaleDataNotice } from "@/components/ui/StaleDataNotice";
import type { QueryState } from "@/hooks/queries/query-state";
import type { Report } from "@/hooks/queries/reports";
import { useCanWrite } from "@/hooks/use-can-write";
import { useReportAccess } from "@/hooks/use-report-access";
import { useStrings } from "@/hooks/use-strings";
import { isOpenStatus } from "@/utils/review";

export function SentReportDetail({ report, query }: { report: Report; query: QueryState }) {
  const navigation = useNavigation();
  const strings = useStrings();
  const canWrite = useCanWrite();
  const isOpen = isOpenStatus(report.status);
  const { canViewTasks, canViewTriage, canTriage } = useReportAccess(report);

  function reportAgain() {
    const { id, category, description, lat, lng } = report;
    navigation.navigate("NewReport", { previousReport: { id, category, description, lat, lng } });
  }

  function renderModeration() {
    if (!canWrite || report.isHidden) return null;
    if (!canTriage) return <FlagButton reportId={report.id} />;
    // An open report has this action in its footer's menu.
    const label = strings.triage.hideTitle;
    return !isOpen && <HideButton isCompact variant="text" label={label} reportId={report.id} />;
  }

  return (
    <ReportDetailLayout
      report={report}
      onRefresh={query.refetch}
      renderHeaderAction={(variant) => <ShareButton report={report} variant={variant} />}
      endContent={renderModeration()}
      footer={canTriage && isOpen && <TriageActions key={report.id} report={report} />}
    >
      <StaleDataNotice query={query} />
      {canViewTriage && <TriageNotices report={report} />}
      <RelatedRecords report={report} />
      {canWrite && (isOpen || report.isFollowing) && (
        <FollowButton report={report} isSecondary={canTriage} />
      )}
      {canViewTasks && <ReportTasks report={report} />}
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
