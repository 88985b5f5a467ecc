import { StackActions, useNavigation } from "@react-navigation/native";

import type { SubmissionQueueFilters, SubmissionType } from "@/types/review";

interface OpenOptions {
  /** The queue that a decision continues in. */
  queue?: SubmissionQueueFilters;
  action?: "push" | "replace";
}

export function useOpenSubmission() {
  const navigation = useNavigation();
  return function openSubmission(
    { type, id }: { type: SubmissionType; id: string },
    { queue, action = "push" }: OpenOptions = {},
  ): void {
    navigation.dispatch(
      type === "field_update"
        ? StackActions[action]("UpdateReview", { updateId: id, queue })
        : StackActions[action]("SurveyResponseReview", { responseId: id, queue }),
    );
  };
}
