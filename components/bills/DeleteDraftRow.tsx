import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { MenuRow } from "@/components/ui/MenuRow";
import { showToast } from "@/components/ui/Toast";
import { useDeleteBill } from "@/hooks/queries/bills";
import { useStrings } from "@/hooks/use-strings";
import type { Bill } from "@/types/billing";

export function DeleteDraftRow({ bill }: { bill: Bill }) {
  const navigation = useNavigation();
  const { bills, common } = useStrings();
  const deletion = useDeleteBill(bill.id);
  const [isConfirming, setIsConfirming] = useState(false);

  function leaveScreen() {
    showToast("success", bills.deletedToast);
    navigation.goBack();
  }

  return (
    <>
      <MenuRow
        icon="delete"
        tone="red"
        title={bills.deleteDraft}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isDestructive
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={bills.deleteTitle}
        message={bills.deleteMessage}
        confirmLabel={common.delete}
        isSubmitting={deletion.isPending}
        error={deletion.error}
        onConfirm={() => deletion.mutate(undefined, { onSuccess: leaveScreen })}
      />
    </>
  );
}
