import { StackActions, useNavigation } from "@react-navigation/native";

import { Card } from "@/components/ui/Card";
import { KeyValueLine } from "@/components/ui/KeyValueLine";
import { MenuRow } from "@/components/ui/MenuRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import { StatusChip } from "@/components/ui/StatusChip";
import { useOfflineTasks } from "@/hooks/queries/tasks";
import { useFormatter } from "@/hooks/use-formatter";
import { useOpenSubmission } from "@/hooks/use-open-submission";
import { useStaffAccess } from "@/hooks/use-staff-access";
import { useStrings } from "@/hooks/use-strings";
import { useCurrentUser } from "@/stores/session";
import type { Submission, SubmissionType } from "@/types/review";

interface SubmissionDetailsProps {
  type: SubmissionType;
  submission: Submission;
}

/** Who sent a submission and when, and the records that it belongs to. */
export function SubmissionDetails({ type, submission }: SubmissionDetailsProps) {
  const navigation = useNavigation();
  const openSubmission = useOpenSubmission();
  const { review } = useStrings();
  const { formatTimestamp } = useFormatter();
  const canReadHistory = useStaffAccess().isSupervisor;
  const { id, taskId, taskTitle, reportId, reportStatus, supersedesId, supersededById } =
    submission;
  // A contractor reads every update of its packages, but only its own tasks.
  const isOwnTask = useOfflineTasks().data?.tasks.some((task) => task.id === taskId);
  const canReadTask = !useCurrentUser()?.isContractor || isOwnTask;

  const pushScreen = (name: string, params: object) =>
    navigation.dispatch(StackActions.push(name, params));

  return (
    <Section title={review.details}>
      <Card>
        <KeyValueLine label={review.submittedBy} value={submission.submitterName} />
        <KeyValueLine label={review.captured} value={formatTimestamp(submission.capturedAt)} />
        <KeyValueLine label={review.received} value={formatTimestamp(submission.syncedAt)} />
      </Card>
      <RowGroup>
        {supersedesId && (
          <MenuRow
            icon="undo"
            tone="red"
            title={review.openSuperseded}
            onPress={() => openSubmission({ type, id: supersedesId })}
          />
        )}
        {supersededById && (
          <MenuRow
            icon="redo"
            tone="green"
            title={review.openCorrection}
            onPress={() => openSubmission({ type, id: supersededById })}
          />
        )}
        {reportId && reportStatus && (
          <MenuRow
            icon="account-voice"
            tone="teal"
            title={review.openReport}
            trailing={<StatusChip status={reportStatus} />}
            onPress={() => pushScreen("ReportDetail", { reportId })}
          />
        )}
        {taskId && canReadTask && (
          <MenuRow
            icon="clipboard-text"
            tone="blue"
            title={review.openTask}
            subtitle={taskTitle ?? undefined}
            onPress={() => pushScreen("TaskDetail", { taskId })}
          />
        )}
        {canReadHistory && (
          <MenuRow
            icon="history"
            tone="grey"
            title={review.openHistory}
            onPress={() => pushScreen("History", { entityType: type, entityId: id })}
          />
        )}
      </RowGroup>
    </Section>
  );
}
