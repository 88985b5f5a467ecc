import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { ReturnNotice } from "@/components/fieldwork/notices";
import { SubmissionList } from "@/components/fieldwork/SubmissionList";
import { TaskFacts } from "@/components/tasks/detail/TaskFacts";
import { TaskLinks } from "@/components/tasks/detail/TaskLinks";
import { TaskLocation } from "@/components/tasks/detail/TaskLocation";
import { TaskManagement } from "@/components/tasks/detail/TaskManagement";
import { DueChip } from "@/components/tasks/DueChip";
import { Button } from "@/components/ui/Button";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { Section } from "@/components/ui/Section";
import { StaleDataNotice } from "@/components/ui/StaleDataNotice";
import { StatusChip } from "@/components/ui/StatusChip";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/theme";
import type { QueryState } from "@/hooks/queries/query-state";
import { useLocalSubmissions } from "@/hooks/use-local-submissions";
import { useOpenSubmission } from "@/hooks/use-open-submission";
import { useStaffAccess } from "@/hooks/use-staff-access";
import { useStrings } from "@/hooks/use-strings";
import { useCurrentUser } from "@/stores/session";
import type { Task } from "@/types/fieldwork";
import { applyLocalSubmissions, isTaskActionable, isTaskClosed } from "@/utils/task-list";
import { joinMetadata } from "@/utils/text";

function SubmitButton({ task }: { task: Task }) {
  const navigation = useNavigation();
  const { fieldUpdate, taskDetail } = useStrings();
  const isSurvey = task.surveyTemplate !== null;
  const label = isSurvey ? taskDetail.fillSurvey : fieldUpdate.add;
  return (
    <Button
      variant={isTaskActionable(task) ? "primary" : "secondary"}
      icon={isSurvey ? "clipboard-text-outline" : "camera"}
      label={task.status === "returned" ? taskDetail.resubmit : label}
      onPress={() =>
        navigation.navigate(isSurvey ? "SurveyFill" : "FieldUpdate", { taskId: task.id })
      }
    />
  );
}

function ReviewButton({ submission }: { submission: Task["updates" | "surveyResponses"][number] }) {
  const openSubmission = useOpenSubmission();
  const { taskDetail } = useStrings();
  const type = "templateId" in submission ? "survey_response" : "field_update";
  return (
    <Button
      icon="check-decagram"
      label={taskDetail.reviewWork}
      onPress={() => openSubmission({ type, id: submission.id })}
    />
  );
}

export function TaskContent({ fetchedTask, query }: { fetchedTask: Task; query: QueryState }) {
  const { taskDetail, tasks } = useStrings();
  const { canAssign } = useStaffAccess();
  const userId = useCurrentUser()?.id;
  const isOwn = userId === fetchedTask.assigneeId;
  const localSubmissions = useLocalSubmissions(query.dataUpdatedAt).filter(
    ({ taskId }) => taskId === fetchedTask.id,
  );
  const task = applyLocalSubmissions(fetchedTask, localSubmissions);
  const subtitle = joinMetadata(task.projectName, task.packageName);
  const submissions = [...task.updates, ...task.surveyResponses];

  function renderFooter() {
    if (isOwn) return task.status !== "cancelled" && <SubmitButton task={task} />;
    const pendingSubmission = submissions.find(
      ({ reviewStatus, submitterId }) => reviewStatus === "pending" && submitterId !== userId,
    );
    return canAssign && pendingSubmission && <ReviewButton submission={pendingSubmission} />;
  }

  return (
    <ScrollContent onRefresh={query.refetch} footer={renderFooter()}>
      <View>
        <Text role="heading" variant="title">
          {task.title}
        </Text>
        {subtitle !== "" && (
          <Text variant="label" color="textMuted">
            {subtitle}
          </Text>
        )}
      </View>
      <View style={styles.chips}>
        <StatusChip status={task.status} />
        {isTaskActionable(task) && <DueChip task={task} />}
      </View>
      <StaleDataNotice query={query} offlineMessage={isOwn ? tasks.offlineMessage : undefined} />
      {task.status === "returned" && <ReturnNotice comment={task.returnComment} />}
      {task.target && <TaskLocation target={task.target} assetId={task.assetId} />}
      <TaskLinks task={task} />
      <Section title={taskDetail.submissions}>
        <SubmissionList
          title={taskDetail.submissions}
          localItems={localSubmissions.map(({ item }) => item)}
          submissions={submissions}
          emptyMessage={taskDetail.noSubmissions}
        />
      </Section>
      <Section title={taskDetail.details}>
        <TaskFacts task={task} />
      </Section>
      {canAssign && !isTaskClosed(task.status) && <TaskManagement task={task} />}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
});
