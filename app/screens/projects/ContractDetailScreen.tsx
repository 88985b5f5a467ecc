import { BillRow } from "@/components/bills/BillRow";
import { NewBillButton } from "@/components/bills/NewBillButton";
import { useNoBillsState } from "@/components/bills/use-no-bills-state";
import { HistoryLinkRow } from "@/components/history/HistoryLinkRow";
import { BilledAmountsBar } from "@/components/projects/BilledAmounts";
import { ContractPackages } from "@/components/projects/PackageRows";
import { ProjectLinkRow } from "@/components/projects/ProjectLinkRow";
import { RecordHeading } from "@/components/projects/RecordHeading";
import { RecordSkeleton } from "@/components/projects/RecordSkeleton";
import { Notice } from "@/components/ui/Notice";
import { PagedList } from "@/components/ui/PagedList";
import { QueryView } from "@/components/ui/QueryView";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { RowsSkeleton } from "@/components/ui/Skeleton";
import { StaleDataNotice } from "@/components/ui/StaleDataNotice";
import { StatisticCard } from "@/components/ui/StatisticCard";
import { useBills } from "@/hooks/queries/bills";
import { useContract } from "@/hooks/queries/contracts";
import { useFormatter } from "@/hooks/use-formatter";
import { useRefetchQueries } from "@/hooks/use-refetch-queries";
import { useStaffAccess } from "@/hooks/use-staff-access";
import { useStrings } from "@/hooks/use-strings";
import type { Contract } from "@/types/billing";
import type { ScreenProps } from "@/types/navigation";
import { joinMetadata } from "@/utils/text";

function ContractSummary({ contract }: { contract: Contract }) {
  const { contracts } = useStrings();
  const { formatFullDate, formatTaka } = useFormatter();
  return (
    <>
      <RecordHeading
        title={contract.number}
        details={[
          joinMetadata(
            contract.contractor,
            contracts.formatSignedOn(formatFullDate(contract.signedDate)),
          ),
        ]}
      />
      {contract.isArchived && <Notice icon="archive-outline" title={contracts.archived} />}
      <StatisticCard value={formatTaka(contract.value)} label={contracts.value}>
        <BilledAmountsBar {...contract} contractValue={contract.value} />
      </StatisticCard>
    </>
  );
}

export function ContractDetailScreen({ route }: ScreenProps<"ContractDetail">) {
  const { contractId } = route.params;
  const { bills, contracts } = useStrings();
  const { isSupervisor, canWriteBills } = useStaffAccess();
  const query = useContract(contractId);
  const billsQuery = useBills({ contractId });
  const refetch = useRefetchQueries(["contracts", "payments"]);
  const noBillsState = useNoBillsState();
  return (
    <Screen title={contracts.contract}>
      <QueryView query={query} skeleton={<RecordSkeleton />}>
        {(contract) => (
          <>
            <PagedList
              query={{ ...billsQuery, refetch }}
              items={billsQuery.data}
              getKey={(bill) => bill.id}
              renderItem={(bill) => <BillRow bill={bill} />}
              header={
                <>
                  <StaleDataNotice query={query} />
                  <ContractSummary contract={contract} />
                  <ContractPackages packages={contract.packages} />
                  <SectionHeader title={bills.payments} />
                </>
              }
              footer={
                <RowGroup>
                  <ProjectLinkRow {...contract} />
                  {isSupervisor && <HistoryLinkRow entityType="contract" entityId={contractId} />}
                </RowGroup>
              }
              empty={noBillsState}
              skeleton={<RowsSkeleton rowCount={2} leadingSize={0} />}
              hasStaleDataNotice={false}
              hasFloatingButton={canWriteBills}
            />
            {!contract.isArchived && (
              <NewBillButton scope={{ contractId, projectId: contract.projectId }} />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
