import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { BackHandler, StyleSheet, View } from "react-native";

import { RejectSheet } from "@/components/triage/RejectSheet";
import { Button } from "@/components/ui/Button";
import { Footer } from "@/components/ui/Footer";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { showErrorToast, showToast } from "@/components/ui/Toast";
import { SPACING } from "@/constants/theme";
import { useChangeStatuses } from "@/hooks/queries/triage";
import { MAX_SELECTION_COUNT, type ReportSelection } from "@/hooks/use-report-selection";
import { useStrings } from "@/hooks/use-strings";

export function SelectionBar({ selection }: { selection: ReportSelection }) {
  const navigation = useNavigation();
  const { reviewQueue, statuses, triage } = useStrings();
  const acknowledgement = useChangeStatuses();
  const [isRejecting, setIsRejecting] = useState(false);
  const { selectedReports, stop } = selection;
  const reportIds = selectedReports.map(({ id }) => id);
  const newReportIds = selectedReports
    .filter(({ status }) => status === "submitted")
    .map(({ id }) => id);
  const isOverLimit = reportIds.length > MAX_SELECTION_COUNT;
  const isDisabled = reportIds.length === 0 || isOverLimit;

  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
        stop();
        return true;
      });
      return () => subscription.remove();
    }, [stop]),
  );

  function acknowledgeReports() {
    acknowledgement.mutate(
      { reportIds: newReportIds, status: "acknowledged" },
      {
        onSuccess() {
          showToast("success", triage.formatChanged(newReportIds.length, statuses.acknowledged));
          stop();
        },
        onError: showErrorToast,
      },
    );
  }

  function openMerge() {
    const [reportId, ...otherReportIds] = reportIds;
    if (reportId) navigation.navigate("MergeReports", { reportId, otherReportIds });
  }

  return (
    <Footer style={styles.bar}>
      <View style={styles.line}>
        <IconButton variant="plain" icon="close" label={reviewQueue.stopSelecting} onPress={stop} />
        <Text aria-live="polite" variant="bodyStrong" style={styles.count}>
          {reviewQueue.formatSelected(reportIds.length)}
        </Text>
        <Button
          isCompact
          variant="text"
          label={reviewQueue.selectAll}
          onPress={selection.selectAll}
        />
      </View>
      {isOverLimit && (
        <Text role="alert" variant="label" tone="red">
          {reviewQueue.formatSelectionLimit(MAX_SELECTION_COUNT)}
        </Text>
      )}
      <View style={styles.buttons}>
        <Button
          isCompact
          variant="secondary"
          label={triage.reject}
          isDisabled={isDisabled}
          onPress={() => setIsRejecting(true)}
          style={styles.button}
        />
        <Button
          isCompact
          variant="secondary"
          label={triage.merge}
          isDisabled={isDisabled}
          onPress={openMerge}
          style={styles.button}
        />
        <Button
          isCompact
          label={triage.acknowledge}
          isDisabled={isDisabled || newReportIds.length === 0}
          isLoading={acknowledgement.isPending}
          onPress={acknowledgeReports}
          style={styles.button}
        />
      </View>
      <RejectSheet
        reportIds={reportIds}
        isOpen={isRejecting}
        onClose={() => setIsRejecting(false)}
        onRejected={stop}
      />
    </Footer>
  );
}

const styles = StyleSheet.create({
  // The zIndex lifts it over the screen's tab bar backdrop, which has another colour.
  bar: { zIndex: 1, gap: SPACING.xs, paddingTop: 0 },
  // The negative margin aligns the glyphs, and not their touch targets, with the screen margin.
  line: { flexDirection: "row", alignItems: "center", marginHorizontal: -SPACING.md },
  count: { flex: 1 },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  button: { flexGrow: 1 },
});
