import { useEffect } from "react";

import { useSubmissionQueue } from "@/hooks/queries/review";
import type { Submission, SubmissionQueueFilters } from "@/types/review";
import { findNextSubmission } from "@/utils/review";

/** The queue's item after `submission`. On the last loaded item, it loads the next page. */
export function useNextSubmission(submission: Submission, queue?: SubmissionQueueFilters) {
  const { data: rows = [], hasNextPage, fetchNextPage } = useSubmissionQueue(queue);
  const needsNextPage = queue !== undefined && hasNextPage && rows.at(-1)?.id === submission.id;

  useEffect(() => {
    if (needsNextPage) void fetchNextPage({ cancelRefetch: false });
  }, [needsNextPage, fetchNextPage]);

  return findNextSubmission(rows, submission);
}
