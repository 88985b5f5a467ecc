import { useState } from "react";

import { ReportRow } from "@/components/reports/ReportRow";
import { useSheetAction } from "@/components/triage/use-sheet-action";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { Notice } from "@/components/ui/Notice";
import { PagedList } from "@/components/ui/PagedList";
import { PhotoPager } from "@/components/ui/PhotoPager";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { useReport, type ReportSummary } from "@/hooks/queries/reports";
import { useChangeStatuses, useMergeCandidates } from "@/hooks/queries/triage";
import { useStrings } from "@/hooks/use-strings";
import type { ScreenProps } from "@/types/navigation";

const PHOTO_HEIGHT = 130;

/** Candidates lie around `reportId`. When several reports are selected, any of them can be kept. */
export function MergeReportsScreen({ route, navigation }: ScreenProps<"MergeReports">) {
  const { reportId, otherReportIds = [] } = route.params;
  const { triage } = useStrings();
  const report = useReport(reportId).data;
  const query = useMergeCandidates(reportId);
  const [target, setTarget] = useState<ReportSummary | null>(null);
  const { submit, sheetProps } = useSheetAction(useChangeStatuses(), {
    isOpen: target !== null,
    onClose: () => setTarget(null),
  });
  const selectedIds = [reportId, ...otherReportIds];
  const mergedIds = selectedIds.filter((id) => id !== target?.id);
  const isBulk = otherReportIds.length > 0;
  const candidates = query.data && isBulk && report ? [report, ...query.data] : query.data;

  async function mergeReports() {
    const isMerged = await submit(
      { reportIds: mergedIds, status: "duplicate", duplicateOf: target?.id },
      triage.formatMerged(mergedIds.length),
    );
    if (isMerged && navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen title={triage.merge}>
      <PagedList
        query={query}
        items={candidates}
        getKey={(candidate) => candidate.id}
        getSection={() => ({ title: triage.mergeIntro })}
        renderItem={(candidate) => (
          <ReportRow
            report={candidate}
            origin={report}
            detail={selectedIds.includes(candidate.id) ? triage.inSelection : null}
            onPress={() => setTarget(candidate)}
          />
        )}
        header={
          isBulk ? (
            <Notice icon="source-merge" title={triage.mergeIntroMessage} />
          ) : (
            report && (
              <Section title={triage.duplicate}>
                <ReportRow report={report} />
              </Section>
            )
          )
        }
        empty={{
          icon: "source-merge",
          title: triage.mergeEmptyTitle,
          message: triage.mergeEmptyMessage,
        }}
      />
      {target && (
        <ConfirmSheet
          {...sheetProps}
          title={triage.formatMergeTitle(mergedIds.length)}
          message={triage.mergeMessage}
          confirmLabel={triage.merge}
          onConfirm={() => void mergeReports()}
        >
          {target.photoUrls.length > 0 && (
            <PhotoPager
              photos={target.photoUrls.map((source) => ({ source }))}
              height={PHOTO_HEIGHT}
            />
          )}
          <ReportRow report={target} origin={report} leading={null} />
        </ConfirmSheet>
      )}
    </Screen>
  );
}
