import { TaskForm } from "@/components/tasks/form/TaskForm";
import { DraftView } from "@/components/ui/DraftView";
import { Screen } from "@/components/ui/Screen";
import { useStrings } from "@/hooks/use-strings";
import type { ScreenProps } from "@/types/navigation";
import { taskDraftSchema } from "@/utils/task-form";

export function TaskCreateScreen({ navigation }: ScreenProps<"TaskCreate">) {
  const { taskForm } = useStrings();
  return (
    <Screen title={taskForm.title}>
      <DraftView formKey="task" schema={taskDraftSchema} getPhotoPaths={() => []}>
        {(draft) => (
          <TaskForm
            draft={draft}
            onCreated={() => navigation.replace("TaskDetail", { taskId: draft.id })}
          />
        )}
      </DraftView>
    </Screen>
  );
}
