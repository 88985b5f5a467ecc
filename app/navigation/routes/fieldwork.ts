import type { RouteGroup } from "@/app/navigation/route-group";
import { FieldUpdateScreen } from "@/app/screens/fieldwork/FieldUpdateScreen";
import { SurveyFillScreen } from "@/app/screens/fieldwork/SurveyFillScreen";
import { TaskCreateScreen } from "@/app/screens/tasks/TaskCreateScreen";
import { TaskDetailScreen } from "@/app/screens/tasks/TaskDetailScreen";
import { TasksScreen } from "@/app/screens/tasks/TasksScreen";
import { OfflineDatasetSync } from "@/components/fieldwork/OfflineDatasetSync";
import type { NamedRecord } from "@/components/tasks/RecordField";

declare module "@/types/navigation" {
  interface StackParams {
    TaskDetail: { taskId: string };
    TaskCreate: { asset: NamedRecord } | undefined;
    FieldUpdate:
      | { taskId: string }
      | { assetId: string }
      | { returnedUpdateId: string }
      | { editedItemId: string };
    SurveyFill:
      | { taskId: string }
      | { assetId: string; templateId: string }
      | { returnedResponseId: string }
      | { editedItemId: string };
  }
}

export const fieldworkRoutes: RouteGroup = {
  tabScreens: { Tasks: TasksScreen },
  stackScreens: {
    TaskDetail: TaskDetailScreen,
    TaskCreate: TaskCreateScreen,
    FieldUpdate: FieldUpdateScreen,
    SurveyFill: SurveyFillScreen,
  },
  Root: OfflineDatasetSync,
};
