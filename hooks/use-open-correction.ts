import { useNavigation } from "@react-navigation/native";

import { useOfflineTasks } from "@/hooks/queries/tasks";
import { useCurrentUser } from "@/stores/session";
import type { Submission, SubmissionType } from "@/types/review";

/** Returns the function that opens a correction of `submission`, or null if the user has none to make. */
export function useOpenCorrection(type: SubmissionType, submission: Submission) {
  const { navigate } = useNavigation();
  const userId = useCurrentUser()?.id;
  const ownTasks = useOfflineTasks().data?.tasks;
  const { id, taskId, assetId, submitterId, reviewStatus, supersededById } = submission;
  const isUpdate = type === "field_update";

  if (submitterId !== userId || reviewStatus !== "returned" || supersededById) return null;
  if (taskId) {
    const isActive = ownTasks?.some((task) => task.id === taskId && task.status !== "cancelled");
    return isActive ? () => navigate(isUpdate ? "FieldUpdate" : "SurveyFill", { taskId }) : null;
  }
  if (!assetId) return null;
  return isUpdate
    ? () => navigate("FieldUpdate", { returnedUpdateId: id })
    : () => navigate("SurveyFill", { returnedResponseId: id });
}
