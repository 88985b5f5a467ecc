import type { ReactNode } from "react";

import { HeaderCard } from "@/components/ui/HeaderCard";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { useSubmissionCounts } from "@/hooks/queries/review";
import { useReportCounts } from "@/hooks/queries/triage";
import { useFormatCount } from "@/hooks/use-format-count";
import { useStrings } from "@/hooks/use-strings";
import type { ReviewTabParams } from "@/types/review";

export type ReviewSection = ReviewTabParams["section"];

interface ReviewHeaderProps {
  section: ReviewSection;
  onChangeSection: (section: ReviewSection) => void;
  actions?: ReactNode;
}

export function ReviewHeader({ section, onChangeSection, actions }: ReviewHeaderProps) {
  const { reviewQueue, tabs } = useStrings();
  const { formatCount, appendCount } = useFormatCount();
  const reportCounts = useReportCounts().data;
  const submissionCounts = useSubmissionCounts().data;
  const subtitle =
    reportCounts && submissionCounts
      ? reviewQueue.formatSummary(
          formatCount(reportCounts.submitted),
          formatCount(submissionCounts.pending),
        )
      : reviewQueue.subtitle;
  return (
    <>
      <HeaderCard title={tabs.Review} subtitle={subtitle} actions={actions} />
      <SegmentedControl<ReviewSection>
        label={reviewQueue.sections}
        options={[
          { value: "reports", label: appendCount(reviewQueue.reports, reportCounts?.open) },
          {
            value: "fieldwork",
            label: appendCount(reviewQueue.fieldwork, submissionCounts?.pending),
          },
        ]}
        value={section}
        onChange={onChangeSection}
      />
    </>
  );
}
