import { BillForm } from "@/components/bills/BillForm";
import { DraftView } from "@/components/ui/DraftView";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { useBill } from "@/hooks/queries/bills";
import { useStrings } from "@/hooks/use-strings";
import type { ScreenProps } from "@/types/navigation";
import { billDraftSchema } from "@/utils/bill-form";

const DRAFT_OPTIONS = { schema: billDraftSchema, getPhotoPaths: () => [] };

export function NewBillScreen({ navigation, route: { params: scope } }: ScreenProps<"NewBill">) {
  const { bills } = useStrings();
  const scopeId = scope?.contractId ?? scope?.projectId ?? "agency";
  return (
    <Screen title={bills.newBill}>
      <DraftView formKey={`new-bill/${scopeId}`} {...DRAFT_OPTIONS}>
        {(draft) => (
          <BillForm
            draft={draft}
            scope={scope}
            onSaved={(bill) => navigation.replace("BillDetail", { paymentId: bill.id })}
          />
        )}
      </DraftView>
    </Screen>
  );
}

export function EditBillScreen({ navigation, route }: ScreenProps<"EditBill">) {
  const { bills } = useStrings();
  return (
    <Screen title={bills.editBill}>
      <QueryView query={useBill(route.params.paymentId)}>
        {(bill) => (
          <DraftView formKey={`bill/${bill.id}`} {...DRAFT_OPTIONS}>
            {(draft) => <BillForm draft={draft} bill={bill} onSaved={() => navigation.goBack()} />}
          </DraftView>
        )}
      </QueryView>
    </Screen>
  );
}
