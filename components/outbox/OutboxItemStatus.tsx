import { ProgressBar } from "@/components/ui/ProgressBar";
import { Text } from "@/components/ui/Text";
import { useFormatter } from "@/hooks/use-formatter";
import { useIsOnline } from "@/hooks/use-is-online";
import { useNow } from "@/hooks/use-now";
import { useUploadPercent } from "@/hooks/use-outbox";
import { useStrings } from "@/hooks/use-strings";
import type { OutboxItem } from "@/services/outbox/item";
import { MAX_ATTEMPT_COUNT } from "@/services/outbox/retry-policy";
import { translateErrorCode } from "@/utils/error-message";

const COUNTDOWN_INTERVAL_MS = 15_000;

interface ItemProps {
  item: OutboxItem;
}

function StatusText({ children }: { children: string }) {
  return (
    <Text variant="caption" color="textMuted">
      {children}
    </Text>
  );
}

function QueuedStatus({ item: { nextAttemptAt } }: ItemProps) {
  const { outbox } = useStrings();
  const isOnline = useIsOnline();
  const now = useNow(COUNTDOWN_INTERVAL_MS);
  const minuteCount = Math.round(((nextAttemptAt ?? now) - now) / 60_000);
  if (!isOnline) return <StatusText>{outbox.waitingForConnection}</StatusText>;
  return (
    <StatusText>
      {minuteCount > 0 ? outbox.formatNextAttempt(minuteCount) : outbox.waitingForTurn}
    </StatusText>
  );
}

function UploadingStatus({ item }: ItemProps) {
  const { common, outbox } = useStrings();
  const percent = useUploadPercent(item.id) ?? 0;
  const photoCount = item.localPhotoPaths.length;
  const photoIndex = item.localPhotoPaths.findIndex((path) => !item.uploadedPhotoUrls[path]);
  return (
    <>
      <StatusText>
        {photoIndex < 0 ? outbox.finishing : common.formatPhotoLabel(photoIndex + 1, photoCount)}
      </StatusText>
      <ProgressBar percent={percent} label={outbox.uploadProgress} />
    </>
  );
}

/** Says why an item is in its state: the next attempt, the progress, the failure or the send time. */
export function OutboxItemStatus({ item }: ItemProps) {
  const strings = useStrings();
  const { formatDateTime } = useFormatter();

  switch (item.state) {
    case "queued":
      return <QueuedStatus item={item} />;
    case "uploading":
      return <UploadingStatus item={item} />;
    case "failed":
      return (
        <Text variant="caption" tone="red">
          {item.attempts >= MAX_ATTEMPT_COUNT
            ? strings.outbox.formatAttemptsExhausted(item.attempts)
            : translateErrorCode(item.lastError, strings)}
        </Text>
      );
    case "done":
      return <StatusText>{formatDateTime(item.lastAttemptAt ?? item.createdAt)}</StatusText>;
  }
}
