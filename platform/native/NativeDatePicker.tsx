import DateTimePicker from "@react-native-community/datetimepicker";
import { useCallback, useEffect, useRef } from "react";
import { Platform } from "react-native";

import type { DatePickerProps } from "@/platform/date-picker";

export function NativeDatePicker({ isDark, onSelect, onDismiss, ...props }: DatePickerProps) {
  // Android reopens the dialog, and resets its selection, whenever a callback's identity changes.
  const callbacks = useRef({ onSelect, onDismiss });
  useEffect(() => {
    callbacks.current = { onSelect, onDismiss };
  });
  const handleValueChange = useCallback(
    (_event: unknown, date: Date) => callbacks.current.onSelect(date),
    [],
  );
  const handleDismiss = useCallback(() => callbacks.current.onDismiss(), []);

  return (
    <DateTimePicker
      {...props}
      mode="date"
      display={Platform.OS === "ios" ? "inline" : "default"}
      themeVariant={isDark ? "dark" : "light"}
      onValueChange={handleValueChange}
      onDismiss={handleDismiss}
    />
  );
}
