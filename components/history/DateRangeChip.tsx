import { parseISO } from "date-fns/parseISO";
import { useState } from "react";

import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { DateField } from "@/components/ui/DateField";
import { FilterChip } from "@/components/ui/FilterChip";
import { Sheet } from "@/components/ui/Sheet";
import { useFormatter } from "@/hooks/use-formatter";
import { useStrings } from "@/hooks/use-strings";
import type { DateRange } from "@/types/history";

interface DateRangeChipProps {
  value: DateRange;
  onChange: (value: DateRange) => void;
}

export function DateRangeChip({ value, onChange }: DateRangeChipProps) {
  const { common, history } = useStrings();
  const { formatDate } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const { fromDate, toDate } = value;

  function getLabel(): string {
    if (fromDate && toDate) return `${formatDate(fromDate)} – ${formatDate(toDate)}`;
    if (fromDate) return history.formatFromDate(formatDate(fromDate));
    return toDate ? history.formatToDate(formatDate(toDate)) : history.dates;
  }

  return (
    <>
      <FilterChip
        isDropdown
        icon="calendar"
        label={getLabel()}
        isSelected={Boolean(fromDate ?? toDate)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={history.dates}>
        <DateField
          label={history.fromDate}
          value={fromDate ?? null}
          maximumDate={toDate ? parseISO(toDate) : undefined}
          onChange={(date) => onChange({ fromDate: date, toDate })}
        />
        <DateField
          label={history.toDate}
          value={toDate ?? null}
          minimumDate={fromDate ? parseISO(fromDate) : undefined}
          onChange={(date) => onChange({ fromDate, toDate: date })}
        />
        <ButtonRow>
          <Button variant="secondary" label={history.clearDates} onPress={() => onChange({})} />
          <Button label={common.done} onPress={() => setIsOpen(false)} />
        </ButtonRow>
      </Sheet>
    </>
  );
}
