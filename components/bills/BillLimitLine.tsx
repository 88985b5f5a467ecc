import { KeyValueLine } from "@/components/ui/KeyValueLine";
import { useFormatter } from "@/hooks/use-formatter";
import { useStrings } from "@/hooks/use-strings";
import type { Contract } from "@/types/billing";
import type { UpdateSummary } from "@/types/fieldwork";
import { calculateBillLimit, findHighestProgress } from "@/utils/bill-limit";

interface BillLimitLineProps {
  contract: Contract;
  updates: UpdateSummary[];
}

/** The most that a bill linking `updates` can be for. Renders nothing until one is approved. */
export function BillLimitLine({ contract, updates }: BillLimitLineProps) {
  const { billForm } = useStrings();
  const { formatPercent, formatTaka } = useFormatter();
  const approvedPct = findHighestProgress(
    updates.filter(({ reviewStatus }) => reviewStatus === "approved"),
  );
  if (approvedPct === null) return null;
  return (
    <KeyValueLine
      label={billForm.formatLimitAt(formatPercent(approvedPct))}
      value={formatTaka(calculateBillLimit(contract, approvedPct))}
    />
  );
}
