import { useSheetAction, type SheetState } from "@/components/triage/use-sheet-action";
import { ReasonSheet } from "@/components/ui/ReasonSheet";
import { useHideReport } from "@/hooks/queries/triage";
import { useStrings } from "@/hooks/use-strings";

export function HideSheet({ reportId, ...sheetState }: SheetState & { reportId: string }) {
  const { triage, errors } = useStrings();
  const { submit, sheetProps } = useSheetAction(useHideReport(reportId), sheetState);
  return (
    <ReasonSheet
      {...sheetProps}
      isDestructive
      title={triage.hideTitle}
      message={triage.hideMessage}
      requiredMessage={errors.reason_required}
      confirmLabel={triage.hide}
      onConfirm={(reason) => void submit(reason, triage.hidden)}
    />
  );
}
