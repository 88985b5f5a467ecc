import { Chip } from "@/components/ui/Chip";
import { useFormatter } from "@/hooks/use-formatter";
import { useStrings } from "@/hooks/use-strings";
import type { TaskSummary } from "@/types/fieldwork";
import { getDaysUntilDue } from "@/utils/task-list";

export function DueChip({ task }: { task: TaskSummary }) {
  const { tasks } = useStrings();
  const { formatDate } = useFormatter();
  const dayCount = getDaysUntilDue(task);
  if (dayCount < 0) {
    return <Chip tone="red" icon="clock-outline" label={tasks.formatDaysOverdue(-dayCount)} />;
  }
  if (dayCount === 0) return <Chip tone="amber" icon="calendar" label={tasks.dueToday} />;
  const label = dayCount === 1 ? tasks.dueTomorrow : tasks.formatDueDate(formatDate(task.dueDate));
  return <Chip icon="calendar" label={label} />;
}
