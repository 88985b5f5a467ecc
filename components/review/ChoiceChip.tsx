import { useState, type ComponentProps } from "react";

import { FilterChip } from "@/components/ui/FilterChip";
import { OptionSheet } from "@/components/ui/OptionSheet";
import { joinMetadata } from "@/utils/text";

interface ChoiceChipProps<Value extends string | null> extends Omit<
  ComponentProps<typeof OptionSheet<Value>>,
  "isOpen" | "onClose"
> {
  label: string;
  isSelected: boolean;
}

/** A dropdown chip whose caller names every option, the default one included. */
export function ChoiceChip<Value extends string | null>({
  label,
  isSelected,
  ...sheetProps
}: ChoiceChipProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <FilterChip
        isDropdown
        label={label}
        aria-label={joinMetadata(label !== sheetProps.title && sheetProps.title, label)}
        isSelected={isSelected}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet {...sheetProps} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
