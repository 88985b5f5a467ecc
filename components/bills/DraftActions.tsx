import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { ReasonSheet } from "@/components/ui/ReasonSheet";
import { showErrorToast, showToast } from "@/components/ui/Toast";
import { useVerifyBill } from "@/hooks/queries/bills";
import { useFormatter } from "@/hooks/use-formatter";
import { useStrings } from "@/hooks/use-strings";
import { hasErrorStatus } from "@/services/api/api-error";
import type { Bill } from "@/types/billing";
import { describeBillRefusal, isReasonRequired } from "@/utils/bill-refusal";

export function DraftActions({ bill }: { bill: Bill }) {
  const navigation = useNavigation();
  const strings = useStrings();
  const { bills, common } = strings;
  const formatter = useFormatter();
  const verification = useVerifyBill(bill);
  const [isConfirming, setIsConfirming] = useState(false);

  // `mutateAsync`, because this component unmounts as soon as the bill stops being a draft.
  function verifyBill(reason = "") {
    verification.mutateAsync(reason).then(
      () => showToast("success", bills.verifiedToast),
      (error: unknown) => {
        if (!hasErrorStatus(error, 409)) return;
        setIsConfirming(false);
        showErrorToast(error);
      },
    );
  }

  const message = bills.formatVerifyMessage(formatter.formatTaka(bill.amount), bill.contractor);
  const sheetProps = {
    isOpen: isConfirming,
    onClose: () => setIsConfirming(false),
    title: bills.verifyTitle,
    confirmLabel: bills.verify,
    isSubmitting: verification.isPending,
    error: verification.error,
    onConfirm: verifyBill,
  };

  return (
    <>
      <ButtonRow>
        <Button
          variant="secondary"
          label={common.edit}
          onPress={() => navigation.navigate("EditBill", { paymentId: bill.id })}
        />
        <Button
          label={bills.verify}
          isDisabled={bill.refusal !== null && !isReasonRequired(bill)}
          onPress={() => {
            verification.reset();
            setIsConfirming(true);
          }}
        />
      </ButtonRow>
      {isReasonRequired(bill) ? (
        <ReasonSheet
          {...sheetProps}
          message={`${describeBillRefusal(bill, strings, formatter)}\n\n${message}`}
          fieldLabel={bills.overrideReason}
        />
      ) : (
        <ConfirmSheet {...sheetProps} message={message} />
      )}
    </>
  );
}
