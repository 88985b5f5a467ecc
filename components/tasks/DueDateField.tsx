import { addDays } from "date-fns/addDays";
import { startOfToday } from "date-fns/startOfToday";

import { ChipBar } from "@/components/ui/ChipBar";
import { DateField } from "@/components/ui/DateField";
import { FilterChip } from "@/components/ui/FilterChip";
import { useStrings } from "@/hooks/use-strings";
import { toIsoDate } from "@/utils/format";

const SHORTCUT_DAY_COUNTS = [1, 3, 7, 14];

interface DueDateFieldProps {
  /** An ISO 8601 date. */
  value: string | null;
  onChange: (value: string) => void;
  error?: string;
}

export function DueDateField(props: DueDateFieldProps) {
  const { taskDetail, taskForm } = useStrings();
  const today = startOfToday();
  return (
    <>
      <DateField label={taskDetail.dueDate} minimumDate={today} {...props} />
      <ChipBar>
        {SHORTCUT_DAY_COUNTS.map((dayCount) => {
          const date = toIsoDate(addDays(today, dayCount));
          return (
            <FilterChip
              key={dayCount}
              label={dayCount === 1 ? taskForm.tomorrow : taskForm.formatInDays(dayCount)}
              isSelected={props.value === date}
              onPress={() => props.onChange(date)}
            />
          );
        })}
      </ChipBar>
    </>
  );
}
