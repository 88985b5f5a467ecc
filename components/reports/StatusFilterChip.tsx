import { DropdownChip } from "@/components/ui/DropdownChip";
import { REPORT_STATUS_ICONS, REPORT_STATUSES, STATUS_TONES } from "@/constants/statuses";
import { useStrings } from "@/hooks/use-strings";
import { useReportFilters } from "@/stores/report-filters";

export function StatusFilterChip() {
  const { common, statuses } = useStrings();
  const selectedStatus = useReportFilters((filters) => filters.status);
  const options = REPORT_STATUSES.map((status) => ({
    value: status,
    label: statuses[status],
    icon: REPORT_STATUS_ICONS[status],
    tone: STATUS_TONES[status],
  }));

  return (
    <DropdownChip
      label={common.status}
      options={options}
      value={selectedStatus}
      onChange={(status) => useReportFilters.setState({ status })}
    />
  );
}
