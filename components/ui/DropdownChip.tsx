import { useState } from "react";

import { FilterChip } from "@/components/ui/FilterChip";
import { OptionSheet, type Option } from "@/components/ui/OptionSheet";
import { useStrings } from "@/hooks/use-strings";

interface DropdownChipProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  /** Null means no filter, which the sheet offers as "All". */
  value: Value | null;
  onChange: (value: Value | null) => void;
}

export function DropdownChip<Value extends string>({
  label,
  options,
  value,
  onChange,
}: DropdownChipProps<Value>) {
  const { common } = useStrings();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <FilterChip
        label={selectedOption?.label ?? label}
        aria-label={selectedOption ? `${label}: ${selectedOption.label}` : label}
        isSelected={selectedOption !== undefined}
        isDropdown
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet<Value | null>
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        options={[{ value: null, label: common.all, icon: "select-all" }, ...options]}
        value={value}
        onSelect={onChange}
      />
    </>
  );
}
