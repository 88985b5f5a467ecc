import { useState } from "react";

import type { FieldProps } from "@/components/ui/Field";
import { OptionSheet, type Option } from "@/components/ui/OptionSheet";
import { PickerField } from "@/components/ui/PickerField";

interface SelectFieldProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** For options that the server searches. */
  onSearch?: (text: string) => void;
}

export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  onSearch,
  ...fieldProps
}: SelectFieldProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  // A later server search can drop the chosen option from `options`.
  const [lastChosenOption, setLastChosenOption] = useState<Option<Value>>();
  const selectedOption = [...options, lastChosenOption].find((option) => option?.value === value);
  return (
    <>
      <PickerField
        {...fieldProps}
        valueLabel={selectedOption?.label}
        icon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={fieldProps.label}
        options={options}
        value={value}
        onSearch={onSearch}
        onSelect={(newValue) => {
          setLastChosenOption(options.find((option) => option.value === newValue));
          onChange(newValue);
        }}
      />
    </>
  );
}
