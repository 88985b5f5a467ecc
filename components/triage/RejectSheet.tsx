import { useSheetAction, type SheetState } from "@/components/triage/use-sheet-action";
import { ReasonSheet } from "@/components/ui/ReasonSheet";
import { useChangeStatuses } from "@/hooks/queries/triage";
import { useStrings } from "@/hooks/use-strings";

interface RejectSheetProps extends SheetState {
  reportIds: string[];
  onRejected?: () => void;
}

export function RejectSheet({ reportIds, onRejected, ...sheetState }: RejectSheetProps) {
  const { triage, statuses, errors } = useStrings();
  const { submit, sheetProps } = useSheetAction(useChangeStatuses(), sheetState);

  async function rejectReports(reason: string) {
    const message = triage.formatChanged(reportIds.length, statuses.rejected);
    if (await submit({ reportIds, status: "rejected", reason }, message)) onRejected?.();
  }

  return (
    <ReasonSheet
      {...sheetProps}
      isDestructive
      title={triage.formatRejectTitle(reportIds.length)}
      message={triage.rejectMessage}
      placeholder={triage.rejectPlaceholder}
      requiredMessage={errors.reason_required}
      confirmLabel={triage.reject}
      onConfirm={(reason) => void rejectReports(reason)}
    />
  );
}
