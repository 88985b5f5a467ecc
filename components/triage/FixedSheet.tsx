import { useState } from "react";

import { useSheetAction, type SheetState } from "@/components/triage/use-sheet-action";
import { Icon } from "@/components/ui/Icon";
import { ReasonSheet } from "@/components/ui/ReasonSheet";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { Thumbnail } from "@/components/ui/Thumbnail";
import { useChangeStatus, useTriageDetail } from "@/hooks/queries/triage";
import { useFormatter } from "@/hooks/use-formatter";
import { useStrings } from "@/hooks/use-strings";
import { useTheme } from "@/hooks/use-theme";

const THUMBNAIL_SIZE = 56;

export function FixedSheet({ reportId, ...sheetState }: SheetState & { reportId: string }) {
  const { triage, statuses } = useStrings();
  const { colors } = useTheme();
  const { formatDateTime, formatPercent } = useFormatter();
  const { submit, sheetProps } = useSheetAction(useChangeStatus(reportId), sheetState);
  const updates = useTriageDetail(reportId).data?.completionUpdates ?? [];
  // An agency photo becomes public only when it is chosen.
  const [completionUpdateId, setCompletionUpdateId] = useState<string | null>(null);

  function getRadioProps(id: string | null) {
    const isChecked = id === completionUpdateId;
    return {
      role: "radio" as const,
      "aria-checked": isChecked,
      trailing: (
        <Icon
          name={isChecked ? "check-circle" : "circle-outline"}
          color={isChecked ? colors.brandText : colors.textMuted}
        />
      ),
      onPress: () => setCompletionUpdateId(id),
    };
  }

  return (
    <ReasonSheet
      {...sheetProps}
      isOptional
      title={triage.markFixed}
      message={triage.fixedMessage}
      fieldLabel={triage.publicNote}
      placeholder={triage.fixedPlaceholder}
      confirmLabel={triage.markFixed}
      onConfirm={(note) =>
        void submit(
          { status: "fixed", note, completionUpdateId },
          triage.formatChanged(1, statuses.fixed),
        )
      }
    >
      {updates.length > 0 && (
        <Section title={triage.completionPhoto}>
          <RowGroup>
            {updates.map(({ id, thumbnailUrl, capturedAt, progressPct }) => (
              <Row
                key={id}
                title={formatDateTime(capturedAt)}
                subtitle={formatPercent(progressPct)}
                leading={<Thumbnail source={thumbnailUrl} size={THUMBNAIL_SIZE} />}
                {...getRadioProps(id)}
              />
            ))}
            <Row title={triage.noPhoto} {...getRadioProps(null)} />
          </RowGroup>
          <Text variant="caption" color="textMuted">
            {triage.completionPhotoHint}
          </Text>
        </Section>
      )}
    </ReasonSheet>
  );
}
