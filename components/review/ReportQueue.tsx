import { QueuedReportRow } from "@/components/review/QueuedReportRow";
import { ReportQueueFilterBar } from "@/components/review/ReportQueueFilterBar";
import { ReviewHeader, type ReviewSection } from "@/components/review/ReviewHeader";
import { SelectionBar } from "@/components/review/SelectionBar";
import { IconButton } from "@/components/ui/IconButton";
import { PagedList } from "@/components/ui/PagedList";
import { useReportCounts, useReportQueue } from "@/hooks/queries/triage";
import { useReportSelection } from "@/hooks/use-report-selection";
import { useStaffAccess } from "@/hooks/use-staff-access";
import { useStrings } from "@/hooks/use-strings";
import type { ReportQueueFilters } from "@/types/review";

interface ReportQueueProps {
  filters: ReportQueueFilters;
  onChangeFilters: (filters: ReportQueueFilters) => void;
  onChangeSection: (section: ReviewSection) => void;
}

export function ReportQueue({ filters, onChangeFilters, onChangeSection }: ReportQueueProps) {
  const { reviewQueue } = useStrings();
  const canDecide = useStaffAccess().canAssign;
  const query = useReportQueue(filters);
  const counts = useReportCounts();
  const selection = useReportSelection(query.data);
  const { statuses = [], category, isFlagged, isUnrouted } = filters;
  const isFiltered = statuses.length > 0 || Boolean(category || isFlagged || isUnrouted);

  const selectButton = canDecide && (
    <IconButton
      icon="checkbox-multiple-marked-outline"
      label={reviewQueue.select}
      isDisabled={!selection.canStart || selection.isActive}
      onPress={selection.start}
    />
  );

  return (
    <>
      <PagedList
        query={{
          ...query,
          refetch: () => Promise.all([query.refetch(), counts.refetch()]),
          // A report on a dropped page would leave the selection.
          truncatePages: selection.isActive ? undefined : query.truncatePages,
        }}
        items={query.data}
        getKey={(report) => report.id}
        renderItem={(report) => (
          <QueuedReportRow report={report} selection={canDecide ? selection : undefined} />
        )}
        header={
          <>
            <ReviewHeader
              section="reports"
              onChangeSection={onChangeSection}
              actions={selectButton}
            />
            <ReportQueueFilterBar filters={filters} onChange={onChangeFilters} />
          </>
        }
        empty={{
          icon: "inbox",
          title: reviewQueue.reportsEmptyTitle,
          message: reviewQueue.reportsEmptyMessage,
          action: { label: reviewQueue.showFieldwork, onPress: () => onChangeSection("fieldwork") },
        }}
        onClearFilters={isFiltered ? () => onChangeFilters({}) : undefined}
        offlineMessage={reviewQueue.offlineMessage}
      />
      {selection.isActive && <SelectionBar selection={selection} />}
    </>
  );
}
