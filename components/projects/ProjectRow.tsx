import { useNavigation } from "@react-navigation/native";

import { ProgressBar } from "@/components/ui/ProgressBar";
import { Row } from "@/components/ui/Row";
import { StatusChip } from "@/components/ui/StatusChip";
import { Text } from "@/components/ui/Text";
import { STATUS_TONES } from "@/constants/statuses";
import { useFormatter } from "@/hooks/use-formatter";
import { useStrings } from "@/hooks/use-strings";
import type { Schemas } from "@/types/api";

export function ProjectRow({ project }: { project: Schemas["ProjectSummary"] }) {
  const navigation = useNavigation();
  const { projects } = useStrings();
  const { formatPercent } = useFormatter();
  return (
    <Row
      title={project.name}
      stripeTone={STATUS_TONES[project.status]}
      trailing={<Text variant="labelStrong">{formatPercent(project.progressPct)}</Text>}
      footer={<StatusChip status={project.status} />}
      footerText={project.externalRef ? projects.formatReference(project.externalRef) : undefined}
      onPress={() => navigation.navigate("ProjectDetail", { projectId: project.id })}
    >
      <ProgressBar percent={project.progressPct} label={projects.approvedProgress} />
    </Row>
  );
}
