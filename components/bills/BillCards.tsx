import { StyleSheet } from "react-native";

import { Card } from "@/components/ui/Card";
import { KeyValueLine } from "@/components/ui/KeyValueLine";
import { Quote } from "@/components/ui/Quote";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { useFormatter } from "@/hooks/use-formatter";
import { useStrings } from "@/hooks/use-strings";
import type { Bill } from "@/types/billing";
import { joinMetadata } from "@/utils/text";

export function BillAmountCard({ bill }: { bill: Bill }) {
  const { bills, contracts } = useStrings();
  const { formatPercent, formatTaka } = useFormatter();
  return (
    <Card style={styles.amountCard}>
      <Text variant="caption" color="textMuted">
        {joinMetadata(contracts.formatContract(bill.contractNumber), bill.contractor)}
      </Text>
      <Text variant="display" numberOfLines={1} adjustsFontSizeToFit>
        {formatTaka(bill.amount)}
      </Text>
      <Text variant="caption" color="textMuted">
        {bills.formatClaim(formatPercent(bill.progressPct))}
      </Text>
    </Card>
  );
}

export function BillCalculation({ bill }: { bill: Bill }) {
  const { bills, contracts } = useStrings();
  const { formatPercent, formatTaka } = useFormatter();
  const { figures } = bill;
  return (
    <Section title={bills.calculation} detail={bill.verifiedAt ? bills.asVerified : undefined}>
      <Card>
        <KeyValueLine label={contracts.value} value={formatTaka(figures.contractValue)} />
        <KeyValueLine
          label={bills.highestProgress}
          value={formatPercent(figures.highestProgressPct)}
        />
        <KeyValueLine label={bills.earlierPayments} value={formatTaka(figures.earlierAmount)} />
        <KeyValueLine isTotal label={bills.limit} value={formatTaka(figures.limit)} />
      </Card>
      {figures.meanProgressPct < figures.highestProgressPct && (
        <Card>
          <KeyValueLine label={bills.meanProgress} value={formatPercent(figures.meanProgressPct)} />
          <KeyValueLine label={bills.meanLimit} value={formatTaka(figures.meanLimit)} />
          {bill.overrideReason !== "" && <Quote text={bill.overrideReason} />}
        </Card>
      )}
    </Section>
  );
}

export function BillApprovalsCard({ bill }: { bill: Bill }) {
  const { bills } = useStrings();
  const { formatDatePattern, formatTimestamp } = useFormatter();
  if (!bill.verifiedAt) return null;
  return (
    <Card>
      <KeyValueLine label={bills.verifiedBy} value={bill.verifiedByName ?? ""} />
      <KeyValueLine label={bills.verifiedOn} value={formatTimestamp(bill.verifiedAt)} />
      {bill.paidDate && (
        <>
          <KeyValueLine
            label={bills.paidOn}
            value={formatDatePattern(bill.paidDate, "d MMM yyyy")}
          />
          <KeyValueLine label={bills.reference} value={bill.reference} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ amountCard: { gap: 0 } });
