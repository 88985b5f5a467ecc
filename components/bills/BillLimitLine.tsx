import { KeyValueLine } from "@/components/ui/KeyValueLine";
import { useBillFigures } from "@/hooks/queries/contracts";
import { useFormatter } from "@/hooks/use-formatter";
import { useStrings } from "@/hooks/use-strings";
import type { UpdateSummary } from "@/types/fieldwork";
import { findHighestProgress } from "@/utils/bill-form";

interface BillLimitLineProps {
  contractId: string;
  updates: UpdateSummary[];
}

/** The most that a bill linking `updates` can be for. Renders nothing until one is approved. */
export function BillLimitLine({ contractId, updates }: BillLimitLineProps) {
  const { billForm } = useStrings();
  const { formatPercent, formatTaka } = useFormatter();
  const approvedPct = findHighestProgress(
    updates.filter(({ reviewStatus }) => reviewStatus === "approved"),
  );
  const { data: figures } = useBillFigures(contractId, approvedPct);
  if (!figures) return null;
  return (
    <KeyValueLine
      label={billForm.formatLimitAt(formatPercent(figures.highestProgressPct))}
      value={formatTaka(figures.limit)}
    />
  );
}
