import { BillsSection } from "@/components/bills/BillsSection";
import { HistoryLinkRow } from "@/components/history/HistoryLinkRow";
import { BilledAmountsBar } from "@/components/projects/BilledAmounts";
import { PackageRows } from "@/components/projects/ProgressRows";
import { ProjectLinkRow } from "@/components/projects/ProjectLinkRow";
import { Card } from "@/components/ui/Card";
import { KeyValueLine } from "@/components/ui/KeyValueLine";
import { Notice } from "@/components/ui/Notice";
import { QueryView } from "@/components/ui/QueryView";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { Section } from "@/components/ui/Section";
import { StaleDataNotice } from "@/components/ui/StaleDataNotice";
import { StatisticCard } from "@/components/ui/StatisticCard";
import { useContract } from "@/hooks/queries/contracts";
import { useFormatter } from "@/hooks/use-formatter";
import { useRefetchQueries } from "@/hooks/use-refetch-queries";
import { useStaffAccess } from "@/hooks/use-staff-access";
import { useStrings } from "@/hooks/use-strings";
import type { ScreenProps } from "@/types/navigation";

export function ContractDetailScreen({ route }: ScreenProps<"ContractDetail">) {
  const { contractId } = route.params;
  const { bills, contracts, projects } = useStrings();
  const { formatFullDate, formatTaka } = useFormatter();
  const { isSupervisor } = useStaffAccess();
  const query = useContract(contractId);
  const refetch = useRefetchQueries(["contracts", "payments"]);
  return (
    <Screen title={contracts.contract}>
      <QueryView query={query}>
        {(contract) => (
          <ScrollContent onRefresh={refetch}>
            <StaleDataNotice query={query} />
            {contract.isArchived && <Notice icon="archive-outline" title={contracts.archived} />}
            <StatisticCard
              overline={contracts.formatContract(contract.number)}
              value={formatTaka(contract.value)}
              label={contracts.value}
            >
              <BilledAmountsBar {...contract} contractValue={contract.value} />
            </StatisticCard>
            <Card>
              <KeyValueLine label={contracts.contractor} value={contract.contractor} />
              <KeyValueLine label={contracts.signed} value={formatFullDate(contract.signedDate)} />
            </Card>
            {contract.packages.length > 0 && (
              <Section title={projects.sections.packages} detail={contract.packages.length}>
                <PackageRows packages={contract.packages} />
              </Section>
            )}
            <Section title={bills.payments}>
              <BillsSection scope={{ contractId, projectId: contract.projectId }} />
            </Section>
            <RowGroup>
              <ProjectLinkRow {...contract} />
              {isSupervisor && <HistoryLinkRow entityType="contract" entityId={contractId} />}
            </RowGroup>
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
