import { useSheetAction, type SheetState } from "@/components/triage/use-sheet-action";
import { ReasonSheet } from "@/components/ui/ReasonSheet";
import { useChangeStatus } from "@/hooks/queries/triage";
import { useStrings } from "@/hooks/use-strings";

interface StatusSheetProps extends SheetState {
  reportId: string;
  status: "acknowledged" | "in_progress";
}

export function StatusSheet({ reportId, status, ...sheetState }: StatusSheetProps) {
  const { triage, statuses } = useStrings();
  const { submit, sheetProps } = useSheetAction(useChangeStatus(reportId), sheetState);
  const label = status === "acknowledged" ? triage.acknowledge : triage.startWork;
  return (
    <ReasonSheet
      {...sheetProps}
      isOptional
      title={label}
      message={triage.statusMessage}
      fieldLabel={triage.publicNote}
      placeholder={triage.notePlaceholder}
      confirmLabel={label}
      onConfirm={(note) => void submit({ status, note }, triage.formatChanged(1, statuses[status]))}
    />
  );
}
