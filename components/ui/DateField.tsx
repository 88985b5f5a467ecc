import { parseISO } from "date-fns/parseISO";
import { useState } from "react";

import type { FieldProps } from "@/components/ui/Field";
import { PickerField } from "@/components/ui/PickerField";
import { useAdapters } from "@/context/AppProvider";
import { useFormatter } from "@/hooks/use-formatter";
import { useLanguage } from "@/hooks/use-language";
import { useStrings } from "@/hooks/use-strings";
import { useTheme } from "@/hooks/use-theme";
import { toIsoDate } from "@/utils/format";

interface DateFieldProps extends FieldProps {
  /** An ISO 8601 date such as "2027-01-10"; null or empty when none is chosen. */
  value: string | null;
  onChange: (value: string) => void;
  minimumDate?: Date;
  maximumDate?: Date;
}

export function DateField({
  value,
  onChange,
  minimumDate,
  maximumDate,
  ...fieldProps
}: DateFieldProps) {
  const { DatePicker } = useAdapters();
  const { colors, isDark } = useTheme();
  const { formatFullDate } = useFormatter();
  const { common } = useStrings();
  const language = useLanguage();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        valueLabel={value ? formatFullDate(value) : undefined}
        icon="calendar"
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && (
        <DatePicker
          value={value ? parseISO(value) : new Date()}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          locale={language}
          isDark={isDark}
          accentColor={colors.brandText}
          confirmLabel={common.done}
          onDismiss={() => setIsOpen(false)}
          onSelect={(date) => {
            setIsOpen(false);
            onChange(toIsoDate(date));
          }}
        />
      )}
    </>
  );
}
