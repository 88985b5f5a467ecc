import { QueuedSubmissionRow } from "@/components/review/QueuedSubmissionRow";
import { ReviewHeader, type ReviewSection } from "@/components/review/ReviewHeader";
import { SubmissionQueueFilterBar } from "@/components/review/SubmissionQueueFilterBar";
import { PagedList } from "@/components/ui/PagedList";
import { useSubmissionCounts, useSubmissionQueue } from "@/hooks/queries/review";
import { useOpenSubmission } from "@/hooks/use-open-submission";
import { useStrings } from "@/hooks/use-strings";
import type { SubmissionQueueFilters } from "@/types/review";

interface SubmissionQueueProps {
  filters: SubmissionQueueFilters;
  onChangeFilters: (filters: SubmissionQueueFilters) => void;
  onChangeSection: (section: ReviewSection) => void;
}

export function SubmissionQueue({
  filters,
  onChangeFilters,
  onChangeSection,
}: SubmissionQueueProps) {
  const { reviewQueue } = useStrings();
  const openSubmission = useOpenSubmission();
  const query = useSubmissionQueue(filters);
  const counts = useSubmissionCounts();
  const { reviewStatus = "pending", type, isFlagged, project } = filters;
  const isPending = reviewStatus === "pending";
  const isFiltered = !isPending || Boolean(type || isFlagged || project);

  return (
    <PagedList
      query={{ ...query, refetch: () => Promise.all([query.refetch(), counts.refetch()]) }}
      items={query.data}
      getKey={(submission) => submission.id}
      renderItem={(submission) => (
        <QueuedSubmissionRow
          submission={submission}
          onPress={() => openSubmission(submission, { queue: isPending ? filters : undefined })}
        />
      )}
      header={
        <>
          <ReviewHeader section="fieldwork" onChangeSection={onChangeSection} />
          <SubmissionQueueFilterBar filters={filters} onChange={onChangeFilters} />
        </>
      }
      empty={{
        icon: "check-all",
        title: reviewQueue.fieldworkEmptyTitle,
        message: reviewQueue.fieldworkEmptyMessage,
        action: { label: reviewQueue.showReports, onPress: () => onChangeSection("reports") },
      }}
      onClearFilters={isFiltered ? () => onChangeFilters({}) : undefined}
      offlineMessage={reviewQueue.offlineMessage}
    />
  );
}
