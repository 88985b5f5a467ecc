import { useNavigation } from "@react-navigation/native";

import { BillsSection } from "@/components/bills/BillsSection";
import { UpdatePhoto } from "@/components/fieldwork/StampedPhoto";
import { UpdateRow } from "@/components/fieldwork/SubmissionRows";
import { HistoryRow } from "@/components/history/HistoryRow";
import { BilledAmountsCard } from "@/components/projects/BilledAmounts";
import { ContractRow, TenderRow } from "@/components/projects/ContractRows";
import { PackageRows } from "@/components/projects/ProgressRows";
import { Button } from "@/components/ui/Button";
import { EmbeddedList } from "@/components/ui/EmbeddedList";
import { StateView } from "@/components/ui/StateView";
import { ENTITY_ICONS } from "@/constants/history";
import { useContracts, useTenders } from "@/hooks/queries/contracts";
import { useHistory } from "@/hooks/queries/history";
import { useUpdates } from "@/hooks/queries/submissions";
import { useStrings } from "@/hooks/use-strings";
import type { Project, ProjectTotals } from "@/types/billing";

export interface ProjectSectionProps {
  project: Project;
  totals: ProjectTotals | undefined;
}

export function PackagesSection({ project, totals }: ProjectSectionProps) {
  const { projects } = useStrings();
  const amounts = totals?.amounts;
  return (
    <>
      {project.packages.length > 0 ? (
        <PackageRows packages={project.packages} reviews={totals?.packages} />
      ) : (
        <StateView
          icon={ENTITY_ICONS.package}
          title={projects.noPackages}
          message={projects.addInBackOffice}
        />
      )}
      {amounts && Number(amounts.contractValue) > 0 && <BilledAmountsCard {...amounts} />}
    </>
  );
}

export function PhotosSection({ project }: ProjectSectionProps) {
  const navigation = useNavigation();
  const { projects } = useStrings();
  const query = useUpdates({ projectId: project.id, reviewStatus: ["approved"] });
  const latestUpdate = query.data?.[0];
  return (
    <>
      {latestUpdate && <UpdatePhoto update={latestUpdate} />}
      <EmbeddedList
        query={query}
        renderItem={(update) => (
          <UpdateRow
            update={update}
            onPress={() => navigation.navigate("UpdateReview", { updateId: update.id })}
          />
        )}
        empty={{ icon: "camera", title: projects.noPhotos, message: projects.noPhotosMessage }}
      />
    </>
  );
}

export function ContractsSection({ project }: ProjectSectionProps) {
  const { projects } = useStrings();
  return (
    <EmbeddedList
      query={useContracts({ projectId: project.id })}
      renderItem={(contract) => <ContractRow contract={contract} />}
      empty={{
        icon: ENTITY_ICONS.contract,
        title: projects.noContracts,
        message: projects.addInBackOffice,
      }}
    />
  );
}

export function TendersSection({ project }: ProjectSectionProps) {
  const { projects } = useStrings();
  return (
    <EmbeddedList
      query={useTenders(project.id)}
      renderItem={(tender) => <TenderRow tender={tender} />}
      empty={{
        icon: ENTITY_ICONS.tender,
        title: projects.noTenders,
        message: projects.addInBackOffice,
      }}
    />
  );
}

export function PaymentsSection({ project }: ProjectSectionProps) {
  return <BillsSection scope={{ projectId: project.id }} />;
}

export function HistorySection({ project }: ProjectSectionProps) {
  const navigation = useNavigation();
  const { history } = useStrings();
  const scope = { projectId: project.id };
  return (
    <>
      <Button
        isCompact
        variant="secondary"
        icon="filter-variant"
        label={history.filter}
        onPress={() => navigation.navigate("History", scope)}
      />
      <EmbeddedList
        query={useHistory(scope)}
        renderItem={(entry) => <HistoryRow entry={entry} hasDate />}
        empty={{ icon: "history", title: history.emptyTitle, message: history.emptyMessage }}
      />
    </>
  );
}
