import { useNavigation } from "@react-navigation/native";

import { FloatingButton } from "@/components/ui/FloatingButton";
import { useStaffAccess } from "@/hooks/use-staff-access";
import { useStrings } from "@/hooks/use-strings";
import type { BillScope } from "@/types/billing";

/** Renders nothing for a user who may not write bills. */
export function NewBillButton({ scope }: { scope?: BillScope }) {
  const navigation = useNavigation();
  const { bills } = useStrings();
  const { canWriteBills } = useStaffAccess();
  if (!canWriteBills) return null;
  return (
    <FloatingButton label={bills.newBill} onPress={() => navigation.navigate("NewBill", scope)} />
  );
}
