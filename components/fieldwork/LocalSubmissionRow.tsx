import { SUBMISSION_THUMBNAIL_SIZE } from "@/components/fieldwork/SubmissionRows";
import { Row } from "@/components/ui/Row";
import { StatusChip } from "@/components/ui/StatusChip";
import { Thumbnail } from "@/components/ui/Thumbnail";
import { useAdapters } from "@/context/AppProvider";
import { useFormatter } from "@/hooks/use-formatter";
import type { SubmissionItem } from "@/hooks/use-local-submissions";
import { useOpenTab } from "@/hooks/use-open-tab";
import { useStrings } from "@/hooks/use-strings";
import { joinMetadata } from "@/utils/text";

const STATUSES_BY_STATE = {
  queued: "unsent",
  uploading: "uploading",
  failed: "failed",
  done: "pending",
} as const;

/** A submission that is still in the outbox, which a tap opens. */
export function LocalSubmissionRow({ item }: { item: SubmissionItem }) {
  const { fieldUpdate } = useStrings();
  const { formatDateTime, formatPercent, selectTranslation } = useFormatter();
  const { photoFiles } = useAdapters();
  const openTab = useOpenTab();
  const [photoPath] = item.localPhotoPaths;
  const title =
    item.kind === "field_update"
      ? joinMetadata(fieldUpdate.title, formatPercent(item.payload.body.progressPct))
      : selectTranslation(item.payload.values.template.title, item.payload.values.template.titleBn);
  return (
    <Row
      title={title}
      subtitle={formatDateTime(item.payload.body.capturedAt)}
      leading={
        <Thumbnail
          source={photoPath && photoFiles.getUri(photoPath)}
          fallbackIcon="clipboard-text-outline"
          size={SUBMISSION_THUMBNAIL_SIZE}
        />
      }
      footer={<StatusChip status={STATUSES_BY_STATE[item.state]} />}
      onPress={() => openTab("Outbox")}
    />
  );
}
