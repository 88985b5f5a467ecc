import { useState } from "react";

import { ReportRow } from "@/components/reports/ReportRow";
import { CategoryAndOrderChips } from "@/components/review/ReportQueueFilterBar";
import type { NamedRecord, RecordInputProps } from "@/components/tasks/RecordField";
import { ChipBar } from "@/components/ui/ChipBar";
import { PagedList } from "@/components/ui/PagedList";
import { PickerField } from "@/components/ui/PickerField";
import { ListSheet } from "@/components/ui/Sheet";
import { useAssignableReports } from "@/hooks/queries/tasks";
import { useStrings } from "@/hooks/use-strings";
import type { ReportQueueFilters } from "@/types/review";

interface ReportOptionsProps {
  selectedId: string | undefined;
  onSelect: (report: NamedRecord) => void;
}

function ReportOptions({ selectedId, onSelect }: ReportOptionsProps) {
  const { categories, reviewQueue } = useStrings();
  const [filters, setFilters] = useState<ReportQueueFilters>({});
  const query = useAssignableReports(filters);
  return (
    <PagedList
      query={query}
      items={query.data}
      getKey={(report) => report.id}
      renderItem={(report) => (
        <ReportRow
          report={report}
          role="radio"
          aria-checked={report.id === selectedId}
          onPress={() =>
            onSelect({ id: report.id, name: report.description || categories[report.category] })
          }
        />
      )}
      header={
        <ChipBar>
          <CategoryAndOrderChips filters={filters} onChange={setFilters} />
        </ChipBar>
      }
      empty={{ icon: "inbox", title: reviewQueue.reportsEmptyTitle }}
      onClearFilters={filters.category ? () => setFilters({}) : undefined}
    />
  );
}

/** Chooses one of the agency's open reports by its photo. */
export function ReportField({ value, onChange, error }: RecordInputProps) {
  const label = useStrings().taskForm.subjects.report;
  const [isOpen, setIsOpen] = useState(false);

  function selectReport(report: NamedRecord) {
    setIsOpen(false);
    onChange(report);
  }

  return (
    <>
      <PickerField
        label={label}
        valueLabel={value?.name}
        error={error}
        icon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      <ListSheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={label}>
        <ReportOptions selectedId={value?.id} onSelect={selectReport} />
      </ListSheet>
    </>
  );
}
