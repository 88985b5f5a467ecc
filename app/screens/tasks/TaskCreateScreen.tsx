import { TaskForm } from "@/components/tasks/form/TaskForm";
import { DraftView } from "@/components/ui/DraftView";
import { Screen } from "@/components/ui/Screen";
import { useStrings } from "@/hooks/use-strings";
import type { ScreenProps } from "@/types/navigation";
import { EMPTY_TASK_VALUES, taskDraftSchema, type TaskValues } from "@/utils/task-form";

export function TaskCreateScreen({ navigation, route }: ScreenProps<"TaskCreate">) {
  const { taskForm } = useStrings();
  const asset = route.params?.asset;
  const initialValues: TaskValues = asset
    ? { ...EMPTY_TASK_VALUES, subjectKind: "asset", asset }
    : EMPTY_TASK_VALUES;
  return (
    <Screen title={taskForm.title}>
      <DraftView
        formKey={asset ? `task/asset/${asset.id}` : "task"}
        schema={taskDraftSchema}
        getPhotoPaths={() => []}
      >
        {(draft) => (
          <TaskForm
            draft={draft}
            initialValues={initialValues}
            onCreated={() => navigation.replace("TaskDetail", { taskId: draft.id })}
          />
        )}
      </DraftView>
    </Screen>
  );
}
