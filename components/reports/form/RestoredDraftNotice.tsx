import { useState } from "react";

import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { Notice } from "@/components/ui/Notice";
import { useStrings } from "@/hooks/use-strings";

export function RestoredDraftNotice({ onDiscard }: { onDiscard: () => void }) {
  const { common, newReport } = useStrings();
  const [step, setStep] = useState<"shown" | "confirming" | "discarded">("shown");
  return (
    <>
      {step !== "discarded" && (
        <Notice
          tone="blue"
          icon="file-restore-outline"
          title={newReport.draftRestored}
          action={{ label: newReport.startAgain, onPress: () => setStep("confirming") }}
        />
      )}
      <ConfirmSheet
        isDestructive
        isOpen={step === "confirming"}
        title={newReport.startAgainTitle}
        message={newReport.startAgainMessage}
        confirmLabel={common.discard}
        onClose={() => setStep((current) => (current === "confirming" ? "shown" : current))}
        onConfirm={() => {
          setStep("discarded");
          onDiscard();
        }}
      />
    </>
  );
}
