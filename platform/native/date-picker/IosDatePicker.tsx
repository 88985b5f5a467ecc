import DateTimePicker from "@react-native-community/datetimepicker";
import { useState } from "react";
import { Button, View } from "react-native";

import type { DatePickerProps } from "@/platform/date-picker";

/** The calendar reports only a change of value, so the date that it opens on needs a button. */
export function IosDatePicker(props: DatePickerProps) {
  const { minimumDate, maximumDate, locale, isDark, accentColor, confirmLabel, onSelect } = props;
  const [date, setDate] = useState(props.value);
  return (
    <View>
      <DateTimePicker
        mode="date"
        display="inline"
        value={date}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        locale={locale}
        accentColor={accentColor}
        themeVariant={isDark ? "dark" : "light"}
        onValueChange={(_event, nextDate) => setDate(nextDate)}
      />
      <Button title={confirmLabel} color={accentColor} onPress={() => onSelect(date)} />
    </View>
  );
}
