import { IconButton } from "@/components/ui/IconButton";
import type { HeaderButtonVariant } from "@/components/ui/PhotoHeader";
import { showToast } from "@/components/ui/Toast";
import { useAdapters } from "@/context/AppProvider";
import type { Report } from "@/hooks/queries/reports";
import { useStrings } from "@/hooks/use-strings";

export function ShareButton({ report, variant }: { report: Report; variant: HeaderButtonVariant }) {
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
      variant={variant}
      icon="share-variant"
      label={sharing.share}
      onPress={shareReport}
    />
  );
}
