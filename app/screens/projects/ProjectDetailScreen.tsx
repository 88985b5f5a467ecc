import { useState } from "react";

import { NewBillButton } from "@/components/bills/NewBillButton";
import { ProjectSummary } from "@/components/projects/ProjectSummary";
import {
  useProjectSection,
  type ProjectSectionName,
} from "@/components/projects/use-project-section";
import { RecordSkeleton } from "@/components/projects/RecordSkeleton";
import { ChipBar } from "@/components/ui/ChipBar";
import { FilterChip } from "@/components/ui/FilterChip";
import { PagedList } from "@/components/ui/PagedList";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { StaleDataNotice } from "@/components/ui/StaleDataNotice";
import { StatusChip } from "@/components/ui/StatusChip";
import { useProject } from "@/hooks/queries/projects";
import { getQueryPhase, type QueryState } from "@/hooks/queries/query-state";
import { useRefetchQueries } from "@/hooks/use-refetch-queries";
import { useStaffAccess } from "@/hooks/use-staff-access";
import { useStrings } from "@/hooks/use-strings";
import type { BillScope, Project } from "@/types/billing";
import type { ScreenProps } from "@/types/navigation";

const SECTIONS = [
  { name: "packages", permission: null },
  { name: "sites", permission: null },
  { name: "photos", permission: null },
  { name: "contracts", permission: "canReadBills" },
  { name: "payments", permission: "canReadBills" },
  { name: "tenders", permission: "isSupervisor" },
  { name: "history", permission: "isSupervisor" },
] as const;

const QUERY_ROOTS = ["projects", "updates", "contracts", "payments", "tenders", "history"];

/** Preselects the contract when the project's packages have only one. */
function getBillScope({ id, packages }: Project): BillScope {
  const contractIds = [...new Set(packages.flatMap(({ contractId }) => contractId ?? []))];
  return { projectId: id, contractId: contractIds.length === 1 ? contractIds[0] : undefined };
}

function ProjectContent({ project, query }: { project: Project; query: QueryState }) {
  const { projects } = useStrings();
  const permissions = useStaffAccess();
  const refetch = useRefetchQueries(QUERY_ROOTS);
  const [sectionName, setSectionName] = useState<ProjectSectionName>("packages");
  const section = useProjectSection(project, sectionName);
  const sections = SECTIONS.filter(({ permission }) => !permission || permissions[permission]);
  const hasNewBillButton = sectionName === "payments" && permissions.canWriteBills;

  return (
    <>
      <PagedList
        {...section}
        query={{ ...(section.query ?? query), refetch }}
        getKey={(row) => row.key}
        renderItem={(row) => row.render()}
        header={
          <>
            <StaleDataNotice query={section.query?.data ? section.query : query} />
            <ProjectSummary project={project} />
            <ChipBar>
              {sections.map(({ name }) => (
                <FilterChip
                  key={name}
                  label={projects.sections[name]}
                  isSelected={name === sectionName}
                  onPress={() => setSectionName(name)}
                />
              ))}
            </ChipBar>
            {section.header}
          </>
        }
        hasStaleDataNotice={false}
        hasFloatingButton={hasNewBillButton}
      />
      {hasNewBillButton && <NewBillButton scope={getBillScope(project)} />}
    </>
  );
}

export function ProjectDetailScreen({ route }: ScreenProps<"ProjectDetail">) {
  const { projects } = useStrings();
  const query = useProject(route.params.projectId);
  const status = getQueryPhase(query) === "ready" ? query.data?.status : undefined;
  return (
    <Screen title={projects.project} headerTrailing={status && <StatusChip status={status} />}>
      <QueryView query={query} skeleton={<RecordSkeleton />}>
        {(project) => <ProjectContent project={project} query={query} />}
      </QueryView>
    </Screen>
  );
}
