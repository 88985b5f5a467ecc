import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { ReportRow } from "@/components/reports/ReportRow";
import { CheckableReportRow } from "@/components/review/CheckableReportRow";
import { Chip } from "@/components/ui/Chip";
import { SPACING } from "@/constants/theme";
import { useFormatCount } from "@/hooks/use-format-count";
import { useFormatter } from "@/hooks/use-formatter";
import type { ReportSelection } from "@/hooks/use-report-selection";
import { useStrings } from "@/hooks/use-strings";
import type { QueuedReport } from "@/types/review";
import { isOpenStatus } from "@/utils/review";

function AttentionChips({ report }: { report: QueuedReport }) {
  const { reviewQueue } = useStrings();
  const { appendCount } = useFormatCount();
  const { flagCount, agencyId, previousReportId } = report;
  if (flagCount === 0 && agencyId !== null && previousReportId === null) return null;
  return (
    <View style={styles.chips}>
      {flagCount > 0 && (
        <Chip tone="red" icon="flag" label={appendCount(reviewQueue.flagged, flagCount)} />
      )}
      {agencyId === null && <Chip icon="map-marker-question" label={reviewQueue.unrouted} />}
      {previousReportId !== null && (
        <Chip tone="amber" icon="history" label={reviewQueue.reportedAgain} />
      )}
    </View>
  );
}

interface QueuedReportRowProps {
  report: QueuedReport;
  /** Omitted for a user who cannot act on reports. */
  selection?: ReportSelection;
}

export function QueuedReportRow({ report, selection }: QueuedReportRowProps) {
  const navigation = useNavigation();
  const strings = useStrings();
  const { formatNumber } = useFormatter();
  const { id, followerCount } = report;
  const toggleSelection =
    selection && isOpenStatus(report.status) ? () => selection.toggle(id) : undefined;
  const rowProps = {
    report,
    detail:
      followerCount > 1 ? strings.report.formatFollowerCount(formatNumber(followerCount)) : null,
    children: <AttentionChips report={report} />,
  };

  if (selection?.isActive && toggleSelection) {
    const isChecked = selection.selectedReports.includes(report);
    return <CheckableReportRow {...rowProps} isChecked={isChecked} onPress={toggleSelection} />;
  }
  return (
    <ReportRow
      {...rowProps}
      onPress={() => navigation.navigate("ReportDetail", { reportId: id })}
      onLongPress={toggleSelection}
    />
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.xs },
});
