import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { ReportRow } from "@/components/reports/ReportRow";
import { Chip } from "@/components/ui/Chip";
import { Icon } from "@/components/ui/Icon";
import { SPACING } from "@/constants/theme";
import { useFormatCount } from "@/hooks/use-format-count";
import { useFormatter } from "@/hooks/use-formatter";
import type { ReportSelection } from "@/hooks/use-report-selection";
import { useStrings } from "@/hooks/use-strings";
import { useTheme } from "@/hooks/use-theme";
import type { QueuedReport } from "@/types/review";
import { isOpenStatus } from "@/utils/review";

interface QueuedReportRowProps {
  report: QueuedReport;
  /** Omitted for a user who cannot act on reports. */
  selection?: ReportSelection;
}

export function QueuedReportRow({ report, selection }: QueuedReportRowProps) {
  const navigation = useNavigation();
  const strings = useStrings();
  const { reviewQueue } = strings;
  const { colors } = useTheme();
  const { formatNumber } = useFormatter();
  const { appendCount } = useFormatCount();
  const { id, flagCount, followerCount, agencyId, previousReportId } = report;
  const toggleSelection =
    selection && isOpenStatus(report.status) ? () => selection.toggle(id) : undefined;
  const isSelected = selection?.selectedReports.includes(report);

  const pressProps =
    selection?.isActive && toggleSelection
      ? {
          role: "checkbox" as const,
          "aria-checked": isSelected,
          onPress: toggleSelection,
          trailing: (
            <Icon
              name={isSelected ? "checkbox-marked" : "checkbox-blank-outline"}
              color={isSelected ? colors.brandText : colors.textMuted}
            />
          ),
        }
      : {
          onPress: () => navigation.navigate("ReportDetail", { reportId: id }),
          onLongPress: toggleSelection,
        };

  return (
    <ReportRow
      report={report}
      detail={
        followerCount > 1 ? strings.report.formatFollowerCount(formatNumber(followerCount)) : null
      }
      {...pressProps}
    >
      {(flagCount > 0 || agencyId === null || previousReportId !== null) && (
        <View style={styles.chips}>
          {flagCount > 0 && (
            <Chip tone="red" icon="flag" label={appendCount(reviewQueue.flagged, flagCount)} />
          )}
          {agencyId === null && <Chip icon="map-marker-question" label={reviewQueue.unrouted} />}
          {previousReportId !== null && (
            <Chip tone="amber" icon="history" label={reviewQueue.reportedAgain} />
          )}
        </View>
      )}
    </ReportRow>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.xs },
});
