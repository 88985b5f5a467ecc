import { StackActions, useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { DueChip } from "@/components/tasks/DueChip";
import { StatusSheet } from "@/components/triage/StatusSheet";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import { StatusChip } from "@/components/ui/StatusChip";
import { STATUS_TONES } from "@/constants/statuses";
import type { Report } from "@/hooks/queries/reports";
import { useReportTasks } from "@/hooks/queries/triage";
import { useStrings } from "@/hooks/use-strings";
import { useCurrentUser } from "@/stores/session";
import { isTaskActionable } from "@/utils/task-list";

function StartWorkButton({ reportId }: { reportId: string }) {
  const { triage } = useStrings();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button icon="play" label={triage.startWork} onPress={() => setIsOpen(true)} />
      <StatusSheet
        reportId={reportId}
        status="in_progress"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

/** The tasks of a report, for the staff of the agency that owns it. */
export function ReportTasks({ report }: { report: Report }) {
  const navigation = useNavigation();
  const { common, states, triage } = useStrings();
  const user = useCurrentUser();
  const { data: tasks, error, refetch } = useReportTasks(report.id);

  if (!tasks && error) {
    return (
      <Section title={triage.tasks}>
        <Notice
          icon="alert-circle"
          title={states.errorTitle}
          action={{ label: common.retry, onPress: () => void refetch() }}
        />
      </Section>
    );
  }
  if (!tasks || tasks.length === 0) return null;

  const isAssignee = tasks.some((task) => task.assigneeId === user?.id && isTaskActionable(task));
  return (
    <Section title={triage.tasks}>
      <RowGroup>
        {tasks.map((task) => (
          <Row
            key={task.id}
            hasChevron
            title={task.title}
            subtitle={task.assigneeName}
            stripeTone={STATUS_TONES[task.status]}
            trailing={<StatusChip status={task.status} />}
            footer={isTaskActionable(task) ? <DueChip task={task} /> : undefined}
            onPress={() =>
              navigation.dispatch(StackActions.push("TaskDetail", { taskId: task.id }))
            }
          />
        ))}
      </RowGroup>
      {user?.role === "field" && isAssignee && report.status === "assigned" && (
        <StartWorkButton reportId={report.id} />
      )}
    </Section>
  );
}
