import { useState } from "react";
import { View } from "react-native";

import { CHART_HEIGHT, ProgressChart } from "@/components/projects/ProgressChart";
import {
  ContractsSection,
  HistorySection,
  PackagesSection,
  PaymentsSection,
  PhotosSection,
  TendersSection,
} from "@/components/projects/ProjectSections";
import { SitesSection } from "@/components/projects/SitesSection";
import { ChipBar } from "@/components/ui/ChipBar";
import { ErrorNotice } from "@/components/ui/ErrorNotice";
import { FilterChip } from "@/components/ui/FilterChip";
import { Notice } from "@/components/ui/Notice";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { Skeleton } from "@/components/ui/Skeleton";
import { StaleDataNotice } from "@/components/ui/StaleDataNotice";
import { StatisticCard } from "@/components/ui/StatisticCard";
import { StatusChip } from "@/components/ui/StatusChip";
import { Text } from "@/components/ui/Text";
import { useProject, useProjectTotals } from "@/hooks/queries/projects";
import { getQueryPhase } from "@/hooks/queries/query-state";
import { useFormatter } from "@/hooks/use-formatter";
import { useRefetchQueries } from "@/hooks/use-refetch-queries";
import { useStaffAccess } from "@/hooks/use-staff-access";
import { useStrings } from "@/hooks/use-strings";
import type { ScreenProps } from "@/types/navigation";
import { joinMetadata } from "@/utils/text";

const SECTIONS = [
  { name: "packages", Content: PackagesSection, permission: null },
  { name: "sites", Content: SitesSection, permission: null },
  { name: "photos", Content: PhotosSection, permission: null },
  { name: "contracts", Content: ContractsSection, permission: "canReadBills" },
  { name: "payments", Content: PaymentsSection, permission: "canReadBills" },
  { name: "tenders", Content: TendersSection, permission: "isSupervisor" },
  { name: "history", Content: HistorySection, permission: "isSupervisor" },
] as const;

const QUERY_ROOTS = ["projects", "updates", "contracts", "payments", "tenders", "history"];

export function ProjectDetailScreen({ route }: ScreenProps<"ProjectDetail">) {
  const { projects } = useStrings();
  const { formatPercent } = useFormatter();
  const permissions = useStaffAccess();
  const query = useProject(route.params.projectId);
  const totals = useProjectTotals(route.params.projectId);
  const refetch = useRefetchQueries(QUERY_ROOTS);
  const [section, setSection] = useState<(typeof SECTIONS)[number]>(SECTIONS[0]);
  const sections = SECTIONS.filter(({ permission }) => !permission || permissions[permission]);
  const status = getQueryPhase(query) === "ready" ? query.data?.status : undefined;

  function renderChart() {
    if (totals.data) return <ProgressChart points={totals.data.progress} />;
    return totals.error ? <ErrorNotice error={totals.error} /> : <Skeleton height={CHART_HEIGHT} />;
  }

  return (
    <Screen title={projects.project} headerTrailing={status && <StatusChip status={status} />}>
      <QueryView query={query}>
        {(project) => (
          <ScrollContent onRefresh={refetch}>
            <StaleDataNotice query={query} />
            <View>
              <Text role="heading" variant="title">
                {project.name}
              </Text>
              <Text variant="caption" color="textMuted">
                {joinMetadata(
                  project.programmeName,
                  projects.formatSiteCount(project.sites.length),
                )}
              </Text>
              {project.externalRef ? (
                <Text variant="caption" color="textMuted">
                  {projects.formatReference(project.externalRef)}
                </Text>
              ) : null}
            </View>
            {project.isArchived && <Notice icon="archive-outline" title={projects.archived} />}
            <StatisticCard
              value={formatPercent(project.progressPct)}
              label={projects.approvedProgress}
            >
              {renderChart()}
            </StatisticCard>
            <ChipBar>
              {sections.map((candidate) => (
                <FilterChip
                  key={candidate.name}
                  label={projects.sections[candidate.name]}
                  isSelected={candidate === section}
                  onPress={() => setSection(candidate)}
                />
              ))}
            </ChipBar>
            <section.Content project={project} totals={totals.data} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
