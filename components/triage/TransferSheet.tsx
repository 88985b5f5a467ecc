import { useState } from "react";

import {
  RecordField,
  type NamedRecord,
  type RecordInputProps,
} from "@/components/tasks/RecordField";
import { useSheetAction, type SheetState } from "@/components/triage/use-sheet-action";
import { ReasonSheet } from "@/components/ui/ReasonSheet";
import { useOtherAgencies, useTransferReport } from "@/hooks/queries/triage";
import { useDebouncedValue } from "@/hooks/use-debounced-value";
import { useFormatter } from "@/hooks/use-formatter";
import { useStrings } from "@/hooks/use-strings";

function AgencyField(props: RecordInputProps) {
  const { triage } = useStrings();
  const { selectTranslation } = useFormatter();
  const [searchText, setSearchText] = useState("");
  const query = useOtherAgencies(useDebouncedValue(searchText));
  const options = query.data?.map(({ id, name, nameBn }) => ({
    value: id,
    label: selectTranslation(name, nameBn),
  }));
  return (
    <RecordField
      label={triage.agency}
      query={query}
      options={options}
      onSearch={setSearchText}
      {...props}
    />
  );
}

export function TransferSheet({ reportId, ...sheetState }: SheetState & { reportId: string }) {
  const { common, errors, report, triage } = useStrings();
  const { submit, sheetProps } = useSheetAction(useTransferReport(reportId), sheetState);
  const [agency, setAgency] = useState<NamedRecord | null>(null);
  const [isSubmitted, setIsSubmitted] = useState(false);

  function transferReport(reason: string) {
    setIsSubmitted(true);
    if (agency) void submit({ agencyId: agency.id, reason }, report.formatTransferred(agency.name));
  }

  return (
    <ReasonSheet
      {...sheetProps}
      title={triage.transferTitle}
      message={triage.transferMessage}
      requiredMessage={errors.reason_required}
      confirmLabel={triage.transfer}
      onConfirm={transferReport}
    >
      <AgencyField
        value={agency}
        onChange={setAgency}
        error={isSubmitted && !agency ? common.required : undefined}
      />
    </ReasonSheet>
  );
}
