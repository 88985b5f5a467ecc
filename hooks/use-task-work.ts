import { useTask } from "@/hooks/queries/tasks";
import { useLocalSubmissions } from "@/hooks/use-local-submissions";

/** A task with its submissions that are on their way to the server, newest first. */
export function useTaskWork(taskId: string) {
  const query = useTask(taskId);
  const localItems = useLocalSubmissions(query.dataUpdatedAt)
    .filter((submission) => submission.taskId === taskId && !submission.isFailed)
    .map(({ item }) => item);
  return { ...query, data: query.data && { task: query.data, localItems } };
}
