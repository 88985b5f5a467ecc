import { useNavigation } from "@react-navigation/native";

import { MenuRow } from "@/components/ui/MenuRow";
import { ENTITY_ICONS } from "@/constants/history";
import { useStrings } from "@/hooks/use-strings";

export function PaymentsLinkRow() {
  const navigation = useNavigation();
  const { bills } = useStrings();
  return (
    <MenuRow
      icon={ENTITY_ICONS.payment_record}
      title={bills.payments}
      onPress={() => navigation.navigate("Payments")}
    />
  );
}
