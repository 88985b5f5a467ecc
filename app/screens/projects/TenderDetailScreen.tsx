import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { parseISO } from "date-fns/parseISO";

import { HistoryLinkRow } from "@/components/history/HistoryLinkRow";
import { ContractRow } from "@/components/projects/ContractRows";
import { ContractPackages } from "@/components/projects/PackageRows";
import { ProjectLinkRow } from "@/components/projects/ProjectLinkRow";
import { RecordHeading } from "@/components/projects/RecordHeading";
import { RecordSkeleton } from "@/components/projects/RecordSkeleton";
import { Card } from "@/components/ui/Card";
import { KeyValueLine } from "@/components/ui/KeyValueLine";
import { Notice } from "@/components/ui/Notice";
import { QueryFallback, QueryView } from "@/components/ui/QueryView";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { Section } from "@/components/ui/Section";
import { RowsSkeleton } from "@/components/ui/Skeleton";
import { StaleDataNotice } from "@/components/ui/StaleDataNotice";
import { StatusChip } from "@/components/ui/StatusChip";
import { useContract, useTender } from "@/hooks/queries/contracts";
import { getQueryPhase } from "@/hooks/queries/query-state";
import { useFormatter } from "@/hooks/use-formatter";
import { useRefetchQueries } from "@/hooks/use-refetch-queries";
import { useStrings } from "@/hooks/use-strings";
import type { ScreenProps } from "@/types/navigation";

function DeadlineNotice({ closeDate }: { closeDate: string }) {
  const { contracts } = useStrings();
  const dayCount = differenceInCalendarDays(parseISO(closeDate), new Date());
  if (dayCount < 0) return <Notice tone="amber" icon="clock-outline" title={contracts.closed} />;
  const title = dayCount === 0 ? contracts.closesToday : contracts.formatClosesIn(dayCount);
  return <Notice tone="blue" icon="calendar" title={title} />;
}

function AwardedContract({ contractId }: { contractId: string }) {
  const { contracts } = useStrings();
  const query = useContract(contractId);
  const contract = query.data;
  if (!contract) return <QueryFallback query={query} skeleton={<RowsSkeleton />} />;
  return (
    <>
      <Section title={contracts.awardedContract}>
        <ContractRow contract={contract} />
      </Section>
      <ContractPackages packages={contract.packages} />
    </>
  );
}

export function TenderDetailScreen({ route }: ScreenProps<"TenderDetail">) {
  const { contracts } = useStrings();
  const { formatFullDate } = useFormatter();
  const query = useTender(route.params.tenderId);
  const refetch = useRefetchQueries(["tenders", "contracts"]);
  const status = getQueryPhase(query) === "ready" ? query.data?.status : undefined;
  return (
    <Screen title={contracts.tender} headerTrailing={status && <StatusChip status={status} />}>
      <QueryView query={query} skeleton={<RecordSkeleton />}>
        {(tender) => (
          <ScrollContent onRefresh={refetch}>
            <StaleDataNotice query={query} />
            <RecordHeading title={tender.reference} details={[tender.projectName]} />
            {tender.status === "open" && <DeadlineNotice closeDate={tender.closeDate} />}
            <Card>
              <KeyValueLine label={contracts.opens} value={formatFullDate(tender.openDate)} />
              <KeyValueLine label={contracts.closes} value={formatFullDate(tender.closeDate)} />
            </Card>
            {tender.contractId && <AwardedContract contractId={tender.contractId} />}
            <RowGroup>
              <ProjectLinkRow {...tender} />
              <HistoryLinkRow entityType="tender" entityId={tender.id} />
            </RowGroup>
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
