import { Notice } from "@/components/ui/Notice";
import { useOpenTab } from "@/hooks/use-open-tab";
import { useOutboxCounts } from "@/hooks/use-outbox";
import { useStrings } from "@/hooks/use-strings";

/** For each role's initial tab. Renders nothing when every item is sent. */
export function UnsentNotice() {
  const { outbox } = useStrings();
  const openTab = useOpenTab();
  const { failedCount, waitingCount } = useOutboxCounts();
  const action = { label: outbox.openOutbox, onPress: () => openTab("Outbox") };

  if (failedCount > 0) {
    const title = outbox.formatFailedCount(failedCount);
    return (
      <Notice
        tone="red"
        icon="cloud-alert"
        title={title}
        message={outbox.failedMessage}
        action={action}
      />
    );
  }
  if (waitingCount === 0) return null;
  const title = outbox.formatWaitingCount(waitingCount);
  return (
    <Notice
      tone="blue"
      icon="cloud-upload-outline"
      title={title}
      message={outbox.waitingMessage}
      action={action}
    />
  );
}
