import { Card } from "@/components/ui/Card";
import { KeyValueLine } from "@/components/ui/KeyValueLine";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { useFormatter } from "@/hooks/use-formatter";
import { useStrings } from "@/hooks/use-strings";
import type { Task } from "@/types/fieldwork";

export function TaskFacts({ task }: { task: Task }) {
  const { survey, taskDetail } = useStrings();
  const { formatDate, formatPercent, selectTranslation } = useFormatter();
  const { surveyTemplate, packageProgressPct } = task;
  return (
    <Card>
      <KeyValueLine label={taskDetail.assignedTo} value={task.assigneeName} />
      <KeyValueLine label={taskDetail.assignedBy} value={task.createdByName} />
      <KeyValueLine label={taskDetail.dueDate} value={formatDate(task.dueDate)} />
      {surveyTemplate && (
        <KeyValueLine
          label={survey.title}
          value={selectTranslation(surveyTemplate.title, surveyTemplate.titleBn)}
        />
      )}
      {packageProgressPct !== null && (
        <>
          <KeyValueLine
            label={taskDetail.approvedProgress}
            value={formatPercent(packageProgressPct)}
          />
          <ProgressBar label={taskDetail.approvedProgress} percent={packageProgressPct} />
        </>
      )}
    </Card>
  );
}
