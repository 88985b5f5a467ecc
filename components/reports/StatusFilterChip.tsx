import { DropdownChip } from "@/components/ui/DropdownChip";
import { REPORT_STATUSES } from "@/constants/statuses";
import { useStrings } from "@/hooks/use-strings";
import { useReportFilters } from "@/stores/report-filters";

export function StatusFilterChip() {
  const { common, statuses } = useStrings();
  const selectedStatus = useReportFilters((filters) => filters.status);
  return (
    <DropdownChip
      label={common.status}
      options={REPORT_STATUSES.map((status) => ({ value: status, label: statuses[status] }))}
      value={selectedStatus}
      onChange={(status) => useReportFilters.setState({ status })}
    />
  );
}
