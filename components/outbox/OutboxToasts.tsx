import { useEffect } from "react";

import { showToast } from "@/components/ui/Toast";
import { useServices } from "@/context/AppProvider";
import type { OutboxItem } from "@/services/outbox/item";
import { getStrings } from "@/stores/preferences";

function showResultToast(items: OutboxItem[]) {
  const { outbox } = getStrings();
  const failedCount = items.filter((item) => item.state === "failed").length;
  if (failedCount > 0) {
    showToast("error", outbox.formatFailedCount(failedCount), outbox.failedMessage);
  } else if (items.length === 1 && items[0]?.kind === "report") {
    showToast("success", outbox.reportSent, outbox.reportSentMessage);
  } else {
    showToast("success", outbox.formatSentCount(items.length));
  }
}

/** Shows one toast for each sync that delivered or failed something. */
export function OutboxToasts() {
  const { outbox } = useServices();
  useEffect(() => outbox.onSettled(showResultToast), [outbox]);
  return null;
}
