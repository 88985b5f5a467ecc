import { useNavigation } from "@react-navigation/native";

import { BillRow } from "@/components/bills/BillRow";
import { Button } from "@/components/ui/Button";
import { EmbeddedList } from "@/components/ui/EmbeddedList";
import { ENTITY_ICONS } from "@/constants/history";
import { useBills } from "@/hooks/queries/bills";
import { useStaffAccess } from "@/hooks/use-staff-access";
import { useStrings } from "@/hooks/use-strings";
import type { BillScope } from "@/types/billing";

export function BillsSection({ scope }: { scope: BillScope }) {
  const navigation = useNavigation();
  const { bills } = useStrings();
  const { canWriteBills } = useStaffAccess();
  return (
    <>
      {canWriteBills && (
        <Button
          isCompact
          variant="secondary"
          icon="plus"
          label={bills.newBill}
          onPress={() => navigation.navigate("NewBill", scope)}
        />
      )}
      <EmbeddedList
        query={useBills(scope)}
        renderItem={(bill) => <BillRow bill={bill} />}
        empty={{
          icon: ENTITY_ICONS.payment_record,
          title: bills.emptyTitle,
          message: bills.emptyMessage,
        }}
      />
    </>
  );
}
