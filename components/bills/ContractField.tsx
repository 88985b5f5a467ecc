import { useState } from "react";

import { ErrorNotice } from "@/components/ui/ErrorNotice";
import { SelectField } from "@/components/ui/SelectField";
import { useContract, useContracts } from "@/hooks/queries/contracts";
import { useDebouncedValue } from "@/hooks/use-debounced-value";
import { useStrings } from "@/hooks/use-strings";
import { joinMetadata } from "@/utils/text";

interface ContractFieldProps {
  /** Limits the options to one project's contracts. */
  projectId?: string;
  value: string;
  onChange: (contractId: string) => void;
  error?: string;
}

export function ContractField({ projectId, value, ...fieldProps }: ContractFieldProps) {
  const { contracts } = useStrings();
  const [searchText, setSearchText] = useState("");
  const query = useContracts({ projectId, q: useDebouncedValue(searchText) });
  // A preselected contract can lie beyond the first page.
  const selected = useContract(value).data;
  const listed = query.data ?? [];
  const isSelectedMissing = selected && !searchText && !listed.some(({ id }) => id === value);
  return (
    <>
      <SelectField
        {...fieldProps}
        label={contracts.contract}
        value={value}
        options={(isSelectedMissing ? [selected, ...listed] : listed).map((contract) => ({
          value: contract.id,
          label: joinMetadata(contract.number, contract.contractor),
          description: contract.projectName,
        }))}
        onSearch={setSearchText}
      />
      <ErrorNotice error={query.error} />
    </>
  );
}
