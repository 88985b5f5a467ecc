import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

import type { DatePickerProps } from "@/platform/date-picker";

function formatInputDate(date: Date | undefined): string | undefined {
  return date && format(date, "yyyy-MM-dd");
}

export function DatePicker(props: DatePickerProps) {
  return (
    <input
      type="date"
      aria-label="Date picker"
      autoFocus
      defaultValue={formatInputDate(props.value)}
      min={formatInputDate(props.minimumDate)}
      max={formatInputDate(props.maximumDate)}
      onChange={({ target }) =>
        target.value ? props.onSelect(parseISO(target.value)) : props.onDismiss()
      }
      style={{
        padding: 12,
        border: `2px solid ${props.accentColor}`,
        borderRadius: 12,
        font: "16px Roboto, sans-serif",
        colorScheme: props.isDark ? "dark" : "light",
      }}
    />
  );
}
