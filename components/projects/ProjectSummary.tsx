import { CHART_HEIGHT, ProgressChart } from "@/components/projects/ProgressChart";
import { RecordHeading } from "@/components/projects/RecordHeading";
import { ErrorNotice } from "@/components/ui/ErrorNotice";
import { Notice } from "@/components/ui/Notice";
import { Skeleton } from "@/components/ui/Skeleton";
import { StatisticCard } from "@/components/ui/StatisticCard";
import { useProjectTotals } from "@/hooks/queries/projects";
import { useFormatter } from "@/hooks/use-formatter";
import { useStrings } from "@/hooks/use-strings";
import type { Project } from "@/types/billing";
import { joinMetadata } from "@/utils/text";

/** The project's name and its approved progress over time. */
export function ProjectSummary({ project }: { project: Project }) {
  const { projects } = useStrings();
  const { formatPercent } = useFormatter();
  const totals = useProjectTotals(project.id);

  function renderChart() {
    if (totals.data) return <ProgressChart points={totals.data.progress} />;
    return totals.error ? <ErrorNotice error={totals.error} /> : <Skeleton height={CHART_HEIGHT} />;
  }

  return (
    <>
      <RecordHeading
        title={project.name}
        details={[
          joinMetadata(project.programmeName, projects.formatSiteCount(project.sites.length)),
          ...(project.externalRef ? [projects.formatReference(project.externalRef)] : []),
        ]}
      />
      {project.isArchived && <Notice icon="archive-outline" title={projects.archived} />}
      <StatisticCard value={formatPercent(project.progressPct)} label={projects.approvedProgress}>
        {renderChart()}
      </StatisticCard>
    </>
  );
}
