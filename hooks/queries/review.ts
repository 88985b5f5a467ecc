import { useMutation, useQuery, useQueryClient, type InfiniteData } from "@tanstack/react-query";

import { useApi } from "@/context/AppProvider";
import { PERSISTED_QUERY, usePagedQuery, type Page } from "@/hooks/queries/query-options";
import { submissionKeys } from "@/hooks/queries/submissions";
import { getData } from "@/services/api/response";
import { invalidateTypes } from "@/services/query-invalidation";
import type {
  QueuedSubmission,
  Submission,
  SubmissionQueueFilters,
  SubmissionType,
} from "@/types/review";

const QUEUE_KEY = ["review", "queue"];
/** What a decision can change besides its submission. */
const DECISION_TYPES = ["task", "public_report", "asset", "project", "payment_record"] as const;

/** Fetches nothing while `filters` is undefined. */
export function useSubmissionQueue(filters: SubmissionQueueFilters | undefined) {
  const api = useApi();
  const query = {
    reviewStatus: filters?.reviewStatus ?? "pending",
    type: filters?.type,
    isFlagged: filters?.isFlagged ?? false,
    projectId: filters?.project?.id,
  };
  return usePagedQuery({
    queryKey: [...QUEUE_KEY, query],
    fetchPage: (cursor: string | undefined, signal) =>
      api.GET("/review/submissions", { params: { query: { ...query, cursor } }, signal }),
    enabled: filters !== undefined,
    isPersisted: true,
  });
}

export function useSubmissionCounts({ enabled = true } = {}) {
  const api = useApi();
  return useQuery({
    queryKey: ["review", "counts"],
    queryFn: ({ signal }) => getData(api.GET("/review/counts", { signal })),
    enabled,
    ...PERSISTED_QUERY,
  });
}

const COLLECTION_PATHS = {
  field_update: "/updates",
  survey_response: "/survey-responses",
} as const;

/** A refusal refetches too, so that a lost race shows the current state. */
function useDecision<Input>(
  type: SubmissionType,
  send: (input: Input) => Promise<{ data?: Submission }>,
) {
  const queryClient = useQueryClient();
  const getKey =
    type === "field_update" ? submissionKeys.getUpdate : submissionKeys.getSurveyResponse;

  // The next item is chosen before the queue is refetched, and must not be a decided one.
  function removeFromQueues(id: string) {
    queryClient.setQueriesData<InfiniteData<Page<QueuedSubmission, string>>>(
      { queryKey: QUEUE_KEY },
      (queue) =>
        queue && {
          ...queue,
          pages: queue.pages.map((page) => ({
            ...page,
            results: page.results.filter((row) => row.id !== id),
          })),
        },
    );
  }

  return useMutation({
    mutationFn: (input: Input) => getData(send(input)),
    onSuccess(submission) {
      queryClient.setQueryData(getKey(submission.id), submission);
      removeFromQueues(submission.id);
    },
    onSettled: () => void invalidateTypes(queryClient, [type, ...DECISION_TYPES]),
  });
}

export function useApproveSubmission(type: SubmissionType, id: string) {
  const api = useApi();
  const params = { path: { id } };
  return useDecision(type, (body: { marksReportFixed: boolean }) =>
    type === "field_update"
      ? api.POST("/updates/{id}/approve", { params, body })
      : api.POST("/survey-responses/{id}/approve", { params }),
  );
}

export function useReturnSubmission(type: SubmissionType, id: string) {
  const api = useApi();
  return useDecision(type, (comment: string) =>
    api.POST(`${COLLECTION_PATHS[type]}/{id}/return`, {
      params: { path: { id } },
      body: { comment },
    }),
  );
}

export function useReopenSubmission(type: SubmissionType, id: string) {
  const api = useApi();
  return useDecision(type, (reason: string) =>
    api.POST(`${COLLECTION_PATHS[type]}/{id}/reopen`, {
      params: { path: { id } },
      body: { reason },
    }),
  );
}
