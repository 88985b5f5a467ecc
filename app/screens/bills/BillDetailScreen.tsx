import { BillAmountCard, BillApprovalsCard, BillCalculation } from "@/components/bills/BillCards";
import { BillNotice } from "@/components/bills/BillNotice";
import { DeleteDraftRow } from "@/components/bills/DeleteDraftRow";
import { DraftActions } from "@/components/bills/DraftActions";
import { PayAction } from "@/components/bills/PayAction";
import { UpdateRow } from "@/components/fieldwork/SubmissionRows";
import { HistoryLinkRow } from "@/components/history/HistoryLinkRow";
import { RecordSkeleton } from "@/components/projects/RecordSkeleton";
import { MenuRow } from "@/components/ui/MenuRow";
import { QueryView } from "@/components/ui/QueryView";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { Section } from "@/components/ui/Section";
import { StaleDataNotice } from "@/components/ui/StaleDataNotice";
import { StatusChip } from "@/components/ui/StatusChip";
import { showErrorToast } from "@/components/ui/Toast";
import { ENTITY_ICONS } from "@/constants/history";
import { useBill, useOpenEvidencePage } from "@/hooks/queries/bills";
import { getQueryPhase } from "@/hooks/queries/query-state";
import { useIsOnline } from "@/hooks/use-is-online";
import { useStaffAccess } from "@/hooks/use-staff-access";
import { useStrings } from "@/hooks/use-strings";
import type { Bill } from "@/types/billing";
import type { ScreenProps } from "@/types/navigation";

function renderActions(bill: Bill) {
  if (bill.status === "draft") return <DraftActions bill={bill} />;
  return bill.status === "verified" && <PayAction bill={bill} />;
}

export function BillDetailScreen({ navigation, route }: ScreenProps<"BillDetail">) {
  const { paymentId } = route.params;
  const { bills, contracts } = useStrings();
  const { isSupervisor, canWriteBills } = useStaffAccess();
  const canWrite = useIsOnline() && canWriteBills;
  const query = useBill(paymentId);
  const evidencePage = useOpenEvidencePage(paymentId);
  const shownBill = getQueryPhase(query) === "ready" ? query.data : undefined;

  return (
    <Screen
      title={shownBill ? bills.formatBill(shownBill.billNo) : bills.bill}
      headerTrailing={shownBill && <StatusChip status={shownBill.status} />}
    >
      <QueryView query={query} skeleton={<RecordSkeleton hasHeading={false} />}>
        {(bill) => (
          <ScrollContent onRefresh={query.refetch} footer={canWrite && renderActions(bill)}>
            <StaleDataNotice
              query={query}
              offlineMessage={canWriteBills ? bills.offlineMessage : undefined}
            />
            <BillAmountCard bill={bill} />
            <BillNotice bill={bill} />
            <BillApprovalsCard bill={bill} />
            <BillCalculation bill={bill} />
            {bill.updates.length > 0 && (
              <Section title={bills.evidence} detail={bills.formatUpdateCount(bill.updates.length)}>
                <RowGroup>
                  {bill.updates.map((update) => (
                    <UpdateRow
                      key={update.id}
                      update={update}
                      onPress={() => navigation.navigate("UpdateReview", { updateId: update.id })}
                    />
                  ))}
                </RowGroup>
              </Section>
            )}
            <RowGroup>
              <MenuRow
                icon="printer"
                title={bills.evidencePage}
                subtitle={bills.evidencePageMessage}
                onPress={() => evidencePage.mutate(undefined, { onError: showErrorToast })}
              />
              <MenuRow
                icon={ENTITY_ICONS.contract}
                title={contracts.formatContract(bill.contractNumber)}
                subtitle={bill.projectName}
                onPress={() =>
                  navigation.navigate("ContractDetail", { contractId: bill.contractId })
                }
              />
              {isSupervisor && <HistoryLinkRow entityType="payment_record" entityId={bill.id} />}
              {canWrite && bill.status === "draft" && <DeleteDraftRow bill={bill} />}
            </RowGroup>
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
