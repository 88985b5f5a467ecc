import { ChoiceChip } from "@/components/review/ChoiceChip";
import { ChipBar } from "@/components/ui/ChipBar";
import { DropdownChip } from "@/components/ui/DropdownChip";
import { FilterChip } from "@/components/ui/FilterChip";
import { CATEGORY_ICONS, REPORT_CATEGORIES } from "@/constants/categories";
import { REPORT_STATUSES } from "@/constants/statuses";
import { useReportCounts } from "@/hooks/queries/triage";
import { useFormatCount } from "@/hooks/use-format-count";
import { useStrings } from "@/hooks/use-strings";
import type { ReportQueueFilters, ReportStatus } from "@/types/review";

interface ReportQueueFilterBarProps {
  filters: ReportQueueFilters;
  onChange: (filters: ReportQueueFilters) => void;
}

export function CategoryAndOrderChips({ filters, onChange }: ReportQueueFilterBarProps) {
  const { common, categories, reviewQueue } = useStrings();
  const { isOldestFirst = false } = filters;
  return (
    <>
      <DropdownChip
        label={common.category}
        options={REPORT_CATEGORIES.map((category) => ({
          value: category,
          label: categories[category],
          icon: CATEGORY_ICONS[category],
        }))}
        value={filters.category ?? null}
        onChange={(category) => onChange({ ...filters, category: category ?? undefined })}
      />
      <FilterChip
        icon="sort-clock-ascending-outline"
        label={reviewQueue.oldestFirst}
        isSelected={isOldestFirst}
        onPress={() => onChange({ ...filters, isOldestFirst: !isOldestFirst })}
      />
    </>
  );
}

export function ReportQueueFilterBar({ filters, onChange }: ReportQueueFilterBarProps) {
  const strings = useStrings();
  const { common, reviewQueue } = strings;
  const { appendCount } = useFormatCount();
  const counts = useReportCounts().data;
  const { statuses = [], isFlagged = false, isUnrouted = false } = filters;
  const countsByStatus: Partial<Record<ReportStatus, number>> = {
    submitted: counts?.submitted,
    acknowledged: counts?.acknowledged,
    assigned: counts?.assigned,
    in_progress: counts?.inProgress,
  };
  const statusNames = statuses.map((status) => strings.statuses[status]).join(", ");

  return (
    <ChipBar>
      <ChoiceChip<ReportStatus | null>
        title={common.status}
        label={statusNames || common.status}
        isSelected={statuses.length > 0}
        options={[
          { value: null, label: appendCount(reviewQueue.allOpen, counts?.open) },
          ...REPORT_STATUSES.map((status) => ({
            value: status,
            label: appendCount(strings.statuses[status], countsByStatus[status]),
          })),
        ]}
        value={statuses[0] ?? null}
        onSelect={(status) => onChange({ ...filters, statuses: status ? [status] : [] })}
      />
      <FilterChip
        icon="flag-outline"
        label={appendCount(reviewQueue.flagged, counts?.flagged)}
        isSelected={isFlagged}
        onPress={() => onChange({ ...filters, isFlagged: !isFlagged })}
      />
      <FilterChip
        label={appendCount(reviewQueue.unrouted, counts?.unrouted)}
        isSelected={isUnrouted}
        onPress={() => onChange({ ...filters, isUnrouted: !isUnrouted })}
      />
      <CategoryAndOrderChips filters={filters} onChange={onChange} />
    </ChipBar>
  );
}
