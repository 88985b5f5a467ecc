import type { EvidenceUpdates } from "@/components/bills/use-evidence-updates";
import { UpdateRow } from "@/components/fieldwork/SubmissionRows";
import { Icon } from "@/components/ui/Icon";
import { ListPreview } from "@/components/ui/ListPreview";
import { QueryFallback } from "@/components/ui/QueryView";
import { RowsSkeleton } from "@/components/ui/Skeleton";
import { StateView } from "@/components/ui/StateView";
import { Thumbnail } from "@/components/ui/Thumbnail";
import { useStrings } from "@/hooks/use-strings";
import { useTheme } from "@/hooks/use-theme";
import type { UpdateSummary } from "@/types/fieldwork";
import { joinMetadata } from "@/utils/text";

interface EvidencePickerProps {
  evidence: EvidenceUpdates;
  selectedIds: string[];
  onToggle: (update: UpdateSummary) => void;
}

export function EvidencePicker({ evidence, selectedIds, onToggle }: EvidencePickerProps) {
  const { query, linkedIds, updates } = evidence;
  const { billForm, bills } = useStrings();
  const { colors } = useTheme();
  if (!updates) return <QueryFallback query={query} skeleton={<RowsSkeleton rowCount={2} />} />;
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
        leading={<Thumbnail source={update.thumbnailUrl} size={72} />}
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
      // A chosen update on a dropped page could no longer be seen or removed.
      query={{ ...query, truncatePages: undefined }}
      items={updates}
      getKey={(update) => update.id}
      renderItem={renderUpdate}
      isPinned={({ id }) => linkedIds.includes(id) || selectedIds.includes(id)}
    />
  );
}
