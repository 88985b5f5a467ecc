import { useOutboxItems } from "@/hooks/use-outbox";
import { wasUnsentAt, type OutboxItem } from "@/services/outbox/item";
import type { LocalSubmission } from "@/utils/task-list";

export type SubmissionItem = OutboxItem<"field_update" | "survey_response">;

/**
 * The outbox's updates and survey responses that server data from `fetchedAt` cannot include,
 * newest first. A sent one stays until the next fetch, so that its task does not flip back.
 */
export function useLocalSubmissions(
  fetchedAt: number,
): (LocalSubmission & { item: SubmissionItem })[] {
  return useOutboxItems()
    .filter((item) => item.kind !== "report")
    .filter((item) => wasUnsentAt(item, fetchedAt))
    .map((item) => ({
      item,
      taskId: item.payload.subject.taskId,
      isFailed: item.state === "failed",
      isSent: item.state === "done",
    }))
    .reverse();
}
