import { UpdateRow } from "@/components/fieldwork/SubmissionRows";
import { Icon } from "@/components/ui/Icon";
import { ListPreview } from "@/components/ui/ListPreview";
import { QueryFallback } from "@/components/ui/QueryView";
import { RowsSkeleton } from "@/components/ui/Skeleton";
import { StateView } from "@/components/ui/StateView";
import { Thumbnail } from "@/components/ui/Thumbnail";
import { useUpdates } from "@/hooks/queries/submissions";
import { useStrings } from "@/hooks/use-strings";
import { useTheme } from "@/hooks/use-theme";
import type { UpdateSummary } from "@/types/fieldwork";
import { joinMetadata } from "@/utils/text";

interface EvidencePickerProps {
  contractId: string;
  /** Already on the bill. They are always listed, so that each can be removed. */
  linkedUpdates: UpdateSummary[];
  selectedIds: string[];
  onToggle: (update: UpdateSummary) => void;
}

export function EvidencePicker({
  contractId,
  linkedUpdates,
  selectedIds,
  onToggle,
}: EvidencePickerProps) {
  const { billForm, bills } = useStrings();
  const { colors } = useTheme();
  const query = useUpdates({ contractId });
  if (!query.data) return <QueryFallback query={query} skeleton={<RowsSkeleton rowCount={2} />} />;

  const isLinked = ({ id }: UpdateSummary) => linkedUpdates.some((update) => update.id === id);
  const updates = [...linkedUpdates, ...query.data.filter((update) => !isLinked(update))];
  if (updates.length === 0) {
    return (
      <StateView icon="camera" title={billForm.noUpdates} message={billForm.noUpdatesMessage} />
    );
  }

  function renderUpdate(update: UpdateSummary) {
    const isSelected = selectedIds.includes(update.id);
    return (
      <UpdateRow
        update={update}
        role="checkbox"
        aria-checked={isSelected}
        stripeTone={isSelected ? "amber" : undefined}
        leading={<Thumbnail source={update.thumbnailUrl} size={88} />}
        trailing={
          <Icon
            name={isSelected ? "checkbox-marked" : "checkbox-blank-outline"}
            color={isSelected ? colors.brandText : colors.inputBorder}
          />
        }
        onPress={() => onToggle(update)}
      />
    );
  }

  return (
    <ListPreview
      title={joinMetadata(bills.evidence, billForm.formatSelectedCount(selectedIds.length))}
      query={query}
      items={updates}
      getKey={(update) => update.id}
      renderItem={renderUpdate}
      isPinned={(update) => isLinked(update) || selectedIds.includes(update.id)}
    />
  );
}
