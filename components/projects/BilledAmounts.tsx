import { Card } from "@/components/ui/Card";
import { KeyValueLine } from "@/components/ui/KeyValueLine";
import { StackedBar } from "@/components/ui/StackedBar";
import { useFormatter } from "@/hooks/use-formatter";
import { useStrings } from "@/hooks/use-strings";
import type { Schemas } from "@/types/api";

type BilledAmountsProps = Schemas["BilledAmounts"];

/** The numbers only size the segments; every amount that is shown stays a decimal string. */
export function BilledAmountsBar({
  contractValue,
  paidAmount,
  verifiedAmount,
}: BilledAmountsProps) {
  const { statuses } = useStrings();
  const { formatTaka } = useFormatter();
  return (
    <StackedBar
      total={Number(contractValue)}
      segments={[
        {
          label: `${statuses.paid} ${formatTaka(paidAmount)}`,
          value: Number(paidAmount),
          tone: "green",
        },
        {
          label: `${statuses.verified} ${formatTaka(verifiedAmount)}`,
          value: Number(verifiedAmount),
          tone: "blue",
        },
      ]}
    />
  );
}

export function BilledAmountsCard(amounts: BilledAmountsProps) {
  const { contracts } = useStrings();
  const { formatTaka } = useFormatter();
  return (
    <Card>
      <KeyValueLine label={contracts.value} value={formatTaka(amounts.contractValue)} />
      <BilledAmountsBar {...amounts} />
    </Card>
  );
}
