import { useNavigation } from "@react-navigation/native";

import { MenuRow } from "@/components/ui/MenuRow";
import { ENTITY_ICONS } from "@/constants/history";
import { useStrings } from "@/hooks/use-strings";

export function ProjectLinkRow(record: { projectId: string; projectName: string }) {
  const navigation = useNavigation();
  const { projects } = useStrings();
  return (
    <MenuRow
      icon={ENTITY_ICONS.project}
      title={record.projectName}
      subtitle={projects.project}
      onPress={() => navigation.navigate("ProjectDetail", { projectId: record.projectId })}
    />
  );
}
