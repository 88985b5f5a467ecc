import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { DueChip } from "@/components/tasks/DueChip";
import { Chip } from "@/components/ui/Chip";
import { Quote } from "@/components/ui/Quote";
import { Row } from "@/components/ui/Row";
import { STATUS_TONES } from "@/constants/statuses";
import { useFormatter } from "@/hooks/use-formatter";
import { useStrings } from "@/hooks/use-strings";
import type { Coordinates } from "@/platform/map-view";
import type { TaskSummary } from "@/types/fieldwork";
import { calculateDistanceM } from "@/utils/distance";
import { isTaskActionable, type WithSendState } from "@/utils/task-list";
import { joinMetadata } from "@/utils/text";

interface TaskRowProps {
  task: WithSendState<TaskSummary>;
  /** The user's position, when it is known. */
  origin: Coordinates | null;
  showsAssignee: boolean;
  hasDraft: boolean;
}

export function TaskRow({ task, origin, showsAssignee, hasDraft }: TaskRowProps) {
  const navigation = useNavigation();
  const { statuses, survey, taskDetail, tasks } = useStrings();
  const { formatDistance } = useFormatter();
  const { target, sendState } = task;
  const distance =
    origin && target && isTaskActionable(task)
      ? taskDetail.formatAway(formatDistance(calculateDistanceM(origin, target)))
      : undefined;

  function renderChip() {
    if (sendState === "failed") return <Chip tone="red" icon="cloud-alert" label={tasks.notSent} />;
    if (sendState === "waiting")
      return <Chip icon="cloud-upload-outline" label={statuses.unsent} />;
    return isTaskActionable(task) ? <DueChip task={task} /> : undefined;
  }

  return (
    <Row
      hasChevron
      title={task.title}
      subtitle={joinMetadata(
        task.surveyTemplateId && survey.title,
        task.reportId && tasks.citizenReport,
        task.packageName ? joinMetadata(task.projectName, task.packageName) : target?.name,
      )}
      // Submitted work is waiting for review, which is amber everywhere else.
      stripeTone={STATUS_TONES[task.status === "submitted" ? "pending" : task.status]}
      footer={renderChip()}
      footerText={showsAssignee ? task.assigneeName : distance}
      onPress={() => navigation.navigate("TaskDetail", { taskId: task.id })}
    >
      {task.status === "returned" && <Quote text={task.returnComment} numberOfLines={2} />}
      {hasDraft && (
        <View style={styles.draft}>
          <Chip icon="pencil" label={tasks.draft} />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ draft: { alignItems: "flex-start" } });
