import { IconButton } from "@/components/ui/IconButton";
import { showToast } from "@/components/ui/Toast";
import { useAdapters } from "@/context/AppProvider";
import type { Report } from "@/hooks/queries/reports";
import { useStrings } from "@/hooks/use-strings";

export function ShareButton({ report }: { report: Report }) {
  const { sharing, categories, statuses } = useStrings();
  const { network, system } = useAdapters();

  // The description stays out of the message, which cannot be withdrawn if the report is hidden.
  function shareReport() {
    system
      .share({
        message: sharing.formatShareMessage(categories[report.category], statuses[report.status]),
        url: `${network.apiUrl}/r/${report.id}`,
      })
      .catch(() => showToast("error", sharing.shareFailed));
  }

  return (
    <IconButton
      variant="floating"
      icon="share-variant"
      label={sharing.share}
      onPress={shareReport}
    />
  );
}
