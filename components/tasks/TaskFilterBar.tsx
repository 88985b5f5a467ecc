import { ChipBar } from "@/components/ui/ChipBar";
import { FilterChip } from "@/components/ui/FilterChip";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { useStrings } from "@/hooks/use-strings";
import type { TaskFilters } from "@/types/fieldwork";
import { TASK_STATUSES } from "@/utils/task-list";

const FILTERS = ["overdue", ...TASK_STATUSES] as const;

interface TaskFilterBarProps {
  filters: TaskFilters;
  onChange: (filters: TaskFilters) => void;
  canChangeScope: boolean;
}

export function TaskFilterBar({ filters, onChange, canChangeScope }: TaskFilterBarProps) {
  const { common, statuses, tasks } = useStrings();
  return (
    <>
      {canChangeScope && (
        <SegmentedControl
          label={tasks.scope}
          options={[
            { value: "mine", label: tasks.mine },
            { value: "all", label: common.all },
          ]}
          value={filters.scope}
          onChange={(scope) => onChange({ ...filters, scope })}
        />
      )}
      <ChipBar>
        {FILTERS.map((filter) => (
          <FilterChip
            key={filter}
            label={filter === "overdue" ? tasks.overdue : statuses[filter]}
            isSelected={filters.filter === filter}
            onPress={() =>
              onChange({ ...filters, filter: filters.filter === filter ? undefined : filter })
            }
          />
        ))}
      </ChipBar>
    </>
  );
}
