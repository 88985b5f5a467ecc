import { Notice } from "@/components/ui/Notice";
import { useFormatter } from "@/hooks/use-formatter";
import { useStrings } from "@/hooks/use-strings";
import type { Bill } from "@/types/billing";
import { describeBillRefusal, isReasonRequired } from "@/utils/bill-refusal";

/** What prevents a draft's verification, or why a paid bill is flagged. */
export function BillNotice({ bill }: { bill: Bill }) {
  const strings = useStrings();
  const { bills, billRefusals } = strings;
  const message = describeBillRefusal(bill, strings, useFormatter());
  if (bill.isFlagged) {
    return <Notice tone="red" icon="flag" title={bills.flagged} message={bills.flaggedMessage} />;
  }
  if (message === null) return null;
  if (isReasonRequired(bill)) {
    return (
      <Notice
        tone="amber"
        icon="scale-unbalanced"
        title={billRefusals.reasonTitle}
        message={message}
      />
    );
  }
  return <Notice tone="red" icon="cancel" title={billRefusals.title} message={message} />;
}
