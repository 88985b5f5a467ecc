import { Notice } from "@/components/ui/Notice";
import { useFormatter } from "@/hooks/use-formatter";
import { useIsOnline } from "@/hooks/use-is-online";
import { useStrings } from "@/hooks/use-strings";
import { getQueryPhase, type QueryState } from "@/hooks/queries/query-state";

interface OfflineNoticeProps {
  /** When the data was fetched, in epoch milliseconds. */
  updatedAt: number;
  message?: string;
}

export function OfflineNotice({ updatedAt, message }: OfflineNoticeProps) {
  const { states } = useStrings();
  const { formatAge } = useFormatter();
  return (
    <Notice
      icon="cloud-off-outline"
      title={states.formatOfflineAge(formatAge(updatedAt))}
      message={message ?? states.offlineCacheMessage}
    />
  );
}

interface StaleDataNoticeProps {
  query: QueryState;
  offlineMessage?: string;
}

/** Gives the age of cached data while the phone is offline or the last refresh has failed. */
export function StaleDataNotice({ query, offlineMessage }: StaleDataNoticeProps) {
  const { common, states } = useStrings();
  const { formatAge } = useFormatter();
  const isOnline = useIsOnline();
  // Placeholder data has never been fetched, and has a `dataUpdatedAt` of 0.
  if (getQueryPhase(query) !== "ready" || query.dataUpdatedAt === 0) return null;
  if (!isOnline) return <OfflineNotice updatedAt={query.dataUpdatedAt} message={offlineMessage} />;
  if (!query.error || query.isFetchNextPageError) return null;
  return (
    <Notice
      tone="amber"
      icon="sync-alert"
      title={states.refreshError}
      message={states.formatUpdatedAge(formatAge(query.dataUpdatedAt))}
      action={{ label: common.retry, onPress: () => void query.refetch() }}
    />
  );
}
