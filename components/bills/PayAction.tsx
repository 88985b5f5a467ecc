import { useState } from "react";

import { Button } from "@/components/ui/Button";
import { DateField } from "@/components/ui/DateField";
import { ErrorNotice } from "@/components/ui/ErrorNotice";
import { KeyValueLine } from "@/components/ui/KeyValueLine";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { TextField } from "@/components/ui/TextField";
import { showToast } from "@/components/ui/Toast";
import { usePayBill } from "@/hooks/queries/bills";
import { useFormatter } from "@/hooks/use-formatter";
import { useStrings } from "@/hooks/use-strings";
import type { Bill } from "@/types/billing";
import { toIsoDate } from "@/utils/format";

const MAX_REFERENCE_LENGTH = 100;

function PaymentForm({ bill }: { bill: Bill }) {
  const { bills, common } = useStrings();
  const { formatTaka } = useFormatter();
  const payment = usePayBill(bill.id);
  const [today] = useState(() => new Date());
  const [paidDate, setPaidDate] = useState(toIsoDate(today));
  const [reference, setReference] = useState("");
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isReferenceMissing = reference.trim() === "";

  function submitPayment() {
    setIsSubmitted(true);
    if (isReferenceMissing) return;
    // `mutateAsync`, because this component unmounts as soon as the bill is paid.
    payment.mutateAsync({ paidDate, reference }).then(
      () => showToast("success", bills.paidToast),
      () => undefined,
    );
  }

  return (
    <>
      <Text color="textMuted">{bills.markPaidMessage}</Text>
      <KeyValueLine isTotal label={bill.contractor} value={formatTaka(bill.amount)} />
      <DateField label={bills.paidOn} value={paidDate} maximumDate={today} onChange={setPaidDate} />
      <TextField
        label={bills.reference}
        placeholder={bills.referencePlaceholder}
        maxLength={MAX_REFERENCE_LENGTH}
        autoCorrect={false}
        value={reference}
        onChangeText={setReference}
        error={isSubmitted && isReferenceMissing ? common.required : undefined}
      />
      <ErrorNotice error={payment.error} />
      <Button label={bills.markPaid} isLoading={payment.isPending} onPress={submitPayment} />
    </>
  );
}

export function PayAction({ bill }: { bill: Bill }) {
  const { bills } = useStrings();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button icon="cash-check" label={bills.markPaid} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={bills.markPaidTitle}>
        <PaymentForm bill={bill} />
      </Sheet>
    </>
  );
}
