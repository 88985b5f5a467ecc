import { useState } from "react";

import { ReportRow } from "@/components/reports/ReportRow";
import { CheckableReportRow } from "@/components/review/CheckableReportRow";
import { useSheetAction } from "@/components/triage/use-sheet-action";
import { Button } from "@/components/ui/Button";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { Footer } from "@/components/ui/Footer";
import { PagedList } from "@/components/ui/PagedList";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { useReport, type ReportSummary } from "@/hooks/queries/reports";
import { useChangeStatuses, useSimilarReports } from "@/hooks/queries/triage";
import { useStrings } from "@/hooks/use-strings";
import type { ScreenProps } from "@/types/navigation";
import { isAssignedStatus } from "@/utils/review";

/** Merges the reports of one problem into `reportId`, which stays open. */
export function SimilarReportsScreen({ route, navigation }: ScreenProps<"SimilarReports">) {
  const { reportId } = route.params;
  const { triage, reviewQueue } = useStrings();
  const report = useReport(reportId).data;
  const query = useSimilarReports(reportId);
  const [checkedById, setCheckedById] = useState<Record<string, boolean>>({});
  // Fixed when the sheet opens, so that a report that arrives meanwhile is not merged unseen.
  const [confirmingIds, setConfirmingIds] = useState<string[] | null>(null);
  const { submit, sheetProps } = useSheetAction(useChangeStatuses(), {
    isOpen: confirmingIds !== null,
    onClose: () => setConfirmingIds(null),
  });

  // Merging an assigned report cancels its tasks, so it starts unchecked.
  const isChecked = ({ id, status }: ReportSummary) => checkedById[id] ?? !isAssignedStatus(status);
  const checkedIds = query.data?.filter(isChecked).map(({ id }) => id) ?? [];

  async function mergeReports(reportIds: string[]) {
    const isMerged = await submit(
      { reportIds, status: "duplicate", duplicateOf: reportId },
      triage.formatMerged(reportIds.length),
    );
    if (isMerged && navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen title={triage.similarTitle}>
      <PagedList
        query={query}
        items={query.data}
        getKey={({ id }) => id}
        getSection={() => ({
          title: triage.similarIntro,
          detail: reviewQueue.formatSelected(checkedIds.length),
        })}
        renderItem={(item) => (
          <CheckableReportRow
            report={item}
            origin={report}
            isChecked={isChecked(item)}
            onPress={() => setCheckedById({ ...checkedById, [item.id]: !isChecked(item) })}
          />
        )}
        header={
          report && (
            <Section title={triage.keptReport}>
              <ReportRow report={report} />
            </Section>
          )
        }
        empty={{ icon: "source-merge", title: triage.mergeEmptyTitle }}
      />
      <Footer>
        <Button
          icon="source-merge"
          label={triage.merge}
          isDisabled={checkedIds.length === 0}
          onPress={() => setConfirmingIds(checkedIds)}
        />
      </Footer>
      {confirmingIds && (
        <ConfirmSheet
          {...sheetProps}
          title={triage.formatMergeTitle(confirmingIds.length)}
          message={triage.mergeMessage}
          confirmLabel={triage.merge}
          onConfirm={() => void mergeReports(confirmingIds)}
        >
          {report && <ReportRow report={report} />}
        </ConfirmSheet>
      )}
    </Screen>
  );
}
