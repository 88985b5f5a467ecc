import { useState } from "react";

import type { FieldProps } from "@/components/ui/Field";
import { OptionSheet, type Option } from "@/components/ui/OptionSheet";
import { PickerField } from "@/components/ui/PickerField";
import { getQueryPhase, type QueryState } from "@/hooks/queries/query-state";
import { useStrings } from "@/hooks/use-strings";
import { getErrorMessage } from "@/utils/error-message";

export interface NamedRecord {
  id: string;
  name: string;
}

export interface RecordInputProps {
  value: NamedRecord | null;
  onChange: (record: NamedRecord | null) => void;
  error?: string;
}

interface RecordFieldProps extends FieldProps, RecordInputProps {
  /** The query that `options` come from. */
  query: QueryState;
  options: Option<string>[] | undefined;
  /** Makes the field optional, and names the option that clears it. */
  noneLabel?: string;
  onSearch?: (text: string) => void;
}

/** Chooses a server record. The value holds the name, so a restored draft shows it offline. */
export function RecordField({
  query,
  options = [],
  noneLabel,
  value,
  onChange,
  onSearch,
  error,
  label,
}: RecordFieldProps) {
  const strings = useStrings();
  const [isOpen, setIsOpen] = useState(false);
  const phase = getQueryPhase(query);
  const hasFailed = phase !== "ready" && phase !== "loading";

  function openOptions() {
    if (hasFailed) void query.refetch();
    setIsOpen(true);
  }

  function selectOption(id: string | null) {
    const option = options.find((candidate) => candidate.value === id);
    onChange(option ? { id: option.value, name: option.label } : null);
  }

  const loadError = hasFailed ? getErrorMessage(query.error, strings) : undefined;
  return (
    <>
      <PickerField
        label={label}
        hint={noneLabel && strings.common.optional}
        valueLabel={value?.name ?? noneLabel}
        error={error ?? (value ? undefined : loadError)}
        icon="chevron-down"
        onPress={openOptions}
      />
      <OptionSheet<string | null>
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        options={noneLabel ? [{ value: null, label: noneLabel }, ...options] : options}
        emptyMessage={phase === "loading" ? strings.common.loading : loadError}
        value={value?.id ?? null}
        onSearch={onSearch}
        onSelect={selectOption}
      />
    </>
  );
}
