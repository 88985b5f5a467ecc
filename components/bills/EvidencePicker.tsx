import { UpdateRow } from "@/components/fieldwork/SubmissionRows";
import { EmbeddedList } from "@/components/ui/EmbeddedList";
import { Icon } from "@/components/ui/Icon";
import { Thumbnail } from "@/components/ui/Thumbnail";
import { useUpdates } from "@/hooks/queries/submissions";
import { useStrings } from "@/hooks/use-strings";
import { useTheme } from "@/hooks/use-theme";
import type { UpdateSummary } from "@/types/fieldwork";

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
  const { billForm } = useStrings();
  const { colors } = useTheme();
  const query = useUpdates({ contractId });
  const isLinked = ({ id }: UpdateSummary) => linkedUpdates.some((update) => update.id === id);
  const data = query.data && [...linkedUpdates, ...query.data.filter((row) => !isLinked(row))];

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
    <EmbeddedList
      query={{ ...query, data }}
      renderItem={renderUpdate}
      empty={{ icon: "camera", title: billForm.noUpdates, message: billForm.noUpdatesMessage }}
    />
  );
}
