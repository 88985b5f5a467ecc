import { Text } from "@/components/ui/Text";
import { useSubmissionCounts, useSubmissionQueue } from "@/hooks/queries/review";
import { useFormatCount } from "@/hooks/use-format-count";
import { useStrings } from "@/hooks/use-strings";
import type { SubmissionQueueFilters } from "@/types/review";
import { getPendingCount } from "@/utils/review";

interface QueuePositionProps {
  submissionId: string;
  queue: SubmissionQueueFilters;
}

/** "3 of 18" among the submissions that are still pending. */
export function QueuePosition({ submissionId, queue }: QueuePositionProps) {
  const { review } = useStrings();
  const { formatCount } = useFormatCount();
  const { data: rows = [], hasNextPage } = useSubmissionQueue(queue);
  const pendingCount = getPendingCount(useSubmissionCounts().data, queue);
  const index = rows.findIndex(({ id }) => id === submissionId);
  if (index === -1) return null;

  function formatTotal() {
    if (!hasNextPage) return formatCount(rows.length);
    return pendingCount === undefined ? `${formatCount(rows.length)}+` : formatCount(pendingCount);
  }

  return (
    <Text variant="caption" color="textMuted">
      {review.formatPosition(formatCount(index + 1), formatTotal())}
    </Text>
  );
}
