import { use, useState } from "react";

import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { RestartDraftContext } from "@/components/ui/DraftView";
import { Notice } from "@/components/ui/Notice";
import { useStrings } from "@/hooks/use-strings";

/** Offers to replace the draft of the enclosing `DraftView` with an empty one. */
export function RestoredDraftNotice() {
  const { common, newReport } = useStrings();
  const restartDraft = use(RestartDraftContext);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Notice
        tone="blue"
        icon="file-restore-outline"
        title={newReport.draftRestored}
        action={{ label: newReport.startAgain, onPress: () => setIsConfirming(true) }}
      />
      <ConfirmSheet
        isDestructive
        isOpen={isConfirming}
        title={newReport.startAgainTitle}
        message={newReport.startAgainMessage}
        confirmLabel={common.discard}
        onClose={() => setIsConfirming(false)}
        onConfirm={restartDraft}
      />
    </>
  );
}
