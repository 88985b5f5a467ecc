import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { Chip } from "@/components/ui/Chip";
import { Row } from "@/components/ui/Row";
import { StatusChip } from "@/components/ui/StatusChip";
import { Text } from "@/components/ui/Text";
import { STATUS_TONES } from "@/constants/statuses";
import { SPACING } from "@/constants/theme";
import { useFormatter } from "@/hooks/use-formatter";
import { useStrings } from "@/hooks/use-strings";
import type { BillSummary } from "@/types/billing";
import { joinMetadata } from "@/utils/text";

export function BillRow({ bill }: { bill: BillSummary }) {
  const navigation = useNavigation();
  const { bills } = useStrings();
  const { formatDate, formatTaka } = useFormatter();
  return (
    <Row
      title={joinMetadata(bills.formatBill(bill.billNo), bill.contractNumber)}
      subtitle={bill.contractor}
      stripeTone={bill.isFlagged ? "red" : STATUS_TONES[bill.status]}
      trailing={<Text variant="bodyStrong">{formatTaka(bill.amount)}</Text>}
      footer={
        <View style={styles.chips}>
          <StatusChip status={bill.status} />
          {bill.isFlagged && <Chip tone="red" icon="flag" label={bills.flagged} />}
        </View>
      }
      footerText={formatDate(bill.paidDate ?? bill.createdAt)}
      onPress={() => navigation.navigate("BillDetail", { paymentId: bill.id })}
    />
  );
}

const styles = StyleSheet.create({
  chips: { maxWidth: "100%", flexDirection: "row", flexWrap: "wrap", gap: SPACING.xs },
});
