import { useAgencyTaskCounts, useOfflineTasks, useTaskPages } from "@/hooks/queries/tasks";
import { useLocalSubmissions } from "@/hooks/use-local-submissions";
import type { TaskFilters, TaskSummary } from "@/types/fieldwork";
import { applyLocalSubmissions, arrangeTasks, countTasks, isTaskClosed } from "@/utils/task-list";

/** The user's current tasks come from the offline dataset; the agency's and old ones are paged. */
export function useTaskList(filters: TaskFilters) {
  const isMine = filters.scope === "mine";
  const isPaged = !isMine || isTaskClosed(filters.filter);
  const offlineQuery = useOfflineTasks();
  const pagedQuery = useTaskPages(filters, isPaged);
  const agencyCounts = useAgencyTaskCounts(!isMine);
  const query = isPaged ? pagedQuery : offlineQuery;
  const localSubmissions = useLocalSubmissions(query.dataUpdatedAt);

  const addSendState = (task: TaskSummary) => applyLocalSubmissions(task, localSubmissions);
  const ownTasks = offlineQuery.data?.tasks.map(addSendState);
  const tasks = isPaged ? pagedQuery.data?.map(addSendState) : ownTasks;
  return {
    query,
    tasks: tasks && arrangeTasks(tasks, filters.filter),
    counts: isMine ? ownTasks && countTasks(ownTasks) : agencyCounts.data,
  };
}
