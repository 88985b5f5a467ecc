import { TaskContent } from "@/components/tasks/detail/TaskContent";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { DetailSkeleton } from "@/components/ui/Skeleton";
import { useTask } from "@/hooks/queries/tasks";
import { useStrings } from "@/hooks/use-strings";
import type { ScreenProps } from "@/types/navigation";

export function TaskDetailScreen({ route }: ScreenProps<"TaskDetail">) {
  const { taskDetail } = useStrings();
  const query = useTask(route.params.taskId);
  return (
    <Screen title={taskDetail.title}>
      <QueryView query={query} skeleton={<DetailSkeleton isTitleFirst />}>
        {(task) => <TaskContent fetchedTask={task} query={query} />}
      </QueryView>
    </Screen>
  );
}
