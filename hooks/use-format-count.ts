import { useFormatter } from "@/hooks/use-formatter";
import { joinMetadata } from "@/utils/text";

/** The server stops counting a queue here. */
const MAX_QUEUE_COUNT = 1000;

export function useFormatCount() {
  const { formatNumber } = useFormatter();

  function formatCount(count: number): string {
    return count >= MAX_QUEUE_COUNT ? `${formatNumber(MAX_QUEUE_COUNT)}+` : formatNumber(count);
  }

  /** "Flagged · 3", or the bare label while the count is unknown or 0. */
  function appendCount(label: string, count: number | undefined): string {
    return joinMetadata(label, count ? formatCount(count) : undefined);
  }

  return { formatCount, appendCount };
}
