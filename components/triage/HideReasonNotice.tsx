import { useState } from "react";

import { useSheetAction } from "@/components/triage/use-sheet-action";
import { Notice } from "@/components/ui/Notice";
import { ReasonSheet } from "@/components/ui/ReasonSheet";
import { useRestoreReport } from "@/hooks/queries/triage";
import { useStrings } from "@/hooks/use-strings";

interface HideReasonNoticeProps {
  reportId: string;
  hideReason: string;
  canRestore: boolean;
}

export function HideReasonNotice({ reportId, hideReason, canRestore }: HideReasonNoticeProps) {
  const { triage, errors } = useStrings();
  const [isOpen, setIsOpen] = useState(false);
  const { submit, sheetProps } = useSheetAction(useRestoreReport(reportId), {
    isOpen,
    onClose: () => setIsOpen(false),
  });
  return (
    <>
      <Notice
        tone="amber"
        icon="shield-lock"
        title={triage.hideReason}
        message={hideReason}
        action={canRestore ? { label: triage.restore, onPress: () => setIsOpen(true) } : undefined}
      />
      <ReasonSheet
        {...sheetProps}
        title={triage.restoreTitle}
        message={triage.restoreMessage}
        requiredMessage={errors.reason_required}
        confirmLabel={triage.restore}
        onConfirm={(reason) => void submit(reason, triage.restored)}
      />
    </>
  );
}
