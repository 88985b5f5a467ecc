import DateTimePicker from "@react-native-community/datetimepicker";
import { useCallback, useEffect, useRef, useState } from "react";

import type { DatePickerProps } from "@/platform/date-picker";

export function AndroidDatePicker({
  value,
  minimumDate,
  maximumDate,
  onSelect,
  onDismiss,
}: DatePickerProps) {
  // The dialog reopens, and resets its selection, whenever a callback's identity changes.
  const callbacks = useRef({ onSelect, onDismiss });
  useEffect(() => {
    callbacks.current = { onSelect, onDismiss };
  });
  const handleValueChange = useCallback(
    (_event: unknown, date: Date) => callbacks.current.onSelect(date),
    [],
  );
  const handleDismiss = useCallback(() => callbacks.current.onDismiss(), []);
  // It also does when `value` changes, and the current time changes with every render.
  const [initialValue] = useState(value);

  return (
    <DateTimePicker
      mode="date"
      value={initialValue}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      onValueChange={handleValueChange}
      onDismiss={handleDismiss}
    />
  );
}
