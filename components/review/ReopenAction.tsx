import { useState } from "react";

import { useSheetAction } from "@/components/triage/use-sheet-action";
import { Button } from "@/components/ui/Button";
import { ReasonSheet } from "@/components/ui/ReasonSheet";
import { useReopenSubmission } from "@/hooks/queries/review";
import { useStrings } from "@/hooks/use-strings";
import type { SubmissionType } from "@/types/review";

export function ReopenAction({ type, id }: { type: SubmissionType; id: string }) {
  const { review, errors } = useStrings();
  const [isOpen, setIsOpen] = useState(false);
  const { submit, sheetProps } = useSheetAction(useReopenSubmission(type, id), {
    isOpen,
    onClose: () => setIsOpen(false),
  });
  return (
    <>
      <Button
        variant="secondary"
        icon="lock-open-variant-outline"
        label={review.reopen}
        onPress={() => setIsOpen(true)}
      />
      <ReasonSheet
        {...sheetProps}
        isDestructive
        title={review.reopenTitle}
        message={type === "field_update" ? review.reopenUpdateMessage : review.reopenMessage}
        requiredMessage={errors.reason_required}
        confirmLabel={review.reopen}
        onConfirm={(reason) => void submit(reason, review.reopened)}
      />
    </>
  );
}
