import { useState } from "react";

import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { Notice } from "@/components/ui/Notice";
import { showErrorToast } from "@/components/ui/Toast";
import { useServices } from "@/context/AppProvider";
import { useOutboxState } from "@/hooks/use-outbox";
import { useStrings } from "@/hooks/use-strings";

export function CorruptItemsNotice() {
  const { outbox: strings } = useStrings();
  const { outbox } = useServices();
  const corruptCount = useOutboxState((state) => state.corruptIds.length);
  const [isConfirming, setIsConfirming] = useState(false);
  if (corruptCount === 0) return null;

  return (
    <>
      <Notice
        tone="amber"
        icon="file-alert-outline"
        title={strings.formatCorruptCount(corruptCount)}
        message={strings.corruptMessage}
        action={{ label: strings.remove, onPress: () => setIsConfirming(true) }}
      />
      <ConfirmSheet
        isDestructive
        isOpen={isConfirming}
        title={strings.discardCorruptTitle}
        message={strings.corruptMessage}
        confirmLabel={strings.remove}
        cancelLabel={strings.keep}
        onClose={() => setIsConfirming(false)}
        onConfirm={() => {
          setIsConfirming(false);
          outbox.discardCorruptItems().catch(showErrorToast);
        }}
      />
    </>
  );
}
