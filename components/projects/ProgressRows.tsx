import { useNavigation } from "@react-navigation/native";

import { ProgressBar } from "@/components/ui/ProgressBar";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import { StatusChip } from "@/components/ui/StatusChip";
import { Text } from "@/components/ui/Text";
import { STATUS_TONES } from "@/constants/statuses";
import { useFormatter } from "@/hooks/use-formatter";
import { useStrings } from "@/hooks/use-strings";
import type { Schemas } from "@/types/api";
import type { ProjectTotals } from "@/types/billing";
import { joinMetadata } from "@/utils/text";

function PercentText({ percent }: { percent: number }) {
  return <Text variant="labelStrong">{useFormatter().formatPercent(percent)}</Text>;
}

export function ProjectRow({ project }: { project: Schemas["ProjectSummary"] }) {
  const navigation = useNavigation();
  const { projects } = useStrings();
  return (
    <Row
      title={project.name}
      stripeTone={STATUS_TONES[project.status]}
      trailing={<PercentText percent={project.progressPct} />}
      footer={<StatusChip status={project.status} />}
      footerText={project.externalRef ? projects.formatReference(project.externalRef) : undefined}
      onPress={() => navigation.navigate("ProjectDetail", { projectId: project.id })}
    >
      <ProgressBar percent={project.progressPct} label={projects.approvedProgress} />
    </Row>
  );
}

interface PackageRowProps {
  workPackage: Schemas["Package"];
  review?: ProjectTotals["packages"][number];
}

export function PackageRow({ workPackage: { name, progressPct }, review }: PackageRowProps) {
  const { projects } = useStrings();
  const { formatDate } = useFormatter();

  function describeReview(): string | undefined {
    if (!review) return undefined;
    const { approvedAt, pendingCount } = review;
    return joinMetadata(
      approvedAt ? projects.formatApprovedOn(formatDate(approvedAt)) : projects.nothingApproved,
      pendingCount > 0 && projects.formatPendingCount(pendingCount),
    );
  }

  return (
    <Row
      title={name}
      trailing={<PercentText percent={progressPct} />}
      footerText={describeReview()}
    >
      <ProgressBar percent={progressPct} label={name} />
    </Row>
  );
}

export function ContractPackages({ packages }: { packages: Schemas["Package"][] }) {
  const { projects } = useStrings();
  if (packages.length === 0) return null;
  return (
    <Section title={projects.sections.packages} detail={packages.length}>
      <RowGroup>
        {packages.map((workPackage) => (
          <PackageRow key={workPackage.id} workPackage={workPackage} />
        ))}
      </RowGroup>
    </Section>
  );
}
