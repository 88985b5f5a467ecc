import { CountBadge } from "@/components/ui/CountBadge";
import { useOutboxCounts } from "@/hooks/use-outbox";

export function OutboxBadge() {
  const { failedCount, waitingCount } = useOutboxCounts();
  return <CountBadge count={failedCount + waitingCount} />;
}
